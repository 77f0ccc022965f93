import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { getRefreshQueryKey } from '../services/resources/queryCache';

/** Refreshes every stored query of the focused screen. `isRefreshing` ignores background fetches. */
export function useScreenRefresh() {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshScreen() {
    setIsRefreshing(true);
    void queryClient
      .refetchQueries(
        { queryKey: getRefreshQueryKey([]), type: 'active' },
        { cancelRefetch: false },
      )
      .finally(() => setIsRefreshing(false));
  }

  return { refreshScreen, isRefreshing };
}
