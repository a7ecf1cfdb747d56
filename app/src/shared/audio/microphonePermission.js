import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

export async function hasMicrophonePermission() {
  return (await getRecordingPermissionsAsync()).granted;
}

/** Resolves to whether the permission is granted. */
export async function requestMicrophonePermission() {
  // On Android, a request pauses the activity even when the permission is already granted, and
  // `AppState` reports that as `background`.
  return (await hasMicrophonePermission()) || (await requestRecordingPermissionsAsync()).granted;
}
