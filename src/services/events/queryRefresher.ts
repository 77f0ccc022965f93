import type { Query } from '@tanstack/react-query';
import type { FeedEvent } from '../../networking/generated/api';
import { createCoalescedTask } from '../../utils/coalescedTask';
import { waitForDelay } from '../../utils/delay';
import { getRefreshQueryKey } from '../resources/queryCache';
import type { SessionContext } from '../session/sessionContext';

const MIN_REFRESH_INTERVAL_MS = 1000;
/** The list is the largest response, and its statuses come with the events. */
const MIN_LIST_REFRESH_INTERVAL_MS = 5000;

const getResourceKey = (query: Query) => query.queryKey.slice(1).map(String);

/** Returns a function that refreshes the queries that its events affect. */
export function createQueryRefresher({ queries, signal }: SessionContext) {
  const refreshTasks = new WeakMap<Query, () => Promise<void>>();

  async function refreshQuery(query: Query) {
    const key = getResourceKey(query);
    // A request in flight may have been answered before the event, so a new one follows it.
    if (query.state.fetchStatus === 'fetching') await Promise.allSettled([query.promise]);
    await queries.requestRefresh(key);
    await waitForDelay(
      key[0] === 'systems' ? MIN_LIST_REFRESH_INTERVAL_MS : MIN_REFRESH_INTERVAL_MS,
      signal,
    );
  }

  return (events: FeedEvent[]): void => {
    const systemIds = new Set(events.map(event => event.systemId));
    const reportIds = new Set(events.flatMap(event => event.reportId ?? []));

    function isAffected(query: Query): boolean {
      const [kind, scope = '', reportId = ''] = getResourceKey(query);
      if (kind !== 'reports') return kind === 'systems' || systemIds.has(scope);
      return scope === 'detail' ? reportIds.has(reportId) : reportIds.size > 0;
    }

    const filter = { queryKey: getRefreshQueryKey([]), predicate: isAffected };
    for (const query of queries.client.getQueryCache().findAll(filter)) {
      const runTask = refreshTasks.get(query) ?? createCoalescedTask(() => refreshQuery(query));
      refreshTasks.set(query, runTask);
      void runTask();
    }
  };
}
