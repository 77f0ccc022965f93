import { openDatabaseAsync } from 'expo-sqlite';
import { createSqliteDriver } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection() {
  const statement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  const connection = await createSqliteDriver().openDatabase('/users/a%40b', 'app.db');
  return { connection, statement };
}

it('opens its own connection, with the directory as a URI', async () => {
  await openConnection();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    'app.db',
    { useNewConnection: true },
    'file:///users/a%2540b',
  );
});

it('returns rows as arrays of column values', async () => {
  const { connection, statement } = await openConnection();
  statement.executeForRawResultAsync.mockImplementation(async parameters => ({
    getAllAsync: async () => [parameters],
  }));

  expect(await connection.runStatement('select ?, ?', [1, null])).toEqual([[1, null]]);
});

it('finalizes a statement that fails', async () => {
  const { connection, statement } = await openConnection();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('disk is full'));

  await expect(connection.runStatement('vacuum', [])).rejects.toThrow('disk is full');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
