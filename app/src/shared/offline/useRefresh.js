import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** Calls `refetch` whenever the screen is shown, and returns the state of its pull to refresh. */
export function useRefresh(refetch) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  async function refreshData() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshData };
}
