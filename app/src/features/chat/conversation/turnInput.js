import { METER_INTERVAL_MS } from '../../../shared/audio';
import { measureVoiceActivity } from './voiceActivity';

/**
 * Decides when a spoken turn ends, and what becomes of its recording.
 *
 * @param {object} options
 * @param {() => number} options.getSilenceLimitMs Infinity unless the chat is hands-free.
 * @param {() => boolean} options.isMicrophoneAllowed
 * @param {(result: {recordingId: string, isSilent: boolean, isComplete: boolean}) => void}
 *   options.onRecorded `isComplete` is false when something else took the microphone.
 */
export function createTurnInput({ recorder, getSilenceLimitMs, isMicrophoneAllowed, onRecorded }) {
  let isFinishing = false;

  function finishTurn() {
    if (recorder.getStatus() !== 'recording') return;
    isFinishing = true;
    recorder.stop();
  }

  function handleMeterChange() {
    if (recorder.getStatus() === 'starting') isFinishing = false;
    if (recorder.getStatus() !== 'recording' || recorder.getMeter().durationMs === 0) return;
    const { silentSampleCount } = measureVoiceActivity(recorder.getDecibels());
    if (!isMicrophoneAllowed()) recorder.stop();
    else if (silentSampleCount * METER_INTERVAL_MS >= getSilenceLimitMs()) finishTurn();
  }

  function handleRecording({ id, durationMs }) {
    const { isSilent, hasSpeech } = measureVoiceActivity(recorder.getDecibels());
    onRecorded({
      recordingId: id,
      isSilent: isFinishing ? isSilent || durationMs === 0 : !hasSpeech,
      isComplete: isFinishing || durationMs >= recorder.timeLimitMs,
    });
  }

  return {
    finishTurn,
    /** Returns the function that stops it. */
    start() {
      const unsubscribers = [
        recorder.subscribe(handleMeterChange),
        recorder.subscribeToRecordings(handleRecording),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
