/**
 * The state machine of the loop. The server owns `attempt.step`; this machine selects the view.
 *
 *   say --> think --> rebuild --> rebuildResult --> live --> liveResult
 *    ^------- |  ^------- |  ^-------- |
 *
 * In `say`, `rebuild` and `live`, `submission` runs idle -> pending -> idle or failed.
 */

import { shallowEqual } from 'react-redux';

const IDLE = { status: 'idle' };

const VIEW_BY_SERVER_STEP = {
  say: 'say',
  think: 'think',
  rebuild: 'rebuildResult',
  live: 'live',
  done: 'liveResult',
};

const STEP_BY_VIEW = { rebuildResult: 'rebuild', liveResult: 'live' };

// The views that the learner can open without a request, by the attempt's step on the server.
const OPENABLE_VIEWS = {
  think: ['say', 'think', 'rebuild'],
  rebuild: ['think', 'rebuild', 'rebuildResult'],
};

/** Returns the step (`say`, `think`, `rebuild` or `live`) to which `view` belongs. */
export function getStep(view) {
  return STEP_BY_VIEW[view] ?? view;
}

/** Returns the view that "back" opens, or null when it leaves the loop. */
export function getPreviousView({ attempt, view }) {
  if (attempt.step === 'think' && view !== 'think') return 'think';
  if (attempt.step === 'rebuild' && view !== 'rebuildResult') return 'rebuildResult';
  return null;
}

function canOpenView(attempt, view) {
  return OPENABLE_VIEWS[attempt.step]?.includes(view) ?? false;
}

/** `draftSteps` lists the steps that have an unsent answer; the loop resumes at the last of them. */
export function createLoopState({ attempt, draftSteps = [] }) {
  const draftView = ['rebuild', 'say'].find(
    (step) => draftSteps.includes(step) && canOpenView(attempt, step),
  );
  return {
    attempt,
    view: draftView ?? VIEW_BY_SERVER_STEP[attempt.step],
    submission: IDLE,
  };
}

export function reduceLoop(state, event) {
  const isPending = state.submission.status === 'pending';
  switch (event.type) {
    case 'answerSubmitted':
      return { ...state, submission: { status: 'pending' } };
    case 'answerFailed':
      return isPending ? { ...state, submission: { status: 'failed', error: event.error } } : state;
    case 'failureDismissed':
      return isPending ? state : { ...state, submission: IDLE };
    case 'attemptReceived': {
      const view = VIEW_BY_SERVER_STEP[event.attempt.step];
      const nextState = { ...state, attempt: event.attempt, view, submission: IDLE };
      // An answer's response arrives twice: from the outbox and from its own request.
      return shallowEqual(nextState, state) ? state : nextState;
    }
    case 'viewOpened':
      if (isPending || !canOpenView(state.attempt, event.view)) return state;
      return { ...state, view: event.view, submission: IDLE };
    default:
      throw new Error(`Unknown loop event type: ${event.type}`);
  }
}
