import { practiceApi } from './api';
import {
  answerIdAssigned,
  clearAnswer,
  getDraftAnswer,
  removeDraft,
  selectDraft,
} from './draftsSlice';
import { createId } from '../../shared/api';
import { MISSING_RECORDING_ERROR } from '../../shared/audio';

const { submitRecordedAnswer, submitTypedAnswer } = practiceApi.endpoints;

async function buildRecordedRequest(recordingStore, { id, step, recording }) {
  const audio = await recordingStore.getUploadPart(recording.id);
  if (!audio) throw MISSING_RECORDING_ERROR;
  const form = new FormData();
  form.append('id', id);
  form.append('step', step);
  form.append('recordedAt', recording.recordedAt);
  form.append('audio', audio);
  return form;
}

/**
 * A thunk that sends the drafted answer of `step` and resolves to the updated attempt.
 * It rejects with an `ApiError` and then leaves the draft as it was.
 */
export function submitAnswer({ attemptId, step }) {
  return async (dispatch, getState, { recordingStore }) => {
    const { mode, text, recording, answerId } = getDraftAnswer(
      selectDraft(getState(), attemptId),
      step,
    );
    const id = answerId ?? createId();
    dispatch(answerIdAssigned({ attemptId, step, answerId: id }));

    const isTyped = mode === 'text';
    const request = isTyped
      ? submitTypedAnswer.initiate(
          { attemptId, typedAnswerRequest: { id, step, text } },
          { track: false },
        )
      : submitRecordedAnswer.initiate(
          {
            attemptId,
            recordedAnswerRequest: await buildRecordedRequest(recordingStore, {
              id,
              step,
              recording,
            }),
          },
          { track: false },
        );
    const attempt = await dispatch(request).unwrap();

    if (attempt.step === 'done') dispatch(removeDraft(attemptId));
    else dispatch(clearAnswer({ attemptId, step, sentRecording: isTyped ? null : recording }));
    return attempt;
  };
}
