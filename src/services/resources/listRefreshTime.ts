import type { Transaction } from '../../database/database';
import type { Stored } from '../../database/responseRepository';
import { lastSyncTimeSetting } from '../../database/settingsRepository';

/** A paged list is filled by its own requests and by the sync. Null when neither has run. */
export async function getListRefreshTime(
  transaction: Transaction,
  lastResponse: Stored<unknown> | null,
): Promise<number | null> {
  const lastSyncTime = await lastSyncTimeSetting.readValue(transaction);
  return lastResponse ? Math.max(lastResponse.refreshedAt, lastSyncTime ?? 0) : lastSyncTime;
}
