import { PDFDocument, PDFHexString } from 'pdf-lib';
import { DEMO_LOGINS } from '../demo/logins';
import { test } from './support/fixtures';
import { openSystem, openTab, pressButton } from './support/navigation';
import { LONG_TITLE } from './support/stressData';

/** Has an encryption dictionary that no password matches. */
async function createProtectedPdf() {
  const pdf = await PDFDocument.create();
  const hash = PDFHexString.of('ab'.repeat(32));
  const encryption = { Filter: 'Standard', V: 1, R: 2, O: hash, U: hash, P: -4 };
  pdf.context.trailerInfo.Encrypt = pdf.context.obj(encryption);
  return pdf.save({ useObjectStreams: false });
}

async function switchDocument(app, name) {
  await pressButton(app, 'Back');
  await pressButton(app, name);
}

test('the demo documents', async ({ app, phone, captureState }) => {
  await phone.signIn(DEMO_LOGINS.technician);
  await openSystem(app, 'Main pool');
  await openTab(app, 'Documents');
  await pressButton(app, /^Operating manual,/);
  await captureState('page-counter', app.getByRole('img', { name: 'PDF page 1' }));

  await phone.injectFault({ path: /wiring\/file$/, fault: 'stalledBody' });
  await switchDocument(app, /^Wiring diagram,/);
  await captureState('downloading', app.getByRole('progressbar'));

  await phone.setState({ networkMode: 'offline' });
  await captureState('unavailable-offline', 'Not available offline');

  await phone.setState({ networkMode: 'online' });
  await phone.injectFault({ path: /safety\/file$/, fault: 500 });
  await switchDocument(app, /^Safety data sheet,/);
  await captureState('failed', 'Could not load this PDF');

  await phone.evaluate(({ disk }) => disk.setFreeBytes(0));
  await switchDocument(app, /^Operating log,/);
  await captureState('storage-full', 'Storage is full');
});

test('files that cannot be displayed', async ({ app, phone, organization, captureState }) => {
  const system = await organization.createSystem();
  await organization.createDocument(system.id, { bytes: await createProtectedPdf() });
  const bytes = Buffer.from('%PDF-1.7 truncated');
  const { id } = await organization.createDocument(system.id, { title: LONG_TITLE, bytes });
  await phone.signIn(await organization.createUser());
  await openSystem(app, system.name);
  await openTab(app, 'Documents');
  await pressButton(app, /^Operating manual,/);
  await captureState('protected', 'password protected');

  await switchDocument(app, new RegExp(`^${LONG_TITLE}`));
  await captureState('damaged', 'This PDF cannot be displayed');

  await organization.platform.requestJson('DELETE', `/platform/documents/${id}`);
  await captureState('removed', 'No longer available');
});
