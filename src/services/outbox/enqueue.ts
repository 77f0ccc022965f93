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
  const replacedEntries = entries.filter(hasFailed).flatMap(entry => {
    const { operation, sequence } = entry;
    const newerEntry = entries.find(
      other => other.sequence > sequence && haveSameTarget(other.operation, operation),
    );
    if (!newerEntry || operation.type === 'editFindings') return [];
    // A photo that the server rejected needs no removal.
    return operation.type === 'addPhoto' && isRejected(entry) ? [entry, newerEntry] : [entry];
  });
  await deleteEntries(transaction, replacedEntries);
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
  if (previous.operation.type === 'addPhoto') return deleteEntries(transaction, [previous]);
  return updateEntry(transaction, previous.id, {
    operation: mergeOperations(previous.operation, operation),
  });
}
