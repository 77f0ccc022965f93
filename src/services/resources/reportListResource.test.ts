import { findServerReport } from '../../../dev/testing/serverReports';
import { startSyncedServices } from '../../../dev/testing/startSyncedServices';
import { readStoredData, readStoredReport } from '../../../dev/testing/storedData';
import { getReportListResource } from './reportListResource';

it('moves a report that was submitted elsewhere out of the Open list', async () => {
  const { server, session } = await startSyncedServices();
  const resource = getReportListResource({ status: 'open' });
  findServerReport(server, 'R-2').status = 'submitted';

  await resource.refreshData(session);

  const { items } = await readStoredData(session, resource);
  expect(items.map(report => report.id).sort()).toEqual(['R-1', 'R-3']);
});

it('counts the closed reports that are not stored', async () => {
  const { server, session } = await startSyncedServices();
  const resource = getReportListResource({});

  await resource.refreshData(session);

  const { statusCounts } = await readStoredData(session, resource);
  expect(statusCounts.closed).toBe(
    server.data.reports.filter(report => report.status === 'closed').length,
  );
});

it('counts a report that was started offline as open', async () => {
  const { session } = await startSyncedServices('offline');

  await session.reportEditor.startReport({
    system: { id: 'S-107', name: 'Reverse osmosis' },
    type: 'service',
    title: 'Visit',
  });

  const { statusCounts } = await readStoredData(
    session,
    getReportListResource({ systemId: 'S-107' }),
  );
  expect(statusCounts.open).toBe(1);
});

it('does not let a slow page overwrite an edit that was sent meanwhile', async () => {
  const { phone, session } = await startSyncedServices();
  phone.network.addInterceptor(async (request, forwardRequest) => {
    const response = await forwardRequest();
    if (request.url.endsWith('/reports')) {
      await session.reportEditor.editFindings('R-1', 'Newer than the page', '');
      await session.outbox.sendNow();
    }
    return response;
  });

  await getReportListResource({}).refreshData(session);

  expect(await readStoredReport(session, 'R-1')).toMatchObject({
    findings: 'Newer than the page',
    unsentEntries: [],
  });
});
