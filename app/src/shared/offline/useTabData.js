import { useEffect } from 'react';

import { useElapsedDays } from '../calendar';
import { useLastData } from './lastData';
import { useRefresh } from './useRefresh';

/**
 * Keeps the data of a tab current: refetches when the tab is shown and at local midnight, and falls
 * back to the response stored under `name`. The endpoint must use `addDayEnd`.
 *
 * @param {string} name
 * @param {object} query The result of the endpoint's query hook.
 */
export function useTabData(name, { data: receivedData, error, isFetching, refetch }) {
  const data = useLastData(name, receivedData);
  const elapsedDays = useElapsedDays(data?.dayEndsAt);
  const { isRefreshing, refreshData } = useRefresh(refetch);

  useEffect(() => {
    if (elapsedDays > 0) refetch();
  }, [elapsedDays, refetch]);

  return { data, elapsedDays, error, isFetching, refetch, isRefreshing, refreshData };
}
