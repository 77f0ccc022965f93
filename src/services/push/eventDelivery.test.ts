import { sql } from 'drizzle-orm';
import {
  ALARM_EVENT_FIELDS,
  startNotifiedServices,
  waitForLongPoll,
} from '../../../dev/testing/eventFeed';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { MINUTE_MS } from '../../utils/durations';

const ALARM_TITLE = ALARM_EVENT_FIELDS.title;

function listAlertTitles(phone) {
  return phone.notificationLog.filter(({ isSilent }) => !isSilent).map(({ title }) => title);
}

/** Serves the backlog in pages of 500 events, as the real server does. */
function paginateEvents({ phone, server }) {
  phone.network.addInterceptor((request, forwardRequest) => {
    const { pathname, searchParams } = new URL(request.url);
    const offset = Number(searchParams.get('cursor'));
    const items = server.data.events.slice(offset, offset + 500);
    if (pathname !== '/events' || items.length === 0) return forwardRequest();
    return Response.json({ items, nextCursor: String(offset + items.length) });
  });
}

afterEach(() => jest.restoreAllMocks());

describe('delivery', () => {
  it('displays only the events that the server marks', async () => {
    const app = await startNotifiedServices();

    app.server.appendEvent({ type: 'report_submitted', systemId: 'S-100', reportId: 'R-1' });
    app.server.appendEvent(ALARM_EVENT_FIELDS);

    await waitForLongPoll(app);
    expect(app.phone.notificationLog).toMatchObject([
      { title: ALARM_TITLE, channel: 'alarms', systemId: 'S-100' },
    ]);
  });

  it("continues in the background under Android's foreground service", async () => {
    const { phone, server } = await startNotifiedServices();
    phone.setState({ isInForeground: false });

    server.appendEvent(ALARM_EVENT_FIELDS);

    await waitUntil(() => expect(listAlertTitles(phone)).toEqual([ALARM_TITLE]));
    expect(phone.getState().foregroundServiceNotice).not.toBeNull();
  });

  it('catches up in a background task of a new iOS process', async () => {
    const { phone, server, relaunchApp } = await startNotifiedServices({
      phoneState: { platform: 'ios' },
    });
    phone.setState({ isInForeground: false });
    const { services } = await relaunchApp();
    server.appendEvent(ALARM_EVENT_FIELDS);

    await services.runBackgroundTask();

    expect(listAlertTitles(phone)).toEqual([ALARM_TITLE]);
  });

  it('notifies once when background tasks run beside the poll', async () => {
    const app = await startNotifiedServices();
    app.server.appendEvent(ALARM_EVENT_FIELDS);

    await Promise.all([
      app.session.events.processPendingEvents(),
      app.session.events.processPendingEvents(),
    ]);

    await waitForLongPoll(app);
    expect(app.phone.notificationLog).toHaveLength(1);
  });

  it('notifies once when the app is killed right after displaying', async () => {
    const app = await startNotifiedServices();
    const { phone } = app;
    const unsubscribe = phone.subscribe(({ notifications }) => {
      if (notifications.length === 0) return;
      unsubscribe();
      phone.terminateApp();
    });
    app.server.appendEvent(ALARM_EVENT_FIELDS);
    await waitUntil(() => phone.notificationLog.length > 0);

    await app.relaunchApp();

    await waitForLongPoll(app);
    expect(listAlertTitles(phone)).toEqual([ALARM_TITLE]);
  });

  it('shows one summary for a backlog whose alarms are on different pages', async () => {
    const app = await startNotifiedServices();
    const { phone, server } = app;
    phone.setState({ networkMode: 'offline' });
    for (let index = 0; index < 2000; index += 1) {
      server.appendEvent({
        ...ALARM_EVENT_FIELDS,
        pointId: `P-${index}`,
        shouldNotify: index % 500 === 0,
      });
    }
    paginateEvents(app);

    phone.setState({ networkMode: 'online' });

    await waitForLongPoll(app);
    expect(listAlertTitles(phone)).toEqual(['4 alarms in 1 system']);
  });

  it('reaches an alarm behind 5,000 other events in one background task', async () => {
    const app = await startNotifiedServices({ phoneState: { platform: 'ios' } });
    app.phone.setState({ isInForeground: false });
    for (let index = 0; index < 5000; index += 1) {
      app.server.appendEvent({ type: 'system_changed', systemId: 'S-100' });
    }
    app.server.appendEvent(ALARM_EVENT_FIELDS);
    paginateEvents(app);

    await app.services.runBackgroundTask();

    expect(listAlertTitles(app.phone)).toEqual([ALARM_TITLE]);
  });

  it('does not repeat a dismissed alarm while the storage is full', async () => {
    const { phone, server, session } = await startNotifiedServices();
    jest.spyOn(console, 'warn').mockImplementation();
    const { runTransaction } = session.database;
    await runTransaction(transaction => transaction.run(sql`pragma query_only = true`));
    server.appendEvent(ALARM_EVENT_FIELDS);
    await session.events.processPendingEvents();
    phone.setState({ notifications: [] });

    await session.events.processPendingEvents();

    expect(listAlertTitles(phone)).toEqual([ALARM_TITLE]);
  });

  it('syncs and notifies once of the active alarms after a 410', async () => {
    const app = await startNotifiedServices();
    app.phone.terminateApp();
    app.server.data.alarms.find(alarm => alarm.id === 'A-S-100-ph').endedAt = null;
    app.server.appendEvent(ALARM_EVENT_FIELDS);
    app.phone.network.injectFault({ path: '/events', fault: 410, count: 1 });

    const { session } = await app.relaunchApp();
    await waitForLongPoll(app);
    await session.events.processPendingEvents();

    expect(listAlertTitles(app.phone)).toEqual(['2 alarms are active']);
  });
});

