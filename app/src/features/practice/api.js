import { AI_REQUEST_TIMEOUT_MS, api } from '../../shared/api';

export const practiceApi = api.enhanceEndpoints({
  addTagTypes: ['Home'],
  endpoints: {
    // The loop keeps its own copy of the attempt, so a cached one would resume at an earlier step.
    getAttempt: { keepUnusedDataFor: 0 },
    submitTypedAnswer: { extraOptions: { timeout: AI_REQUEST_TIMEOUT_MS } },
    submitRecordedAnswer: { extraOptions: { timeout: AI_REQUEST_TIMEOUT_MS } },
  },
});
