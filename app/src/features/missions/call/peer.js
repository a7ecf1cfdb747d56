const getFingerprint = (description) => description?.sdp.match(/^a=fingerprint:(.+)$/m)?.[1];

/**
 * The audio connection to the partner. Only one side calls `sendOffer`.
 *
 * A changed DTLS fingerprint means that the partner's app restarted, so the RTCPeerConnection is
 * replaced. Any other interruption is repaired by an ICE restart.
 *
 * @param {object} options
 * @param {object} options.callDevice
 * @param {MediaStream} options.stream The microphone.
 * @param {RTCConfiguration} options.configuration
 * @param {(signal: {description?: object, candidate?: object}) => void} options.onSignal
 * @param {(isConnected: boolean) => void} options.onConnectionChange
 */
export function createPeer({ callDevice, stream, configuration, onSignal, onConnectionChange }) {
  let connection = null;
  let isConnected = false;
  let isClosed = false;
  let lastOperation = Promise.resolve();

  function setIsConnected(nextIsConnected) {
    if (nextIsConnected === isConnected) return;
    isConnected = nextIsConnected;
    onConnectionChange(isConnected);
  }

  function closeConnection() {
    if (!connection) return;
    connection.onicecandidate = null;
    connection.onconnectionstatechange = null;
    connection.ontrack = null;
    connection.close();
  }

  function replaceConnection() {
    closeConnection();
    setIsConnected(false);
    connection = callDevice.createPeerConnection(configuration);
    connection.onicecandidate = (event) => {
      if (!event.candidate?.candidate) return;
      const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
      onSignal({ candidate: { candidate, sdpMid, sdpMLineIndex } });
    };
    connection.onconnectionstatechange = () =>
      setIsConnected(connection.connectionState === 'connected');
    connection.ontrack = (event) => callDevice.playStream(event.streams[0]);
    stream.getAudioTracks().forEach((track) => connection.addTrack(track, stream));
  }

  const sendDescription = ({ type, sdp }) => onSignal({ description: { type, sdp } });

  /** Sends first, because applying `description` emits candidates that depend on it. */
  async function applyLocalDescription(description) {
    sendDescription(description);
    await connection.setLocalDescription(description);
  }

  async function sendOffer() {
    // Repeating an unanswered offer keeps a late answer valid.
    if (connection.signalingState === 'have-local-offer') {
      sendDescription(connection.localDescription);
      return;
    }
    const iceRestart = Boolean(connection.remoteDescription);
    await applyLocalDescription(await connection.createOffer({ iceRestart }));
  }

  async function receiveDescription(description) {
    const knownFingerprint = getFingerprint(connection.remoteDescription);
    const isRestarted = knownFingerprint && knownFingerprint !== getFingerprint(description);
    if (description.type === 'offer') {
      if (isRestarted) replaceConnection();
      await connection.setRemoteDescription(description);
      await applyLocalDescription(await connection.createAnswer());
    } else if (connection.signalingState === 'have-local-offer') {
      if (!isRestarted) return connection.setRemoteDescription(description);
      replaceConnection();
      await sendOffer();
    }
  }

  /**
   * Runs operations in order. One that fails, such as a candidate of a replaced connection, is
   * dropped: the offer is repeated while the audio is down, and the server ends the call in time.
   */
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(() => (isClosed ? null : operation())).catch(() => {});
  }

  replaceConnection();

  return {
    sendOffer: () => enqueueOperation(sendOffer),
    receiveSignal: ({ description, candidate }) =>
      enqueueOperation(() =>
        description ? receiveDescription(description) : connection.addIceCandidate(candidate),
      ),
    getStats: () => connection.getStats(),
    close() {
      isClosed = true;
      closeConnection();
    },
  };
}
