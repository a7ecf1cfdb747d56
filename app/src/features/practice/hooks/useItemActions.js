import { useRef } from 'react';
import { useDispatch } from 'react-redux';

import { useErrorMessage } from '../../../shared/api';
import { playTapHaptic } from '../../../shared/audio';
import { useToast } from '../../../shared/components';
import { practiceApi } from '../api';

const { endpoints } = practiceApi;

/** Saves feedback items and model answers. A change shows at once and is undone if it fails. */
export function useItemActions({ attemptId, itemChanges, send }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  // Requests run in order, so that a quick save and unsave cannot reach the server reversed.
  const lastRequestRef = useRef(null);

  const changeItem = (item, changes) => send({ type: 'itemChanged', itemId: item.id, changes });

  function setSaved(item, isSaved, endpoint, argument) {
    const previousValues = { isSaved: item.isSaved, willAutoSave: item.willAutoSave };
    changeItem(item, { isSaved, willAutoSave: false });
    playTapHaptic();
    lastRequestRef.current = Promise.resolve(lastRequestRef.current)
      .then(() => dispatch(endpoint.initiate(argument, { track: false })).unwrap())
      .catch((error) => {
        changeItem(item, previousValues);
        showToast(getErrorMessage(error), { isError: true });
      });
  }

  return {
    applyItemChanges: (item) => ({ ...item, ...itemChanges[item.id] }),
    markReported: (item) => changeItem(item, { isReported: true, willAutoSave: false }),
    setFeedbackItemSaved(item, isSaved) {
      const endpoint = isSaved ? endpoints.saveFeedbackItem : endpoints.unsaveFeedbackItem;
      setSaved(item, isSaved, endpoint, item.id);
    },
    setModelAnswerSaved(modelAnswer, isSaved) {
      const endpoint = isSaved ? endpoints.saveModelAnswer : endpoints.unsaveModelAnswer;
      setSaved(modelAnswer, isSaved, endpoint, { attemptId, modelAnswerId: modelAnswer.id });
    },
  };
}
