import { isNotFoundError } from '../../networking/errors';
import type { FeedEvent } from '../../networking/generated/api';
import { MINUTE_MS } from '../../utils/durations';
import { getAlarmListResource } from '../resources/alarmResources';
import { refreshReports } from '../resources/reportResource';
import type { Resource } from '../resources/resource';
import {
  getDocumentListResource,
  getPointListResource,
  getSystemListResource,
  getSystemResource,
} from '../resources/systemResources';
import type { SessionContext } from '../session/sessionContext';
import type { SyncScheduler } from '../sync/syncScheduler';
import { createQueryRefresher } from './queryRefresher';
import { createRefreshQueue } from './refreshQueue';
import { createStatusWriter } from './systemStatuses';

const REPORT_RATE_LIMIT = { delayPerSubjectMs: 1000, delayAfterSyncMs: MINUTE_MS };
/** Readings cause these events, continuously in a large organisation. */
const SYSTEM_RATE_LIMIT = { delayPerSubjectMs: 3000, delayAfterSyncMs: 15 * MINUTE_MS };

/** Also refreshes the system list when one of `systemIds` is new or archived. */
async function refreshSystems(
  context: SessionContext,
  systemIds: string[],
  resourceGetters: ((systemId: string) => Resource<unknown>)[],
) {
  const listResource = getSystemListResource();
  const list = await context.database.runTransaction(listResource.readData);
  let isListOutdated = systemIds.some(id => !list?.data.some(system => system.id === id));
  for (const systemId of systemIds) {
    try {
      await Promise.all(
        resourceGetters.map(getResource => getResource(systemId).refreshData(context)),
      );
    } catch (error) {
      if (!isNotFoundError(error)) throw error;
      isListOutdated = true;
    }
  }
  if (isListOutdated) await listResource.refreshData(context);
}

/** Keeps the screens and the offline data in step with the event feed. */
export function createStoredDataUpdater(context: SessionContext, sync: SyncScheduler) {
  const { database, device, reportFailure } = context;
  const writeStatuses = createStatusWriter(context);
  const refreshQueries = createQueryRefresher(context);
  const reportQueue = createRefreshQueue(context, sync, {
    settingKey: 'outdatedReports',
    rateLimit: REPORT_RATE_LIMIT,
    getSubjectId: event => event.reportId,
    refreshSubjects: reportIds => refreshReports(context, reportIds),
  });
  const alarmQueue = createRefreshQueue(context, sync, {
    settingKey: 'outdatedAlarmLists',
    rateLimit: SYSTEM_RATE_LIMIT,
    getSubjectId: ({ type, systemId }) => (type.startsWith('alarm_') ? systemId : undefined),
    refreshSubjects: systemIds =>
      refreshSystems(context, systemIds, [getPointListResource, getAlarmListResource]),
  });
  const systemQueue = createRefreshQueue(context, sync, {
    settingKey: 'outdatedSystems',
    rateLimit: SYSTEM_RATE_LIMIT,
    // Closing a report adds its PDF to the system's documents.
    getSubjectId: ({ type, systemId }) =>
      type === 'system_changed' || type === 'report_closed' ? systemId : undefined,
    refreshSubjects: systemIds =>
      refreshSystems(context, systemIds, [
        getSystemResource,
        getPointListResource,
        getDocumentListResource,
      ]),
  });
  const queues = [reportQueue, alarmQueue, systemQueue];

  /** Every status change is a `system_changed`, which is too frequent to follow in the background. */
  const listActiveQueues = () =>
    device.lifecycle.isInForeground() ? queues : [reportQueue, alarmQueue];

  async function applyEvents(events: FeedEvent[]): Promise<void> {
    await writeStatuses(events);
    refreshQueries(events);
    await database.runTransaction(async transaction => {
      for (const queue of queues) await queue.enqueueSubjects(transaction, events);
    });
  }

  return {
    applyEvents,
    scheduleRefresh: () => listActiveQueues().forEach(queue => void queue.scheduleBatch()),
    /** Ignores the rate limit. Never rejects. */
    refreshNow: () =>
      Promise.all(listActiveQueues().map(queue => queue.processBatch().catch(reportFailure))),
  };
}
