import type { FeedEvent } from '../../src/networking/generated/api';
import type { InMemoryServer } from '../api/inMemoryServer';
import type { Phone } from '../fakes/phone';
import type { TestOptions } from './startServices';
import { startSyncedServices } from './startSyncedServices';
import { waitUntil } from './waitUntil';

export const ALARM_EVENT_FIELDS = {
  type: 'alarm_opened',
  systemId: 'S-100',
  pointId: 'S-100-ph',
  alarmId: 'A-1',
  title: 'Main pool: pH 9.0 is above 8.5',
  shouldNotify: true,
} satisfies Partial<FeedEvent>;

/** Resolves once the phone has processed every event and is waiting for the next. */
export function waitForLongPoll({ phone, server }: { phone: Phone; server: InMemoryServer }) {
  const queryPattern = new RegExp(`cursor=${server.data.events.length}&waitSeconds=[1-9]`);
  return waitUntil(() => {
    const request = phone.network.requests.findLast(({ path }) => path === '/events');
    return queryPattern.test(request?.url ?? '');
  });
}

/** Starts synced services with both notification categories on. */
export async function startNotifiedServices(options?: TestOptions) {
  const app = await startSyncedServices('online', options);
  app.phone.setPermission('notifications', 'granted');
  app.services.preferences.setState({ areNotificationsEnabled: true });
  await waitUntil(() => Boolean(app.server.data.sessions.at(-1)?.pushRegistration));
  await waitForLongPoll(app);
  return app;
}
