export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and resolves with its rows, each as an array of column values. */
  runStatement: (sql: string, parameters: SqliteValue[]) => Promise<SqliteValue[][]>;
  close: () => Promise<void>;
}

export interface SqliteDriver {
  /** Opens or creates the file in an existing directory of the device's `FileSystem`. */
  openDatabase: (directory: string, fileName: string) => Promise<SqliteConnection>;
}
