import { selectSendableEntries } from './ordering';

const CREATE = { type: 'createReport' };
const FINDINGS = { type: 'editFindings' };
const SUBMIT = { type: 'submitReport' };
const PHOTO_A = { type: 'addPhoto', photoId: 'a' };
const PHOTO_B = { type: 'addPhoto', photoId: 'b' };

const createPendingEntry = (operation, subjectId = 'R-1') => ({
  subjectId,
  operation,
  failureCode: null,
});
const createFailedEntry = operation => ({
  ...createPendingEntry(operation),
  failureCode: 'retries_exhausted',
});
const selectOperations = entries => selectSendableEntries(entries).map(entry => entry.operation);

it('selects only the oldest entry of a report', () => {
  expect(selectOperations([createPendingEntry(PHOTO_A), createPendingEntry(FINDINGS)])).toEqual([
    PHOTO_A,
  ]);
});

it('selects Submit after an entry that was queued behind it', () => {
  expect(selectOperations([createPendingEntry(SUBMIT), createPendingEntry(FINDINGS)])).toEqual([
    FINDINGS,
  ]);
});

it("selects another report's text before a photo", () => {
  const entries = [createPendingEntry(PHOTO_A), createPendingEntry(FINDINGS, 'R-2')];

  expect(selectOperations(entries)).toEqual([FINDINGS, PHOTO_A]);
});

it.each([
  ['a failed photo blocks Submit', PHOTO_A, SUBMIT],
  ['failed findings block later findings', FINDINGS, FINDINGS],
  ['a failed creation blocks a photo', CREATE, PHOTO_A],
])('%s', (_title, failedOperation, operation) => {
  expect(
    selectOperations([createFailedEntry(failedOperation), createPendingEntry(operation)]),
  ).toEqual([]);
});

it.each([
  ['another photo', createPendingEntry(PHOTO_B)],
  ['findings', createPendingEntry(FINDINGS)],
  ["another report's Submit", createPendingEntry(SUBMIT, 'R-2')],
])('a failed photo does not block %s', (_description, entry) => {
  expect(selectSendableEntries([createFailedEntry(PHOTO_A), entry])).toEqual([entry]);
});
