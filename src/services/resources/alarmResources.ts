import {
  deleteAlarms,
  listActiveAlarmIds,
  listAlarms,
  writeAlarms,
  type AlarmFilter,
} from '../../database/alarmRepository';
import type { Transaction } from '../../database/database';
import { listEntries } from '../../database/outboxRepository';
import { readResponse, writeResponses } from '../../database/responseRepository';
import type { Alarm } from '../../networking/generated/api';
import { overlayAlarm, type LocalAlarm } from '../outbox/overlay';
import { getListRefreshTime } from './listRefreshTime';
import type { Resource } from './resource';
import type { WriteGuard } from './writeGuard';

interface AlarmListData {
  items: LocalAlarm[];
  hasMore: boolean;
  /** False until this list has been fetched: the sync stores only active alarms. */
  isHistoryLoaded: boolean;
}

export function storeAlarms(transaction: Transaction, claimRow: WriteGuard, alarms: Alarm[]) {
  return writeAlarms(
    transaction,
    alarms.filter(alarm => claimRow('alarms', alarm.id)),
  );
}

/**
 * `listedAlarms` must hold every active alarm that matches `filter`. Any other stored one has
 * ended at an unknown time, so it is deleted until its history page is fetched.
 */
export async function deleteEndedAlarms(
  transaction: Transaction,
  claimRow: WriteGuard,
  filter: AlarmFilter,
  listedAlarms: Alarm[],
) {
  const listedIds = new Set(listedAlarms.map(alarm => alarm.id));
  const storedIds = await listActiveAlarmIds(transaction, filter);
  await deleteAlarms(
    transaction,
    storedIds.filter(id => !listedIds.has(id) && claimRow('alarms', id)),
  );
}

export function getAlarmListResource(systemId: string, pointId?: string): Resource<AlarmListData> {
  const key = ['alarms', systemId, pointId ?? ''];
  const rowKey = key.join('/');
  const filter = { systemIds: [systemId], pointId };
  return {
    key,
    readData: async (transaction, rowLimit) => {
      const lastResponse = await readResponse(transaction, rowKey);
      const refreshedAt = await getListRefreshTime(transaction, lastResponse);
      if (refreshedAt === null) return null;
      const alarms = await listAlarms(transaction, filter, rowLimit + 1);
      const entries = await listEntries(transaction);
      const items = alarms.slice(0, rowLimit).map(alarm => overlayAlarm(alarm, entries));
      const hasMore = alarms.length > rowLimit;
      return { data: { items, hasMore, isHistoryLoaded: lastResponse !== null }, refreshedAt };
    },
    refreshData: async ({ api, clock, database, queries, createWriteGuard }, cursor) => {
      const claimRow = createWriteGuard();
      const page = await api.listAlarms(systemId, { pointId, cursor });
      const hasAllActiveAlarms =
        cursor === undefined &&
        (page.nextCursor === null || page.items.some(alarm => alarm.endedAt !== null));
      await database.runTransaction(async transaction => {
        await storeAlarms(transaction, claimRow, page.items);
        if (hasAllActiveAlarms) await deleteEndedAlarms(transaction, claimRow, filter, page.items);
        await writeResponses(transaction, [
          { key: rowKey, systemId, data: {}, refreshedAt: clock.getTime() },
        ]);
      });
      await queries.publishStoredChange(['alarms', systemId]);
      return page;
    },
  };
}
