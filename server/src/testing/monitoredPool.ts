import { MINUTE_MS } from '../durations.js';
import type { Alarm } from '../modules/alarms/schemas.js';
import type { MeasuringPoint } from '../modules/systems/schemas.js';
import { createEventReader } from './eventReader.js';
import { createTestOrganization } from './organizationFactory.js';
import { createTestSystem, postReadings } from './systemFactory.js';
import type { TestServer } from './testServer.js';

/** Creates an organisation with one system, "Main pool", whose only point has the id `ph`. */
export async function createMonitoredPool(server: TestServer) {
  const organization = await createTestOrganization(server);
  const system = await createTestSystem(organization, { points: [{ id: 'ph' }] });
  const { viewerClient } = organization;
  const creationTimeMs = Date.now();

  async function listItems<Item>(resourceName: string): Promise<Item[]> {
    const response = await viewerClient.get(`/systems/${system.id}/${resourceName}`);
    return (response.body as { items: Item[] }).items;
  }

  function getTimestamp(minutesAgo: number): string {
    return new Date(creationTimeMs - Math.round(minutesAgo * MINUTE_MS)).toISOString();
  }

  return {
    ...organization,
    system,
    /** Counts back from the pool's creation, so that intervals between readings are exact. */
    getTimestamp,
    postValues: (...entries: [value: number, minutesAgo: number][]) =>
      postReadings(
        organization,
        entries.map(([value, minutesAgo]) => ({
          pointId: 'ph',
          value,
          ts: getTimestamp(minutesAgo),
        })),
      ),
    getPoint: async () => (await listItems<MeasuringPoint>('points'))[0],
    getSeries: async (range: string) =>
      (await viewerClient.get(`/points/ph/readings?range=${range}`)).body,
    listAlarms: () => listItems<Alarm>('alarms'),
    readEvents: await createEventReader(viewerClient),
  };
}
