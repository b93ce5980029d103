import {useState} from 'react';

/** Spins only for the reader's own pull, not for refreshes in the background. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  }
  return {refreshing, onRefresh};
}
