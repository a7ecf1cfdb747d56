import {
  SESSION_ID,
  buildLiveEvent,
  buildMatchedEvent,
  buildPartnerStatusEvent,
  buildQueuedEvent,
  getTimeAfter,
} from '../../../../test/missionFactories';
import { createCallState, getConnection, needsOffer, reduceCall } from './callMachine';

const buildLocalEvent = (type, seconds = 0, fields = {}) => ({
  type,
  serverTimeMs: Date.now() + seconds * 1000,
  ...fields,
});
const applyEvents = (state, ...events) => events.reduce(reduceCall, state);

const createJoiningState = () => applyEvents(createCallState(), { type: 'microphoneOpened' });
const createQueuedState = () =>
  applyEvents(createJoiningState(), buildLocalEvent('socketOpened'), buildQueuedEvent());
const createLiveState = () =>
  applyEvents(
    createQueuedState(),
    buildMatchedEvent(),
    buildLocalEvent('mediaChanged', 0, { isConnected: true }),
    buildLiveEvent(),
  );

beforeEach(() => jest.useFakeTimers());

test('a matched call is connecting until the server says that it is live', () => {
  const state = applyEvents(
    createQueuedState(),
    buildMatchedEvent(),
    buildLocalEvent('mediaChanged', 0, { isConnected: true }),
  );

  expect(getConnection(state).status).toBe('connecting');
  expect(getConnection(reduceCall(state, buildLiveEvent())).status).toBe('connected');
});

test.each([
  [{ type: 'queueEnded', reason: 'timeout' }, 'timeout', null],
  [{ type: 'queueEnded', reason: 'suspended' }, 'refused', 'account_suspended'],
  [{ type: 'error', eventType: 'queue', code: 'already_in_call' }, 'refused', 'already_in_call'],
  [{ type: 'replaced' }, 'replaced', null],
  [{ type: 'appBackgrounded' }, 'backgrounded', null],
  [{ type: 'learnerLeft' }, 'cancelled', null],
])('%j stops a search as %s', (event, stopReason, errorCode) => {
  const state = reduceCall(createQueuedState(), event);

  expect(state).toMatchObject({ phase: 'stopped', stopReason, errorCode });
});

test.each([
  { type: 'appBackgrounded' },
  { type: 'queueEnded', reason: 'timeout' },
  { type: 'error', eventType: 'signal', code: 'invalid_request' },
  { type: 'partnerLeft', sessionId: 'another-session', reason: 'partnerLeft' },
])('%j does not affect a live call', (event) => {
  const state = createLiveState();

  expect(reduceCall(state, event)).toBe(state);
});

test('a first connection that fails stops as offline', () => {
  const state = reduceCall(createJoiningState(), buildLocalEvent('socketClosed'));

  expect(state.stopReason).toBe('offline');
});

test.each([
  [119, 'queued'],
  [120, 'stopped'],
])('a search without a socket at %i s is %s', (seconds, phase) => {
  expect(reduceCall(createQueuedState(), buildLocalEvent('socketClosed', seconds)).phase).toBe(
    phase,
  );
});

test.each([
  [29, { phase: 'live' }],
  [30, { phase: 'ended', endReason: 'dropped' }],
])('a call without a socket for %i s is %j', (seconds, expectedState) => {
  const state = applyEvents(
    createLiveState(),
    buildLocalEvent('socketClosed'),
    buildLocalEvent('socketClosed', seconds),
  );

  expect(state).toMatchObject(expectedState);
});

test('the reconnect window stays open until both the socket and the audio are back', () => {
  const state = applyEvents(
    createLiveState(),
    buildLocalEvent('socketClosed'),
    buildLocalEvent('mediaChanged', 5, { isConnected: false }),
    buildLocalEvent('socketOpened', 10),
  );
  const restoredState = reduceCall(
    state,
    buildLocalEvent('mediaChanged', 12, { isConnected: true }),
  );

  expect(getConnection(state)).toEqual({ status: 'reconnecting', deadline: getTimeAfter(30) });
  expect(getConnection(restoredState)).toEqual({ status: 'connected', deadline: null });
});

test('lost audio is attributed to a partner who is offline, and no offer is sent to them', () => {
  const deadline = getTimeAfter(30);
  const state = applyEvents(
    createLiveState(),
    buildPartnerStatusEvent({ isOnline: false, reconnectDeadline: deadline }),
    buildLocalEvent('mediaChanged', 5, { isConnected: false }),
  );

  expect(getConnection(state)).toEqual({ status: 'partnerReconnecting', deadline });
  expect(needsOffer(state)).toBe(false);
});

test('the first end of a call is final', () => {
  const state = applyEvents(
    createLiveState(),
    { type: 'ended', sessionId: SESSION_ID, reason: 'timeUp', isEvidenceDue: true },
    { type: 'learnerLeft' },
  );

  expect(state).toMatchObject({ phase: 'ended', endReason: 'timeUp', isEvidenceDue: true });
});
