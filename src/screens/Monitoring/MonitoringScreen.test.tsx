import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform, View } from 'react-native';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { pressControl } from '../../../dev/testing/controls';
import { renderApp } from '../../../dev/testing/renderApp';
import { HOUR_MS } from '../../utils/durations';

const REFRESH_INTERVAL_MS = 10_000;

async function openMonitoring(changeData = () => {}) {
  const app = await renderApp({
    login: DEMO_LOGINS.secondOrganization,
    beforeLaunch: ({ server }) => changeData(server.data),
  });
  await pressControl('Monitoring', 'tab');
  await screen.findByText(/Live · updated/);
  return app;
}

const getTank = data => data.points.find(point => point.id === 'S-200-tank');

it('counts the systems of each status', async () => {
  const { server } = await openMonitoring();

  server.recordReading('S-200-tank', 5);

  expect(
    await screen.findByLabelText('Systems: 1 Alarm, 0 Warning, 0 Offline, 1 OK'),
  ).toBeVisible();
});

it('closes the search on Android back', async () => {
  await openMonitoring();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  fireEvent.press(screen.getByRole('button', { name: 'Search' }));
  platform.restore();
  const [, handleBack] = addListener.mock.lastCall;

  act(() => expect(handleBack()).toBe(true));

  expect(screen.queryByLabelText('Search dashboards')).toBeNull();
});

it('shows the age of a silent point on a live system', async () => {
  const ts = new Date(Date.now() - 3.5 * HOUR_MS).toISOString();

  await openMonitoring(data =>
    Object.assign(getTank(data), { isStale: true, latestReading: { ts, value: 63 } }),
  );

  expect(await screen.findByLabelText('Chlorine tank, 63 %, OK, Seen 3 h ago')).toBeVisible();
});

it('keeps the last values under a notice while offline', async () => {
  const { phone } = await openMonitoring();
  await screen.findByLabelText('Chlorine tank, 63 %, OK');

  phone.setState({ networkMode: 'offline' });

  expect(await screen.findByText(/^Offline – last updated \d/)).toBeVisible();
  expect(screen.getByLabelText('Chlorine tank, 63 %, OK, last known value')).toBeVisible();
});

it('says when a system has no points', async () => {
  await openMonitoring(data => {
    data.points = data.points.filter(point => point.systemId !== 'S-200');
  });

  expect(await screen.findByText('No measuring points set up yet')).toBeVisible();
});

it('includes the alarm among 200 points in its limited tiles', async () => {
  await openMonitoring(data => {
    const tank = getTank(data);
    data.points = Array.from({ length: 200 }, (_, index) => ({
      ...tank,
      id: `P-${index}`,
      name: `Tank ${index}`,
      status: index === 199 ? 'alarm' : 'ok',
    }));
  });

  expect(await screen.findByRole('button', { name: 'Show all 200 values' })).toBeVisible();
  expect(screen.getByLabelText(/^Tank 199,/)).toBeVisible();
});

it('renders only the changed tile on a refresh', async () => {
  const { server, session } = await openMonitoring();
  await session.sync.syncNow();
  await screen.findByLabelText('Chlorine tank, 63 %, OK');
  // Under React Native's Jest preset, View is a class component.
  const renderSpy = jest.spyOn(View.prototype, 'render');
  const points = server.data.points.filter(point => point.systemId === 'S-200');

  for (const { id, latestReading } of points) {
    server.recordReading(id, id === 'S-200-tank' ? 62 : latestReading.value);
  }
  await session.queries.requestRefresh();
  await screen.findByLabelText('Chlorine tank, 62 %, OK');

  const renderedTileNames = renderSpy.mock.contexts
    .map(view => view.props.accessibilityLabel?.split(',')[0])
    .filter(name => points.some(point => point.name === name));
  renderSpy.mockRestore();
  expect(renderedTileNames).toEqual(['Chlorine tank']);
});

it('keeps the glyph of the live indicator out of the spoken text', async () => {
  await openMonitoring();

  expect(screen.getByText(/^Live · updated/)).toBeVisible();
});

describe('polling', () => {
  beforeEach(() =>
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    }),
  );
  afterEach(() => jest.useRealTimers());

  /** The `/points` requests of one refresh interval, after pending work has settled. */
  async function listPolledPaths({ network }) {
    await jest.advanceTimersByTimeAsync(1000);
    const requestCount = network.requests.length;
    await jest.advanceTimersByTimeAsync(REFRESH_INTERVAL_MS);
    const paths = network.requests.slice(requestCount).map(request => request.path);
    return paths.filter(path => path.endsWith('/points'));
  }

  it('requests points only for the systems on screen', async () => {
    const { phone } = await openMonitoring(data => {
      const system = data.systems.find(({ id }) => id === 'S-200');
      data.systems = Array.from({ length: 50 }, (_, index) => ({
        ...system,
        id: `T-${index}`,
        name: `Tower ${index}`,
      }));
    });

    const paths = await listPolledPaths(phone);

    expect(paths).toContain('/systems/T-0/points');
    expect(paths).not.toContain('/systems/T-11/points');
  });

  it.each([
    ['in the background', phone => phone.setState({ isInForeground: false })],
    ['on another tab', () => fireEvent.press(screen.getByRole('tab', { name: 'Settings' }))],
  ])('stops while the app is %s', async (_state, leaveScreen) => {
    const { phone } = await openMonitoring();

    leaveScreen(phone);

    expect(await listPolledPaths(phone)).toEqual([]);
  });
});
