import { startServices } from '../../dev/testing/startServices';
import { readResponse, writeResponses } from './responseRepository';

it.each([
  ['quotes and escapes', { text: `'"\\\n\u0000 ->> $1 ?` }],
  ['non-ASCII text', { text: 'Kühlturm 🧪 \ud83e' }],
  ['numbers', [0.1 + 0.2, 1e21, -5e-324, Number.MAX_SAFE_INTEGER]],
  ['text that looks like JSON', '{"id":1}'],
])('stores %s unchanged', async (_description, data) => {
  const { database } = (await startServices()).session;
  const row = { key: '007', systemId: null, data, refreshedAt: 1_800_000_000_123 };

  await database.runTransaction(transaction => writeResponses(transaction, [row]));

  const stored = await database.runQuery(transaction => readResponse(transaction, row.key));
  expect(stored).toEqual({ data, refreshedAt: row.refreshedAt });
});
