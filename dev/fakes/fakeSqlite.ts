import initSqlJs, { type SqlJsConfig } from 'sql.js';
import type { SqliteConnection, SqliteDriver, SqliteValue } from '../../src/device/sqlite';
import type { Launch } from './launch';

const TRANSACTION_START_PATTERN = /^\s*begin\b/i;
const TRANSACTION_END_PATTERN = /^\s*(commit|end|rollback)(\s+transaction)?\s*;?\s*$/i;
const QUERY_PATTERN = /^\s*select\b/i;

/** SQLite in WebAssembly. Each committed write rewrites the database file on the phone's disk. */
export function createFakeSqlite(launch: Launch, config?: SqlJsConfig): SqliteDriver {
  const { disk, signal, createNativeCall } = launch;

  async function openDatabase(directory: string, fileName: string): Promise<SqliteConnection> {
    const path = `${directory}/${fileName}`;
    if (!disk.hasFile(path)) disk.writeFile(path, new Uint8Array());
    const { Database } = await initSqlJs(config);
    // sql.js writes into the array that it is given.
    const loadDatabase = () => new Database(new Uint8Array(disk.readFile(path)));
    let database = loadDatabase();
    let isInTransaction = false;
    let hasUnsavedWrites = false;
    signal.addEventListener('abort', () => database.close());

    function readRows(sql: string, parameters: SqliteValue[] = []): SqliteValue[][] {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: SqliteValue[][] = [];
        while (statement.step()) rows.push(statement.get() as SqliteValue[]);
        return rows;
      } finally {
        statement.free();
      }
    }

    function saveDatabase(): void {
      hasUnsavedWrites = false;
      // `export` reopens the connection, which resets this pragma.
      const foreignKeys = readRows('pragma foreign_keys').flat().join();
      try {
        disk.writeFile(path, new Uint8Array(database.export()));
      } catch (error) {
        database.close();
        database = loadDatabase();
        throw new Error('database or disk is full', { cause: error });
      } finally {
        database.run(`pragma foreign_keys = ${foreignKeys}`);
      }
    }

    return {
      runStatement: createNativeCall((sql, parameters) => {
        const rows = readRows(sql, parameters);
        if (TRANSACTION_START_PATTERN.test(sql)) isInTransaction = true;
        else if (TRANSACTION_END_PATTERN.test(sql)) isInTransaction = false;
        else if (!QUERY_PATTERN.test(sql)) hasUnsavedWrites = true;
        if (!isInTransaction && hasUnsavedWrites && disk.hasFile(path)) saveDatabase();
        return rows;
      }),
      close: createNativeCall(() => database.close()),
    };
  }

  return { openDatabase: createNativeCall(openDatabase) };
}
