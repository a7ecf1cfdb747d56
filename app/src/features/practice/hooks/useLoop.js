import { useEffect, useReducer, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useErrorMessage } from '../../../shared/api';
import { useToast } from '../../../shared/components';
import { practiceApi } from '../api';
import {
  answerChanged,
  answerPrefilled,
  clearAnswer,
  discardRecording,
  getDraftAnswer,
  getDraftSteps,
  removeDraft,
  selectDraft,
} from '../draftsSlice';
import { createLoopState, getStep, reduceLoop } from '../loopMachine';
import { selectAnswerEntry, submitAnswer, withdrawAnswer } from '../submitAnswer';
import { useFeedbackArrival } from './useFeedbackArrival';
import { useItemActions } from './useItemActions';

/** Connects the loop's state machine to the server and to the draft on the device. */
export function useLoop(initialAttempt) {
  const attemptId = initialAttempt.id;
  const dispatch = useDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const draft = useSelector((storeState) => selectDraft(storeState, attemptId));
  const [state, sendEvent] = useReducer(
    reduceLoop,
    { attempt: initialAttempt, draftSteps: getDraftSteps(draft) },
    createLoopState,
  );
  const itemActions = useItemActions(attemptId);
  const [fetchAttempt] = practiceApi.useLazyGetAttemptQuery();
  const [skipSay, { isLoading: isSkippingSay }] = practiceApi.useSkipSayMutation();
  const [startLive, { isLoading: isStartingLive }] = practiceApi.useStartLiveMutation();
  const isRequestingRef = useRef(false);
  const step = getStep(state.view);
  const refusal = useSelector(
    (storeState) => selectAnswerEntry(storeState, attemptId)?.refusal ?? null,
  );
  useFeedbackArrival(attemptId, sendEvent);

  // Covers a loop that was finished on another device, or whose last response was lost.
  useEffect(() => {
    if (state.attempt.step === 'done') dispatch(removeDraft(attemptId));
  }, [attemptId, dispatch, state.attempt.step]);

  /** Resolves to the updated attempt, or to null after a failure or during another request. */
  async function requestAttempt(sendRequest, onError) {
    if (isRequestingRef.current) return null;
    isRequestingRef.current = true;
    try {
      return await sendRequest().catch((error) => {
        // The attempt moved on elsewhere, such as on another device.
        if (error.code === 'step_out_of_order') return fetchAttempt(attemptId).unwrap();
        throw error;
      });
    } catch (error) {
      onError(error);
      return null;
    } finally {
      isRequestingRef.current = false;
    }
  }

  function showAttempt(attempt) {
    if (attempt) sendEvent({ type: 'attemptReceived', attempt });
  }

  const showError = (error) => showToast(getErrorMessage(error), { isError: true });
  const openView = (view) => sendEvent({ type: 'viewOpened', view });
  const queueLive = () => requestAttempt(() => startLive(attemptId).unwrap(), showError);

  async function submitDraft() {
    const attempt = await requestAttempt(
      () => {
        sendEvent({ type: 'answerSubmitted' });
        return dispatch(submitAnswer({ attempt: state.attempt, step }));
      },
      (error) => sendEvent({ type: 'answerFailed', error }),
    );
    showAttempt(attempt);
  }

  async function openThinkUnscored() {
    const attempt = await requestAttempt(() => skipSay(attemptId).unwrap(), showError);
    if (attempt) {
      dispatch(withdrawAnswer(attemptId));
      dispatch(clearAnswer({ attemptId, step: 'say' }));
    }
    showAttempt(attempt);
  }

  /** Returns to Say with an empty recorder (`voice`) or with the transcript to edit (`text`). */
  function reopenSay(mode) {
    const text = mode === 'text' ? state.attempt.think.answer.transcript : '';
    dispatch(answerPrefilled({ attemptId, step: 'say', changes: { mode, text } }));
    openView('say');
  }

  function changeAnswer(changes) {
    dispatch(withdrawAnswer(attemptId));
    dispatch(answerChanged({ attemptId, step, changes }));
  }

  function dismissFailure() {
    dispatch(withdrawAnswer(attemptId));
    sendEvent({ type: 'failureDismissed' });
  }

  // An answer that was queued offline can be refused later, while its failure is still on screen.
  const isRefusedLate = refusal && state.submission.status === 'failed';

  return {
    ...state,
    submission: isRefusedLate ? { status: 'failed', error: refusal } : state.submission,
    ...itemActions,
    step,
    answer: getDraftAnswer(draft, step),
    sentRecordings: draft.sentRecordings,
    canSkipSay: step === 'say' && state.attempt.step === 'say' && draft.hasTried,
    isSkippingSay,
    isStartingLive,
    changeAnswer,
    discardRecording: (mode) => dispatch(discardRecording({ attemptId, step, mode })),
    dismissFailure,
    openLive: async () => showAttempt(await queueLive()),
    openThinkUnscored,
    openView,
    queueLive,
    reopenSay,
    submitDraft,
  };
}
