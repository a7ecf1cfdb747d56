import { claimAudioSession, requestMicrophonePermission } from '../../../shared/audio';
import {
  createCallState,
  isFinal,
  isInCall,
  isSearching,
  needsOffer,
  reduceCall,
} from './callMachine';
import { createPeer } from './peer';
import { monitorSpeaking } from './speakingMonitor';

// Long enough for a relay to connect on a slow network, and three attempts fit the 30 s window.
export const OFFER_INTERVAL_MS = 8000;
const CANCEL_REASONS = ['cancelled', 'backgrounded'];

/**
 * Runs one search and its call: the microphone, the socket and the peer connection.
 *
 * @param {object} options
 * @param {object} options.realtime The client of `shared/realtime`.
 * @param {object} options.callDevice
 * @param {{missionId?: string, attemptId?: string, sessionId?: string}} options.request What to
 *   queue for, or the `sessionId` to rejoin.
 */
export function createCall({ realtime, callDevice, request }) {
  const listeners = new Set();
  // Each releases one resource. They run in reverse order when the call is over.
  const disposers = [];
  let state = createCallState(request);
  let stream = null;
  let peer = null;
  let offerIntervalId = null;

  const sendCallEvent = (event) => realtime.send({ ...event, sessionId: state.sessionId });

  function dispatchEvent(event) {
    const previousState = state;
    state = reduceCall(state, { ...event, serverTimeMs: realtime.getServerTime() });
    if (state === previousState) return;
    if (needsOffer(state) !== needsOffer(previousState)) restartOffers();
    if (isFinal(state)) {
      if (CANCEL_REASONS.includes(state.stopReason) && isSearching(previousState)) {
        realtime.send({ type: 'cancelQueue' });
      }
      disposers.reverse().forEach((dispose) => dispose());
    }
    listeners.forEach((listener) => listener());
  }

  function restartOffers() {
    clearInterval(offerIntervalId);
    if (!needsOffer(state)) return;
    peer.sendOffer();
    offerIntervalId = setInterval(peer.sendOffer, OFFER_INTERVAL_MS);
  }

  function openPeer(configuration) {
    callDevice.startPlayback();
    disposers.unshift(callDevice.stopPlayback);
    peer = createPeer({
      callDevice,
      stream,
      configuration,
      onSignal: (signal) => sendCallEvent({ type: 'signal', ...signal }),
      onConnectionChange(isConnected) {
        // On iOS, WebRTC sets its own session mode when its audio starts, which selects the earpiece.
        if (isConnected) callDevice.setSpeakerOn(state.isSpeakerOn);
        sendCallEvent({ type: 'media', isConnected });
        dispatchEvent({ type: 'mediaChanged', isConnected });
      },
    });
    disposers.push(
      peer.close,
      monitorSpeaking(peer, (speaking) => dispatchEvent({ type: 'speakingChanged', speaking })),
    );
  }

  function handleSocketOpen() {
    const { missionId, attemptId } = request;
    if (state.phase === 'joining' && !state.sessionId) {
      realtime.send({ type: 'queue', missionId, attemptId });
    } else {
      sendCallEvent({ type: 'resume' });
    }
    dispatchEvent({ type: 'socketOpened' });
  }

  function handleServerEvent(event) {
    if (isFinal(state)) return;
    const isResumed = event.type === 'matched' && state.sessionId !== null;
    if (event.type === 'matched' && !peer) openPeer(event.rtcConfiguration);
    if (event.type === 'signal' && event.sessionId === state.sessionId) peer?.receiveSignal(event);
    const wasOffering = needsOffer(state);
    dispatchEvent(event);

    if (isResumed) {
      // Either may have changed while there was no socket, or have been reset by a restart.
      sendCallEvent({ type: 'media', isConnected: state.isMediaConnected });
      sendCallEvent({ type: 'finish', isReady: state.isReadyToFinish });
    }
    // The partner may have missed the last offer.
    if (wasOffering && event.type === 'partnerStatus' && event.reconnectDeadline) restartOffers();
  }

  /** Resolves to null when the permission is denied. */
  async function openMicrophone() {
    if (!(await requestMicrophonePermission())) return null;
    // Stops any playback. The call itself needs no release, since its screen plays nothing.
    await claimAudioSession(() => {}, { allowsRecording: true });
    return callDevice.openMicrophone();
  }

  async function startCall() {
    try {
      stream = await openMicrophone();
    } catch {
      return dispatchEvent({ type: 'microphoneFailed', isDenied: false });
    }
    if (!stream) return dispatchEvent({ type: 'microphoneFailed', isDenied: true });
    if (isFinal(state)) return callDevice.closeMicrophone(stream);
    disposers.push(() => callDevice.closeMicrophone(stream));
    dispatchEvent({ type: 'microphoneOpened' });
    disposers.push(
      realtime.subscribe({
        onEvent: handleServerEvent,
        onOpen: handleSocketOpen,
        onClose: () => dispatchEvent({ type: 'socketClosed' }),
      }),
    );
  }

  const changeControls = (controls) => dispatchEvent({ type: 'controlsChanged', controls });

  return {
    start: startCall,
    /** Cancels the search or leaves the call. The audio stops at once, even without a socket. */
    leave() {
      if (isInCall(state)) sendCallEvent({ type: 'leave' });
      dispatchEvent({ type: 'learnerLeft' });
    },
    handleBackground: () => dispatchEvent({ type: 'appBackgrounded' }),
    setMuted(isMuted) {
      for (const track of stream.getAudioTracks()) track.enabled = !isMuted;
      changeControls({ isMuted });
    },
    setSpeakerOn(isSpeakerOn) {
      callDevice.setSpeakerOn(isSpeakerOn);
      changeControls({ isSpeakerOn });
    },
    setReadyToFinish(isReadyToFinish) {
      sendCallEvent({ type: 'finish', isReady: isReadyToFinish });
      changeControls({ isReadyToFinish });
    },
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
