import { useRef } from 'react';
import { useDispatch } from 'react-redux';

import { useErrorMessage } from '../../../shared/api';
import { playTapHaptic } from '../../../shared/audio';
import { useToast } from '../../../shared/components';

/**
 * Returns `sendSaveRequest(endpoint, argument, onError)` for a save button. Requests run in order,
 * so that a quick save and unsave cannot reach the server reversed. A failure shows a toast.
 */
export function useSaveRequest() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const lastRequestRef = useRef(null);

  return function sendSaveRequest(endpoint, argument, onError) {
    playTapHaptic();
    lastRequestRef.current = Promise.resolve(lastRequestRef.current)
      .then(() => dispatch(endpoint.initiate(argument, { track: false })).unwrap())
      .catch((error) => {
        onError();
        showToast(getErrorMessage(error), { isError: true });
      });
  };
}
