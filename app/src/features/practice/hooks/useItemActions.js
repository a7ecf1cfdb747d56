import { practiceApi } from '../api';
import { useItemChanges } from './useItemChanges';

const { endpoints } = practiceApi;

/** Saves the feedback items and model answers of the attempt `attemptId`. */
export function useItemActions(attemptId) {
  const { applyChanges, markReported, sendSaveRequest } = useItemChanges();

  return {
    applyItemChanges: applyChanges,
    markReported,
    setFeedbackItemSaved(item, isSaved) {
      const endpoint = isSaved ? endpoints.saveFeedbackItem : endpoints.unsaveFeedbackItem;
      sendSaveRequest({ item, isSaved, endpoint, argument: item.id });
    },
    setModelAnswerSaved(modelAnswer, isSaved) {
      const endpoint = isSaved ? endpoints.saveModelAnswer : endpoints.unsaveModelAnswer;
      const argument = { attemptId, modelAnswerId: modelAnswer.id };
      sendSaveRequest({ item: modelAnswer, isSaved, endpoint, argument });
    },
  };
}
