import type { Transaction } from '../../database/database';
import { deleteEntries, listEntries, resetFailedEntries } from '../../database/outboxRepository';
import { deleteReport } from '../../database/reportRepository';
import type { Alarm } from '../../networking/generated/api';
import { deleteUnreferencedPhotoFiles } from '../photos/photoFiles';
import type { SessionContext } from '../session/sessionContext';
import { refreshCurrentUser } from '../sync/currentUser';
import { enqueueEntry } from './enqueue';
import { isBlocked } from './ordering';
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
  async function changeEntries(
    applyChange: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    await database.runTransaction(applyChange);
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
    // A viewer retries once their role has been restored.
    if (userStore.getState().role === 'viewer') {
      refreshCurrentUser(context).catch(context.reportFailure);
    }
    return changeEntries(transaction => resetFailedEntries(transaction, subjectId));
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
    // The entries may have been all that kept a removed report on the phone.
    void queries.requestRefresh(['reports']);
    await deleteUnreferencedPhotoFiles(context);
  }

  const { progressStore, debounceSubject, sendNow } = sender;
  return {
    progressStore,
    debounceSubject,
    sendNow,
    changeEntries,
    acknowledgeAlarm,
    retryFailedEntries,
    discardFailedEntries,
  };
}
