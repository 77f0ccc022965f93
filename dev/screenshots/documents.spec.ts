import { getButton } from '../../e2e/support/locators';
import { DEMO_LOGINS } from '../demo/logins';
import { test } from './support/fixtures';
import { openSystem, openTab, pressButton } from './support/navigation';
import { captureQueryStates, stallRequests } from './support/queryStates';
import { LONG_TITLE } from './support/stressData';

async function openDocuments(phone, login) {
  await phone.signIn(login);
  await openSystem(phone.app, 'Main pool');
  await openTab(phone.app, 'Documents');
}

async function startDownload(app, title) {
  await pressButton(app, `Menu for ${title}`);
  await pressButton(app, 'Download');
}

test('each download state', async ({ app, phone, captureState }) => {
  await openDocuments(phone, DEMO_LOGINS.technician);
  await captureState('content', 'Operating manual');

  await startDownload(app, 'Operating manual');
  await captureState('available-offline', getButton(app, /Available offline$/));

  await phone.injectFault({ path: /safety\/file$/, fault: 500 });
  await startDownload(app, 'Safety data sheet, pH minus');
  await captureState('download-failed', getButton(app, /Download failed$/));

  await phone.injectFault({ path: /wiring\/file$/, fault: 'stalledBody', count: 1 });
  await startDownload(app, 'Wiring diagram');
  await captureState('downloading', getButton(app, /^Wiring.*Downloading/));

  await phone.setState({ networkMode: 'offline' });
  await captureState('unavailable-offline', 'Not downloaded');

  await phone.evaluate(({ disk }) => disk.setFreeBytes(0));
  await phone.setState({ networkMode: 'online' });
  await captureState('storage-full', getButton(app, /Storage is full$/));
});

test('no documents, then a long title', async ({ app, phone, organization, captureState }) => {
  const system = await organization.createSystem();
  await openDocuments(phone, await organization.createUser());
  await captureState('empty', 'No documents yet');

  await organization.createDocument(system.id, { title: LONG_TITLE });
  await captureState('stress', LONG_TITLE);

  await pressButton(app, `Menu for ${LONG_TITLE}`);
  await captureState('menu', getButton(app, 'Share'));
});

test('nothing stored', async ({ phone, captureState }) => {
  await stallRequests(phone, /documents$/);
  await openDocuments(phone, DEMO_LOGINS.technician);
  await captureQueryStates(phone, captureState);
});
