import type { PushCategory } from '../../networking/generated/api';
import type { EventFeed, EventListener } from '../events/eventFeed';
import type { SessionContext } from '../session/sessionContext';

export interface PushService {
  register: (categories: PushCategory[]) => Promise<void>;
  unregister: () => Promise<void>;
  /** Emits, one batch at a time, the events that notify and those that update a notification. */
  onMessage: (listener: EventListener) => () => void;
}

export type PushServiceFactory = (context: SessionContext, feed: EventFeed) => PushService;
