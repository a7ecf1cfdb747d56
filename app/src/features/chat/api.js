import { AI_REQUEST_TIMEOUT_MS, api } from '../../shared/api';

export const chatApi = api.enhanceEndpoints({
  addTagTypes: ['Chats'],
  endpoints: {
    listChats: { providesTags: ['Chats'], keepUnusedDataFor: 0 },
    // Review can delete a saved item between two visits.
    getChat: { keepUnusedDataFor: 0 },
    deleteChat: { invalidatesTags: ['Chats'] },
    submitChatRecording: { extraOptions: { timeout: AI_REQUEST_TIMEOUT_MS } },
    summariseChat: { invalidatesTags: ['Chats'], extraOptions: { timeout: AI_REQUEST_TIMEOUT_MS } },
  },
});

/** A thunk that resolves to the response's body, or rejects with an `ApiError`. */
export const sendRequest = (endpointName, requestArguments) => (dispatch) =>
  dispatch(chatApi.endpoints[endpointName].initiate(requestArguments, { track: false })).unwrap();

export const reportItem = (chatId, itemId, reason) =>
  sendRequest('reportChatItem', { chatId, itemId, aiReportRequest: { reason } });
