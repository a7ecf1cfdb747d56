import * as Haptics from 'expo-haptics';

// A device without a vibrator rejects; the action that the haptic marks has still happened.
const ignoreFailure = () => {};

export function playTapHaptic() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreFailure);
}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreFailure);
}
