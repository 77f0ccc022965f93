import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { listEntries, updateEntry, type OutboxEntry } from '../../database/outboxRepository';
import type { SessionContext } from '../session/sessionContext';
import { attemptEntry } from './attempt';
import { selectSendableEntries } from './ordering';
import { createSubjectPauses } from './subjectPauses';

interface UploadProgress {
  /** Null while no photo is being uploaded. */
  photoId: string | null;
  fraction: number;
}

const NO_UPLOAD: UploadProgress = { photoId: null, fraction: 0 };

/** Findings are stored on every keystroke, and sent once typing has paused for this long. */
const TYPING_DEBOUNCE_MS = 1000;

/** Sends the outbox's entries, one at a time, while the server is reachable. */
export function createSender(context: SessionContext, publishChange: () => Promise<unknown>) {
  const { connection, database, signal } = context;
  const { lifecycle } = context.device;
  const progressStore = createStore(() => NO_UPLOAD);
  // Separate, so that a keystroke does not shorten a retry's backoff.
  const typingPauses = createSubjectPauses(signal, () => void sendDueEntries());
  const retryPauses = createSubjectPauses(signal, () => void sendDueEntries());
  const mutex = new Mutex();

  // Timers do not run in the background.
  const unsubscribeFromLifecycle = lifecycle.subscribe(isInForeground => {
    if (isInForeground) return;
    typingPauses.clearPauses();
    void sendDueEntries();
  });
  signal.addEventListener('abort', unsubscribeFromLifecycle);

  function debounceSubject(subjectId: string) {
    if (lifecycle.isInForeground()) typingPauses.pauseSubject(subjectId, TYPING_DEBOUNCE_MS);
  }

  function isDue({ subjectId }: OutboxEntry): boolean {
    return !typingPauses.isPaused(subjectId) && !retryPauses.isPaused(subjectId);
  }

  /** Marks the entry in the transaction that selects it, so that no edit is coalesced into it. */
  function claimNextEntry(): Promise<OutboxEntry | undefined> {
    return database.runTransaction(async transaction => {
      const entry = selectSendableEntries(await listEntries(transaction)).find(isDue);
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
      if (retryDelayMs > 0) retryPauses.pauseSubject(entry.subjectId, retryDelayMs);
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
    typingPauses.clearPauses();
    retryPauses.clearPauses();
    return sendDueEntries();
  }

  return { progressStore, debounceSubject, sendDueEntries, sendNow };
}
