import { api } from '../../shared/api';

export const settingsApi = api.enhanceEndpoints({
  addTagTypes: ['Blocks', 'KeptAudio'],
  endpoints: {
    // A mission adds to both lists, so neither outlives its screen.
    listBlocks: { providesTags: ['Blocks'], keepUnusedDataFor: 0 },
    listKeptAudio: { providesTags: ['KeptAudio'], keepUnusedDataFor: 0 },
    unblockPartner: { invalidatesTags: ['Blocks'] },
    deleteKeptAudio: { invalidatesTags: ['KeptAudio'] },
  },
});
