import { readOutbox } from '../../../dev/testing/outbox';
import { findServerReport } from '../../../dev/testing/serverReports';
import { startSyncedServices } from '../../../dev/testing/startSyncedServices';
import { readStoredReport } from '../../../dev/testing/storedData';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { getReportResource } from '../resources/reportResource';

const listEdits = phone => phone.network.requests.filter(request => request.method === 'PATCH');

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

it('sends typed findings without a timer when the app enters the background', async () => {
  const { phone, server, session } = await startSyncedServices();
  await session.reportEditor.editFindings('R-1', 'Vented', '');

  phone.setState({ isInForeground: false });

  await waitUntil(() => expect(findServerReport(server, 'R-1').findings).toBe('Vented'));
});

it('sends findings that are saved in the background without a timer', async () => {
  const { phone, server, session } = await startSyncedServices();
  phone.setState({ isInForeground: false });

  await session.reportEditor.editFindings('R-1', 'Vented', '');

  await waitUntil(() => expect(findServerReport(server, 'R-1').findings).toBe('Vented'));
});

it('does not shorten the backoff of a retry for a keystroke', async () => {
  const { phone, session } = await startSyncedServices();
  phone.network.injectFault({ method: 'PATCH', fault: 500 });
  await session.reportEditor.editFindings('R-1', 'V', '');
  await session.outbox.sendNow();

  await session.reportEditor.editFindings('R-1', 'Ve', 'V');
  await jest.advanceTimersByTimeAsync(1500);
  await session.outbox.sendNow();

  expect(listEdits(phone)).toHaveLength(2);
});

it('does not send an edit that was undone', async () => {
  const { phone, session } = await startSyncedServices();
  await session.reportEditor.editFindings('R-1', 'x', '');
  await session.reportEditor.editFindings('R-1', '', 'x');

  await session.outbox.sendNow();

  expect(listEdits(phone)).toEqual([]);
  expect(await readOutbox(session)).toEqual([]);
});

it('keeps a later version of the report that arrived before the response to a write', async () => {
  const { phone, server, session } = await startSyncedServices();
  phone.network.addInterceptor(async (request, forwardRequest) => {
    const response = await forwardRequest();
    if (request.method !== 'PATCH') return response;
    const updatedAt = new Date(Date.now() + 1000).toISOString();
    Object.assign(findServerReport(server, 'R-1'), { status: 'submitted', updatedAt });
    await getReportResource('R-1').refreshData(session);
    phone.network.injectFault({ method: 'GET', fault: 'noResponse' });
    return response;
  });

  await session.reportEditor.editFindings('R-1', 'Vented', '');
  await session.outbox.sendNow();

  expect((await readStoredReport(session, 'R-1')).status).toBe('submitted');
});
