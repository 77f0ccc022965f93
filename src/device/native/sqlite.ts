import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteDriver, SqliteValue } from '../sqlite';
import { convertPathToUri } from './fileUri';

type Row = Record<string, SqliteValue>;

export function createSqliteDriver(): SqliteDriver {
  return {
    async openDatabase(directory, fileName) {
      // expo-sqlite parses the joined path as a URI, and by default shares one connection per path.
      const database = await openDatabaseAsync(
        encodeURIComponent(fileName),
        { useNewConnection: true },
        convertPathToUri(directory),
      );

      return {
        async runStatement(sql, parameters) {
          const statement = await database.prepareAsync(sql);
          try {
            const result = await statement.executeForRawResultAsync<Row>(parameters);
            return await result.getAllAsync();
          } finally {
            await statement.finalizeAsync();
          }
        },
        close: () => database.closeAsync(),
      };
    },
  };
}
