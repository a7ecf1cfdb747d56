import { api } from '../../shared/api';

export const { useGetHomeQuery } = api.enhanceEndpoints({
  addTagTypes: ['Home'],
  endpoints: {
    getHome: { providesTags: ['Home'] },
    updateProfile: { invalidatesTags: ['Home'] },
  },
});
