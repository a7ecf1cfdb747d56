import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { feedbackArrived, feedbackShown } from '../arrivalsSlice';

/** Passes feedback that the outbox receives for `attemptId` to the loop's `sendEvent`. */
export function useFeedbackArrival(attemptId, sendEvent) {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(feedbackShown(attemptId));
    return dispatch(
      addListener({
        predicate: (action) => feedbackArrived.match(action) && action.payload.id === attemptId,
        effect({ payload: attempt }) {
          sendEvent({ type: 'attemptReceived', attempt });
          dispatch(feedbackShown(attemptId));
        },
      }),
    );
  }, [attemptId, dispatch, sendEvent]);
}
