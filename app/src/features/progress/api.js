import { api, CURSOR_PAGING } from '../../shared/api';
import { addDayEnd } from '../../shared/calendar';

const EVIDENCE_PAGE_SIZE = 10;

// Home's tag, because whatever changes Home (a loop, the profile, the level) changes these too.
const providesTags = ['Home'];

export const { useGetProgressQuery, useGetCanDoQuery } = api.enhanceEndpoints({
  addTagTypes: providesTags,
  endpoints: {
    getProgress: { providesTags, transformResponse: addDayEnd },
    getCanDo: { providesTags, keepUnusedDataFor: 0 },
  },
});

export const { useListEvidencePagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listEvidencePages: build.infiniteQuery({
      ...CURSOR_PAGING,
      query: ({ queryArg: skillTag, pageParam: cursor }) => ({
        url: `/cando/${encodeURIComponent(skillTag)}/evidence`,
        params: { cursor, limit: EVIDENCE_PAGE_SIZE },
      }),
      providesTags,
    }),
  }),
});
