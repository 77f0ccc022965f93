import { expect } from '@playwright/test';
import { test as base } from './support/fixtures';
import { getButton } from './support/locators';
import { createPhoneControls } from './support/phoneControls';

const test = base.extend({
  /** An empty open report, with its platform endpoints. */
  report: async ({ organization }, use) => {
    const system = await organization.createSystem();
    const report = await organization.createReport(system.id);
    const path = `/platform/reports/${report.id}`;
    await use({
      ...report,
      readFromPlatform: () => organization.platform.requestJson('GET', path),
      editOnPlatform: changes => organization.platform.requestJson('PATCH', path, changes),
    });
  },
});

const getFindingsField = app => app.getByRole('textbox', { name: 'Findings' });

async function openReport(phone, user) {
  await phone.signIn(user);
  await phone.app.getByRole('tab', { name: /^Reports/ }).click();
  await getButton(phone.app, /^Quarterly service, Open/).click();
  await expect(phone.app.getByRole('heading', { name: 'Findings' })).toBeVisible();
}

test('acceptance check 7: Submit without findings or a photo is blocked with a message', async ({
  app,
  phone,
  organization,
  report,
}) => {
  await openReport(phone, await organization.createUser());

  await getButton(app, 'Submit').click();

  await expect(app.getByRole('alert')).toHaveText('Add findings or a photo');
  await expect(getButton(app, 'Submit report')).toBeHidden();
  expect(await report.readFromPlatform()).toMatchObject({ status: 'open' });
});

test('acceptance check 8: a viewer sees no Add photo or Submit on an open report', async ({
  app,
  phone,
  organization,
  report,
}) => {
  await openReport(phone, await organization.createUser({ role: 'viewer' }));

  await expect(app.getByText(report.checklist[0].label)).toBeVisible();
  await expect(getButton(app, /Add photo|Submit/)).toHaveCount(0);
  await expect(app.getByRole('textbox').or(app.getByRole('checkbox'))).toHaveCount(0);
});

test('typing in the middle of the findings keeps its order while the report refreshes', async ({
  app,
  phone,
  organization,
  report,
}) => {
  const words = ['acid ', 'suction ', 'line ', 'had ', 'drawn ', 'some '];
  await openReport(phone, await organization.createUser());
  const field = getFindingsField(app);
  await field.fill('The air');
  await field.press('Control+ArrowLeft');

  for (const [index, word] of words.entries()) {
    await report.editOnPlatform({ checklist: [{ ...report.checklist[0], done: index % 2 === 0 }] });
    await field.pressSequentially(word, { delay: index * 20 });
  }

  await expect
    .poll(report.readFromPlatform)
    .toMatchObject({ findings: `The ${words.join('')}air` });
});

test('findings changed on both sides are both shown, and can both be kept', async ({
  app,
  phone,
  organization,
  report,
}) => {
  await openReport(phone, await organization.createUser());
  await phone.setState({ networkMode: 'offline' });
  await getFindingsField(app).fill('Replaced the foot valve.');
  await report.editOnPlatform({ findings: 'The customer reports a leak.' });

  await phone.setState({ networkMode: 'online' });
  await expect(app.getByText('The customer reports a leak.')).toBeVisible();
  await expect(getFindingsField(app)).toHaveValue('Replaced the foot valve.');
  await getButton(app, 'Keep both').click();

  await expect
    .poll(report.readFromPlatform)
    .toMatchObject({ findings: 'The customer reports a leak.\n\nReplaced the foot valve.' });
});

test('unsent findings of a report submitted elsewhere stay visible until discarded', async ({
  app,
  phone,
  browser,
  stack,
  organization,
  report,
}) => {
  await openReport(phone, await organization.createUser());
  await phone.setState({ networkMode: 'offline' });
  await getFindingsField(app).fill('Replaced the foot valve.');
  const otherPage = await browser.newPage();
  await otherPage.goto(stack.previewUrl);
  const otherPhone = createPhoneControls(otherPage);
  await openReport(otherPhone, await organization.createUser({ displayName: 'Sam Okafor' }));
  await getFindingsField(otherPhone.app).fill('No fault found.');
  await getButton(otherPhone.app, 'Submit').click();
  await getButton(otherPhone.app, 'Submit report').click();
  await expect.poll(report.readFromPlatform).toMatchObject({ status: 'submitted' });
  await otherPage.close();

  await phone.setState({ networkMode: 'online' });

  await expect(app.getByText(/^This report was submitted elsewhere/)).toBeVisible();
  await expect(app.getByText(/Submitted .* by Sam Okafor/)).toBeVisible();
  await expect(app.getByText('Replaced the foot valve.')).toBeVisible();
  await getButton(app, 'Discard').click();
  await getButton(app, 'Discard changes').click();
  await expect(app.getByText('Replaced the foot valve.')).toBeHidden();
  await expect(app.getByText('No fault found.')).toBeVisible();
});

test('the list pages back to the oldest of ten years of reports', async ({
  app,
  page,
  phone,
  organization,
  report,
}) => {
  for (let monthIndex = 0; monthIndex < 120; monthIndex++) {
    const createdAt = new Date(Date.UTC(2010, monthIndex)).toISOString();
    await organization.createReport(report.systemId, {
      title: `Visit ${monthIndex + 1}`,
      createdAt,
    });
  }
  await phone.signIn(await organization.createUser());
  await app.getByRole('tab', { name: /^Reports/ }).click();
  await getButton(app, /^Quarterly service/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await getButton(app, /^Visit 1,/).isVisible()).toBe(true);
  }).toPass();
});
