import { notifyManager, QueryClient } from '@tanstack/react-query';
import { createBatchScheduler } from '../../utils/batchScheduler';

/** Starts with the kind of resource, so that a prefix such as `['points']` matches a group. */
export type ResourceKey = readonly string[];

export const getStoredQueryKey = (key: ResourceKey) => ['stored', ...key];
export const getRefreshQueryKey = (key: ResourceKey) => ['refresh', ...key];

export type QueryCache = ReturnType<typeof createQueryCache>;

/** A resource has two queries: one reads SQLite, the other writes the server's response to it. */
export function createQueryCache() {
  // By default each query notifies from its own timer. The queries of 50 photos then cause 50
  // consecutive renders, which can exceed React's limit on nested updates.
  notifyManager.setScheduler(createBatchScheduler());
  // The default network mode would pause even the SQLite reads while the phone is offline.
  const client = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false } },
  });
  const changeListeners = new Set<(key: ResourceKey) => void>();

  return {
    client,
    /** Call after a write to SQLite. Resolves once the mounted screens have read it. */
    publishStoredChange: async (key: ResourceKey = []) => {
      for (const listener of changeListeners) listener(key);
      await client.invalidateQueries({ queryKey: getStoredQueryKey(key) });
    },
    /** An empty key means that anything may have changed. Returns the unsubscribe function. */
    subscribeToStoredChanges: (listener: (key: ResourceKey) => void) => {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
    /** Refetches the matching resources that are on screen, and the others when they next are. */
    requestRefresh: (key: ResourceKey = []) =>
      client.invalidateQueries({ queryKey: getRefreshQueryKey(key) }, { cancelRefetch: false }),
  };
}
