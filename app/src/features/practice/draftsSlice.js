import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { recordingSchema } from '../../shared/audio';
import { persistSlice } from '../../shared/store';

const modeSchema = z.enum(['voice', 'text']);

const answerSchema = z.object({
  // Null until the learner picks a mode in this step; `preferredMode` applies until then.
  mode: modeSchema.nullable(),
  text: z.string(),
  recording: recordingSchema.nullable(),
  // Set on the first submission and kept for retries, so that the server counts the answer once.
  answerId: z.string().nullable(),
});

const draftSchema = z.object({
  preferredMode: modeSchema,
  hasTried: z.boolean(),
  // Both are keyed by step: the unsent answers, and the recordings behind the feedback on screen.
  answers: z.record(z.string(), answerSchema),
  sentRecordings: z.record(z.string(), recordingSchema),
});

const EMPTY_ANSWER = { mode: null, text: '', recording: null, answerId: null };
const EMPTY_DRAFT = { preferredMode: 'voice', hasTried: false, answers: {}, sentRecordings: {} };

function updateAnswer(state, { attemptId, step }, changes) {
  state.byAttemptId[attemptId] ??= { ...EMPTY_DRAFT, answers: {}, sentRecordings: {} };
  const draft = state.byAttemptId[attemptId];
  draft.answers[step] = { ...EMPTY_ANSWER, ...draft.answers[step], ...changes };
  return draft;
}

const hasContent = (answer) => answer.text.trim() !== '' || answer.recording !== null;

const slice = createSlice({
  name: 'practiceDrafts',
  initialState: { byAttemptId: {} },
  reducers: {
    answerChanged(state, { payload }) {
      const draft = updateAnswer(state, payload, { ...payload.changes, answerId: null });
      draft.preferredMode = payload.changes.mode ?? draft.preferredMode;
      draft.hasTried ||= hasContent(draft.answers[payload.step]);
    },
    /** Fills in an answer without changing the mode of later steps. */
    answerPrefilled(state, { payload }) {
      updateAnswer(state, payload, { ...payload.changes, answerId: null });
    },
    answerIdAssigned(state, { payload }) {
      updateAnswer(state, payload, { answerId: payload.answerId });
    },
    answerCleared(state, { payload: { attemptId, step, sentRecording } }) {
      const draft = state.byAttemptId[attemptId];
      if (!draft) return;
      delete draft.answers[step];
      delete draft.sentRecordings[step];
      if (sentRecording) draft.sentRecordings[step] = sentRecording;
    },
    draftRemoved(state, { payload: attemptId }) {
      delete state.byAttemptId[attemptId];
    },
  },
});

export const { answerChanged, answerIdAssigned, answerPrefilled } = slice.actions;

export const practiceDraftsSlice = persistSlice(slice, {
  version: 1,
  schema: z.object({ byAttemptId: z.record(z.string(), draftSchema) }),
  scope: 'draft',
});

export function selectDraft(state, attemptId) {
  return state.practiceDrafts.byAttemptId[attemptId] ?? EMPTY_DRAFT;
}

export function getDraftAnswer(draft, step) {
  const answer = draft.answers[step] ?? EMPTY_ANSWER;
  return { ...answer, mode: answer.mode ?? draft.preferredMode };
}

/** Returns the steps of `draft` that hold unsent text or an unsent recording. */
export function getDraftSteps(draft) {
  return Object.keys(draft.answers).filter((step) => hasContent(draft.answers[step]));
}

function listRecordings({ answers, sentRecordings }) {
  return [
    ...Object.values(answers).map((answer) => answer.recording),
    ...Object.values(sentRecordings),
  ];
}

export function selectPracticeRecordings(state) {
  return Object.values(state.practiceDrafts.byAttemptId).flatMap(listRecordings);
}

function deleteRecordings(recordingStore, recordings) {
  return Promise.all(recordings.filter(Boolean).map(({ id }) => recordingStore.delete(id)));
}

/** Clears the answer of `step`, keeps `sentRecording` for replay and deletes the step's others. */
export function clearAnswer({ attemptId, step, sentRecording }) {
  return (dispatch, getState, { recordingStore }) => {
    const draft = selectDraft(getState(), attemptId);
    dispatch(slice.actions.answerCleared({ attemptId, step, sentRecording }));
    const recordings = [draft.answers[step]?.recording, draft.sentRecordings[step]];
    return deleteRecordings(
      recordingStore,
      recordings.filter((recording) => recording?.id !== sentRecording?.id),
    );
  };
}

/** Deletes the unsent recording of `step` and opens the composer in `mode`. */
export function discardRecording({ attemptId, step, mode }) {
  return (dispatch, getState, { recordingStore }) => {
    const { recording } = getDraftAnswer(selectDraft(getState(), attemptId), step);
    dispatch(answerChanged({ attemptId, step, changes: { mode, recording: null } }));
    return deleteRecordings(recordingStore, [recording]);
  };
}

/** Removes the attempt's draft and deletes all of its recordings from the device. */
export function removeDraft(attemptId) {
  return (dispatch, getState, { recordingStore }) => {
    const draft = selectDraft(getState(), attemptId);
    dispatch(slice.actions.draftRemoved(attemptId));
    return deleteRecordings(recordingStore, listRecordings(draft));
  };
}

/** Deletes the recording `recordingId`, if there is one, unless the attempt's draft holds it. */
export function releaseRecording({ attemptId, recordingId }) {
  return (_dispatch, getState, { recordingStore }) => {
    const isHeld = listRecordings(selectDraft(getState(), attemptId)).some(
      (recording) => recording?.id === recordingId,
    );
    return recordingId && !isHeld ? recordingStore.delete(recordingId) : undefined;
  };
}
