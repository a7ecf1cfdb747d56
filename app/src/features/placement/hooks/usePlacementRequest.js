import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { placementApi } from '../api';

// Another device has advanced or restarted the check.
const STALE_CHECK_CODES = ['step_out_of_order', 'not_found'];

/** `sendRequest(name, thunk)` resolves to whether it succeeded. `pendingName` names the running request. */
export function usePlacementRequest() {
  const dispatch = useDispatch();
  const [{ pendingName, error }, setStatus] = useState({});

  async function sendRequest(name, thunk) {
    setStatus({ pendingName: name });
    try {
      await dispatch(thunk);
      setStatus({});
      return true;
    } catch (requestError) {
      const isStale = STALE_CHECK_CODES.includes(requestError.code);
      if (isStale) dispatch(placementApi.util.prefetch('getPlacement', undefined, { force: true }));
      setStatus({ error: isStale ? undefined : requestError });
      return false;
    }
  }

  return { sendRequest, pendingName, error, clearError: () => setStatus({}) };
}
