import { api, CURSOR_PAGING } from '../../shared/api';

export const settingsApi = api
  .enhanceEndpoints({
    addTagTypes: ['Blocks', 'KeptAudio'],
    endpoints: {
      unblockPartner: { invalidatesTags: ['Blocks'] },
      deleteKeptAudio: { invalidatesTags: ['KeptAudio'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listBlockPages: build.infiniteQuery({
        ...CURSOR_PAGING,
        query: ({ pageParam: cursor }) => ({ url: '/blocks', params: { cursor } }),
        providesTags: ['Blocks'],
      }),
      listKeptAudioPages: build.infiniteQuery({
        ...CURSOR_PAGING,
        query: ({ pageParam: cursor }) => ({ url: '/missions/audio', params: { cursor } }),
        providesTags: ['KeptAudio'],
      }),
    }),
  });
