import { useEffect } from 'react';

import { useElapsedDays } from '../calendar';
import { useCurrentUser } from '../session';
import { useLastData } from './lastData';
import { useRefresh } from './useRefresh';

/**
 * Keeps the data of a tab current: refetches when the tab is shown and at local midnight, and falls
 * back to the response stored under `name`. The endpoint must use `addDayEnd`, and its
 * response must have `targetLang`.
 *
 * @param {string} name
 * @param {object} query The result of the endpoint's query hook.
 */
export function useTabData(name, { data: receivedData, error, isFetching, refetch }) {
  const user = useCurrentUser();
  // After a change of language, the query holds the former language's response until it refetches.
  const isCurrent = receivedData?.targetLang === user?.targetLang;
  const data = useLastData(name, isCurrent ? receivedData : undefined);
  const elapsedDays = useElapsedDays(data?.dayEndsAt);
  const { isRefreshing, refreshData } = useRefresh(refetch);

  useEffect(() => {
    if (elapsedDays > 0) refetch();
  }, [elapsedDays, refetch]);

  return { data, elapsedDays, error, isFetching, refetch, isRefreshing, refreshData };
}
