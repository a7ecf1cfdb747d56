import { createLoopState, getPreviousView, reduceLoop } from './loopMachine';

const createState = (step, draftSteps) => createLoopState({ attempt: { step }, draftSteps });
const applyEvents = (state, ...events) => events.reduce(reduceLoop, state);

const SUBMITTED = { type: 'answerSubmitted' };
const FAILED = { type: 'answerFailed', error: { kind: 'offline' } };

test.each([
  ['say', [], 'say'],
  ['think', [], 'think'],
  ['think', ['say'], 'say'],
  ['think', ['say', 'rebuild'], 'rebuild'],
  ['rebuild', [], 'rebuildResult'],
  ['rebuild', ['rebuild'], 'rebuild'],
  ['rebuild', ['say'], 'rebuildResult'],
  ['live', ['rebuild'], 'live'],
  ['done', [], 'liveResult'],
])('an attempt at %s with drafts for %j resumes at %s', (step, draftSteps, expectedView) => {
  expect(createState(step, draftSteps).view).toBe(expectedView);
});

test('an accepted answer opens the view of the new step', () => {
  const received = { type: 'attemptReceived', attempt: { step: 'think' } };

  const state = applyEvents(createState('say'), SUBMITTED, received);

  expect(state).toMatchObject({ view: 'think', submission: { status: 'idle' } });
});

test('a failed answer stays at its step with the error', () => {
  const state = applyEvents(createState('say'), SUBMITTED, FAILED);

  expect(state).toMatchObject({
    view: 'say',
    submission: { status: 'failed', error: FAILED.error },
  });
});

test('a failure without a pending answer is ignored', () => {
  expect(applyEvents(createState('say'), FAILED).submission.status).toBe('idle');
});

test('dismissing a failure returns to the composer', () => {
  const state = applyEvents(createState('say'), SUBMITTED, FAILED, { type: 'failureDismissed' });

  expect(state.submission.status).toBe('idle');
});

test.each([
  ['say', 'think', 'say'],
  ['think', 'rebuild', 'rebuild'],
  ['think', 'live', 'think'],
  ['rebuild', 'say', 'rebuildResult'],
  ['live', 'rebuild', 'live'],
])('at %s, opening %s shows %s', (step, view, expectedView) => {
  expect(applyEvents(createState(step), { type: 'viewOpened', view }).view).toBe(expectedView);
});

test('no view opens while an answer is pending', () => {
  const state = applyEvents(createState('think', ['rebuild']), SUBMITTED, {
    type: 'viewOpened',
    view: 'think',
  });

  expect(state.view).toBe('rebuild');
});

test.each([
  ['say', 'say', null],
  ['think', 'think', null],
  ['think', 'rebuild', 'think'],
  ['rebuild', 'rebuild', 'rebuildResult'],
  ['live', 'live', null],
])('at %s, back from %s opens %s', (step, view, expectedView) => {
  expect(getPreviousView({ attempt: { step }, view })).toBe(expectedView);
});
