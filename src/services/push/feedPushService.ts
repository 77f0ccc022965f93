import type { PushServiceFactory } from './pushService';

export const createFeedPushService: PushServiceFactory = () => {
  throw new Error('PLACEHOLDER');
};
