import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { pressControl } from '../../../dev/testing/controls';
import { renderApp } from '../../../dev/testing/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../utils/durations';

const POINT_ID = 'S-100-redox';

function createAlarm(ageHours, durationMs) {
  const startMs = Date.now() - ageHours * HOUR_MS;
  return {
    id: `A-${ageHours}`,
    systemId: 'S-100',
    pointId: POINT_ID,
    pointName: 'Redox',
    unit: 'mV',
    decimalPlaces: 0,
    direction: 'above',
    limitValue: 880,
    extremeValue: 900 + ageHours,
    startedAt: new Date(startMs).toISOString(),
    endedAt: durationMs ? new Date(startMs + durationMs).toISOString() : null,
    acknowledgedBy: null,
    acknowledgedAt: null,
  };
}

async function openChart({ login, alarms = [createAlarm(1)], pointFields, fault } = {}) {
  const app = await renderApp({
    login,
    beforeLaunch: ({ phone, server }) => {
      if (fault) phone.network.injectFault(fault);
      server.recordReading(POINT_ID, 900);
      Object.assign(
        server.data.points.find(({ id }) => id === POINT_ID),
        pointFields,
      );
      server.data.alarms = alarms;
    },
  });
  await app.session.sync.syncNow();
  await pressControl('Monitoring', 'tab');
  fireEvent.press(await screen.findByLabelText(/^Redox, (900|No readings)/));
  await screen.findByText('Alarm history');
  return app;
}

const findAcknowledgeButton = () => screen.findByRole('button', { name: 'Acknowledge' });

it('opens on the last 24 hours', async () => {
  await openChart();

  expect(await screen.findByLabelText(/in the last 24 hours.*maximum 900/)).toBeVisible();
});

it('loads another range', async () => {
  await openChart();

  fireEvent.press(screen.getByRole('radio', { name: '7 d' }));

  expect(await screen.findByLabelText(/^Chart of Redox in the last 7 days/)).toBeVisible();
});

it('says when the range has no readings', async () => {
  await openChart({ pointFields: { latestReading: null, status: null } });

  expect(await screen.findByText('No readings in the last 24 hours')).toBeVisible();
});

it('shows the duration and extreme value of a past alarm', async () => {
  await openChart({ alarms: [createAlarm(5, 6 * MINUTE_MS)] });

  expect(await screen.findByText(/lasted 6 min · high 905$/)).toBeVisible();
});

it('does not say that there were no alarms before the history has loaded', async () => {
  await openChart({
    alarms: [createAlarm(5, MINUTE_MS)],
    fault: { path: /alarms$/, fault: 'noResponse' },
  });

  await screen.findByLabelText(/^Chart of Redox/);

  expect(screen.queryByText(/^No alarms/)).toBeNull();
});

it('says when the point has been removed', async () => {
  const { server, session } = await openChart();
  server.data.points = server.data.points.filter(point => point.id !== POINT_ID);

  await session.queries.requestRefresh();

  expect(await screen.findByRole('heading', { name: 'No longer available' })).toBeVisible();
});

it('does not call a point removed when the stored points predate it', async () => {
  const { phone, server, session } = await renderApp();
  await session.sync.syncNow();
  phone.network.injectFault({ path: /points$/, fault: 'connectionError' });
  await session.queries.requestRefresh();
  server.data.alarms = [{ ...createAlarm(1), pointId: 'S-100-new' }];

  await pressControl(/^Main pool,/);
  await pressControl(/Redox went above/);

  expect(await screen.findByRole('heading', { name: 'No connection' })).toBeVisible();
});

it('keeps a disabled button under the second tap on Acknowledge', async () => {
  await openChart();

  fireEvent.press(await findAcknowledgeButton());

  expect(await screen.findByRole('button', { name: 'Acknowledged' })).toBeDisabled();
});

it('pages through older alarms', async () => {
  await openChart({
    alarms: Array.from({ length: 12 }, (_, index) => createAlarm(index + 1, MINUTE_MS)),
  });

  await pressControl('Show older alarms');

  expect(await screen.findByText(/high 912$/)).toBeVisible();
});

it('records who acknowledged an alarm', async () => {
  const { server } = await openChart();

  fireEvent.press(await findAcknowledgeButton());

  await waitFor(() => expect(server.data.alarms[0].acknowledgedBy).toBe('Alex Morgan'));
  expect(await screen.findByText(/Acknowledged by Alex Morgan, .*\d/)).toBeVisible();
});

it('counts an offline acknowledgement as unsent work above the tabs', async () => {
  const { phone } = await openChart();
  const acknowledgeButton = await findAcknowledgeButton();
  phone.setState({ networkMode: 'offline' });

  fireEvent.press(acknowledgeButton);
  await screen.findByText(/Acknowledged by Alex Morgan, not sent yet/);
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: '1 change not sent yet' })).toBeVisible();
});

it('gives a viewer no controls on an alarm', async () => {
  await openChart({
    login: DEMO_LOGINS.viewer,
    alarms: [createAlarm(1), createAlarm(5, MINUTE_MS)],
  });

  await screen.findByText(/high 905$/);

  expect(screen.queryByRole('button', { name: /acknowledge|report/i })).toBeNull();
});
