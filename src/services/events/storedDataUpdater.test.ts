import { QueryObserver } from '@tanstack/react-query';
import { startNotifiedServices, waitForLongPoll } from '../../../dev/testing/eventFeed';
import { findServerReport } from '../../../dev/testing/serverReports';
import { readStoredData, readStoredReport } from '../../../dev/testing/storedData';
import { addTestCleanup } from '../../../dev/testing/testCleanup';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { getRefreshQueryKey } from '../resources/queryCache';
import {
  getDocumentListResource,
  getSystemListResource,
  getSystemResource,
} from '../resources/systemResources';

const STATUS_EVENT = { type: 'system_offline', systemId: 'S-100', systemStatus: 'offline' };

async function readListedSystem(session, systemId) {
  return (await readStoredData(session, getSystemListResource())).find(({ id }) => id === systemId);
}

function createServerReport(server, reportId) {
  server.data.reports.push({ ...findServerReport(server, 'R-1'), id: reportId });
  server.appendEvent({ type: 'report_created', systemId: 'S-100', reportId });
}

it("stores an event's status in the list and the system without a request", async () => {
  const app = await startNotifiedServices();

  app.server.appendEvent(STATUS_EVENT);

  await waitForLongPoll(app);
  expect((await readListedSystem(app.session, 'S-100')).status).toBe('offline');
  expect((await readStoredData(app.session, getSystemResource('S-100'))).status).toBe('offline');
});

it("keeps an event's status when an older response arrives after it", async () => {
  const app = await startNotifiedServices();
  app.phone.network.addInterceptor(async (request, forwardRequest) => {
    const response = await forwardRequest();
    if (request.url.endsWith('/systems')) {
      app.server.appendEvent(STATUS_EVENT);
      await waitForLongPoll(app);
    }
    return response;
  });

  await getSystemListResource().refreshData(app.session);

  expect((await readListedSystem(app.session, 'S-100')).status).toBe('offline');
});

it('refreshes a query again after the request that was in flight during an event', async () => {
  const app = await startNotifiedServices();
  const resolvers = [];
  const observer = new QueryObserver(app.session.queries.client, {
    queryKey: getRefreshQueryKey(['points', 'S-100']),
    queryFn: () => new Promise(resolve => resolvers.push(resolve)),
  });
  addTestCleanup(observer.subscribe(() => {}));
  app.server.appendEvent(STATUS_EVENT);
  await waitForLongPoll(app);
  expect(resolvers).toHaveLength(1);

  resolvers[0]('outdated response');

  await waitUntil(() => expect(resolvers).toHaveLength(2));
});

it('stores a new report in the background', async () => {
  const { phone, server, session } = await startNotifiedServices();
  phone.setState({ isInForeground: false });

  createServerReport(server, 'R-new');

  await waitUntil(async () => expect(await readStoredReport(session, 'R-new')).toBeDefined());
});

it('fetches a report after a relaunch when a kill interrupted its request', async () => {
  const app = await startNotifiedServices();
  const removeFault = app.phone.network.injectFault({
    path: '/reports/R-new',
    fault: 'noResponse',
  });
  createServerReport(app.server, 'R-new');
  await waitForLongPoll(app);
  app.phone.terminateApp();
  removeFault();

  const { session } = await app.relaunchApp();

  await waitUntil(async () => expect(await readStoredReport(session, 'R-new')).toBeDefined());
});

it("refreshes a changed system's documents on return to the foreground", async () => {
  const app = await startNotifiedServices();
  const readDocuments = () => readStoredData(app.session, getDocumentListResource('S-100'));
  app.phone.setState({ isInForeground: false });
  app.server.data.documents = [];
  app.server.appendEvent({ type: 'system_changed', systemId: 'S-100' });
  await waitForLongPoll(app);
  expect(await readDocuments()).not.toEqual([]);

  app.phone.setState({ isInForeground: true });

  await waitUntil(async () => expect(await readDocuments()).toEqual([]));
});

it('adds a new system to the stored list', async () => {
  const { server, session } = await startNotifiedServices();
  server.data.systems.push({ ...server.data.systems[0], id: 'S-new' });

  server.appendEvent({ type: 'system_changed', systemId: 'S-new' });

  await waitUntil(async () => expect(await readListedSystem(session, 'S-new')).toBeDefined());
});

it('replaces the requests of a large backlog with one sync', async () => {
  const { phone, server, session } = await startNotifiedServices();
  const initialRequestCount = phone.network.requests.length;

  for (let index = 0; index <= 20; index += 1) createServerReport(server, `R-new-${index}`);

  await waitUntil(async () => expect(await readStoredReport(session, 'R-new-20')).toBeDefined());
  const paths = phone.network.requests.slice(initialRequestCount).map(({ path }) => path);
  expect(paths.filter(path => /^\/(sync|reports\/R-new)/.test(path))).toEqual(['/sync']);
});
