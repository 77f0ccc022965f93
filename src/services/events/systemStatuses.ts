import type { Transaction } from '../../database/database';
import { writeResponses, type ResponseRow } from '../../database/responseRepository';
import type { FeedEvent, SystemStatus } from '../../networking/generated/api';
import { getSystemListResource, getSystemResource } from '../resources/systemResources';
import type { WriteGuard } from '../resources/writeGuard';
import type { SessionContext } from '../session/sessionContext';

/** A claim discards the response in flight, so claims for frequent events would discard all. */
const MIN_CLAIM_INTERVAL_MS = 15_000;

async function createChangedRows(transaction: Transaction, statuses: Map<string, SystemStatus>) {
  const rows: ResponseRow[] = [];
  const listResource = getSystemListResource();
  const list = await listResource.readData(transaction);
  if (list?.data.some(({ id, status }) => (statuses.get(id) ?? status) !== status)) {
    const systems = list.data.map(system => ({
      ...system,
      status: statuses.get(system.id) ?? system.status,
    }));
    rows.push(listResource.createRow(systems, list.refreshedAt));
  }
  for (const [systemId, status] of statuses) {
    const resource = getSystemResource(systemId);
    const system = await resource.readData(transaction);
    if (system && system.data.status !== status) {
      rows.push(resource.createRow({ ...system.data, status }, system.refreshedAt));
    }
  }
  return rows;
}

/**
 * Returns a function that writes the events' statuses to the stored list and systems. Each write
 * replaces the whole list, so in the background it is deferred until the app is in the foreground.
 */
export function createStatusWriter(context: SessionContext) {
  const { database, queries, signal, createWriteGuard, reportFailure } = context;
  const { lifecycle } = context.device;
  const claimTimes = new Map<string, number>();
  const pendingStatuses = new Map<string, SystemStatus>();

  function claimRows(claimRow: WriteGuard, rows: ResponseRow[]) {
    for (const { key } of rows) {
      if (Date.now() - (claimTimes.get(key) ?? 0) < MIN_CLAIM_INTERVAL_MS) continue;
      claimTimes.set(key, Date.now());
      claimRow('responses', key);
    }
  }

  async function writePendingStatuses() {
    if (!lifecycle.isInForeground() || pendingStatuses.size === 0) return;
    const statuses = new Map(pendingStatuses);
    pendingStatuses.clear();
    const claimRow = createWriteGuard();
    const hasChanged = await database.runTransaction(async transaction => {
      const rows = await createChangedRows(transaction, statuses);
      claimRows(claimRow, rows);
      await writeResponses(transaction, rows);
      return rows.length > 0;
    });
    if (!hasChanged) return;
    await Promise.all([
      queries.publishStoredChange(['systems']),
      queries.publishStoredChange(['system']),
    ]);
  }

  const unsubscribe = lifecycle.subscribe(() => void writePendingStatuses().catch(reportFailure));
  signal.addEventListener('abort', unsubscribe);

  return (events: FeedEvent[]): Promise<void> => {
    for (const { systemId, systemStatus } of events) pendingStatuses.set(systemId, systemStatus);
    return writePendingStatuses();
  };
}
