import type { TenantTransaction } from '../../database/tenant.js';
import { groupBy } from '../../groupBy.js';
import { listActiveAlarms } from '../alarms/queries.js';
import { listDocuments } from '../documents/service.js';
import { listSyncedReports } from '../reports/queries.js';
import { listPoints } from '../systems/points.js';
import { getSystemPage } from '../systems/queries.js';

const PAGE_SIZE = 100;

function groupBySystemId<Item extends { systemId: string }>(items: Item[]): Map<string, Item[]> {
  return groupBy(items, item => item.systemId);
}

/** Uses the same number of queries for any number of systems. */
export async function getSyncPage(transaction: TenantTransaction, cursor: string | undefined) {
  const { items: systems, nextCursor } = await getSystemPage(transaction, cursor, PAGE_SIZE);
  const systemIds = systems.map(system => system.id);
  const points = groupBySystemId(await listPoints(transaction, systemIds));
  const documents = groupBySystemId(await listDocuments(transaction, systemIds));
  const activeAlarms = groupBySystemId(await listActiveAlarms(transaction, systemIds));
  const reports = groupBySystemId(await listSyncedReports(transaction, systemIds));
  const items = systems.map(system => ({
    system,
    points: points.get(system.id) ?? [],
    documents: documents.get(system.id) ?? [],
    activeAlarms: activeAlarms.get(system.id) ?? [],
    reports: reports.get(system.id) ?? [],
  }));
  return { items, nextCursor };
}
