import type { SessionContext } from '../session/sessionContext';

export async function refreshCurrentUser({ api, userStore }: SessionContext): Promise<void> {
  userStore.setState(await api.getCurrentUser());
}
