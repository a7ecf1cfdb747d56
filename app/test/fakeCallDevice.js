let connectionCount = 0;

export const buildSdp = (fingerprint) => `v=0\r\na=fingerprint:sha-256 ${fingerprint}\r\n`;

/** The signalling states of an RTCPeerConnection. A test moves it on with `setConnectionState`. */
function createFakeConnection(configuration) {
  connectionCount += 1;
  const sdp = buildSdp(`local-${connectionCount}`);
  const connection = {
    configuration,
    signalingState: 'stable',
    localDescription: null,
    remoteDescription: null,
    stats: new Map(),
    addTrack: jest.fn(),
    addIceCandidate: jest.fn(),
    close: jest.fn(),
    createOffer: jest.fn(async () => ({ type: 'offer', sdp })),
    createAnswer: async () => ({ type: 'answer', sdp }),
    getStats: async () => connection.stats,
    async setLocalDescription(description) {
      connection.localDescription = description;
      connection.signalingState = description.type === 'offer' ? 'have-local-offer' : 'stable';
    },
    async setRemoteDescription(description) {
      connection.remoteDescription = description;
      connection.signalingState = description.type === 'offer' ? 'have-remote-offer' : 'stable';
    },
    setConnectionState(connectionState) {
      connection.connectionState = connectionState;
      connection.onconnectionstatechange();
    },
  };
  return connection;
}

/** The `callDevice` service, with its microphone `track` and its `connections`, oldest first. */
export function createFakeCallDevice() {
  const track = { enabled: true };
  const connections = [];
  return {
    track,
    connections,
    isAvailable: () => true,
    openMicrophone: jest.fn(async () => ({ getAudioTracks: () => [track] })),
    closeMicrophone: jest.fn(),
    createPeerConnection(configuration) {
      connections.push(createFakeConnection(configuration));
      return connections.at(-1);
    },
    startPlayback: jest.fn(),
    stopPlayback: jest.fn(),
    playStream: jest.fn(),
    setSpeakerOn: jest.fn(),
  };
}
