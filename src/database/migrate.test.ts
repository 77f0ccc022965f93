import { startServices } from '../../dev/testing/startServices';
import { migrateDatabase } from './migrate';

const FIRST_MIGRATION = ['CREATE TABLE notes (body text)', "INSERT INTO notes VALUES ('kept')"];
const ADD_COLUMN = "ALTER TABLE notes ADD author text DEFAULT 'unknown'";

async function openConnection() {
  const { services } = await startServices({ isSignedIn: false });
  const { sqlite, fileSystem } = services.device;
  const connection = await sqlite.openDatabase(fileSystem.documentDirectory, 'test.sqlite');
  await migrateDatabase(connection, [FIRST_MIGRATION]);
  return connection;
}

it('applies only the pending migrations and keeps the stored rows', async () => {
  const connection = await openConnection();

  await migrateDatabase(connection, [FIRST_MIGRATION, [ADD_COLUMN]]);

  expect(await connection.runStatement('SELECT * FROM notes', [])).toEqual([['kept', 'unknown']]);
});

it('rolls back a migration that fails halfway', async () => {
  const connection = await openConnection();

  await expect(
    migrateDatabase(connection, [FIRST_MIGRATION, [ADD_COLUMN, 'INVALID']]),
  ).rejects.toThrow('syntax error');

  expect(await connection.runStatement('SELECT * FROM notes', [])).toEqual([['kept']]);
  expect(await connection.runStatement('PRAGMA user_version', [])).toEqual([[1]]);
});
