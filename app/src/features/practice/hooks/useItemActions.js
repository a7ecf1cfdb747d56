import { practiceApi } from '../api';
import { useSaveRequest } from './useSaveRequest';

const { endpoints } = practiceApi;

/** Saves feedback items and model answers. A change shows at once and is undone if it fails. */
export function useItemActions({ attemptId, itemChanges, sendEvent }) {
  const sendSaveRequest = useSaveRequest();

  const changeItem = (item, changes) =>
    sendEvent({ type: 'itemChanged', itemId: item.id, changes });

  function setSaved(item, isSaved, endpoint, argument) {
    const previousValues = { isSaved: item.isSaved, willAutoSave: item.willAutoSave };
    changeItem(item, { isSaved, willAutoSave: false });
    sendSaveRequest(endpoint, argument, () => changeItem(item, previousValues));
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
