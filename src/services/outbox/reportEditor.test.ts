import { queuePhoto, readOutbox } from '../../../dev/testing/outbox';
import { findServerReport } from '../../../dev/testing/serverReports';
import { startSyncedServices } from '../../../dev/testing/startSyncedServices';
import { readStoredData, readStoredReport } from '../../../dev/testing/storedData';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { StorageFullError } from '../../utils/files';
import { getReportListResource } from '../resources/reportListResource';
import { getReportResource } from '../resources/reportResource';

const NEW_REPORT = { system: { id: 'S-100', name: 'Main pool' }, type: 'service', title: 'Visit' };

const listWrites = phone =>
  phone.network.requests.filter(request => request.headers['idempotency-key']);

async function sendOutbox(phone, session) {
  phone.setState({ networkMode: 'online' });
  await waitUntil(async () => expect(await readOutbox(session)).toEqual([]));
}

it('keeps an offline edit across a restart', async () => {
  const { session, relaunchApp } = await startSyncedServices('offline');
  await session.reportEditor.editFindings('R-1', 'Vented the pump', '');

  const { session: newSession } = await relaunchApp();

  expect((await readStoredReport(newSession, 'R-1')).findings).toBe('Vented the pump');
});

it('coalesces keystrokes into one request that is based on the original text', async () => {
  const { phone, session } = await startSyncedServices('offline');
  await session.reportEditor.editFindings('R-1', 'V', '');
  await session.reportEditor.editFindings('R-1', 'Ve', 'V');

  await sendOutbox(phone, session);

  expect(listWrites(phone).map(request => request.body)).toEqual([
    { findings: 'Ve', previousFindings: '' },
  ]);
});

it('does not coalesce an edit into an entry that was already attempted', async () => {
  const { phone, session } = await startSyncedServices();
  phone.network.injectFault({ method: 'PATCH', fault: 'lostResponse' });
  await session.reportEditor.editFindings('R-1', 'V', '');
  await session.outbox.sendNow();

  await session.reportEditor.editFindings('R-1', 'Ve', 'V');

  expect((await readOutbox(session)).map(entry => entry.operation.findings)).toEqual(['V', 'Ve']);
});

it('keeps an unsent edit when the report is refreshed', async () => {
  const { phone, server, session } = await startSyncedServices();
  phone.network.injectFault({ method: 'PATCH', fault: 'noResponse' });
  await session.reportEditor.editFindings('R-1', 'Vented the pump', '');
  findServerReport(server, 'R-1').title = 'Renamed on the platform';

  await getReportResource('R-1').refreshData(session);

  expect(await readStoredReport(session, 'R-1')).toMatchObject({
    title: 'Renamed on the platform',
    findings: 'Vented the pump',
  });
});

it('sends a report that was started, filled in and submitted offline in that order', async () => {
  const { phone, session } = await startSyncedServices('offline');
  const reportId = await session.reportEditor.startReport(NEW_REPORT);
  await session.reportEditor.editFindings(reportId, 'Done', '');
  await queuePhoto(phone, session, reportId, 'valve');
  await session.reportEditor.submitReport(reportId, {});

  await sendOutbox(phone, session);

  expect(listWrites(phone).map(request => request.path)).toEqual([
    '/reports',
    `/reports/${reportId}`,
    `/reports/${reportId}/photos`,
    `/reports/${reportId}/submit`,
  ]);
});

it('queues nothing for a report that is started and deleted offline', async () => {
  const { session } = await startSyncedServices('offline');
  const reportId = await session.reportEditor.startReport(NEW_REPORT);

  await session.reportEditor.deleteReport(reportId);

  expect(await readOutbox(session)).toEqual([]);
  expect(await readStoredReport(session, reportId)).toBeUndefined();
});

it('hides a report from the list while its deletion is unsent', async () => {
  const { phone, session } = await startSyncedServices();
  const reportId = await session.reportEditor.startReport(NEW_REPORT);
  await sendOutbox(phone, session);
  phone.setState({ networkMode: 'offline' });

  await session.reportEditor.deleteReport(reportId);

  const { items } = await readStoredData(session, getReportListResource({ status: 'open' }));
  expect(items.map(report => report.id).sort()).toEqual(['R-1', 'R-2', 'R-3']);
});

it('drops the entry and the file of a photo that is removed before its upload', async () => {
  const { phone, session } = await startSyncedServices('offline');
  await queuePhoto(phone, session, 'R-1', 'blurred');
  const [photo] = (await readStoredReport(session, 'R-1')).photos;

  await session.reportEditor.removePhoto('R-1', photo.id);

  expect(await readOutbox(session)).toEqual([]);
  expect(phone.disk.listFilePaths().filter(path => path.includes(photo.id))).toEqual([]);
});

it('refuses a photo when storage is nearly full, and leaves its file where it was', async () => {
  const { phone, session } = await startSyncedServices('offline');
  phone.disk.setFreeBytes(1_000_000);

  await expect(queuePhoto(phone, session, 'R-1', 'valve')).rejects.toThrow(StorageFullError);

  expect(phone.disk.listFilePaths()).toContainEqual(expect.stringMatching(/capture\.jpg$/));
});

it('makes a report editable again when its unsent Submit is withdrawn', async () => {
  const { session } = await startSyncedServices('offline');
  await session.reportEditor.submitReport('R-2', {});

  await session.reportEditor.withdrawSubmit('R-2');

  expect((await readStoredReport(session, 'R-2')).isSubmitQueued).toBe(false);
});
