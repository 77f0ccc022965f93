import { expect } from '@playwright/test';
import { test as base } from './support/fixtures';
import { getButton } from './support/locators';

const ALARM_TITLE = 'Main pool: pH 9.0 is above 8.5';
const ACCEPTANCE_TIMEOUT_MS = 10_000;

const getPastTime = seconds => new Date(Date.now() - seconds * 1000);
const listDisplayedTitles = phone =>
  phone.evaluate(({ getState }) => getState().notifications.map(({ title }) => title));
const listLoggedTitles = phone =>
  phone.evaluate(({ notificationLog }) => notificationLog.map(({ title }) => title));

const test = base.extend({
  /** A system with alarmHigh 8.5, shown in Monitoring on a phone that has notifications on. */
  system: async ({ app, page, phone, organization }, use) => {
    const system = await organization.createSystem();
    await organization.sendReading(system.pointId, 7.2, getPastTime(660));
    await phone.signIn(await organization.createUser());
    await app.getByRole('tab', { name: 'Monitoring' }).click();
    await app.getByRole('button', { name: 'Turn on notifications' }).click();
    const registration = page.waitForResponse('**/push/registration');
    await getButton(page, 'Allow').click();
    await registration;
    await use(system);
  },
});

test('acceptance check 10: a reading of 9.0 turns the tile and the badge to alarm and notifies', async ({
  app,
  phone,
  organization,
  system,
}) => {
  await organization.sendReading(system.pointId, 9);

  await expect(getButton(app, /^pH.*9\.0.*Alarm/)).toBeVisible({
    timeout: ACCEPTANCE_TIMEOUT_MS,
  });
  await expect.poll(() => listLoggedTitles(phone)).toEqual([ALARM_TITLE]);
  await app.getByRole('tab', { name: 'Systems' }).click();
  await expect(getButton(app, /^Main pool, Alarm/)).toBeVisible({ timeout: ACCEPTANCE_TIMEOUT_MS });
});

test('a phone that was disconnected while an alarm opened is notified once', async ({
  phone,
  organization,
  system,
}) => {
  await phone.setState({ networkMode: 'offline' });
  await organization.sendReading(system.pointId, 9);

  await phone.setState({ networkMode: 'online' });

  await expect.poll(() => listLoggedTitles(phone)).toEqual([ALARM_TITLE]);
  await phone.runBackgroundTask();
  await phone.relaunchApp();
  await phone.runBackgroundTask();
  expect(await listLoggedTitles(phone)).toEqual([ALARM_TITLE]);
});

test('a pressed alarm notification opens its system from a cold start', async ({
  app,
  phone,
  organization,
  system,
}) => {
  await organization.sendReading(system.pointId, 9);
  await expect.poll(() => listDisplayedTitles(phone)).toEqual([ALARM_TITLE]);

  await phone.evaluate(({ terminateApp, pressNotification, notificationLog }) => {
    terminateApp();
    pressNotification(notificationLog[0].id);
  });
  await phone.relaunchApp();

  await expect(app.getByText(system.serialNumber)).toBeVisible();
});

test("recovery updates the alarm's notification", async ({ phone, organization, system }) => {
  await organization.sendReading(system.pointId, 9, getPastTime(400));
  await expect.poll(() => listDisplayedTitles(phone)).toEqual([ALARM_TITLE]);

  await organization.sendReading(system.pointId, 7.2, getPastTime(330));
  await organization.sendReading(system.pointId, 7.2);

  await expect
    .poll(() => listDisplayedTitles(phone))
    .toEqual(['Main pool: pH is back within its alarm limits']);
});

test('the tile follows each of the alternating readings 8.51 and 8.49, with one notification', async ({
  app,
  phone,
  organization,
  system,
}) => {
  const cycle = [
    { value: 8.51, name: /^pH.*8\.51.*Alarm/ },
    { value: 8.49, name: /^pH.*8\.49.*Warning/ },
  ];

  for (const [index, { value, name }] of [...cycle, ...cycle].entries()) {
    await organization.sendReading(system.pointId, value, getPastTime(40 - index * 10));
    await expect(app.getByRole('button', { name })).toBeVisible();
  }

  await phone.runBackgroundTask();
  expect(await listLoggedTitles(phone)).toEqual(['Main pool: pH 8.51 is above 8.5']);
});

const READING_CASES = [
  { name: '9.0 backfilled behind a newer reading', values: [9], ageSeconds: 900, expectedCount: 0 },
  { name: 'one batch of 7.2, 9.4, 7.2', values: [7.2, 9.4, 7.2], ageSeconds: 30, expectedCount: 1 },
  {
    name: '8.51 and 8.49 alternating for 10 min',
    values: Array(30).fill([8.51, 8.49]).flat(),
    ageSeconds: 600,
    expectedCount: 1,
  },
];

for (const { name, values, ageSeconds, expectedCount } of READING_CASES) {
  test(`the notification count after ${name} is ${expectedCount}`, async ({
    phone,
    organization,
    system,
  }) => {
    const readings = values.map((value, index) => ({
      pointId: system.pointId,
      ts: getPastTime(ageSeconds - index * 10),
      value,
    }));

    await organization.platform.requestJson('POST', '/platform/readings', { readings });
    await phone.runBackgroundTask();

    expect(await listLoggedTitles(phone)).toHaveLength(expectedCount);
  });
}
