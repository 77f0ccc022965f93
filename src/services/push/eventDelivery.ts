import type { SessionContext } from '../session/sessionContext';
import type { SyncScheduler } from '../sync/syncScheduler';
import type { PushServiceFactory } from './pushService';

// PLACEHOLDER
export function createEventDelivery(
  _context: SessionContext,
  _sync: SyncScheduler,
  _createPushService: PushServiceFactory,
) {
  return { catchUp: async () => {}, stopDelivery: async (_reason: 'expired' | 'signedOut') => {} };
}
