import type { SqlJsStatic } from 'sql.js';
import type { SqliteValue } from '../../src/device/sqlite';
import type { Disk } from './disk';

const MAX_REWRITTEN_BYTES = 2_000_000;
const MAX_LOG_ENTRY_COUNT = 500;

export type Statement = [sql: string, parameters: SqliteValue[]];

/**
 * A sql.js database on the phone's disk. sql.js can export only the whole file, so above
 * `MAX_REWRITTEN_BYTES` a commit goes to a log of statements, which loading replays.
 */
export function openSqliteFile({ Database }: SqlJsStatic, disk: Disk, path: string) {
  const logDirectory = `${path}-log`;
  const countLogEntries = () => disk.listDirectory(logDirectory).length;
  let database = loadDatabase();

  function loadDatabase() {
    // sql.js writes into the array that it is given.
    const loadedDatabase = new Database(new Uint8Array(disk.readFile(path)));
    for (const index of disk.listDirectory(logDirectory).keys()) {
      const entry = new TextDecoder().decode(disk.readFile(`${logDirectory}/${index}`));
      for (const statement of JSON.parse(entry) as Statement[]) loadedDatabase.run(...statement);
    }
    return loadedDatabase;
  }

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

  function rewriteFile(): void {
    // `export` reopens the connection, which rolls back an open transaction and resets its pragmas.
    disk.writeFile(path, new Uint8Array(database.export()));
    if (countLogEntries() > 0) disk.deletePath(logDirectory);
  }

  function appendLogEntry(statements: Statement[]): void {
    const entry = new TextEncoder().encode(JSON.stringify(statements));
    disk.createDirectory(logDirectory);
    disk.writeFile(`${logDirectory}/${countLogEntries()}`, entry);
  }

  /** Undoes the commit when the disk is full. */
  function saveCommit(statements: Statement[]): void {
    const isLarge = disk.readFile(path).length > MAX_REWRITTEN_BYTES;
    try {
      if (isLarge && countLogEntries() < MAX_LOG_ENTRY_COUNT) appendLogEntry(statements);
      else rewriteFile();
    } catch (error) {
      database.close();
      database = loadDatabase();
      throw new Error('database or disk is full', { cause: error });
    }
  }

  function closeFile(): void {
    if (countLogEntries() > 0) rewriteFile();
    database.close();
  }

  return { readRows, saveCommit, closeFile };
}
