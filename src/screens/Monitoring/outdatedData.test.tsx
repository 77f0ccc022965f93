import { screen } from '@testing-library/react-native';
import { like } from 'drizzle-orm';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { pressControl } from '../../../dev/testing/controls';
import { renderApp } from '../../../dev/testing/renderApp';
import { responses } from '../../database/schema';
import { HOUR_MS } from '../../utils/durations';
import { formatTimeOfDay } from '../../utils/timeFormat';

const CURRENT_TANK_LABEL = 'Chlorine tank, 63 %, OK';
const OUTDATED_TANK_LABEL = `${CURRENT_TANK_LABEL}, last known value`;

async function openSyncedMonitoring() {
  const app = await renderApp({ login: DEMO_LOGINS.secondOrganization });
  await pressControl('Monitoring', 'tab');
  await screen.findByLabelText(CURRENT_TANK_LABEL);
  await app.session.sync.syncNow();
  await app.session.queries.requestRefresh();
  return app;
}

/** Sets the age of the responses that match `keyPattern`, and relaunches with no server response. */
async function relaunchWithAge(ageMs, { keyPattern = '%', networkMode = 'unresponsive' } = {}) {
  const { phone, session, relaunchApp } = await openSyncedMonitoring();
  const refreshedAt = Date.now() - ageMs;
  phone.setState({ networkMode });
  await session.database.runTransaction(transaction =>
    transaction.update(responses).set({ refreshedAt }).where(like(responses.key, keyPattern)),
  );
  await relaunchApp();
  return refreshedAt;
}

describe('while the first refresh is pending', () => {
  it.each([
    ['5 h ago', 5 * HOUR_MS],
    ["before the phone's clock was set back", -2 * HOUR_MS],
  ])('marks a card that was stored %s as last known', async (_time, ageMs) => {
    await relaunchWithAge(ageMs);

    expect(await screen.findByLabelText(/^Hotel pool.*Chlorine tank/)).toHaveAccessibleName(
      /last known status.*last known value/,
    );
  });

  it('does not mark a card that was stored just now', async () => {
    await relaunchWithAge(0);

    expect(await screen.findByLabelText(/^Hotel pool.*Chlorine tank/)).not.toHaveAccessibleName(
      /last known/,
    );
  });

  it("marks an old status in a system's header as last known", async () => {
    await relaunchWithAge(5 * HOUR_MS);

    await pressControl(/^Hotel pool/);
    await pressControl('Live', 'tab');

    expect(await screen.findByText('Last known: OK')).toBeVisible();
  });

  it('takes the current status of an old system from the list', async () => {
    await relaunchWithAge(5 * HOUR_MS, { keyPattern: 'system/%' });

    await pressControl(/^Hotel pool/);

    expect(await screen.findByText('All values within limits')).toBeVisible();
  });
});

it('dates the values of a system when they are older than the offline notice says', async () => {
  const refreshedAt = await relaunchWithAge(5 * HOUR_MS, {
    keyPattern: 'points/%',
    networkMode: 'offline',
  });

  const card = await screen.findByLabelText(/^Hotel pool.*Values as of/);

  expect(card.props.accessibilityLabel).toContain(formatTimeOfDay(refreshedAt));
});

it('marks the tiles as last known when only the system list fails to refresh', async () => {
  const { phone, session } = await openSyncedMonitoring();
  phone.network.injectFault({ path: '/systems', fault: 500 });

  await session.queries.requestRefresh();

  expect(await screen.findByLabelText(OUTDATED_TANK_LABEL)).toBeVisible();
});

it.each([
  ['connectionError', 'Offline'],
  [500, 'Update failed'],
])('reports %s for the points of the Live tab as "%s"', async (fault, expectedText) => {
  const { phone, session } = await openSyncedMonitoring();
  await pressControl('Hotel pool, OK');
  await screen.findByText('No alarms so far');
  phone.network.injectFault({ path: /points$/, fault });

  await session.queries.requestRefresh();

  expect(await screen.findByText(new RegExp(`^${expectedText} – last updated`))).toBeVisible();
});

it("stays live when a response corrects the phone's clock by 2 h", async () => {
  const { phone, server, session } = await openSyncedMonitoring();
  phone.network.addInterceptor(async (request, forwardRequest) => {
    const response = await forwardRequest();
    response.headers.set('Date', new Date(Date.now() - 2 * HOUR_MS).toUTCString());
    return response;
  });
  server.recordReading('S-200-tank', 62);

  await session.queries.requestRefresh();

  expect(await screen.findByLabelText(/^Chlorine tank, 62/)).toHaveAccessibleName(/OK$/);
});
