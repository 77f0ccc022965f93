import { INITIAL_CHANNEL_STATE, planNotifications } from './notificationPlan';

function createEvent(type, index, overrides = {}) {
  const ids = { systemId: `S-${index}`, pointId: `P-${index}`, alarmId: `A-${index}` };
  return {
    id: `${type}-${index}`,
    type,
    title: `${type} ${index}`,
    body: 'Plant room',
    ...ids,
    ...overrides,
  };
}

const createAlarms = (count, type = 'alarm_opened') =>
  Array.from({ length: count }, (_, index) => createEvent(type, index));

/** Applies plans as the OS would. `alertTitles` lists the notifications that made a sound. */
function createTray(channel = 'alarms') {
  const displayed = new Map();
  const alertTitles = [];
  let state = INITIAL_CHANNEL_STATE;

  function deliverEvents(events, { time = 0, isStateSaved = true } = {}) {
    const plan = planNotifications({
      channel,
      state,
      events,
      time,
      displayedIds: new Set(displayed.keys()),
    });
    for (const notification of plan.notifications) {
      displayed.set(notification.id, notification);
      if (!notification.isSilent) alertTitles.push(notification.title);
    }
    for (const id of plan.cancelledIds) displayed.delete(id);
    if (isStateSaved) state = JSON.parse(JSON.stringify(plan.state));
  }

  return {
    deliverEvents,
    alertTitles,
    listDisplayed: () => [...displayed.values()],
    dismissAll: () => displayed.clear(),
  };
}

it.each([
  [3, ['alarm_opened 0', 'alarm_opened 1', 'alarm_opened 2']],
  [4, ['4 alarms in 4 systems']],
  [500, ['500 alarms in 500 systems']],
])('shows %i alarms of one batch as %j', (count, expectedTitles) => {
  const tray = createTray();

  tray.deliverEvents(createAlarms(count));

  expect(tray.alertTitles).toEqual(expectedTitles);
});

it('merges alarms that arrive one by one into a summary that sounds once', () => {
  const tray = createTray();

  createAlarms(30).forEach((event, index) => tray.deliverEvents([event], { time: index * 1000 }));

  expect(tray.alertTitles).toHaveLength(4);
  expect(tray.listDisplayed()).toMatchObject([
    {
      title: '30 alarms in 30 systems',
      body: expect.stringMatching(/^alarm_opened 29\n.*and 26 more$/s),
    },
  ]);
});

it('sounds for each of 60 alarms a minute apart, and summarizes all but the latest 8', () => {
  const tray = createTray();
  const alarms = createAlarms(60);

  alarms.forEach((event, index) => tray.deliverEvents([event], { time: index * 60_000 }));

  const titles = alarms.map(({ title }) => title);
  expect(tray.alertTitles).toEqual(titles);
  expect(tray.listDisplayed().map(({ title }) => title)).toEqual([
    '52 alarms in 52 systems',
    ...titles.slice(-8),
  ]);
});

it('sounds for a single alarm that follows a summary by a minute', () => {
  const tray = createTray();
  tray.deliverEvents(createAlarms(5));

  tray.deliverEvents([createEvent('alarm_opened', 9)], { time: 60_000 });

  expect(tray.alertTitles).toEqual(['5 alarms in 5 systems', 'alarm_opened 9']);
});

it.each([
  { count: 1, isStateSaved: true },
  { count: 1, isStateSaved: false },
  { count: 9, isStateSaved: true },
  { count: 9, isStateSaved: false },
])(
  'sounds once when $count alarms are redelivered, isStateSaved $isStateSaved',
  ({ count, isStateSaved }) => {
    const tray = createTray();
    tray.deliverEvents(createAlarms(count), { isStateSaved });

    tray.deliverEvents(createAlarms(count), { time: 600_000 });

    expect(tray.alertTitles).toHaveLength(1);
    expect(tray.listDisplayed()).toMatchObject([{ title: tray.alertTitles[0] }]);
  },
);

it.each([
  ['alarm_opened', 'alarm_closed', {}],
  ['system_offline', 'system_online', { pointId: undefined, alarmId: undefined }],
])('updates the notification of %s silently after %s', (openingType, closingType, overrides) => {
  const tray = createTray();
  tray.deliverEvents([createEvent(openingType, 1, overrides)]);

  tray.deliverEvents([createEvent(closingType, 1, overrides)]);

  expect(tray.listDisplayed()).toMatchObject([
    { title: `${closingType} 1`, body: `Earlier – ${openingType} 1`, isSilent: true },
  ]);
});

it.each([
  ['A-1', 'alarm_acknowledged 1'],
  ['A-earlier', 'Plant room'],
])('has, after an acknowledgement of alarm %s, the body "%s"', (alarmId, body) => {
  const tray = createTray();
  tray.deliverEvents([createEvent('alarm_opened', 1)]);

  tray.deliverEvents([createEvent('alarm_acknowledged', 1, { alarmId })]);

  expect(tray.listDisplayed()).toMatchObject([{ title: 'alarm_opened 1', body }]);
});

it('does not bring a dismissed notification back on recovery', () => {
  const tray = createTray();
  tray.deliverEvents(createAlarms(1));
  tray.dismissAll();

  tray.deliverEvents(createAlarms(1, 'alarm_closed'));

  expect(tray.listDisplayed()).toEqual([]);
});

it("replaces a point's notification with that of its next alarm", () => {
  const tray = createTray();
  tray.deliverEvents(createAlarms(1));

  tray.deliverEvents([
    createEvent('alarm_closed', 0),
    createEvent('alarm_opened', 1, { systemId: 'S-0', pointId: 'P-0' }),
  ]);

  expect(tray.listDisplayed()).toMatchObject([{ title: 'alarm_opened 1', isSilent: false }]);
});

it.each([
  [4, '1 alarm in 1 system'],
  [5, '5 alarms have ended'],
])('updates a summary of 5 alarms after %i recoveries to "%s"', (count, title) => {
  const tray = createTray();
  tray.deliverEvents(createAlarms(5));

  tray.deliverEvents(createAlarms(count, 'alarm_closed'), { time: 600_000 });

  expect(tray.listDisplayed()).toMatchObject([{ title, isSilent: true }]);
});

it('summarizes reports under their own title', () => {
  const tray = createTray('reports');

  tray.deliverEvents(
    [1, 2, 3, 4].map(index => createEvent('report_created', index, { reportId: `R-${index}` })),
  );

  expect(tray.alertTitles).toEqual(['4 report updates']);
});
