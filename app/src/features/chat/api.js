import { AI_REQUEST_TIMEOUT_MS, api, CURSOR_PAGING } from '../../shared/api';

export const chatApi = api.enhanceEndpoints({
  addTagTypes: ['Chats'],
  endpoints: {
    // Review can delete a saved item between two visits.
    getChat: { keepUnusedDataFor: 0 },
    deleteChat: { invalidatesTags: ['Chats'] },
    submitChatRecording: { extraOptions: { timeout: AI_REQUEST_TIMEOUT_MS } },
    summariseChat: { invalidatesTags: ['Chats'], extraOptions: { timeout: AI_REQUEST_TIMEOUT_MS } },
  },
});

export const { useListChatPagesInfiniteQuery } = chatApi.injectEndpoints({
  endpoints: (build) => ({
    listChatPages: build.infiniteQuery({
      ...CURSOR_PAGING,
      query: ({ pageParam: cursor }) => ({ url: '/chat', params: { cursor } }),
      providesTags: ['Chats'],
    }),
  }),
});

/** A thunk that resolves to the response's body, or rejects with an `ApiError`. */
export const sendRequest = (endpointName, requestArguments) => (dispatch) =>
  dispatch(chatApi.endpoints[endpointName].initiate(requestArguments, { track: false })).unwrap();

export const reportItem = (chatId, itemId, reason) =>
  sendRequest('reportChatItem', { chatId, itemId, aiReportRequest: { reason } });
