import { expect } from '@playwright/test';
import { extractPdfText } from '../server/src/testing/pdfReader';
import { test } from './support/fixtures';
import { getButton } from './support/locators';

const FINDINGS = 'Vented the acid pump and replaced the foot valve.';

test('a service visit, from the alarm to the PDF with its values as found and as left', async ({
  app,
  page,
  phone,
  organization,
}) => {
  test.slow();
  const { platform, sendReading } = organization;
  const pressButton = name => getButton(app, name).click();
  const allowPermission = () => getButton(page, 'Allow').click();
  const { pointId } = await organization.createSystem();
  await sendReading(pointId, 7.2, new Date(Date.now() - 300_000));

  await test.step('the alarm notifies the technician, who acknowledges it', async () => {
    await phone.signIn(await organization.createUser());
    await app.getByRole('tab', { name: 'Monitoring' }).click();
    await pressButton('Turn on notifications');
    await Promise.all([page.waitForResponse('**/push/registration'), allowPermission()]);
    await sendReading(pointId, 9.1, new Date(Date.now() - 60_000));
    await page
      .getByRole('region', { name: 'Notification banner' })
      .getByText('Main pool: pH 9.1 is above 8.5')
      .click();
    await app.getByRole('tab', { name: 'Live' }).click();
    await pressButton('Acknowledge');
    await expect(app.getByText(/Acknowledged by Alex Morgan, \d/)).toBeVisible();
  });

  await test.step('offline, a report is started, filled in and photographed', async () => {
    await phone.setState({ networkMode: 'offline' });
    await pressButton('Start report');
    await pressButton(/^Service report/);
    await app.getByRole('textbox', { name: 'Findings' }).fill(FINDINGS);
    await sendReading(pointId, 7.3);
    await app.getByRole('checkbox', { name: 'Check the pump delivery' }).click();
    await pressButton('Add photo');
    await pressButton('Camera');
    await allowPermission();
    await pressButton('Take photo');
    await pressButton(/^Next/);
    await pressButton(/^Attach/);
    await pressButton(/Add handheld value$/);
    await app.getByRole('textbox', { name: 'Handheld value' }).fill('7,25');
    await pressButton('Save');
    await expect(app.getByText('Handheld 7.25 · compared once sent')).toBeVisible();
  });

  await test.step('it is submitted offline, and sent on reconnection', async () => {
    await pressButton('Submit');
    await pressButton('Submit report');
    await expect(app.getByText('Submits when you are back online')).toBeVisible();
    await phone.setState({ networkMode: 'online' });
    await expect(app.getByText(/Submitted .* by Alex Morgan/)).toBeVisible();
    await expect(app.getByLabel(/^pH, As found 9\.10? Alarm, As left 7\.30? OK/)).toBeVisible();
    await expect(app.getByText('Handheld 7.25 · 0.05 below the sensor')).toBeVisible();
  });

  const report = await test.step('the platform closes it', async () => {
    const { items } = await platform.requestJson('GET', '/platform/reports');
    expect(items).toMatchObject([{ findings: FINDINGS, photos: [{}], alarm: { pointId } }]);
    return platform.requestJson('POST', `/platform/reports/${items[0].id}/close`);
  });

  await test.step('a viewer opens the PDF', async () => {
    await phone.evaluate(({ reinstallApp }) => reinstallApp());
    await phone.relaunchApp();
    await phone.signIn(await organization.createUser({ role: 'viewer' }));
    await app.getByRole('tab', { name: /^Reports/ }).click();
    await pressButton(/^Alarm: pH above 8\.5, Closed/);
    await pressButton(/^Report PDF/);
    await expect(app.getByText(/^Page 1 of \d+$/)).toBeVisible();
  });

  const response = await platform.sendRequest(
    'GET',
    `/platform/documents/${report.pdfDocumentId}/file`,
  );
  const pdfText = await extractPdfText(Buffer.from(await response.arrayBuffer()));
  expect(pdfText).toMatch(/As found As left .*pH .*9\.10? Alarm 7\.30? OK 7\.25/i);
  expect(pdfText).toContain(FINDINGS);
});
