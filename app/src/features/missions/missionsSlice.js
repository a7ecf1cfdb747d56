import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { recordingSchema } from '../../shared/audio';
import { persistSlice } from '../../shared/store';

const evidenceDraftSchema = z.object({
  mode: z.enum(['voice', 'text']),
  text: z.string(),
  recording: recordingSchema.nullable(),
  solvedClaim: z.boolean().nullable(),
  keepAudio: z.boolean(),
  // Set on the first submission and kept for retries, so that the server counts the evidence once.
  evidenceId: z.string().nullable(),
});

const slice = createSlice({
  name: 'missions',
  // `activeSessionId` outlives the process only when it is killed during a call.
  initialState: {
    activeSessionId: null,
    celebratedSessionId: null,
    evidenceDrafts: {},
    reportDrafts: {},
  },
  reducers: {
    activeSessionChanged(state, { payload: sessionId }) {
      state.activeSessionId = sessionId;
    },
    sessionCelebrated(state, { payload: sessionId }) {
      state.celebratedSessionId = sessionId;
    },
    evidenceDraftChanged(state, { payload: { sessionId, draft } }) {
      state.evidenceDrafts[sessionId] = draft;
    },
    reportDraftChanged(state, { payload: { sessionId, draft } }) {
      state.reportDrafts[sessionId] = draft;
    },
    evidenceDraftRemoved(state, { payload: sessionId }) {
      delete state.evidenceDrafts[sessionId];
    },
  },
  selectors: {
    selectActiveSessionId: (state) => state.activeSessionId,
    selectCelebratedSessionId: (state) => state.celebratedSessionId,
    selectEvidenceRecordings: (state) =>
      Object.values(state.evidenceDrafts).map((draft) => draft.recording),
    selectEvidenceDraft: (state, sessionId) => state.evidenceDrafts[sessionId],
    selectReportDraft: (state, sessionId) => state.reportDrafts[sessionId],
  },
});

export const { activeSessionChanged, evidenceDraftChanged, reportDraftChanged, sessionCelebrated } =
  slice.actions;
export const {
  selectActiveSessionId,
  selectCelebratedSessionId,
  selectEvidenceDraft,
  selectEvidenceRecordings,
  selectReportDraft,
} = slice.selectors;

export const missionsSlice = persistSlice(slice, {
  version: 1,
  schema: z.object({
    activeSessionId: z.string().nullable(),
    celebratedSessionId: z.string().nullable(),
    evidenceDrafts: z.record(z.string(), evidenceDraftSchema),
  }),
  scope: 'draft',
});

/** Removes the session's draft and deletes its recording from the device. */
export function removeEvidenceDraft(sessionId) {
  return async (dispatch, getState, { recordingStore }) => {
    const draft = selectEvidenceDraft(getState(), sessionId);
    if (!draft) return;
    dispatch(slice.actions.evidenceDraftRemoved(sessionId));
    if (draft.recording) await recordingStore.delete(draft.recording.id);
  };
}
