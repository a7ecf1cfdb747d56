// A browser has no earpiece, so "speaker off" lowers the volume.
const EARPIECE_VOLUME = 0.3;

let audioElement = null;

/** The `callDevice` service in a browser. */
export const browserCallDevice = {
  // `mediaDevices` exists only on HTTPS and localhost.
  isAvailable: () => Boolean(navigator.mediaDevices),
  openMicrophone: () => navigator.mediaDevices.getUserMedia({ audio: true, video: false }),
  closeMicrophone: (stream) => stream.getTracks().forEach((track) => track.stop()),
  createPeerConnection: (configuration) => new window.RTCPeerConnection(configuration),
  startPlayback() {
    audioElement = new window.Audio();
    audioElement.autoplay = true;
  },
  stopPlayback() {
    audioElement.srcObject = null;
  },
  playStream(stream) {
    audioElement.srcObject = stream;
  },
  setSpeakerOn(isOn) {
    audioElement.volume = isOn ? 1 : EARPIECE_VOLUME;
  },
};
