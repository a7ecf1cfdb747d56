import { AI_REQUEST_TIMEOUT_MS, api } from '../../shared/api';

export const placementApi = api.enhanceEndpoints({
  endpoints: {
    // The response belongs to the target language, which can change between two visits.
    getPlacement: { keepUnusedDataFor: 0 },
    submitPlacementText: { extraOptions: { timeout: AI_REQUEST_TIMEOUT_MS } },
    submitPlacementRecording: { extraOptions: { timeout: AI_REQUEST_TIMEOUT_MS } },
  },
});
