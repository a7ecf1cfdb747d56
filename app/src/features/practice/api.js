import { api } from '../../shared/api';

// The server allows itself 20 s for feedback; the rest covers the upload on a slow network.
const ANSWER_TIMEOUT_MS = 45_000;

export const practiceApi = api.enhanceEndpoints({
  endpoints: {
    // The loop keeps its own copy of the attempt, so a cached one would resume at an earlier step.
    getAttempt: { keepUnusedDataFor: 0 },
    submitTypedAnswer: { extraOptions: { timeout: ANSWER_TIMEOUT_MS } },
    submitRecordedAnswer: { extraOptions: { timeout: ANSWER_TIMEOUT_MS } },
  },
});
