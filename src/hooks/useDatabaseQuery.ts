import { hashKey, useQuery } from '@tanstack/react-query';
import type { Transaction } from '../database/database';
import { getStoredQueryKey, type ResourceKey } from '../services/resources/queryCache';
import { useSession } from './useSession';

/** Reads SQLite, and again after each published change to `key`. It makes no request. */
export function useDatabaseQuery<Data>(
  key: ResourceKey,
  readData: (transaction: Transaction, rowLimit: number) => Promise<Data>,
  rowLimit = 0,
) {
  const { database } = useSession();
  const resourceQueryKey = getStoredQueryKey(key);
  return useQuery({
    queryKey: [...resourceQueryKey, rowLimit],
    queryFn: () => database.runTransaction(transaction => readData(transaction, rowLimit)),
    staleTime: Infinity,
    // The rows stay while `rowLimit` grows, but another resource's data is never shown.
    placeholderData: (previousData, previousQuery) =>
      previousQuery && hashKey(previousQuery.queryKey.slice(0, -1)) === hashKey(resourceQueryKey)
        ? previousData
        : undefined,
  });
}
