import type { EventPage } from '../modules/events/schemas.js';
import type { ApiClient } from './apiClient.js';

/**
 * Registers `client` for `categories`, and returns a function that reads the events appended since
 * its previous call.
 */
export async function createEventReader(client: ApiClient, categories = ['alarms', 'reports']) {
  await client.put('/push/registration', {
    deviceToken: 'device-1',
    platform: 'android',
    categories,
  });
  let cursor = ((await client.get('/events')).body as EventPage).nextCursor;
  return async function readEvents(waitSeconds = 0) {
    const response = await client.get(`/events?cursor=${cursor}&waitSeconds=${waitSeconds}`);
    const page = response.body as EventPage;
    cursor = page.nextCursor;
    return page.items;
  };
}
