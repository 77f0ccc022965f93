import { queuePhoto, readOutbox } from '../../../dev/testing/outbox';
import { findServerReport } from '../../../dev/testing/serverReports';
import { startSyncedServices } from '../../../dev/testing/startSyncedServices';
import { readStoredReport } from '../../../dev/testing/storedData';
import { waitUntil } from '../../../dev/testing/waitUntil';

async function createRejectedWork() {
  const app = await startSyncedServices('offline');
  const { phone, server, session } = app;
  await session.reportEditor.editFindings('R-1', 'Mine', '');
  await queuePhoto(phone, session, 'R-1', 'valve');
  Object.assign(findServerReport(server, 'R-1'), { status: 'submitted', findings: 'Theirs' });
  phone.setState({ networkMode: 'online' });
  await waitUntil(async () => (await readOutbox(session)).every(entry => entry.failureCode));
  return app;
}

async function createFindingsConflict() {
  const app = await startSyncedServices();
  findServerReport(app.server, 'R-1').findings = 'Theirs';
  app.phone.network.injectFault({
    method: 'PATCH',
    fault: 409,
    count: 1,
    body: { code: 'findings_conflict' },
  });
  await app.session.reportEditor.editFindings('R-1', 'Mine', '');
  await app.session.outbox.sendNow();
  return app;
}

describe('a report that was submitted elsewhere', () => {
  it('fails its entries at once, with the reason', async () => {
    const { session } = await createRejectedWork();

    const expectedEntry = { failureCode: 'report_not_open', retryCount: 0 };
    expect(await readOutbox(session)).toMatchObject([expectedEntry, expectedEntry]);
  });

  it('keeps the unsent text and photos beside what it really contains', async () => {
    const { session } = await createRejectedWork();

    expect(await readStoredReport(session, 'R-1')).toMatchObject({
      status: 'submitted',
      findings: 'Theirs',
      unsentFindings: 'Mine',
      photos: [{ caption: 'valve', uploadState: 'failed' }],
    });
  });

  it('loses its unsent work when the user discards it', async () => {
    const { session } = await createRejectedWork();

    await session.outbox.discardFailedEntries('R-1');

    expect(await readStoredReport(session, 'R-1')).toMatchObject({
      unsentFindings: null,
      photos: [],
    });
  });
});

describe('findings that changed on both sides', () => {
  it('are both kept', async () => {
    const { session } = await createFindingsConflict();

    expect(await readStoredReport(session, 'R-1')).toMatchObject({
      findings: 'Mine',
      serverFindings: 'Theirs',
    });
  });

  it('are resolved before a queued Submit is sent', async () => {
    const { server, session } = await createFindingsConflict();
    await session.reportEditor.submitReport('R-1', {});

    await session.reportEditor.resolveFindingsConflict('R-1', 'Theirs and mine', 'Theirs');

    await waitUntil(() =>
      expect(findServerReport(server, 'R-1')).toMatchObject({
        status: 'submitted',
        findings: 'Theirs and mine',
      }),
    );
  });
});

it('learns of a restored role on Retry', async () => {
  const { phone, server, session } = await startSyncedServices();
  const user = server.data.users.find(({ id }) => id === 'U-1');
  user.role = 'viewer';
  await queuePhoto(phone, session, 'R-1', 'valve');
  await waitUntil(() => session.userStore.getState().role === 'viewer');
  user.role = 'technician';

  await session.outbox.retryFailedEntries('R-1');

  await waitUntil(() => expect(session.userStore.getState().role).toBe('technician'));
});
