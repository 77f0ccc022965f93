import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/durations';
import { postReadings } from '../demo/gateway';
import { DEMO_LOGINS } from '../demo/logins';
import { formatTimestamp, listSampleTimes } from '../demo/time';
import { test } from './support/fixtures';
import { openSystem, openTab, pressButton } from './support/navigation';
import { captureQueryStates, stallRequests } from './support/queryStates';
import { createStressSystem, LONG_POINT_NAME } from './support/stressData';

const getChart = app => app.getByRole('img', { name: /the last/ });

async function openChart(app, systemName, pointName) {
  await openSystem(app, systemName);
  await openTab(app, 'Live');
  await pressButton(app, new RegExp(`^${pointName},`));
}

test('an active alarm', async ({ app, page, phone, captureState }) => {
  await phone.signIn(DEMO_LOGINS.technician);
  await openChart(app, 'Neutralisation', 'Outlet pH');
  await captureState('alarm', getChart(app));
  await captureState('scrubbing', getChart(app), async () => {
    await page.mouse.up();
    await getChart(app).hover();
    await page.mouse.down();
  });
  await page.mouse.up();

  await app.getByRole('radio', { name: '7 d' }).click();
  await captureState('seven-days', getChart(app));

  await app.getByRole('radio', { name: '1 h' }).click();
  await getChart(app).waitFor();
  await captureState('alarm-history', 'Start report');

  await phone.setState({ networkMode: 'offline' });
  await captureState('offline', 'Chart as of');
});

test('sparse readings', async ({ app, phone, organization, captureState }) => {
  const nowMs = Date.now();
  const times = listSampleTimes(nowMs - DAY_MS, nowMs, 2 * MINUTE_MS);
  const timesByState = {
    'no-readings': [],
    'one-reading': [nowMs],
    'flat-line': times,
    gap: times.filter(timeMs => Math.abs(nowMs - 10 * HOUR_MS - timeMs) > 2 * HOUR_MS),
  };
  const points = Object.keys(timesByState).map((stateName, index) => ({
    stateName,
    id: `${organization.id}-P${index}`,
    name: `Tank ${index + 1}`,
    unit: '%',
  }));
  const system = await organization.createSystem({ points });
  const readings = points.flatMap(({ id, stateName }) =>
    timesByState[stateName].map(timeMs => ({
      pointId: id,
      ts: formatTimestamp(timeMs),
      value: 64,
    })),
  );
  await postReadings(organization.platform, readings);
  await phone.signIn(await organization.createUser());
  await openSystem(app, system.name);
  await openTab(app, 'Live');

  for (const { name, stateName } of points) {
    await pressButton(app, new RegExp(`^${name},`));
    await captureState(stateName, stateName === 'no-readings' ? 'No readings in' : getChart(app));
    await pressButton(app, 'Back');
  }
});

test('nothing stored', async ({ app, phone, captureState }) => {
  await stallRequests(phone, /readings$/);
  await phone.signIn(DEMO_LOGINS.technician);
  await openChart(app, 'Main pool', 'pH');
  await captureQueryStates(phone, captureState);
});

test('extreme data', async ({ app, phone, organization, captureState }) => {
  const system = await createStressSystem(organization);
  await phone.signIn(await organization.createUser());
  await openChart(app, system.name, LONG_POINT_NAME);
  await captureState('stress-large-value', getChart(app));

  await pressButton(app, 'Back');
  await pressButton(app, /^Chlorine dioxide,/);
  await captureState('stress-small-value', getChart(app));
});
