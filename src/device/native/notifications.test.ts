const TARGET = { channel: 'alarms', systemId: 'S-100' };
const ALARM = { ...TARGET, reportId: undefined, id: 'alarm-1', title: 'Pool', body: 'pH 9.0' };

/** Runs Notifee's own JavaScript, including its validation, over a mock of its native module. */
function loadNotifications(platform) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules, Platform } = jest.requireActual('react-native');
  Platform.OS = platform;
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelDisplayedNotifications: jest.fn().mockResolvedValue(),
    createChannel: jest.fn().mockResolvedValue(),
    displayNotification: jest.fn().mockResolvedValue(),
    getDisplayedNotifications: jest.fn(),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getNotificationSettings: jest.fn().mockResolvedValue({ authorizationStatus: 1 }),
  };
  NativeModules.NotifeeApiModule = nativeModule;
  const { EventType } = jest.requireActual('@notifee/react-native');
  const notifications = jest.requireActual('./notifications').createNotifications();

  return {
    nativeModule,
    notifications,
    async displayAlarm(overrides) {
      await notifications.displayNotification({ ...ALARM, isSilent: false, ...overrides });
      return nativeModule.displayNotification.mock.lastCall?.[0];
    },
    emitPress(notification) {
      const event = { type: EventType.PRESS, detail: { notification } };
      DeviceEventEmitter.emit('app.notifee.notification-event', event);
    },
    async collectPresses() {
      const targets = [];
      const unsubscribe = notifications.subscribeToPresses(target => targets.push(target));
      await nativeModule.getInitialNotification();
      unsubscribe();
      return targets;
    },
  };
}

describe('displayNotification', () => {
  it('uses an audible, high-importance Android channel for alarms', async () => {
    const { displayAlarm, nativeModule } = loadNotifications('android');

    const { android } = await displayAlarm();

    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: android.channelId, importance: 4, sound: 'default' }),
    );
  });

  it.each([
    ['android', 'R&amp;D &lt;b>'],
    ['ios', 'R&D <b>'],
  ])('keeps markup as text on %s', async (platform, expected) => {
    const text = 'R&D <b>';

    const notification = await loadNotifications(platform).displayAlarm({
      title: text,
      body: text,
    });

    expect(notification).toMatchObject({ title: expected, body: expected });
  });

  it('accepts an empty body on Android', async () => {
    expect(await loadNotifications('android').displayAlarm({ body: '' })).toHaveProperty('id');
  });

  it.each([
    ['android', true, { groupId: 'silent', groupAlertBehavior: 1 }],
    ['android', false, { groupAlertBehavior: 0 }],
    [
      'ios',
      true,
      { interruptionLevel: 'passive', foregroundPresentationOptions: { banner: false } },
    ],
    ['ios', false, { sound: 'default', foregroundPresentationOptions: { banner: true } }],
  ])('sets the %s alert options for isSilent %s', async (platform, isSilent, expected) => {
    const notification = await loadNotifications(platform).displayAlarm({ isSilent });

    expect(notification[platform]).toMatchObject(expected);
  });

  it('displays nothing without permission', async () => {
    const { displayAlarm, nativeModule } = loadNotifications('ios');
    nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: 0 });

    expect(await displayAlarm()).toBeUndefined();
  });
});

it("does not list the foreground service's notification", async () => {
  const { displayAlarm, nativeModule, notifications } = loadNotifications('android');
  nativeModule.getDisplayedNotifications.mockResolvedValue([
    { id: 'foreground-service', notification: { data: {} } },
    { id: ALARM.id, notification: await displayAlarm() },
  ]);

  expect(await notifications.listDisplayedIds()).toEqual([ALARM.id]);
});

describe('subscribeToPresses', () => {
  let fixture;
  let notification;

  beforeEach(async () => {
    fixture = loadNotifications('android');
    notification = await fixture.displayAlarm();
  });

  it('delivers an earlier press to the first subscriber only', async () => {
    fixture.emitPress(notification);

    expect(await fixture.collectPresses()).toEqual([TARGET]);
    expect(await fixture.collectPresses()).toEqual([]);
  });

  it('reports the press that launched the app', async () => {
    fixture.nativeModule.getInitialNotification.mockResolvedValue({ notification });

    expect(await fixture.collectPresses()).toEqual([TARGET]);
  });

  it('reports once a press that is both an event and the initial notification', async () => {
    fixture.emitPress(notification);
    fixture.nativeModule.getInitialNotification.mockResolvedValue({ notification });

    expect(await fixture.collectPresses()).toHaveLength(1);
  });

  it('reports a press on a later notification with the same id', async () => {
    fixture.emitPress({ ...notification, data: { ...TARGET, displayedAt: '2020-01-01T00:00Z' } });
    await fixture.collectPresses();

    fixture.emitPress(notification);

    expect(await fixture.collectPresses()).toEqual([TARGET]);
  });

  it('omits the press that launched the app after cancelAllNotifications', async () => {
    fixture.nativeModule.getInitialNotification.mockResolvedValue({ notification });

    await fixture.notifications.cancelAllNotifications();

    expect(await fixture.collectPresses()).toEqual([]);
  });

  it("ignores a press on the foreground service's notification", async () => {
    fixture.emitPress({ id: 'foreground-service' });

    expect(await fixture.collectPresses()).toEqual([]);
  });
});
