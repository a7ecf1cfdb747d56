import { api } from '../../shared/api';
import { addDayEnd } from '../../shared/calendar';

// Home's tag, because whatever changes Home (a loop, the profile, the level) changes these too.
const providesTags = ['Home'];

export const { useGetProgressQuery, useGetCanDoQuery, useListCanDoEvidenceQuery } =
  api.enhanceEndpoints({
    addTagTypes: providesTags,
    endpoints: {
      getProgress: { providesTags, transformResponse: addDayEnd },
      getCanDo: { providesTags, keepUnusedDataFor: 0 },
      listCanDoEvidence: { providesTags, keepUnusedDataFor: 0 },
    },
  });
