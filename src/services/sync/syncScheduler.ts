import { defineSetting } from '../../database/settingsRepository';
import { getBackoffDelayMs } from '../../utils/backoff';
import { MINUTE_MS } from '../../utils/durations';
import type { SessionContext } from '../session/sessionContext';
import { runFullSync } from './fullSync';

const SYNC_INTERVAL_MS = 15 * MINUTE_MS;
const MIN_RETRY_DELAY_MS = 30_000;

/** Zero from the start of a sync until its last thumbnail, so that an interrupted one is repeated. */
const nextSyncTimeSetting = defineSetting<number>('nextSyncTime');

/** None of these functions rejects. */
export interface SyncScheduler {
  /** Joins the running sync if there is one. Resolves with whether the sync was complete. */
  syncNow: () => Promise<boolean>;
  /** Like `syncNow`, but never joins a sync that started before this call. */
  syncAfterRunning: () => Promise<boolean>;
  syncIfDue: () => Promise<void>;
}

export function createSyncScheduler(context: SessionContext): SyncScheduler {
  const { clock, connection, database, signal, reportFailure } = context;
  let runningSync: Promise<boolean> | null = null;
  let retryIndex = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  function saveNextSyncTime(time: number) {
    return database.runTransaction(transaction =>
      nextSyncTimeSetting.writeValue(transaction, time),
    );
  }

  async function runSync() {
    clearTimeout(retryTimer);
    try {
      await saveNextSyncTime(0);
      await runFullSync(context);
      await saveNextSyncTime(clock.getTime() + SYNC_INTERVAL_MS);
      retryIndex = 0;
      return true;
    } catch (error) {
      reportFailure(error);
      const delayMs = getBackoffDelayMs(retryIndex, MIN_RETRY_DELAY_MS, SYNC_INTERVAL_MS);
      if (!signal.aborted) retryTimer = setTimeout(() => void syncIfDue(), delayMs);
      retryIndex += 1;
      return false;
    } finally {
      runningSync = null;
    }
  }

  const syncNow = () => (runningSync ??= runSync());

  async function syncAfterRunning() {
    await runningSync;
    return syncNow();
  }

  async function syncIfDue() {
    const nextSyncTime = await database
      .runTransaction(nextSyncTimeSetting.readValue)
      .catch(reportFailure);
    if (connection.isOnline() && clock.getTime() >= (nextSyncTime ?? 0)) await syncNow();
  }

  return { syncNow, syncAfterRunning, syncIfDue };
}
