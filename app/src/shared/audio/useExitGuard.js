import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

/**
 * Turns an exit during a recording into a confirmation, because unmounting discards the recording.
 * It covers `requestExit` and every removal of the route, such as the iOS back swipe.
 *
 * `composerProps` go to the screen's `AnswerComposer`, which finishes the recording when the
 * confirmation opens.
 */
export function useExitGuard(onExit) {
  const [isRecording, setIsRecording] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const openConfirmation = () => setIsConfirming(true);
  const closeConfirmation = () => setIsConfirming(false);
  usePreventRemove(isRecording, openConfirmation);

  function confirmExit() {
    closeConfirmation();
    onExit();
  }

  return {
    isRecording,
    isConfirming,
    composerProps: { isSuspended: isConfirming, onRecordingChange: setIsRecording },
    requestExit: isRecording ? openConfirmation : onExit,
    openConfirmation,
    closeConfirmation,
    confirmExit,
  };
}
