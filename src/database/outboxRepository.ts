import { and, eq, isNotNull } from 'drizzle-orm';
import uuid from 'react-native-uuid';
import type { Transaction } from './database';
import { outbox } from './schema';
import { isOneOf } from './statements';

export type OutboxEntry = typeof outbox.$inferSelect;
export type NewOutboxEntry = Pick<OutboxEntry, 'systemId' | 'subjectId' | 'operation'>;

/** The entries of one subject, or of all, oldest first. */
export async function listEntries(
  transaction: Transaction,
  subjectId?: string,
): Promise<OutboxEntry[]> {
  return transaction
    .select()
    .from(outbox)
    .where(subjectId === undefined ? undefined : eq(outbox.subjectId, subjectId))
    .orderBy(outbox.sequence);
}

export async function insertEntry(transaction: Transaction, entry: NewOutboxEntry): Promise<void> {
  await transaction.insert(outbox).values({ ...entry, id: uuid.v4() });
}

export async function updateEntry(
  transaction: Transaction,
  entryId: string,
  changes: Partial<OutboxEntry>,
): Promise<void> {
  await transaction.update(outbox).set(changes).where(eq(outbox.id, entryId));
}

/** Makes the subject's failed entries pending again, with all of their retries. */
export async function resetFailedEntries(
  transaction: Transaction,
  subjectId: string,
): Promise<void> {
  await transaction
    .update(outbox)
    .set({ failureCode: null, retryCount: 0 })
    .where(and(eq(outbox.subjectId, subjectId), isNotNull(outbox.failureCode)));
}

export async function deleteEntries(
  transaction: Transaction,
  entries: OutboxEntry[],
): Promise<void> {
  const entryIds = entries.map(entry => entry.id);
  await transaction.delete(outbox).where(isOneOf(outbox.id, entryIds));
}
