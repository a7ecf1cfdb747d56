import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { recordingSchema } from '../../shared/audio';
import { readStoredUserId, selectUserId } from '../../shared/session';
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

// The slice outlives an invalid token, and both partners can open a session on one device.
const getSessionKey = (userId, sessionId) => `${userId}/${sessionId}`;

/** Returns the key under which the slice holds the signed-in account's state of a session. */
export const selectSessionKey = (state, sessionId) => getSessionKey(selectUserId(state), sessionId);

const slice = createSlice({
  name: 'missions',
  // `activeSessionId` outlives the process only when it is killed during a call.
  initialState: {
    activeSessionId: null,
    celebratedSessionKey: null,
    evidenceDrafts: {},
    reportDrafts: {},
  },
  reducers: {
    activeSessionChanged(state, { payload: sessionId }) {
      state.activeSessionId = sessionId;
    },
    sessionCelebrated(state, { payload: sessionKey }) {
      state.celebratedSessionKey = sessionKey;
    },
    evidenceDraftChanged(state, { payload: { sessionKey, draft } }) {
      state.evidenceDrafts[sessionKey] = draft;
    },
    reportDraftChanged(state, { payload: { sessionKey, draft } }) {
      state.reportDrafts[sessionKey] = draft;
    },
    evidenceDraftRemoved(state, { payload: sessionKey }) {
      delete state.evidenceDrafts[sessionKey];
    },
  },
  selectors: {
    selectActiveSessionId: (state) => state.activeSessionId,
    selectCelebratedSessionKey: (state) => state.celebratedSessionKey,
    selectEvidenceRecordings: (state) =>
      Object.values(state.evidenceDrafts).map((draft) => draft.recording),
    selectEvidenceDraft: (state, sessionKey) => state.evidenceDrafts[sessionKey],
    selectReportDraft: (state, sessionKey) => state.reportDrafts[sessionKey],
  },
});

export const { activeSessionChanged, evidenceDraftChanged, reportDraftChanged, sessionCelebrated } =
  slice.actions;
export const {
  selectActiveSessionId,
  selectCelebratedSessionKey,
  selectEvidenceDraft,
  selectEvidenceRecordings,
  selectReportDraft,
} = slice.selectors;

/** Version 1 has session ids as keys. Without a stored account, its drafts have no known owner. */
async function addUserIdToKeys({ activeSessionId, celebratedSessionId, evidenceDrafts }) {
  const userId = await readStoredUserId();
  if (!userId) return undefined;
  const draftEntries = Object.entries(evidenceDrafts).map(([sessionId, draft]) => [
    getSessionKey(userId, sessionId),
    draft,
  ]);
  return {
    activeSessionId,
    celebratedSessionKey: celebratedSessionId && getSessionKey(userId, celebratedSessionId),
    evidenceDrafts: Object.fromEntries(draftEntries),
  };
}

export const missionsSlice = persistSlice(slice, {
  version: 2,
  migrations: { 2: addUserIdToKeys },
  schema: z.object({
    activeSessionId: z.string().nullable(),
    celebratedSessionKey: z.string().nullable(),
    evidenceDrafts: z.record(z.string(), evidenceDraftSchema),
  }),
  scope: 'draft',
});

/** Removes the session's draft and deletes its recording from the device. */
export function removeEvidenceDraft(sessionId) {
  return async (dispatch, getState, { recordingStore }) => {
    const sessionKey = selectSessionKey(getState(), sessionId);
    const draft = selectEvidenceDraft(getState(), sessionKey);
    if (!draft) return;
    dispatch(slice.actions.evidenceDraftRemoved(sessionKey));
    if (draft.recording) await recordingStore.delete(draft.recording.id);
  };
}
