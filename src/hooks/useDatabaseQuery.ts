import { useIsFocused } from '@react-navigation/native';
import { hashKey, useQuery } from '@tanstack/react-query';
import type { Transaction } from '../database/database';
import { getStoredQueryKey, type ResourceKey } from '../services/resources/queryCache';
import { useSession } from './useSession';

/** Each `rowLimit` has its own copy of the rows, so caching all would take quadratic memory. */
const MAX_CACHED_ROW_LIMIT = 50;

/**
 * Reads SQLite, and again after each published change to `key`. It makes no request. A covered
 * screen defers that read until it has focus, because every keystroke in a report is such a change.
 */
export function useDatabaseQuery<Data>(
  key: ResourceKey,
  readData: (transaction: Transaction, rowLimit: number) => Promise<Data>,
  rowLimit = 0,
) {
  const { database } = useSession();
  const isFocused = useIsFocused();
  const resourceQueryKey = getStoredQueryKey(key);
  return useQuery({
    queryKey: [...resourceQueryKey, rowLimit],
    queryFn: () => database.runQuery(transaction => readData(transaction, rowLimit)),
    enabled: query => isFocused || query.state.data === undefined,
    staleTime: Infinity,
    gcTime: rowLimit > MAX_CACHED_ROW_LIMIT ? 0 : undefined,
    // The rows stay while `rowLimit` grows, but another resource's data is never shown.
    placeholderData: (previousData, previousQuery) =>
      previousQuery && hashKey(previousQuery.queryKey.slice(0, -1)) === hashKey(resourceQueryKey)
        ? previousData
        : undefined,
  });
}
