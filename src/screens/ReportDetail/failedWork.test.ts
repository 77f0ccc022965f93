import { getFailedWork } from './failedWork';

const createEntry = (type, failureCode = null) => ({ operation: { type }, failureCode });
const createReport = (status, ...unsentEntries) => ({
  status,
  unsentEntries,
  unsentFindings: 'Mine',
});

it('leaves an upload that ran out of retries to the photo grid', () => {
  expect(
    getFailedWork(createReport('open', createEntry('addPhoto', 'retries_exhausted'))),
  ).toBeNull();
});

it('offers no Discard that would delete one side of a findings conflict', () => {
  const entries = [
    createEntry('editFindings', 'findings_conflict'),
    createEntry('addPhoto', 'file_too_large'),
  ];

  expect(getFailedWork(createReport('open', ...entries))).toBeNull();
});

it('treats a conflict on a report that has since been submitted as final', () => {
  const report = createReport('submitted', createEntry('editFindings', 'findings_conflict'));

  expect(getFailedWork(report)).toMatchObject({
    reason: expect.stringContaining('submitted elsewhere'),
    canRetry: false,
    text: 'Mine',
  });
});

it('includes everything that a refused new report blocks', () => {
  const report = createReport(
    'open',
    createEntry('createReport', 'system_not_found'),
    createEntry('editFindings'),
    createEntry('addPhoto'),
  );

  expect(getFailedWork(report)).toMatchObject({
    summary: 'new report, findings, 1 photo',
    hasPhotos: true,
    isWholeReport: true,
  });
});

it('offers Retry for an unknown failure code, without showing the code', () => {
  expect(
    getFailedWork(createReport('open', createEntry('submitReport', 'new_code'))),
  ).toMatchObject({
    reason: 'The server did not accept this.',
    canRetry: true,
  });
});
