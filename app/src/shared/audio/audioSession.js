import { setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';

let releaseOwner = null;

// Otherwise speech continues in the background, and a replay resumes on return by itself.
AppState.addEventListener('change', (appState) => {
  if (appState !== 'active') releaseOwner?.();
});

/**
 * Gives the device's one audio session to a recording, a replay or an utterance. The previous
 * owner's `release` runs first, so the microphone never picks up the app's own playback.
 *
 * @param {() => Promise<void> | void} release Stops the new owner. It may run after the owner ended.
 */
export async function claimAudioSession(release, { allowsRecording = false } = {}) {
  const releasePreviousOwner = releaseOwner;
  releaseOwner = release;
  if (releasePreviousOwner !== release) await releasePreviousOwner?.();
  // setAudioModeAsync resets every omitted field. On iOS, `allowsRecording` also lowers playback.
  await setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}
