import { waitUntil } from '../../../../dev/testing/waitUntil';
import { createFindingsDraft } from './findingsDraft';

it('bases each save on the previous one, whatever the stored report shows meanwhile', async () => {
  const saveFindings = jest.fn();
  const draft = createFindingsDraft(saveFindings);

  await draft.editText('ab', 'a');
  await draft.editText('abc', 'changed elsewhere');

  expect(saveFindings.mock.calls).toEqual([
    ['ab', 'a'],
    ['abc', 'ab'],
  ]);
});

it('saves the keystrokes typed during a save together', async () => {
  let completeSave;
  const saveFindings = jest
    .fn()
    .mockReturnValueOnce(new Promise(resolve => (completeSave = resolve)));
  const draft = createFindingsDraft(saveFindings);
  draft.editText('a', '');
  await waitUntil(() => expect(saveFindings).toHaveBeenCalled());

  draft.editText('ab', '');
  const lastSave = draft.editText('abc', '');
  completeSave();
  await lastSave;

  expect(saveFindings.mock.calls).toEqual([
    ['a', ''],
    ['abc', 'a'],
  ]);
});

it('bases the save after a failure on the last stored text', async () => {
  const saveFindings = jest.fn().mockRejectedValueOnce(new Error('database or disk is full'));
  const draft = createFindingsDraft(saveFindings);

  await draft.editText('ab', 'a');
  await draft.editText('abc', 'a');

  expect(saveFindings).toHaveBeenLastCalledWith('abc', 'a');
});

it.each([
  [20_000, 'saved'],
  [20_001, 'tooLong'],
])('keeps all of %d characters, with the status %s', async (length, status) => {
  const draft = createFindingsDraft(jest.fn());
  const text = 'x'.repeat(length);

  await draft.editText(text, '');

  expect(draft.store.getState()).toEqual({ text, status });
});

it.each([
  ['a\0b', 'ab'],
  ['a\uD83Db', 'ab'],
  ['a\uDCA7b', 'ab'],
  ['a💧\nb', 'a💧\nb'],
])('saves %j as %j, which the server accepts', async (input, expectedText) => {
  const saveFindings = jest.fn();

  await createFindingsDraft(saveFindings).editText(input, '');

  expect(saveFindings).toHaveBeenCalledWith(expectedText, '');
});
