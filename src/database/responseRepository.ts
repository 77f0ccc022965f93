import { eq, sql } from 'drizzle-orm';
import type { Transaction } from './database';
import { responses } from './schema';
import { selectRows } from './statements';

export type ResponseRow = typeof responses.$inferSelect;

export interface Stored<Data> {
  data: Data;
  /** Server time, in milliseconds since the epoch. */
  refreshedAt: number;
}

export async function readResponse<Data>(
  transaction: Transaction,
  key: string,
): Promise<Stored<Data> | null> {
  const row = await transaction.select().from(responses).where(eq(responses.key, key)).get();
  return row ? { data: row.data as Data, refreshedAt: row.refreshedAt } : null;
}

export async function writeResponses(transaction: Transaction, rows: ResponseRow[]): Promise<void> {
  await transaction
    .insert(responses)
    .select(selectRows(responses, rows))
    .onConflictDoUpdate({
      target: responses.key,
      set: { data: sql`excluded.data`, refreshedAt: sql`excluded.refreshed_at` },
    });
}
