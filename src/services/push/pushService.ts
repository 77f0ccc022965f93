import type { FeedEvent, PushCategory } from '../../networking/generated/api';
import type { SessionContext } from '../session/sessionContext';

export interface PushService {
  register: (categories: PushCategory[]) => Promise<void>;
  unregister: () => Promise<void>;
  onMessage: (listener: (events: FeedEvent[]) => Promise<void>) => () => void;
}

export type PushServiceFactory = (context: SessionContext) => PushService;
