import type { Transaction } from '../../database/database';
import type { Operation } from '../../database/operations';
import {
  deleteEntries,
  insertEntry,
  listEntries,
  resetFailedEntries,
  updateEntry,
  type NewOutboxEntry,
  type OutboxEntry,
} from '../../database/outboxRepository';
import { deleteReport } from '../../database/reportRepository';
import { hasFailed, haveSameTarget, isRejected } from './ordering';

/** A merged findings edit is still based on the text that the first edit replaced. */
function mergeOperations(previous: Operation, next: Operation): Operation {
  return previous.type === 'editFindings' && next.type === 'editFindings'
    ? { ...next, previousFindings: previous.previousFindings }
    : next;
}

/** Both operations have the same target. */
function isReversal(previous: Operation, next: Operation): boolean {
  return previous.type === 'setChecklistItem' && next.type === 'setChecklistItem'
    ? previous.item.done !== next.item.done
    : previous.type === 'addPhoto';
}

async function enqueueDeletion(
  transaction: Transaction,
  entry: NewOutboxEntry,
  entries: OutboxEntry[],
) {
  const creation = entries.find(({ operation }) => operation.type === 'createReport');
  if (creation && (!creation.isAttempted || isRejected(creation))) {
    await deleteEntries(transaction, entries);
    return deleteReport(transaction, entry.subjectId);
  }
  // The server deletes only an empty report, so it needs every write that emptied this one.
  await resetFailedEntries(transaction, entry.subjectId);
  return insertEntry(transaction, entry);
}

/** A newer write replaces a failed one. Findings edits build on each other, so theirs must stay. */
export async function deleteReplacedEntries(transaction: Transaction, subjectId: string) {
  const entries = await listEntries(transaction, subjectId);
  for (const entry of entries.filter(hasFailed)) {
    const { operation, sequence } = entry;
    const newerEntry = entries.find(
      other => other.sequence > sequence && haveSameTarget(other.operation, operation),
    );
    if (!newerEntry || operation.type === 'editFindings') continue;
    // A photo that the server rejected needs no removal.
    const isRejectedPhoto = operation.type === 'addPhoto' && isRejected(entry);
    await deleteEntries(transaction, isRejectedPhoto ? [entry, newerEntry] : [entry]);
    // The server may have applied `entry`, so a reversal of `newerEntry` must still be sent.
    if (operation.type === 'setChecklistItem') {
      await updateEntry(transaction, newerEntry.id, { isAttempted: true });
    }
  }
}

/** Adds `entry` to the outbox, coalescing it with an earlier write that was not attempted yet. */
export async function enqueueEntry(transaction: Transaction, entry: NewOutboxEntry): Promise<void> {
  const { operation } = entry;
  const entries = await listEntries(transaction, entry.subjectId);
  if (operation.type === 'deleteReport') return enqueueDeletion(transaction, entry, entries);

  const previous = entries.filter(other => haveSameTarget(other.operation, operation)).at(-1);
  if (!previous || previous.isAttempted) {
    await insertEntry(transaction, entry);
    return deleteReplacedEntries(transaction, entry.subjectId);
  }
  if (isReversal(previous.operation, operation)) return deleteEntries(transaction, [previous]);
  return updateEntry(transaction, previous.id, {
    operation: mergeOperations(previous.operation, operation),
  });
}
