/**
 * The state machine of one search and its call. Events are the server's, plus the local ones of
 * `reduceCall`.
 *
 *   checking --> joining --> queued --> connecting --> live --> ended
 *       |           | \--------|------------^  \--------|---------^
 *       +-----------+----------+--> stopped <-----------+
 *
 * `ended` is the end of a session, with an `endReason`. `stopped` is any other end, with a
 * `stopReason`. Both are final.
 */

export const RECONNECT_WINDOW_MS = 30_000;

const CONNECTED_PARTNER = { isOnline: true, reconnectDeadline: null, isReadyToFinish: false };
const JOIN_EVENT_TYPES = ['queue', 'resume'];

/** `sessionId` is set when the call is rejoined. */
export function createCallState({ sessionId = null } = {}) {
  return {
    phase: 'checking',
    sessionId,
    session: null,
    isOfferer: false,
    queue: null,
    endsAt: null,
    isSocketOpen: false,
    isMediaConnected: false,
    // This side's reconnect window. The partner's is in `partner`.
    reconnectDeadline: null,
    partner: CONNECTED_PARTNER,
    isMuted: false,
    isSpeakerOn: true,
    isReadyToFinish: false,
    speaking: { isLearner: false, isPartner: false },
    endReason: null,
    isEvidenceDue: false,
    stopReason: null,
    errorCode: null,
  };
}

export const isInCall = ({ phase }) => phase === 'connecting' || phase === 'live';
export const isSearching = ({ phase, sessionId }) =>
  sessionId === null && (phase === 'joining' || phase === 'queued');
export const isFinal = ({ phase }) => phase === 'ended' || phase === 'stopped';

/** True while this side has to offer, and an offer can reach the partner. */
export function needsOffer(state) {
  const { isOfferer, isSocketOpen, isMediaConnected, partner } = state;
  const isAudioDown = !isMediaConnected || partner.reconnectDeadline !== null;
  return isInCall(state) && isOfferer && isSocketOpen && partner.isOnline && isAudioDown;
}

/** Returns the call's connection status, with the deadline of a reconnect. */
export function getConnection({ phase, reconnectDeadline, partner }) {
  if (phase !== 'live') return { status: 'connecting', deadline: null };
  if (reconnectDeadline && partner.isOnline) {
    return { status: 'reconnecting', deadline: reconnectDeadline };
  }
  const deadline = partner.reconnectDeadline;
  return { status: deadline ? 'partnerReconnecting' : 'connected', deadline };
}

const stopCall = (state, stopReason, errorCode = null) => ({
  ...state,
  phase: 'stopped',
  stopReason,
  errorCode,
});

const endCall = (state, endReason, isEvidenceDue = false) => ({
  ...state,
  phase: 'ended',
  endReason,
  isEvidenceDue,
});

function updateReconnectDeadline(state, serverTimeMs) {
  if (!isInCall(state)) return state;
  const isConnected = state.isSocketOpen && state.isMediaConnected;
  const newDeadline = new Date(serverTimeMs + RECONNECT_WINDOW_MS).toISOString();
  return {
    ...state,
    reconnectDeadline: isConnected ? null : (state.reconnectDeadline ?? newDeadline),
  };
}

function reduceServerEvent(state, event) {
  if (event.sessionId && event.sessionId !== state.sessionId) return state;
  switch (event.type) {
    case 'queued':
      return {
        ...state,
        phase: 'queued',
        queue: {
          startedAt: state.queue?.startedAt ?? event.serverTime,
          expiresAt: event.expiresAt,
        },
      };
    case 'queueEnded':
      // `cancelled` answers an earlier search on the same socket.
      if (!isSearching(state) || event.reason === 'cancelled') return state;
      return event.reason === 'timeout'
        ? stopCall(state, 'timeout')
        : stopCall(state, 'refused', 'account_suspended');
    case 'matched': {
      const { session, isOfferer } = event;
      const phase = session.state === 'live' ? 'live' : 'connecting';
      return updateReconnectDeadline(
        { ...state, phase, session, sessionId: session.id, isOfferer, endsAt: session.endsAt },
        Date.parse(event.serverTime),
      );
    }
    case 'live':
      return { ...state, phase: 'live', endsAt: event.endsAt };
    case 'partnerStatus': {
      const { isOnline, reconnectDeadline, isReadyToFinish } = event;
      return { ...state, partner: { isOnline, reconnectDeadline, isReadyToFinish } };
    }
    case 'partnerLeft':
    case 'ended':
      return endCall(state, event.reason, event.isEvidenceDue);
    case 'replaced':
      return stopCall(state, 'replaced');
    case 'error':
      return JOIN_EVENT_TYPES.includes(event.eventType)
        ? stopCall(state, 'refused', event.code)
        : state;
    default:
      return state;
  }
}

export function reduceCall(state, event) {
  if (isFinal(state)) return state;
  switch (event.type) {
    case 'microphoneOpened':
      return { ...state, phase: 'joining' };
    case 'microphoneFailed':
      return stopCall(state, event.isDenied ? 'microphoneDenied' : 'microphoneFailed');
    case 'socketOpened':
      return updateReconnectDeadline({ ...state, isSocketOpen: true }, event.serverTimeMs);
    case 'socketClosed': {
      // Without a socket, the server's own verdict on the deadline cannot arrive.
      const deadline = isInCall(state) ? state.reconnectDeadline : state.queue?.expiresAt;
      const isExpired = Date.parse(deadline) <= event.serverTimeMs;
      if (isInCall(state) && isExpired) return endCall(state, 'dropped');
      if (state.phase === 'joining' || isExpired) return stopCall(state, 'offline');
      // The partner's last status is unknown from here on; the server repeats it on resume.
      const partner = { ...state.partner, isOnline: true };
      return updateReconnectDeadline(
        { ...state, isSocketOpen: false, partner },
        event.serverTimeMs,
      );
    }
    case 'mediaChanged':
      return updateReconnectDeadline(
        { ...state, isMediaConnected: event.isConnected },
        event.serverTimeMs,
      );
    case 'controlsChanged':
      return { ...state, ...event.controls };
    case 'speakingChanged':
      return { ...state, speaking: event.speaking };
    case 'appBackgrounded':
      // A stranger must not hear a learner who is in another app when the match is made.
      return isSearching(state) ? stopCall(state, 'backgrounded') : state;
    case 'learnerLeft':
      return isInCall(state) ? endCall(state, 'left') : stopCall(state, 'cancelled');
    default:
      return reduceServerEvent(state, event);
  }
}
