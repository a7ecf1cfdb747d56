import { NativeModules } from 'react-native';

// react-native-webrtc throws when it is evaluated without its native module, as in Expo Go.
const loadWebRtc = () => require('react-native-webrtc');
const loadCallManager = () => require('react-native-incall-manager').default;

/** The `callDevice` service on a phone. Check `isAvailable` before any other method. */
export const nativeCallDevice = {
  isAvailable: () => Boolean(NativeModules.WebRTCModule && NativeModules.InCallManager),
  openMicrophone: () => loadWebRtc().mediaDevices.getUserMedia({ audio: true, video: false }),
  closeMicrophone(stream) {
    stream.getTracks().forEach((track) => track.stop());
    // `stop` only disables a track; `release` frees the native source.
    stream.release();
  },
  createPeerConnection(configuration) {
    const { RTCPeerConnection } = loadWebRtc();
    return new RTCPeerConnection(configuration);
  },
  /**
   * The learner reads the screen during a call. The `video` profile only selects the route: a
   * headset if there is one, otherwise the loudspeaker, with no proximity sensor.
   */
  startPlayback: () => loadCallManager().start({ media: 'video' }),
  stopPlayback: () => loadCallManager().stop(),
  /** The native audio module plays every received track by itself. */
  playStream() {},
  /** null restores the profile's route, and false forces the earpiece. */
  setSpeakerOn: (isOn) => loadCallManager().setForceSpeakerphoneOn(isOn ? null : false),
};
