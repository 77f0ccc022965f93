import { and, isNotNull, not, notInArray } from 'drizzle-orm';
import type { Transaction } from './database';
import { alarms, outbox, reports, responses } from './schema';
import { isOneOf } from './statements';

/** Deletes the data of every other system, except a report with unsent work and its system. */
export async function deleteUnlistedSystems(
  transaction: Transaction,
  listedSystemIds: string[],
  reportIdsWithDrafts: string[],
): Promise<void> {
  const unsentSubjectIds = transaction.select({ id: outbox.subjectId }).from(outbox);
  await transaction
    .delete(reports)
    .where(
      and(
        not(isOneOf(reports.systemId, listedSystemIds)),
        notInArray(reports.id, unsentSubjectIds),
        not(isOneOf(reports.id, reportIdsWithDrafts)),
      ),
    );

  const unsentSystemIds = transaction
    .select({ id: outbox.systemId })
    .from(outbox)
    .union(transaction.select({ id: reports.systemId }).from(reports));
  for (const table of [responses, alarms]) {
    await transaction
      .delete(table)
      .where(
        and(
          isNotNull(table.systemId),
          not(isOneOf(table.systemId, listedSystemIds)),
          notInArray(table.systemId, unsentSystemIds),
        ),
      );
  }
}
