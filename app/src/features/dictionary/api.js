import { api } from '../../shared/api';

export const { useGetWordEntriesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    // The generator makes every POST a mutation, but this one only reads.
    getWordEntries: build.query({
      query: ({ language, text, index }) => ({
        url: '/dictionary/lookup',
        method: 'POST',
        body: { lang: language, text, index },
      }),
      // The response holds the saved state, which other screens change.
      keepUnusedDataFor: 0,
    }),
  }),
});
