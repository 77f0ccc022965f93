import type { Transaction } from '../../database/database';
import type { Operation } from '../../database/operations';
import {
  deleteEntries,
  insertEntry,
  listEntries,
  updateEntry,
  type NewOutboxEntry,
  type OutboxEntry,
} from '../../database/outboxRepository';
import { deleteReport } from '../../database/reportRepository';
import { hasFailed, haveSameTarget } from './ordering';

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
  if (creation && !creation.isAttempted) {
    await deleteEntries(transaction, entries);
    return deleteReport(transaction, entry.subjectId);
  }
  await deleteEntries(
    transaction,
    creation && hasFailed(creation) ? entries : entries.filter(hasFailed),
  );
  return insertEntry(transaction, entry);
}

/** Adds `entry` to the outbox, coalescing it with an earlier write that was not attempted yet. */
export async function enqueueEntry(transaction: Transaction, entry: NewOutboxEntry): Promise<void> {
  const { operation } = entry;
  const entries = await listEntries(transaction, entry.subjectId);
  if (operation.type === 'deleteReport') return enqueueDeletion(transaction, entry, entries);

  const targetEntries = entries.filter(other => haveSameTarget(other.operation, operation));
  const previous = targetEntries.at(-1);
  // A new value replaces a failed one. Findings edits build on each other, so theirs must stay.
  if (targetEntries.some(hasFailed) && operation.type !== 'editFindings') {
    await deleteEntries(transaction, targetEntries);
    return insertEntry(transaction, entry);
  }
  if (!previous || previous.isAttempted) return insertEntry(transaction, entry);
  if (previous.operation.type === 'addPhoto') return deleteEntries(transaction, [previous]);
  return updateEntry(transaction, previous.id, {
    operation: mergeOperations(previous.operation, operation),
  });
}
