import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { User } from '../networking/generated/api';
import type { Session } from '../services/session/session';

export const ActiveSessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(ActiveSessionContext);
  if (!session) throw new Error('useSession was called outside ActiveSessionContext');
  return session;
}

export function useCurrentUser(): User {
  return useStore(useSession().userStore);
}

export function useIsOnline(): boolean {
  return useStore(useSession().connection.store, state => state.isOnline);
}
