import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { feedbackArrived, feedbackShown } from '../arrivalsSlice';

/** Passes feedback that the outbox receives for `attemptId` to the loop's `send`. */
export function useFeedbackArrival(attemptId, send) {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(feedbackShown(attemptId));
    return dispatch(
      addListener({
        predicate: (action) => feedbackArrived.match(action) && action.payload.id === attemptId,
        effect({ payload: attempt }) {
          send({ type: 'attemptReceived', attempt });
          dispatch(feedbackShown(attemptId));
        },
      }),
    );
  }, [attemptId, dispatch, send]);
}
