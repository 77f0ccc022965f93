import type { FeedEvent, PushCategory } from '../../src/networking/generated/api';
import type { EventListener } from '../../src/services/events/eventFeed';
import { getChannel } from '../../src/services/notifications/notificationRecords';
import type { PushServiceFactory } from '../../src/services/push/pushService';
import { waitForDelay } from '../../src/utils/delay';
import { createSingleFlight } from '../../src/utils/singleFlight';

const EVENT_INTERVAL_MS = 6000;

const SCRIPT: Omit<FeedEvent, 'id' | 'createdAt' | 'shouldNotify'>[] = [
  {
    type: 'alarm_opened',
    systemId: 'S-103',
    systemStatus: 'alarm',
    pointId: 'S-103-ph',
    alarmId: 'A-S-103-ph',
    title: 'Neutralisation: Outlet pH 9.84 is above 9.5',
    body: 'Not acknowledged yet',
  },
  {
    type: 'report_created',
    systemId: 'S-100',
    systemStatus: 'ok',
    reportId: 'R-1',
    title: 'Main pool: new service report',
    body: 'Quarterly service',
  },
];

/** Emits an alarm and a report of the demo data after each registration. It needs no server. */
export const createScriptedPushService: PushServiceFactory = ({ clock, signal, reportFailure }) => {
  const listeners = new Set<EventListener>();
  let registeredCategories: PushCategory[] = [];

  const playScript = createSingleFlight(async () => {
    for (const fields of SCRIPT) {
      await waitForDelay(EVENT_INTERVAL_MS, signal);
      const event = {
        ...fields,
        id: crypto.randomUUID(),
        createdAt: clock.getTimestamp(),
        shouldNotify: true,
      };
      if (signal.aborted || !registeredCategories.includes(getChannel(event))) continue;
      for (const listener of listeners) await listener([event]);
    }
  });

  function setCategories(categories: PushCategory[]): Promise<void> {
    registeredCategories = categories;
    if (categories.length > 0) playScript().catch(reportFailure);
    return Promise.resolve();
  }

  return {
    register: setCategories,
    unregister: () => setCategories([]),
    onMessage: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
