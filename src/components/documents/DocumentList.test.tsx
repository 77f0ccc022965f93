import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../../dev/testing/controls';
import { putDocument } from '../../../dev/testing/documents';
import { openDocumentList, pressDocumentMenuItem } from '../../../dev/testing/documentScreens';

const MANUAL_TITLE = 'Operating manual';
const MANUAL_PATH = '/documents/S-100-manual/file';

const findManualRow = (status = '') =>
  screen.findByRole('button', { name: new RegExp(`^${MANUAL_TITLE},.*${status}$`) });
const listSharedFiles = phone => phone.prompts.share.requests.flatMap(({ files }) => files);

const pressWhenEnabled = async name =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

it('groups the documents by category', async () => {
  await openDocumentList();

  const headings = await screen.findAllByRole('heading', {
    name: /^(Documents|Logs|Report PDFs)$/,
  });

  expect(headings.map(({ props }) => props.children)).toEqual(['Documents', 'Logs', 'Report PDFs']);
});

it('says when a system has no documents', async () => {
  await openDocumentList({ beforeLaunch: ({ server }) => (server.data.documents = []) });

  expect(await screen.findByText('No documents yet')).toBeVisible();
});

it('downloads from a long press', async () => {
  await openDocumentList();
  fireEvent(await findManualRow(), 'longPress');

  await pressControl('Download');

  expect(await findManualRow('Available offline')).toBeVisible();
});

it('removes a download from the menu', async () => {
  const { phone } = await openDocumentList();
  await pressDocumentMenuItem(MANUAL_TITLE, 'Download');
  await findManualRow('Available offline');
  phone.setState({ networkMode: 'offline' });

  await pressDocumentMenuItem(MANUAL_TITLE, 'Remove download');

  expect(await findManualRow('Not downloaded')).toBeVisible();
});

it('shows the progress of a download', async () => {
  const { phone } = await openDocumentList();
  phone.network.injectFault({ path: MANUAL_PATH, fault: 'stalledBody' });

  await pressDocumentMenuItem(MANUAL_TITLE, 'Download');

  expect(await findManualRow('Downloading 50 %')).toBeVisible();
});

it('disables "Download all" after a tap, so that a double tap cannot cancel it', async () => {
  await openDocumentList();

  await pressControl('Download all');

  expect(screen.getByRole('button', { name: 'Download all' })).toBeDisabled();
  expect(await screen.findByText('All downloaded')).toBeVisible();
});

it('keeps the finished downloads when the rest is cancelled', async () => {
  const { phone } = await openDocumentList();
  phone.network.injectFault({ path: MANUAL_PATH, fault: 'stalledBody' });
  await pressControl('Download all');
  await screen.findByText(/^Downloading (\d+) of \1$/);

  await pressWhenEnabled('Cancel downloads');

  expect(await screen.findByText(/^1 more/)).toBeVisible();
});

it('retries the failures of "Download all"', async () => {
  const { phone } = await openDocumentList();
  phone.network.injectFault({ path: MANUAL_PATH, fault: 503, count: 1 });
  await pressControl('Download all');
  await screen.findByText('1 download failed');
  await findManualRow('Download failed');

  await pressWhenEnabled('Retry downloads');

  expect(await screen.findByText('All downloaded')).toBeVisible();
});

it('names full storage as the cause of a failure', async () => {
  const { phone } = await openDocumentList();
  phone.disk.setFreeBytes(1_000_000);

  await pressDocumentMenuItem(MANUAL_TITLE, 'Download');

  expect(await findManualRow('Storage is full')).toBeVisible();
  expect(screen.getByText('Free up space')).toBeVisible();
});

it('shares two downloads with the same title offline, under a readable name', async () => {
  const title = 'Prüfbericht 03/2026 #2 NaOCl 12%';
  const { phone } = await openDocumentList({
    beforeLaunch: ({ server }) => {
      server.data.documents = [];
      putDocument(server, 'D-2', 'second', title);
      putDocument(server, 'D-1', 'first', title);
    },
  });
  await pressControl('Download all');
  await screen.findByText('All downloaded');
  phone.setState({ networkMode: 'offline' });

  for (const index of [0, 1]) {
    fireEvent.press(screen.getAllByRole('button', { name: `Menu for ${title}` })[index]);
    await pressControl('Share');
    await waitFor(() => expect(listSharedFiles(phone)).toHaveLength(index + 1));
  }

  expect(
    listSharedFiles(phone).map(({ name, bytes }) => [name, new TextDecoder().decode(bytes)]),
  ).toEqual([
    ['Prüfbericht 03-2026 #2 NaOCl 12%.pdf', 'first'],
    ['Prüfbericht 03-2026 #2 NaOCl 12%.pdf', 'second'],
  ]);
});

it('lets the user cancel a share that is still loading', async () => {
  const { phone } = await openDocumentList();
  phone.network.injectFault({ path: MANUAL_PATH, fault: 'stalledBody' });
  await pressDocumentMenuItem(MANUAL_TITLE, 'Share');

  await pressControl('Cancel sharing');

  await waitFor(() => expect(screen.queryByText('Preparing to share')).toBeNull());
  expect(listSharedFiles(phone)).toEqual([]);
});

it('says that sharing the datasheet needs a connection', async () => {
  const { phone } = await openDocumentList();
  phone.setState({ networkMode: 'offline' });

  await pressControl('System menu');
  await pressControl('Share datasheet');

  expect(await screen.findByText(/Sharing it needs a connection/)).toBeVisible();
});
