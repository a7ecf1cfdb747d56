import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { chatApi, sendRequest } from '../api';

const needsSummary = (chat) => chat.endReason === null || chat.unanalysedTurnCount > 0;

/** Loads a chat, ends it if it is active, and requests feedback until every turn has it. */
export function useSummary(chatId) {
  const dispatch = useDispatch();
  const query = chatApi.useGetChatQuery(chatId);
  const [feedbackError, setFeedbackError] = useState(null);
  const chat = query.data;

  useEffect(() => {
    if (!chat || !needsSummary(chat) || feedbackError) return;
    dispatch(sendRequest('summariseChat', chatId)).then(
      (summary) => dispatch(chatApi.util.updateQueryData('getChat', chatId, () => summary)),
      setFeedbackError,
    );
  }, [chat, chatId, dispatch, feedbackError]);

  return { chat, query, feedbackError, retryFeedback: () => setFeedbackError(null) };
}
