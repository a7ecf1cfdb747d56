import { createId } from '../../../shared/api';
import { UNUSABLE_AUDIO_CODES, hasVoice } from '../../../shared/audio';
import {
  INITIAL_STATE,
  isTurnInFlight,
  listUnspokenTexts,
  reduceConversation,
} from './conversationMachine';
import { PACING } from './pacing';
import { createSpeechQueue } from './speechQueue';
import { createTurnInput } from './turnInput';

/**
 * One chat: its socket events, Kkachi's speech and the learner's turns. It is half-duplex, because
 * the recorder has no echo cancellation.
 */
export function createConversation({ chatId, realtime, recorder, recordingStore, requests }) {
  const listeners = new Set();
  const cleanups = [];
  let state = INITIAL_STATE;
  let options = { isHandsFree: false, isMicrophoneAllowed: true, isForeground: true };
  let isStopped = false;
  let isUploading = false;
  // The learner interrupted a reply, so its remaining sentences are only shown.
  let isReplyMuted = false;

  const getPacing = () => PACING[state.chat.learnerLevel];
  const isActive = () => !isStopped && !state.isEnded && options.isForeground;
  const isMicrophoneAllowed = () => isActive() && options.isMicrophoneAllowed;

  const speechQueue = createSpeechQueue({
    onIdle(outcome) {
      applyAction({ type: 'speechEnded', outcome });
      // `stopped` means that a replayed line took the audio session.
      if (outcome !== 'stopped') openMicrophone();
    },
  });
  const turnInput = createTurnInput({
    recorder,
    isMicrophoneAllowed,
    getSilenceLimitMs: () => (options.isHandsFree ? getPacing().silenceLimitMs : Infinity),
    onRecorded: handleRecording,
  });

  function applyAction(action) {
    state = reduceConversation(state, action);
    listeners.forEach((listener) => listener());
  }

  function speakSentence(text) {
    if (!isActive() || isReplyMuted || state.isVoiceMissing) return;
    applyAction({ type: 'speechStarted' });
    speechQueue.add(text, { language: state.chat.lang, rate: getPacing().speechRate });
  }

  function stopSpeech() {
    speechQueue.clear();
    applyAction({ type: 'speechEnded', outcome: 'stopped' });
  }

  /** Opens it only when it is the learner's turn, and never asks twice for a denied permission. */
  function openMicrophone() {
    const isLearnersTurn = !state.isSpeaking && !state.turn;
    if (isLearnersTurn && isMicrophoneAllowed() && recorder.getStatus() === 'idle')
      recorder.start();
  }

  function receiveChat(chat) {
    const previousState = state;
    applyAction({ type: 'chatReceived', chat });
    const texts = listUnspokenTexts(previousState, state);
    texts.forEach(speakSentence);
    if (texts.length > 0 || (previousState.turn && !state.turn)) openMicrophone();
  }

  function setTurn(turn) {
    const previousRecordingId = state.turn?.recordingId;
    if (previousRecordingId && previousRecordingId !== turn?.recordingId) {
      recordingStore.delete(previousRecordingId);
    }
    applyAction({ type: 'turnChanged', turn });
  }

  /** Safe to repeat: the server stores and answers each turn id once. */
  async function deliverTurn() {
    if (isUploading || isStopped) return;
    const { id, text, recordingId } = state.turn;
    isReplyMuted = false;
    recheckVoice();
    setTurn({ id, text, recordingId });
    if (recordingId && !(await uploadRecording())) return;
    realtime.send({ type: 'chat.turn', chatId, turnId: id, text });
  }

  /** Android's speech engine can start too slowly for the opening line. */
  async function recheckVoice() {
    if (state.isVoiceMissing && (await hasVoice(state.chat.lang)))
      applyAction({ type: 'voiceFound' });
  }

  async function uploadRecording() {
    const { turn } = state;
    isUploading = true;
    try {
      receiveChat(await requests.uploadRecording(turn));
      if (state.turn?.id === turn.id) setTurn({ id: turn.id });
      return true;
    } catch (error) {
      if (UNUSABLE_AUDIO_CODES.includes(error.code)) {
        setTurn(null);
        applyAction({ type: 'audioRejected', code: error.code });
      } else {
        applyAction({ type: 'turnFailed', error });
      }
      if (error.code === 'chat_ended') applyAction({ type: 'ended' });
      return false;
    } finally {
      isUploading = false;
    }
  }

  function handleRecording({ recordingId, isSilent, isComplete }) {
    if (isSilent || isTurnInFlight(state)) {
      recordingStore.delete(recordingId);
      if (isComplete && !state.turn) applyAction({ type: 'audioRejected', code: 'no_speech' });
      return;
    }
    setTurn({ id: createId(), recordingId, isHeld: !isComplete });
    if (isComplete) deliverTurn();
  }

  function handleEvent(event) {
    if (event.type === 'chat.state' && event.chat.id === chatId) {
      receiveChat(event.chat);
    } else if (event.type === 'chat.sentence' && event.turnId === state.turn?.id) {
      applyAction({ type: 'sentenceReceived', text: event.text });
      speakSentence(event.text);
    } else if (event.type === 'chat.ended' && event.chatId === chatId) {
      applyAction({ type: 'ended' });
    } else if (event.type === 'error' && event.eventType === 'chat.turn' && state.turn) {
      stopSpeech();
      applyAction({ type: 'turnFailed', error: { kind: 'server', code: event.code } });
    }
  }

  function handleOpen() {
    applyAction({ type: 'connected' });
    realtime.send({ type: 'chat.resume', chatId });
    if (isTurnInFlight(state) || state.turn?.error?.kind === 'offline') deliverTurn();
  }

  function handleClose() {
    if (state.sentences.length > 0) stopSpeech();
    applyAction({ type: 'disconnected' });
  }

  async function loadChat() {
    isStopped = false;
    applyAction({ type: 'loadErrorChanged', error: null });
    try {
      const chat = await requests.startChat();
      if (isStopped || cleanups.length > 0) return;
      receiveChat(chat);
    } catch (error) {
      applyAction({ type: 'loadErrorChanged', error });
      return;
    }
    cleanups.push(
      turnInput.start(),
      realtime.subscribe({ onEvent: handleEvent, onOpen: handleOpen, onClose: handleClose }),
    );
  }

  return {
    loadChat,
    retryTurn: deliverTurn,
    end: () => applyAction({ type: 'ended' }),
    finishTurn: turnInput.finishTurn,
    /** Ends the learner's turn, or interrupts Kkachi and starts one. */
    pressMicrophone() {
      if (recorder.getStatus() === 'recording') return turnInput.finishTurn();
      isReplyMuted = true;
      stopSpeech();
      if (isTurnInFlight(state)) return;
      setTurn(null);
      recorder.start();
    },
    /** Returns the new turn, or null while another one is in flight. */
    sendText(text) {
      if (isTurnInFlight(state)) return null;
      const turn = { id: createId(), text };
      stopSpeech();
      setTurn(turn);
      deliverTurn();
      return turn;
    },
    /** @param {Partial<typeof options>} changes */
    setOptions(changes) {
      options = { ...options, ...changes };
      if (!options.isForeground) stopSpeech();
      if (!isMicrophoneAllowed()) recorder.stop();
    },
    stop() {
      isStopped = true;
      cleanups.splice(0).forEach((cleanup) => cleanup());
      speechQueue.clear();
      setTurn(null);
    },
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