describe('switches', () => {
  it('sends a category that was changed offline after a relaunch', async () => {
    const { phone, server, services, relaunchApp } = await startNotifiedServices();
    phone.setState({ networkMode: 'offline' });
    await services.preferences.setState({
      notificationCategories: { alarms: true, reports: false },
    });
    await relaunchApp();

    phone.setState({ networkMode: 'online' });

    await waitUntil(() =>
      expect(server.data.sessions[0].pushRegistration).toEqual({
        deviceToken: expect.any(String),
        platform: 'android',
        categories: ['alarms'],
      }),
    );
  });

  it('stops the service at once and unregisters later when turned off offline', async () => {
    const { phone, server, services } = await startNotifiedServices();
    phone.setState({ networkMode: 'offline' });

    services.preferences.setState({ areNotificationsEnabled: false });

    await waitUntil(() => expect(phone.getState().foregroundServiceNotice).toBeNull());
    phone.setState({ networkMode: 'online' });
    await waitUntil(() => expect(server.data.sessions[0].pushRegistration).toBeNull());
  });

  it('ignores a marked event whose category is off', async () => {
    const app = await startNotifiedServices();
    app.services.preferences.setState({ notificationCategories: { alarms: false, reports: true } });

    app.server.appendEvent(ALARM_EVENT_FIELDS);

    await waitForLongPoll(app);
    expect(app.phone.notificationLog).toEqual([]);
  });
});

describe('the warning that alarms are not arriving', () => {
  async function startOutage(durationMs) {
    const app = await startNotifiedServices();
    app.phone.setState({ networkMode: 'noRoute' });
    await app.services.runBackgroundTask();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
    const { services } = await app.relaunchApp();
    await services.runBackgroundTask();
    await services.runBackgroundTask();
    return app;
  }

  it.each([
    [3, []],
    [5, ['Alarms are not arriving']],
  ])('is, after %i minutes without the server, %j', async (minutes, expectedTitles) => {
    const { phone } = await startOutage(minutes * MINUTE_MS);

    expect(listAlertTitles(phone)).toEqual(expectedTitles);
  });

  it('is displayed when notifications are turned on during a long outage', async () => {
    const { phone, services } = await startNotifiedServices();
    services.preferences.setState({ areNotificationsEnabled: false });
    phone.setState({ networkMode: 'noRoute' });
    await services.runBackgroundTask();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5 * MINUTE_MS);
    await services.runBackgroundTask();

    services.preferences.setState({ areNotificationsEnabled: true });
    await services.runBackgroundTask();

    expect(listAlertTitles(phone)).toEqual(['Alarms are not arriving']);
  });

  it('is removed when the server answers again', async () => {
    const { phone } = await startOutage(5 * MINUTE_MS);

    phone.setState({ networkMode: 'online' });

    await waitUntil(() => expect(phone.getState().notifications).toEqual([]));
  });

  it('is displayed from an expiry in the background until the next sign-in', async () => {
    const { phone, server, services } = await startNotifiedServices();
    phone.setState({ isInForeground: false });
    server.revokeSessions();

    await services.runBackgroundTask();

    expect(phone.getState().notifications).toMatchObject([
      { body: expect.stringContaining('Sign in again') },
    ]);
    await services.sessionManager.signIn();
    await waitUntil(() => expect(phone.getState().notifications).toEqual([]));
  });
});
