import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { listEntries, updateEntry, type OutboxEntry } from '../../database/outboxRepository';
import type { SessionContext } from '../session/sessionContext';
import { attemptEntry } from './attempt';
import { selectSendableEntries } from './ordering';

export interface UploadProgress {
  /** Null while no photo is being uploaded. */
  photoId: string | null;
  fraction: number;
}

const NO_UPLOAD: UploadProgress = { photoId: null, fraction: 0 };

/** Sends the outbox's entries, one at a time, while the server is reachable. */
export function createSender(context: SessionContext, publishChange: () => Promise<unknown>) {
  const { connection, database, signal } = context;
  const progressStore = createStore(() => NO_UPLOAD);
  const pauseTimersBySubject = new Map<string, ReturnType<typeof setTimeout>>();
  const mutex = new Mutex();
  signal.addEventListener('abort', clearPauses);

  function clearPauses() {
    for (const timer of pauseTimersBySubject.values()) clearTimeout(timer);
    pauseTimersBySubject.clear();
  }

  function pauseSubject(subjectId: string, durationMs: number) {
    if (signal.aborted) return;
    clearTimeout(pauseTimersBySubject.get(subjectId));
    const timer = setTimeout(() => {
      pauseTimersBySubject.delete(subjectId);
      void sendDueEntries();
    }, durationMs);
    pauseTimersBySubject.set(subjectId, timer);
  }

  /** Marks the entry in the transaction that selects it, so that no edit is coalesced into it. */
  function claimNextEntry(): Promise<OutboxEntry | undefined> {
    return database.runTransaction(async transaction => {
      const entries = selectSendableEntries(await listEntries(transaction));
      const entry = entries.find(({ subjectId }) => !pauseTimersBySubject.has(subjectId));
      if (entry) await updateEntry(transaction, entry.id, { isAttempted: true });
      return entry;
    });
  }

  async function sendUntilIdle() {
    while (connection.isOnline() && !signal.aborted) {
      const entry = await claimNextEntry();
      if (!entry) return;
      const retryDelayMs = await attemptEntry(context, entry, (photoId, fraction) =>
        progressStore.setState({ photoId, fraction }),
      );
      if (retryDelayMs > 0) pauseSubject(entry.subjectId, retryDelayMs);
      await publishChange();
      progressStore.setState(NO_UPLOAD);
    }
  }

  /** Resolves once no entry is due. Never rejects. */
  function sendDueEntries(): Promise<void> {
    return mutex.runExclusive(sendUntilIdle).catch(context.reportFailure);
  }

  /** Like `sendDueEntries`, but first ends every pause. */
  function sendNow(): Promise<void> {
    clearPauses();
    return sendDueEntries();
  }

  return { progressStore, pauseSubject, sendDueEntries, sendNow };
}
