import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useErrorMessage } from '../../../shared/api';
import { playTapHaptic } from '../../../shared/audio';
import { useToast } from '../../../shared/components';

/**
 * The saves and reports made on a screen, which `applyChanges(item)` applies to the server's values.
 * A save shows at once, and a failure removes it and shows a toast.
 */
export function useItemChanges() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [changes, setChanges] = useState([]);
  const lastRequestRef = useRef(null);

  function addChange(item, values) {
    const change = { itemId: item.id, values: { ...values, willAutoSave: false } };
    setChanges((current) => [...current, change]);
    return change;
  }

  return {
    applyChanges: (item) =>
      changes
        .filter(({ itemId }) => itemId === item.id)
        .reduce((changedItem, { values }) => ({ ...changedItem, ...values }), item),
    markReported(item) {
      addChange(item, { isReported: true });
    },
    /** Requests run in order, so that a quick save and unsave cannot reach the server reversed. */
    sendSaveRequest({ item, isSaved, endpoint, argument }) {
      const change = addChange(item, { isSaved });
      playTapHaptic();
      lastRequestRef.current = Promise.resolve(lastRequestRef.current)
        .then(() => dispatch(endpoint.initiate(argument, { track: false })).unwrap())
        .catch((error) => {
          setChanges((current) => current.filter((each) => each !== change));
          showToast(getErrorMessage(error), { isError: true });
        });
    },
  };
}
