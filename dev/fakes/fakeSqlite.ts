import initSqlJs, { type SqlJsConfig } from 'sql.js';
import type { SqliteConnection, SqliteDriver } from '../../src/device/sqlite';
import type { Launch } from './launch';
import { openSqliteFile, type Statement } from './sqliteFile';

const BEGIN_PATTERN = /^\s*begin\b/i;
const COMMIT_PATTERN = /^\s*commit\s*$/i;
const ROLLBACK_PATTERN = /^\s*rollback\s*$/i;
const READ_ONLY_PATTERN = /^\s*(select\b|pragma (journal_mode\b|\w+$))/i;

/** SQLite in WebAssembly. Each committed write is saved to the phone's disk. */
export function createFakeSqlite(launch: Launch, config?: SqlJsConfig): SqliteDriver {
  const { disk, signal, createNativeCall } = launch;

  async function openDatabase(directory: string, fileName: string): Promise<SqliteConnection> {
    const path = `${directory}/${fileName}`;
    if (!disk.hasFile(path)) disk.writeFile(path, new Uint8Array());
    const file = openSqliteFile(await initSqlJs(config), disk, path);
    const unsavedWrites: Statement[] = [];
    let isInTransaction = false;
    signal.addEventListener('abort', file.closeFile);

    return {
      runStatement: createNativeCall((sql, parameters) => {
        const rows = file.readRows(sql, parameters);
        if (BEGIN_PATTERN.test(sql)) isInTransaction = true;
        else if (COMMIT_PATTERN.test(sql) || ROLLBACK_PATTERN.test(sql)) isInTransaction = false;
        else if (!READ_ONLY_PATTERN.test(sql)) unsavedWrites.push([sql, parameters]);
        if (isInTransaction) return rows;

        const writes = unsavedWrites.splice(0);
        if (writes.length > 0 && !ROLLBACK_PATTERN.test(sql) && disk.hasFile(path)) {
          file.saveCommit(writes);
        }
        return rows;
      }),
      close: createNativeCall(file.closeFile),
    };
  }

  return { openDatabase: createNativeCall(openDatabase) };
}
