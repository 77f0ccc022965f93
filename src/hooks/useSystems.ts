import { useMemo } from 'react';
import type { ChartRange, System } from '../networking/generated/api';
import {
  getPointListResource,
  getSeriesResource,
  getSystemListResource,
  getSystemResource,
} from '../services/resources/systemResources';
import { useStoredQuery, type RefreshOptions, type StoredQuery } from './useStoredQuery';

export function useSystems(options?: RefreshOptions) {
  return useStoredQuery(getSystemListResource(), options);
}

/** Takes the status from the stored list when that is newer than the stored system. */
export function useSystem(systemId: string, options?: RefreshOptions): StoredQuery<System> {
  const query = useStoredQuery(getSystemResource(systemId), options);
  const listQuery = useSystems({ ...options, isRefreshEnabled: false });
  const isListNewer = (listQuery.refreshedAt ?? 0) > (query.refreshedAt ?? 0);
  const summary = isListNewer ? listQuery.data?.find(system => system.id === systemId) : undefined;
  const data = useMemo(() => query.data && { ...query.data, ...summary }, [query.data, summary]);
  const { refreshedAt, isOutdated } = data && summary ? listQuery : query;
  return { ...query, data, refreshedAt, isOutdated: isOutdated || query.failure !== null };
}

export function usePoints(systemId: string, options?: RefreshOptions) {
  return useStoredQuery(getPointListResource(systemId), options);
}

export function useReadingSeries(systemId: string, pointId: string, range: ChartRange) {
  return useStoredQuery(getSeriesResource(systemId, pointId, range), { isLive: true });
}
