/**
 * @typedef {object} Turn The learner's turn, from its end until its reply is stored.
 * @property {string} id
 * @property {string} [text] Of a typed turn.
 * @property {string} [recordingId] Of a spoken turn, until the server has transcribed it.
 * @property {import('../../../shared/api/errors').ApiError} [error] The turn awaits a retry.
 * @property {boolean} [isHeld] The microphone was interrupted, so the learner decides to send it.
 */

export const INITIAL_STATE = {
  chat: null,
  loadError: null,
  isReconnecting: false,
  isEnded: false,
  /** @type {Turn | null} */
  turn: null,
  /** The sentences of a reply that is not stored yet. */
  sentences: [],
  isSpeaking: false,
  isVoiceMissing: false,
  /** The code of the error for which the last recording was discarded. */
  audioErrorCode: null,
};

export const isTurnInFlight = ({ turn }) => Boolean(turn && !turn.error && !turn.isHeld);

export const hasUnstoredTurn = ({ chat, turn }) =>
  Boolean(turn) && !chat.transcript.some(({ id }) => id === turn.id);

/** Whether the summary can open without missing a recording that is being transcribed. */
export const isFinished = (state) =>
  state.isEnded && !(isTurnInFlight(state) && state.turn.recordingId);

export function getPhase(state, recorderStatus) {
  if (state.isSpeaking) return 'speaking';
  if (isTurnInFlight(state) || recorderStatus === 'stopping') return 'thinking';
  return recorderStatus === 'recording' ? 'listening' : 'idle';
}

function receiveChat(state, chat) {
  // An upload's response and a socket event can arrive in either order.
  if (state.chat && chat.transcript.length < state.chat.transcript.length) return state;
  const nextState = {
    ...state,
    chat,
    loadError: null,
    isEnded: state.isEnded || chat.endReason !== null,
  };
  const lastLine = chat.transcript.at(-1);
  if (!state.chat && lastLine.speaker === 'learner') {
    return { ...nextState, turn: { id: lastLine.id } };
  }
  const isAnswered = chat.transcript.slice(0, -1).some(({ id }) => id === state.turn?.id);
  return isAnswered ? { ...nextState, turn: null, sentences: [] } : nextState;
}

export function reduceConversation(state, action) {
  switch (action.type) {
    case 'loadErrorChanged':
      return { ...state, loadError: action.error };
    case 'chatReceived':
      return receiveChat(state, action.chat);
    case 'connected':
      return { ...state, isReconnecting: false };
    case 'disconnected':
      // The reply starts again after the resume, so its first sentences no longer count.
      return { ...state, isReconnecting: true, sentences: [] };
    case 'turnChanged':
      return { ...state, turn: action.turn, sentences: [], audioErrorCode: null };
    case 'turnFailed':
      return { ...state, turn: { ...state.turn, error: action.error }, sentences: [] };
    case 'audioRejected':
      return { ...state, turn: null, audioErrorCode: action.code };
    case 'sentenceReceived':
      return { ...state, sentences: [...state.sentences, action.text] };
    case 'speechStarted':
      return { ...state, isSpeaking: true };
    case 'speechEnded':
      return {
        ...state,
        isSpeaking: false,
        isVoiceMissing: state.isVoiceMissing || action.outcome === 'noVoice',
      };
    case 'voiceFound':
      return { ...state, isVoiceMissing: false };
    case 'ended':
      return { ...state, isEnded: true };
    default:
      throw new Error(`Unknown conversation action: ${action.type}`);
  }
}

/** Returns the partner's texts that `nextState` adds to `state`, without the streamed sentences. */
export function listUnspokenTexts(state, nextState) {
  const { transcript } = nextState.chat;
  const knownCount = state.chat?.transcript.length ?? transcript.length - 1;
  const streamedText = state.sentences.join(' ');
  return transcript
    .slice(knownCount)
    .filter(({ speaker }) => speaker === 'partner')
    .map(({ text }) => (text.startsWith(streamedText) ? text.slice(streamedText.length) : text))
    .map((text) => text.trim())
    .filter(Boolean);
}
