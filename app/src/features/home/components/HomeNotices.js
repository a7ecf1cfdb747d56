import { useSelector } from 'react-redux';

import { RefreshError } from '../../../shared/offline';
import { AnswerDeliveries, selectAnswerEntries } from '../../practice';

/** The failure of `query` and the answer deliveries. A queued answer replaces the offline notice. */
export function HomeNotices({ query }) {
  const hasQueuedAnswer = useSelector(selectAnswerEntries).some((entry) => !entry.refusal);
  const isErrorRedundant = hasQueuedAnswer && query.data && query.error?.kind === 'offline';
  return (
    <>
      {!isErrorRedundant && <RefreshError query={query} />}
      <AnswerDeliveries />
    </>
  );
}
