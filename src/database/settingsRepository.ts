import { eq } from 'drizzle-orm';
import type { Transaction } from './database';
import { settings } from './schema';

/** Defines a value in the user's database. `readValue` resolves with null until it is written. */
export function defineSetting<Value extends NonNullable<unknown>>(key: string) {
  return {
    readValue: async (transaction: Transaction): Promise<Value | null> => {
      const row = await transaction.select().from(settings).where(eq(settings.key, key)).get();
      return row ? (row.value as Value) : null;
    },
    writeValue: async (transaction: Transaction, value: Value): Promise<void> => {
      await transaction
        .insert(settings)
        .values({ key, value })
        .onConflictDoUpdate({ target: settings.key, set: { value } });
    },
  };
}

/** The server time at which the last complete sync ended. */
export const lastSyncTimeSetting = defineSetting<number>('lastSyncTime');
