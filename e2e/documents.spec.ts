import { expect } from '@playwright/test';
import { renderPdf } from '../dev/demo/documents/pdf';
import { test } from './support/fixtures';
import { getButton } from './support/locators';

async function downloadManual({ app, phone, organization }) {
  const system = await organization.createSystem();
  const document = await organization.createDocument(system.id);
  await phone.signIn(await organization.createUser());
  await getButton(app, /^Main pool,/).click();
  await app.getByRole('tab', { name: 'Documents' }).click();
  await getButton(app, 'Menu for Operating manual').click();
  await getButton(app, 'Download').click();
  await expect(getButton(app, /Available offline$/)).toBeVisible();
  return document;
}

test('acceptance check 9: a downloaded PDF renders offline and is shared', async ({
  app,
  page,
  phone,
  organization,
}) => {
  const document = await downloadManual({ app, phone, organization });
  await phone.setState({ networkMode: 'offline' });

  await getButton(app, /^Operating manual,/).click();
  await expect(app.getByRole('img', { name: 'PDF page 1' })).toBeVisible();
  await expect(app.getByText('Page 1 of 3')).toBeVisible();

  await getButton(app, 'Share').click();
  await expect(page.getByRole('dialog', { name: 'Share' })).toContainText('Operating manual.pdf');
  const bytes = await phone.evaluate(({ prompts }) => prompts.share.requests[0].files[0].bytes);
  expect(bytes).toEqual(document.bytes);
});

test('a document replaced on the platform replaces its download while its list is closed', async ({
  app,
  phone,
  organization,
}) => {
  const { id, systemId } = await downloadManual({ app, phone, organization });
  await getButton(app, 'Back').click();
  const listPdfSizes = () =>
    phone.evaluate(({ disk }) =>
      disk
        .listFilePaths()
        .filter(path => path.endsWith('.pdf'))
        .map(path => disk.readFile(path).length),
    );

  const bytes = await renderPdf({ title: 'Manual', subtitle: 'Revision 2', pages: [[]] });
  await organization.createDocument(systemId, { id, bytes });

  await expect.poll(listPdfSizes).toEqual([bytes.length]);
  await phone.setState({ networkMode: 'offline' });
  await phone.relaunchApp();
  await getButton(app, /^Main pool,/).click();
  await app.getByRole('tab', { name: 'Documents' }).click();
  await getButton(app, /Available offline$/).click();
  await expect(app.getByText('Page 1 of 1')).toBeVisible();
});
