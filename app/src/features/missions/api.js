import { AI_REQUEST_TIMEOUT_MS, api } from '../../shared/api';

const evidenceOptions = {
  extraOptions: { timeout: AI_REQUEST_TIMEOUT_MS },
  // A refusal can mean that the evidence was already sent from another device.
  invalidatesTags: (_result, error) =>
    error?.code === 'evidence_not_due' ? ['MissionSession'] : [],
};

export const missionsApi = api.enhanceEndpoints({
  addTagTypes: ['Home', 'MissionLobby', 'MissionSession'],
  endpoints: {
    // A change of the profile invalidates Home's tag, and the lobby depends on the language.
    getMissionLobby: { providesTags: ['Home', 'MissionLobby'] },
    listMissionSessions: { providesTags: ['MissionLobby'] },
    // A cached session would show an earlier state of its call, evidence or safety controls.
    getMissionSession: { providesTags: ['MissionSession'], keepUnusedDataFor: 0 },
    acceptGroundRules: { invalidatesTags: ['MissionLobby'] },
    submitTypedEvidence: evidenceOptions,
    submitRecordedEvidence: evidenceOptions,
  },
});
