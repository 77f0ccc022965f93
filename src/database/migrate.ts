import type { SqliteConnection } from '../device/sqlite';

/** Applies each pending migration in its own transaction. `user_version` counts the applied ones. */
export async function migrateDatabase(
  connection: SqliteConnection,
  migrations: string[][],
): Promise<void> {
  const runStatement = (statement: string) => connection.runStatement(statement, []);
  const [versionRow] = await runStatement('PRAGMA user_version');
  const appliedCount = Number(versionRow?.[0]);

  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runStatement('BEGIN');
    try {
      for (const statement of statements) await runStatement(statement);
      await runStatement(`PRAGMA user_version = ${index + 1}`);
      await runStatement('COMMIT');
    } catch (error) {
      await runStatement('ROLLBACK');
      throw error;
    }
  }
}
