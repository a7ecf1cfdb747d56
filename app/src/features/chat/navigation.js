import { router } from 'expo-router';

import { createId } from '../../shared/api';

/** The id is in the route, so that reloading the screen resumes the same chat. */
export const startConversation = (situationId) =>
  router.push({ pathname: '/chat/live', params: { chatId: createId(), situationId } });

export const getSummaryPath = (chatId) => `/chat/${chatId}`;
