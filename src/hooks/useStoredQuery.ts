import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getRefreshQueryKey } from '../services/resources/queryCache';
import { refreshResource, type RefreshResult, type Resource } from '../services/resources/resource';
import { useCurrentTime } from './useCurrentTime';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useIsScreenActive } from './useIsScreenActive';
import { useIsOnline, useSession } from './useSession';

const LIVE_REFRESH_INTERVAL_MS = 10_000;
/** Exceeds the refresh interval plus the request timeout, so a slow server causes no flicker. */
const MAX_LIVE_AGE_MS = 60_000;
/** Components that mount within this time share one response. */
const STALE_TIME_MS = 2000;

type RefreshFailure = 'offline' | 'failed' | 'notFound';

export interface StoredQuery<Data> {
  /** `offline` and `failed` mean that nothing is stored. `notFound` may still have stored data. */
  state: 'loading' | 'ready' | RefreshFailure;
  data: Data | undefined;
  /** The server time at which `data` was stored. */
  refreshedAt: number | undefined;
  /** Set while the phone is offline, and after a refresh that failed. */
  failure: RefreshFailure | null;
  /** `failure` is set, or live `data` has expired and its refresh is still pending. */
  isOutdated: boolean;
}

export interface RefreshOptions {
  /** Refreshes every 10 s while the screen is active. The data expires after a minute. */
  isLive?: boolean;
  /** When false, only stored data is read. */
  isRefreshEnabled?: boolean;
}

function getFailure(
  outcome: RefreshResult['outcome'] | undefined,
  isOnline: boolean,
): RefreshFailure | null {
  if (outcome === 'notFound') return 'notFound';
  if (!isOnline || outcome === 'unreachable') return 'offline';
  return outcome === 'failed' ? 'failed' : null;
}

function getState(
  storedData: unknown,
  failure: RefreshFailure | null,
): StoredQuery<unknown>['state'] {
  if (failure === 'notFound') return 'notFound';
  if (storedData === undefined) return 'loading';
  return storedData === null ? (failure ?? 'loading') : 'ready';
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
  const storedQuery = useDatabaseQuery(resource.key, resource.readData, rowLimit);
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
  const { fetchNextPage } = refreshQuery;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [needsNextPage, fetchedCount, fetchNextPage]);

  const failure = getFailure(pages.at(-1)?.outcome, isOnline);
  const refreshedAt = storedQuery.data?.refreshedAt;
  // The age is negative after the phone's clock has been set back.
  const isExpired = useCurrentTime(
    nowMs => isLive && refreshedAt !== undefined && Math.abs(nowMs - refreshedAt) > MAX_LIVE_AGE_MS,
  );
  return {
    state: storedQuery.isLoadingError ? 'failed' : getState(storedQuery.data, failure),
    data: storedQuery.data?.data,
    refreshedAt,
    failure,
    isOutdated: failure !== null || isExpired,
  };
}
