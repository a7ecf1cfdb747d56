import { useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services';
import { RECORDING_OPTIONS, createRecorder } from './recorder';

/**
 * A recorder for the life of the component. Leaving the foreground finishes the recording, and
 * unmounting discards it. The caller owns each recording that `onRecorded` receives and deletes
 * it from `recordingStore`.
 */
export function useRecorder({ timeLimitMs, onRecorded }) {
  const { recordingStore } = useServices();
  const audioRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const recorder = useMemo(
    () => createRecorder({ audioRecorder, recordingStore, timeLimitMs }),
    [audioRecorder, recordingStore, timeLimitMs],
  );
  const status = useSyncExternalStore(recorder.subscribe, recorder.getStatus);

  const handleRecording = useEffectEvent((recording) => onRecorded?.(recording));
  useEffect(
    () => recorder.subscribeToRecordings((recording) => handleRecording(recording)),
    [recorder],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') recorder.refreshPermission();
    });
    return () => subscription.remove();
  }, [recorder]);

  // A layout effect's cleanup runs before expo-audio releases the native recorder.
  useLayoutEffect(
    () => () => {
      recorder.cancel();
    },
    [recorder],
  );

  return { recorder, status };
}

/** Returns `{durationMs, levels}`. Only the calling component re-renders with each sample. */
export function useRecorderMeter(recorder) {
  return useSyncExternalStore(recorder.subscribe, recorder.getMeter);
}
