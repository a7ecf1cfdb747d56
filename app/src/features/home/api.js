import { api } from '../../shared/api';
import { addDayEnd } from '../../shared/calendar';

// The daily reminder follows Home's count, so a finished loop refetches it from any screen.
const invalidateWhenDone = (attempt) => (attempt?.step === 'done' ? ['Home'] : []);

export const { useGetHomeQuery } = api.enhanceEndpoints({
  addTagTypes: ['Home'],
  endpoints: {
    getHome: { providesTags: ['Home'], transformResponse: addDayEnd },
    updateProfile: { invalidatesTags: ['Home'] },
    submitTypedAnswer: { invalidatesTags: invalidateWhenDone },
    submitRecordedAnswer: { invalidatesTags: invalidateWhenDone },
  },
});
