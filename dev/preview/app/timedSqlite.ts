import type { SqliteDriver } from '../../../src/device/sqlite';

/** Records the opening and each statement as a User Timing measure, which the benchmark reads. */
export function createTimedSqlite(driver: SqliteDriver): SqliteDriver {
  const { performance } = window.parent;
  return {
    async openDatabase(directory, fileName) {
      const openingStartTime = performance.now();
      const connection = await driver.openDatabase(directory, fileName);
      performance.measure('sqlite', { start: openingStartTime });
      return {
        ...connection,
        runStatement(sql, parameters) {
          const statementStartTime = performance.now();
          // sql.js is synchronous, so the statement has run when the call returns.
          const rows = connection.runStatement(sql, parameters);
          performance.measure('sqlite', { start: statementStartTime });
          return rows;
        },
      };
    },
  };
}
