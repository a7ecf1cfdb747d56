import { createSelector } from '@reduxjs/toolkit';

import { createId } from '../../shared/api';
import { addEntry, removeEntry, selectEntries, waitForResponse } from '../../shared/outbox';
import { answerIdAssigned, getDraftAnswer, releaseRecording, selectDraft } from './draftsSlice';

const ENTRY_TYPE = 'practiceAnswer';

/** The answers in the outbox. An attempt has at most one. */
export const selectAnswerEntries = createSelector(selectEntries, (entries) =>
  entries.filter((entry) => entry.type === ENTRY_TYPE),
);

export function selectAnswerEntry(state, attemptId) {
  return selectAnswerEntries(state).find((entry) => entry.payload.attemptId === attemptId);
}

/** Takes the attempt's answer out of the outbox. Its draft stays. */
export function withdrawAnswer(attemptId) {
  return (dispatch, getState) => {
    const entry = selectAnswerEntry(getState(), attemptId);
    if (!entry) return;
    dispatch(removeEntry(entry.id));
    dispatch(releaseRecording({ attemptId, recordingId: entry.recordingId }));
  };
}

function buildEntry({ id, attempt, step, answer: { mode, text, recording }, queuedEntry }) {
  const { id: situationId, title: situationTitle } = attempt.situation;
  const payload = { attemptId: attempt.id, situationId, situationTitle, step };
  if (mode === 'voice') {
    const { id: recordingId, recordedAt } = recording;
    return { id, type: ENTRY_TYPE, recordingId, payload: { ...payload, recordedAt } };
  }
  const recordedAt = queuedEntry?.payload.recordedAt ?? new Date().toISOString();
  return { id, type: ENTRY_TYPE, payload: { ...payload, text, recordedAt } };
}

/**
 * A thunk that sends the drafted answer of `step` through the outbox and resolves to the updated
 * attempt. It rejects with an `ApiError` and then leaves the draft as it was. After an `offline`
 * or `unauthorized` error the answer stays in the outbox; after any other, the learner decides.
 */
export function submitAnswer({ attempt, step }) {
  return async (dispatch, getState) => {
    const attemptId = attempt.id;
    const answer = getDraftAnswer(selectDraft(getState(), attemptId), step);
    const id = answer.answerId ?? createId();
    dispatch(answerIdAssigned({ attemptId, step, answerId: id }));
    if (selectAnswerEntry(getState(), attemptId)?.id !== id) dispatch(withdrawAnswer(attemptId));

    const queuedEntry = selectAnswerEntry(getState(), attemptId);
    try {
      const [updatedAttempt] = await Promise.all([
        dispatch(waitForResponse(id)),
        dispatch(addEntry(buildEntry({ id, attempt, step, answer, queuedEntry }))),
      ]);
      return updatedAttempt;
    } catch (error) {
      if (!['offline', 'unauthorized'].includes(error.kind)) dispatch(withdrawAnswer(attemptId));
      throw error;
    }
  };
}
