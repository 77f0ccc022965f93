import { expect } from '@playwright/test';
import { HOUR_MS, MINUTE_MS } from '../src/utils/durations';
import { test } from './support/fixtures';
import { getButton } from './support/locators';

const GRAYED_TILE_COLOR = 'rgb(230, 235, 237)';

/** `readings` holds `[value, ageMs]` pairs for the system's pH point, in the order of arrival. */
async function openMonitoring({ app, phone, organization }, readings) {
  const { pointId } = await organization.createSystem();
  for (const [value, ageMs] of readings) {
    await organization.sendReading(pointId, value, new Date(Date.now() - ageMs));
  }
  await phone.signIn(await organization.createUser());
  await app.getByRole('tab', { name: 'Monitoring' }).click();
  const tile = getButton(app, /^pH, \d/);
  await expect(tile).toBeVisible();
  return tile;
}

test('the last values are grayed after an offline relaunch', async ({
  app,
  phone,
  organization,
}) => {
  const tile = await openMonitoring({ app, phone, organization }, [[9, 0]]);

  await phone.setState({ networkMode: 'offline' });
  await phone.relaunchApp();
  await app.getByRole('tab', { name: 'Monitoring' }).click();

  await expect(app.getByRole('status')).toHaveText(/^Offline – last updated .*\d\d:\d\d/);
  await expect(tile).toHaveAccessibleName('pH, 9.00, Alarm, last known value');
  await expect(tile).toHaveCSS('background-color', GRAYED_TILE_COLOR);
});

test('a backfilled reading appears in the chart but not on the tile', async ({
  app,
  phone,
  organization,
}) => {
  const tile = await openMonitoring({ app, phone, organization }, [
    [7.2, 0],
    [9, 5 * MINUTE_MS],
  ]);
  await expect(tile).toHaveAccessibleName('pH, 7.20, OK');

  await tile.click();

  await expect(app.getByRole('img', { name: /Minimum 7.20.*maximum 9.00/ })).toBeVisible();
});

test('dragging across the chart shows the nearest reading', async ({
  app,
  page,
  phone,
  organization,
}) => {
  const tile = await openMonitoring({ app, phone, organization }, [
    [7.05, 20 * HOUR_MS],
    [7.4, 0],
  ]);
  await tile.click();
  const chart = app.getByRole('img', { name: /^Chart of pH/ });
  await chart.hover({ position: { x: 280, y: 100 } });
  await page.mouse.down();
  await expect(chart).toContainText('7.40 ·');

  const { x, y } = await chart.boundingBox();
  await page.mouse.move(x + 60, y + 100, { steps: 5 });

  await expect(chart).toContainText('7.05 ·');
});
