import { unlistSystem } from '../../../dev/testing/archivedSystem';
import { findServerReport } from '../../../dev/testing/serverReports';
import { startServices } from '../../../dev/testing/startServices';
import { startSyncedServices } from '../../../dev/testing/startSyncedServices';
import { readStoredData, readStoredReport } from '../../../dev/testing/storedData';
import { updateDraftPhotos } from '../photos/draftRecords';
import { loadPhotoFile } from '../photos/photoFiles';
import { getAlarmListResource } from '../resources/alarmResources';
import {
  getDocumentListResource,
  getPointListResource,
  getSystemResource,
} from '../resources/systemResources';

function archiveSystem(server, systemId) {
  server.data.systems = server.data.systems.filter(system => system.id !== systemId);
}

it.each([
  ['points', getPointListResource('S-103'), 'S-103-ph'],
  ['documents', getDocumentListResource('S-103'), 'S-103-manual'],
])('stores the %s of a system that was never opened', async (_name, resource, expectedId) => {
  const { relaunchApp } = await startSyncedServices('offline');

  const { session } = await relaunchApp();

  expect((await readStoredData(session, resource)).map(item => item.id)).toContain(expectedId);
});

it("stores the thumbnails of an open report's photos", async () => {
  const { phone, session } = await startSyncedServices('offline');
  phone.disk.clearCacheDirectory();

  const path = await loadPhotoFile(session, { reportId: 'R-3', id: 'R-3-P1' }, 'thumbnail');

  expect(phone.disk.readFile(path).length).toBeGreaterThan(0);
});

it('removes a system that the server no longer lists, with its reports', async () => {
  const { server, session } = await startSyncedServices();
  archiveSystem(server, 'S-101');

  await session.sync.syncAfterRunning();

  expect(await readStoredData(session, getSystemResource('S-101'))).toBeUndefined();
  expect(await readStoredReport(session, 'R-2')).toBeUndefined();
});

it('removes nothing when a page fails', async () => {
  const { phone, server, session } = await startSyncedServices();
  archiveSystem(server, 'S-101');
  server.data.pageSize = 2;
  phone.network.addInterceptor((request, forwardRequest) =>
    request.url.includes('/sync?cursor') ? new Response(null, { status: 503 }) : forwardRequest(),
  );

  expect(await session.sync.syncAfterRunning()).toBe(false);

  expect(await readStoredData(session, getSystemResource('S-101'))).toMatchObject({ id: 'S-101' });
});

it('keeps a report with unsent work, and its system', async () => {
  const { phone, server, session } = await startSyncedServices();
  phone.network.injectFault({ method: 'PATCH', fault: 'noResponse' });
  await session.reportEditor.editFindings('R-1', 'Unsent', '');
  archiveSystem(server, 'S-100');

  await session.sync.syncAfterRunning();

  expect(await readStoredReport(session, 'R-1')).toMatchObject({ findings: 'Unsent' });
  expect(await readStoredData(session, getSystemResource('S-100'))).toMatchObject({ id: 'S-100' });
});

it('keeps a report with a photo that is not attached, and its system', async () => {
  const { phone, session } = await startSyncedServices();
  await session.database.runTransaction(transaction =>
    updateDraftPhotos(transaction, () => [{ id: 'draft', reportId: 'R-1' }]),
  );
  unlistSystem(phone, 'S-100');

  await session.sync.syncAfterRunning();

  expect(await readStoredReport(session, 'R-1')).toMatchObject({ id: 'R-1' });
  expect(await readStoredData(session, getSystemResource('S-100'))).toMatchObject({ id: 'S-100' });
});

it.each([
  ['storage is nearly full', phone => phone.disk.setFreeBytes(10_000_000)],
  ['the server fails', phone => phone.network.injectFault({ path: /photos/, fault: 500 })],
])('completes without the thumbnails when %s', async (_cause, causeFailure) => {
  const { session } = await startServices({ beforeLaunch: ({ phone }) => causeFailure(phone) });

  expect(await session.sync.syncNow()).toBe(true);
});

it('removes an open report that was deleted on the server', async () => {
  const { server, session } = await startSyncedServices();
  server.data.reports = server.data.reports.filter(report => report.id !== 'R-1');

  await session.sync.syncAfterRunning();

  expect(await readStoredReport(session, 'R-1')).toBeUndefined();
});

it('keeps a closed report that is no longer among the latest three', async () => {
  const { server, session } = await startSyncedServices();
  findServerReport(server, 'R-6').createdAt = '2001-01-01T00:00:00.000Z';

  await session.sync.syncAfterRunning();

  expect(await readStoredReport(session, 'R-6')).toMatchObject({ status: 'closed' });
});

it('stops showing an alarm as active once it has ended', async () => {
  const { server, session } = await startSyncedServices();
  const readAlarms = async () =>
    (await readStoredData(session, getAlarmListResource('S-103'))).items;
  expect(await readAlarms()).toHaveLength(1);
  server.data.alarms.find(alarm => alarm.id === 'A-S-103-ph').endedAt = new Date().toISOString();

  await session.sync.syncAfterRunning();

  expect(await readAlarms()).toEqual([]);
});
