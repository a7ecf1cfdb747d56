import { api } from '../../shared/api';

export const { useGetCatalogQuery } = api.enhanceEndpoints({
  endpoints: {
    // Every loop changes the progress, and the same filter gives another list in another language.
    getCatalog: { keepUnusedDataFor: 0 },
  },
});
