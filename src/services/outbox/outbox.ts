import type { Transaction } from '../../database/database';
import { deleteEntries, listEntries, updateEntry } from '../../database/outboxRepository';
import { deleteReport } from '../../database/reportRepository';
import type { Alarm } from '../../networking/generated/api';
import { deleteUnreferencedPhotoFiles } from '../photos/photoFiles';
import type { SessionContext } from '../session/sessionContext';
import { enqueueEntry } from './enqueue';
import { hasFailed, isBlocked } from './ordering';
import { createSender } from './sender';

export type Outbox = ReturnType<typeof createOutbox>;

/** The persistent queue through which every write reaches the server exactly once. */
export function createOutbox(context: SessionContext) {
  const { clock, database, queries, userStore } = context;
  const sender = createSender(context, publishChange);

  function publishChange() {
    return Promise.all([
      queries.publishStoredChange(['reports']),
      queries.publishStoredChange(['alarms']),
    ]);
  }

  /** Commits a change to the entries, shows it, and starts sending. */
  async function changeEntries(change: (transaction: Transaction) => Promise<void>): Promise<void> {
    await database.runTransaction(change);
    await publishChange();
    void sender.sendDueEntries();
  }

  function acknowledgeAlarm({ id, systemId }: Alarm): Promise<void> {
    const operation = {
      type: 'acknowledgeAlarm' as const,
      acknowledgedBy: userStore.getState().displayName,
      acknowledgedAt: clock.getTimestamp(),
    };
    return changeEntries(transaction =>
      enqueueEntry(transaction, { systemId, subjectId: id, operation }),
    );
  }

  function retryFailedEntries(subjectId: string): Promise<void> {
    return changeEntries(async transaction => {
      const entries = await listEntries(transaction, subjectId);
      for (const entry of entries.filter(hasFailed)) {
        await updateEntry(transaction, entry.id, { failureCode: null, retryCount: 0 });
      }
    });
  }

  /** Deletes the subject's failed entries and the entries that they block. */
  async function discardFailedEntries(subjectId: string): Promise<void> {
    await changeEntries(async transaction => {
      const entries = await listEntries(transaction, subjectId);
      const blockedEntries = entries.filter(entry => isBlocked(entry, entries));
      await deleteEntries(transaction, blockedEntries);
      if (blockedEntries.some(entry => entry.operation.type === 'createReport')) {
        await deleteReport(transaction, subjectId);
      }
    });
    await deleteUnreferencedPhotoFiles(context);
  }

  const { progressStore, pauseSubject, sendNow } = sender;
  return {
    progressStore,
    pauseSubject,
    sendNow,
    changeEntries,
    acknowledgeAlarm,
    retryFailedEntries,
    discardFailedEntries,
  };
}
