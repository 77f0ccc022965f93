import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import type { SqliteDriver, SqliteValue } from '../device/sqlite';
import migrations from './generated/migrations.json';
import { migrateDatabase } from './migrate';

const DATABASE_FILE_NAME = 'doseline.sqlite';

export type Transaction = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

export interface Database {
  /** Transactions share one connection and run one at a time, so they must not be nested. */
  runTransaction: <Result>(
    callback: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
  /** For reads only. It is as isolated as a transaction, without the calls for BEGIN and COMMIT. */
  runQuery: Database['runTransaction'];
  /** Waits for the queued transactions. Later ones are rejected. */
  close: () => Promise<void>;
}

export async function openDatabase(driver: SqliteDriver, directory: string): Promise<Database> {
  const connection = await driver.openDatabase(directory, DATABASE_FILE_NAME);
  try {
    await connection.runStatement('PRAGMA journal_mode = WAL', []);
    await migrateDatabase(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const client = drizzle(
    async (statement, parameters: SqliteValue[], method) => {
      const rows = await connection.runStatement(statement, parameters);
      return { rows: method === 'get' ? (rows[0] as SqliteValue[]) : rows };
    },
    // The driver reads `casing` only from its third parameter; the second is a batch callback.
    undefined,
    { casing: 'snake_case' },
  );
  const mutex = new Mutex();
  return {
    runTransaction: callback => mutex.runExclusive(() => client.transaction(callback)),
    runQuery: callback => mutex.runExclusive(() => callback(client)),
    close: () => mutex.runExclusive(connection.close),
  };
}
