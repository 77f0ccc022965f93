import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CurrentTimeContext, useCurrentTimeStore } from '../hooks/useCurrentTime';
import { ActiveSessionContext } from '../hooks/useSession';
import type { Session } from '../services/session/session';

export function SessionProvider({ session, children }: { session: Session; children: ReactNode }) {
  const currentTimeStore = useCurrentTimeStore(session);

  return (
    <ActiveSessionContext value={session}>
      <QueryClientProvider client={session.queries.client}>
        <CurrentTimeContext value={currentTimeStore}>{children}</CurrentTimeContext>
      </QueryClientProvider>
    </ActiveSessionContext>
  );
}
