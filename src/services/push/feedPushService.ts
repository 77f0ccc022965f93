import uuid from 'react-native-uuid';
import type { Transaction } from '../../database/database';
import { defineSetting } from '../../database/settingsRepository';
import { isUpdateEvent } from '../notifications/notificationRecords';
import type { PushServiceFactory } from './pushService';

/** Identifies the installation. It is no secret: the session authorizes delivery. */
const deviceTokenSetting = defineSetting<string>('deviceToken');

async function getOrCreateDeviceToken(transaction: Transaction): Promise<string> {
  const deviceToken = (await deviceTokenSetting.readValue(transaction)) ?? uuid.v4();
  await deviceTokenSetting.writeValue(transaction, deviceToken);
  return deviceToken;
}

/** Delivers from the server's own event feed, with no push vendor. */
export const createFeedPushService: PushServiceFactory = ({ api, database, device }, feed) => ({
  register: async categories => {
    const deviceToken = await database.runTransaction(getOrCreateDeviceToken);
    await api.putPushRegistration({ deviceToken, platform: device.appInfo.platform, categories });
  },
  unregister: api.deletePushRegistration,
  onMessage: listener =>
    feed.subscribe(events =>
      listener(events.filter(event => event.shouldNotify || isUpdateEvent(event))),
    ),
});
