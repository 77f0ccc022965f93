import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../../dev/testing/controls';
import { putDocument } from '../../../dev/testing/documents';
import { openDocumentList } from '../../../dev/testing/documentScreens';
import { openReport } from '../../../dev/testing/reportScreens';

const PAGE_COUNTER_PATTERN = /^Page 1 of \d+$/;

const viewManual = () => pressControl(/^Operating manual,/);

it('downloads the displayed document without a second request', async () => {
  const { phone } = await openDocumentList();
  await viewManual();
  await screen.findByText(PAGE_COUNTER_PATTERN);

  await pressControl('Download');

  expect(await screen.findByText('Available offline')).toBeVisible();
  expect(phone.network.requests.filter(({ path }) => path.includes('manual'))).toHaveLength(1);
});

it('says why a document does not open offline, and opens it after reconnecting', async () => {
  const { phone } = await openDocumentList();
  phone.setState({ networkMode: 'offline' });
  await viewManual();
  await screen.findByText('Not available offline');

  phone.setState({ networkMode: 'online' });

  expect(await screen.findByText(PAGE_COUNTER_PATTERN)).toBeVisible();
});

it('opens a document offline as soon as its download is available', async () => {
  const { phone } = await openDocumentList();
  await viewManual();
  await screen.findByText(PAGE_COUNTER_PATTERN);
  await pressControl('Back');
  phone.setState({ networkMode: 'offline' });
  await viewManual();
  await screen.findByText('Not available offline');

  await pressControl('Download');

  expect(await screen.findByText(PAGE_COUNTER_PATTERN)).toBeVisible();
});

it('retries a failed transfer', async () => {
  const { phone } = await openDocumentList();
  phone.network.injectFault({ path: /manual/, fault: 'interruptedBody', count: 1 });
  await viewManual();
  await screen.findByText('Could not load this PDF');

  await pressControl('Retry');

  expect(await screen.findByText(PAGE_COUNTER_PATTERN)).toBeVisible();
});

it.each([
  ['%PDF-1.7 /Encrypt', 'This PDF is password protected'],
  ['truncated', 'This PDF cannot be displayed'],
])('explains the file %j and still shares it', async (content, expectedTitle) => {
  const { phone } = await openDocumentList({
    beforeLaunch: ({ server }) => putDocument(server, 'Certificate', content),
  });
  await pressControl(/^Certificate,/);
  await screen.findByText(expectedTitle);

  await pressControl('Share PDF');

  await waitFor(() =>
    expect(phone.prompts.share.requests).toMatchObject([{ files: [{ name: 'Certificate.pdf' }] }]),
  );
});

it('stops showing a download whose replacement has not arrived', async () => {
  const { phone, server, session } = await openDocumentList();
  await viewManual();
  await pressControl('Download');
  await screen.findByText('Available offline');

  phone.network.injectFault({ path: /manual/, fault: 'stalledBody' });
  putDocument(server, 'S-100-manual', 'version 2');
  await session.sync.syncAfterRunning();
  phone.setState({ networkMode: 'offline' });

  expect(await screen.findByText('There is a newer version')).toBeVisible();
  expect(screen.queryByLabelText('PDF pages')).toBeNull();
});

it('reports no outdated download when the replaced version was never downloaded', async () => {
  const { phone, server, session } = await openDocumentList();
  phone.network.injectFault({ path: /manual/, fault: 'stalledBody' });
  await session.documents.startDownloads(
    server.data.documents.filter(({ id }) => id === 'S-100-manual'),
  );
  putDocument(server, 'S-100-manual', 'version 2', 'Revised manual');
  await session.sync.syncAfterRunning();
  phone.setState({ networkMode: 'offline' });

  await pressControl(/^Revised manual,/);

  expect(await screen.findByText(/^This PDF has not been downloaded/)).toBeVisible();
});

it('says when the displayed document has been deleted', async () => {
  const { server } = await openDocumentList();
  await viewManual();
  await screen.findByText(PAGE_COUNTER_PATTERN);

  server.data.documents = [];
  server.appendEvent({ type: 'system_changed', systemId: 'S-100' });

  expect(await screen.findByText('No longer available')).toBeVisible();
});

async function openReportWithUnlistedPdf() {
  let documents;
  const app = await openReport('R-6', {
    beforeLaunch: ({ server }) => (documents = server.data.documents.splice(0)),
  });
  app.server.data.documents = documents;
  return app;
}

it("opens a closed report's PDF that the stored list does not have yet", async () => {
  await openReportWithUnlistedPdf();

  await pressControl(/^Report PDF/);

  expect(await screen.findByText(PAGE_COUNTER_PATTERN)).toBeVisible();
});

it('offers Retry when the request for the list is lost while the phone stays online', async () => {
  const { phone } = await openReportWithUnlistedPdf();
  const removeFault = phone.network.injectFault({ path: /documents$/, fault: 'connectionError' });
  await pressControl(/^Report PDF/);
  await screen.findByText('No connection');
  removeFault();

  await pressControl('Retry');

  expect(await screen.findByText(PAGE_COUNTER_PATTERN)).toBeVisible();
});
