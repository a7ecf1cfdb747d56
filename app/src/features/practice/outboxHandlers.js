import { z } from 'zod/v3';

import { MISSING_RECORDING_ERROR } from '../../shared/audio';
import { practiceApi } from './api';
import { feedbackArrived, selectArrivals } from './arrivalsSlice';
import {
  clearAnswer,
  getDraftAnswer,
  releaseRecording,
  removeDraft,
  selectDraft,
} from './draftsSlice';

const { submitRecordedAnswer, submitTypedAnswer } = practiceApi.endpoints;

async function buildRequest({ id, recordingId, payload }, { recordingStore }) {
  const { attemptId, step, text, recordedAt } = payload;
  const fields = { id, step, recordedAt };
  if (!recordingId) {
    const typedAnswerRequest = { ...fields, text };
    return submitTypedAnswer.initiate({ attemptId, typedAnswerRequest }, { track: false });
  }
  const audio = await recordingStore.getUploadPart(recordingId);
  if (!audio) throw MISSING_RECORDING_ERROR;
  const form = new FormData();
  Object.entries({ ...fields, audio }).forEach(([name, value]) => form.append(name, value));
  return submitRecordedAnswer.initiate(
    { attemptId, recordedAnswerRequest: form },
    { track: false },
  );
}

function applyResponse({ id, recordingId, payload: { attemptId, step } }, attempt) {
  return (dispatch, getState) => {
    const { answerId, recording } = getDraftAnswer(selectDraft(getState(), attemptId), step);
    if (attempt.step === 'done') dispatch(removeDraft(attemptId));
    else if (answerId === id) {
      dispatch(clearAnswer({ attemptId, step, sentRecording: recordingId ? recording : null }));
    }
    // Another account's sign-out removes the draft, and leaves the recording to the entry alone.
    dispatch(releaseRecording({ attemptId, recordingId }));

    dispatch(feedbackArrived(attempt));
    // An open loop shows the feedback at once, and Home then reloads when it regains focus.
    const isUnseen = attemptId in selectArrivals(getState());
    if (isUnseen) dispatch(practiceApi.util.invalidateTags(['Home']));
  };
}

/** @type {Record<string, import('../../shared/outbox/sender').OutboxHandler>} */
export const practiceOutboxHandlers = {
  practiceAnswer: {
    payloadSchema: z.object({
      attemptId: z.string(),
      // Absent in entries that an earlier release stored.
      situationId: z.string().optional(),
      situationTitle: z.string(),
      step: z.string(),
      // Absent when the entry has a `recordingId`.
      text: z.string().optional(),
      recordedAt: z.string(),
    }),
    getGroup: ({ attemptId }) => attemptId,
    buildRequest,
    applyResponse,
  },
};
