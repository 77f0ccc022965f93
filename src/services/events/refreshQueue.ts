import type { Transaction } from '../../database/database';
import { defineSetting } from '../../database/settingsRepository';
import type { FeedEvent } from '../../networking/generated/api';
import { createCoalescedTask } from '../../utils/coalescedTask';
import { waitForDelay } from '../../utils/delay';
import { MINUTE_MS } from '../../utils/durations';
import type { SessionContext } from '../session/sessionContext';
import type { SyncScheduler } from '../sync/syncScheduler';

/** More subjects than this are refreshed by one sync. */
const MAX_BATCH_SIZE = 20;
const SYNC_RETRY_DELAY_MS = MINUTE_MS;

interface RefreshQueueOptions {
  settingKey: string;
  /** The delays between one scheduled batch and the next. */
  rateLimit: { delayPerSubjectMs: number; delayAfterSyncMs: number };
  /** Undefined for an event that does not concern this queue. */
  getSubjectId: (event: FeedEvent) => string | undefined;
  refreshSubjects: (subjectIds: string[]) => Promise<void>;
}

/** A persistent set of systems or reports whose stored data an event has outdated. */
export function createRefreshQueue(
  context: SessionContext,
  sync: SyncScheduler,
  options: RefreshQueueOptions,
) {
  const { database, signal, reportFailure } = context;
  const { delayPerSubjectMs, delayAfterSyncMs } = options.rateLimit;
  const setting = defineSetting<[subjectId: string, lastEventId: string][]>(options.settingKey);
  const readEntries = async (transaction: Transaction) =>
    new Map(await setting.readValue(transaction));

  async function enqueueSubjects(transaction: Transaction, events: FeedEvent[]): Promise<void> {
    if (!events.some(options.getSubjectId)) return;
    const entries = await readEntries(transaction);
    for (const event of events) {
      const subjectId = options.getSubjectId(event);
      if (!subjectId) continue;
      entries.delete(subjectId);
      entries.set(subjectId, event.id);
    }
    // The newest subjects suffice to require a sync, which refreshes the older ones too.
    await setting.writeValue(transaction, [...entries].slice(-(MAX_BATCH_SIZE + 1)));
  }

  /** Resolves with the delay that must precede the next scheduled batch. */
  const processBatch = createCoalescedTask(async (): Promise<number> => {
    const batch = await database.runTransaction(readEntries);
    if (batch.size === 0) return 0;
    const needsSync = batch.size > MAX_BATCH_SIZE;
    if (!needsSync) await options.refreshSubjects([...batch.keys()]);
    else if (!(await sync.syncAfterRunning())) return SYNC_RETRY_DELAY_MS;

    await database.runTransaction(async transaction => {
      const entries = [...(await readEntries(transaction))];
      await setting.writeValue(
        transaction,
        entries.filter(([subjectId, eventId]) => batch.get(subjectId) !== eventId),
      );
    });
    return needsSync ? delayAfterSyncMs : batch.size * delayPerSubjectMs;
  });

  /** Never rejects. The subjects of a failed batch stay queued. */
  const scheduleBatch = createCoalescedTask(async () => {
    const delayMs = (await processBatch().catch(reportFailure)) ?? delayPerSubjectMs;
    if (delayMs > 0) await waitForDelay(delayMs, signal);
  });

  return { enqueueSubjects, processBatch, scheduleBatch };
}
