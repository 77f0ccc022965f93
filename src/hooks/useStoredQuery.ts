import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getRefreshQueryKey } from '../services/resources/queryCache';
import { refreshResource, type RefreshResult, type Resource } from '../services/resources/resource';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useIsScreenActive } from './useIsScreenActive';
import { useIsOnline, useSession } from './useSession';

const LIVE_REFRESH_INTERVAL_MS = 10_000;
/** Components that mount within this time share one response. */
const STALE_TIME_MS = 2000;

export interface StoredQuery<Data> {
  /** `offline` and `failed` mean that nothing is stored. `notFound` may still have stored data. */
  state: 'loading' | 'ready' | 'offline' | 'failed' | 'notFound';
  data: Data | undefined;
  /** The server time at which `data` was stored. */
  refreshedAt: number | undefined;
  /** The phone is offline, or the last refresh failed. */
  isOutdated: boolean;
  /** Never rejects. */
  refresh: () => Promise<unknown>;
}

export interface RefreshOptions {
  /** Refreshes every 10 s while the screen is active. */
  isLive?: boolean;
  /** When false, only stored data is read. */
  isRefreshEnabled?: boolean;
}

function getState(
  storedData: unknown,
  outcome: RefreshResult['outcome'] | undefined,
  isOnline: boolean,
): StoredQuery<unknown>['state'] {
  if (outcome === 'notFound') return 'notFound';
  if (storedData === undefined) return 'loading';
  if (storedData !== null) return 'ready';
  if (!isOnline || outcome === 'unreachable') return 'offline';
  return outcome === 'failed' ? 'failed' : 'loading';
}

/** The one read path: shows what SQLite holds at once, and refreshes it from the server. */
export function useStoredQuery<Data>(
  resource: Resource<Data>,
  { isLive = false, isRefreshEnabled = true }: RefreshOptions = {},
  rowLimit = 0,
): StoredQuery<Data> {
  const session = useSession();
  const isOnline = useIsOnline();
  const isEnabled = useIsScreenActive() && isRefreshEnabled;
  const storedQuery = useDatabaseQuery(resource.key, resource.read, rowLimit);
  const refreshQuery = useInfiniteQuery({
    queryKey: getRefreshQueryKey(resource.key),
    queryFn: ({ pageParam }) => refreshResource(session, resource, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    enabled: isEnabled,
    staleTime: STALE_TIME_MS,
    refetchInterval: isLive && LIVE_REFRESH_INTERVAL_MS,
  });

  const pages = refreshQuery.data?.pages ?? [];
  const fetchedCount = pages.reduce((count, page) => count + page.itemCount, 0);
  // One row beyond `rowLimit` tells the list that there is more.
  const needsNextPage =
    isEnabled && refreshQuery.hasNextPage && fetchedCount <= rowLimit && !refreshQuery.isFetching;
  const { fetchNextPage, refetch } = refreshQuery;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [needsNextPage, fetchedCount, fetchNextPage]);

  const outcome = pages.at(-1)?.outcome;
  return {
    state: storedQuery.isLoadingError ? 'failed' : getState(storedQuery.data, outcome, isOnline),
    data: storedQuery.data?.data,
    refreshedAt: storedQuery.data?.refreshedAt,
    isOutdated: !isOnline || (outcome !== undefined && outcome !== 'refreshed'),
    refresh: () => refetch({ cancelRefetch: false }),
  };
}
