import { useItemChanges } from '../../practice';
import { chatApi } from '../api';

const { saveChatItem, unsaveChatItem } = chatApi.endpoints;

/** Saves the feedback items and examples of the chat `chatId`. */
export function useChatItemChanges(chatId) {
  const { applyChanges, markReported, sendSaveRequest } = useItemChanges();

  return {
    applyChanges,
    markReported,
    setSaved(item, isSaved) {
      const endpoint = isSaved ? saveChatItem : unsaveChatItem;
      sendSaveRequest({ item, isSaved, endpoint, argument: { chatId, itemId: item.id } });
    },
  };
}
