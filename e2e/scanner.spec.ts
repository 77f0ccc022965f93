import { expect } from '@playwright/test';
import { decodePdfQrCode } from '../server/src/testing/pdfReader';
import { test } from './support/fixtures';
import { getButton } from './support/locators';

const CAMERA_PROMPT = 'Allow Doseline to take pictures?';

async function openScanner(app, page) {
  await getButton(app, /^Scan/).click();
  await getButton(page, 'Allow').click();
}

test('acceptance check 4: scanning asks for the camera, then opens the system', async ({
  app,
  page,
  phone,
  organization,
}) => {
  const system = await organization.createSystem();
  await phone.signIn(await organization.createUser());
  await phone.setState({ qrPayload: `sys:${system.id}` });

  await getButton(app, /^Scan/).click();
  await expect(page.getByText(CAMERA_PROMPT)).toBeVisible();
  await getButton(page, 'Allow').click();

  await expect(app.getByText(system.serialNumber)).toBeVisible();
  await app.getByRole('button', { name: 'Back' }).click();
  await expect(app.getByRole('heading', { name: 'Systems' })).toBeVisible();
});

test("acceptance check 5: another organization's code is refused and the scanner stays open", async ({
  app,
  page,
  phone,
  organization,
  otherOrganization,
}) => {
  const foreignSystem = await otherOrganization.createSystem();
  await phone.signIn(await organization.createUser());
  await openScanner(app, page);

  await phone.setState({ qrPayload: `sys:${foreignSystem.id}` });

  await expect(app.getByText('This system is not in your account')).toBeVisible();
  await expect(app.getByRole('img', { name: 'Scanner running' })).toBeVisible();
});

test('"Search instead" focuses the search field', async ({ app, page, phone, organization }) => {
  await organization.createSystem();
  await phone.signIn(await organization.createUser());
  await openScanner(app, page);

  await app.getByRole('button', { name: 'Search instead' }).click();

  await expect(app.getByPlaceholder('Name or serial number')).toBeFocused();
});

test('a tap inside the frame reaches the camera, which focuses on it', async ({
  app,
  page,
  phone,
  organization,
}) => {
  await phone.signIn(await organization.createUser());
  await openScanner(app, page);

  const isTapTarget = await app.getByRole('img', { name: 'Scanner running' }).evaluate(camera => {
    const { width, height } = camera.getBoundingClientRect();
    return camera.contains(camera.ownerDocument.elementFromPoint(width / 2, height / 3));
  });

  expect(isTapTarget).toBe(true);
});

test('the QR code on a shared datasheet opens its system', async ({
  app,
  page,
  phone,
  organization,
}) => {
  await organization.createSystem();
  await organization.createSystem({ name: 'Spa pool', serialNumber: 'DS-SPA' });
  await phone.signIn(await organization.createUser());
  await getButton(app, /^Spa pool,/).click();
  await app.getByRole('button', { name: 'System menu' }).click();
  await app.getByRole('button', { name: 'Share datasheet' }).click();
  const shareSheet = page.getByRole('dialog', { name: 'Share' });
  await expect(shareSheet).toContainText('Datasheet Spa pool.pdf');
  const bytes = await phone.evaluate(({ prompts }) => prompts.share.requests[0].files[0].bytes);
  await shareSheet.getByRole('button', { name: 'Close' }).click();
  await app.getByRole('button', { name: 'Back' }).click();
  await openScanner(app, page);

  await phone.setState({ qrPayload: await decodePdfQrCode(Buffer.from(bytes)) });

  await expect(app.getByText('DS-SPA')).toBeVisible();
});
