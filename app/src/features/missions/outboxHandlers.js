import { z } from 'zod/v3';

import { MISSING_RECORDING_ERROR } from '../../shared/audio';
import { addEntry, removeEntry, selectEntries, waitForResponse } from '../../shared/outbox';
import { missionsApi } from './api';
import { removeEvidenceDraft } from './missionsSlice';

const ENTRY_TYPE = 'missionEvidence';
const UNTRACKED = { track: false };

const { submitRecordedEvidence, submitTypedEvidence } = missionsApi.endpoints;

async function buildRequest({ id, recordingId, payload }, { recordingStore }) {
  const { sessionId, solvedClaim, keepAudio, text, recordedAt } = payload;
  if (!recordingId) {
    const typedEvidenceRequest = { id, solvedClaim, text, recordedAt };
    return submitTypedEvidence.initiate({ sessionId, typedEvidenceRequest }, UNTRACKED);
  }
  const audio = await recordingStore.getUploadPart(recordingId);
  if (!audio) throw MISSING_RECORDING_ERROR;
  const form = new FormData();
  form.append('id', id);
  form.append('solvedClaim', String(solvedClaim));
  form.append('keepAudio', String(keepAudio));
  if (recordedAt) form.append('recordedAt', recordedAt);
  form.append('audio', audio);
  return submitRecordedEvidence.initiate({ sessionId, recordedEvidenceRequest: form }, UNTRACKED);
}

function applyResponse({ recordingId }, session) {
  return async (dispatch, _getState, { recordingStore }) => {
    dispatch(missionsApi.util.updateQueryData('getMissionSession', session.id, () => session));
    const isLoopCompleted = session.evidence?.result?.isLoopCompleted;
    dispatch(
      missionsApi.util.invalidateTags(
        isLoopCompleted ? ['Home', 'MissionLobby'] : ['MissionLobby'],
      ),
    );
    await dispatch(removeEvidenceDraft(session.id));
    // Another account's sign-out removes the draft, and leaves the recording to the entry alone.
    if (recordingId) await recordingStore.delete(recordingId);
  };
}

/** @type {Record<string, import('../../shared/outbox/sender').OutboxHandler>} */
export const missionsOutboxHandlers = {
  [ENTRY_TYPE]: {
    payloadSchema: z.object({
      sessionId: z.string(),
      solvedClaim: z.boolean(),
      keepAudio: z.boolean(),
      // Unused when the entry has a `recordingId`.
      text: z.string(),
      // Without it, the server counts the evidence on the day of its arrival.
      recordedAt: z.string().optional(),
    }),
    getGroup: ({ sessionId }) => sessionId,
    buildRequest,
    applyResponse,
  },
};

export function selectEvidenceEntry(state, sessionId) {
  return selectEntries(state).find(
    ({ type, payload }) => type === ENTRY_TYPE && payload.sessionId === sessionId,
  );
}

/** Takes the session's evidence out of the outbox. Its draft stays. */
export function withdrawEvidence(sessionId) {
  return async (dispatch, getState) => {
    const entry = selectEvidenceEntry(getState(), sessionId);
    if (entry) await dispatch(removeEntry(entry.id));
  };
}

/**
 * A thunk that sends `draft` through the outbox. It rejects with an `ApiError`; the entry then
 * stays in the outbox, which retries it unless it was refused.
 */
export function submitEvidence(sessionId, draft) {
  const { evidenceId: id, mode, recording, solvedClaim, keepAudio, text } = draft;
  const isRecorded = mode === 'voice';
  return async (dispatch, getState) => {
    const queuedEntry = selectEvidenceEntry(getState(), sessionId);
    const typedAt = queuedEntry?.payload.recordedAt ?? new Date().toISOString();
    const recordedAt = isRecorded ? recording.recordedAt : typedAt;
    const entry = {
      id,
      type: ENTRY_TYPE,
      recordingId: isRecorded ? recording.id : undefined,
      payload: { sessionId, solvedClaim, keepAudio, text, recordedAt },
    };
    await Promise.all([dispatch(waitForResponse(id)), dispatch(addEntry(entry))]);
  };
}
