// The meter reads far too low while the microphone starts.
const STARTUP_SAMPLE_COUNT = 2;
const MIN_DECIBELS = -70;
const NOISE_PERCENTILE = 0.1;
// Above the noise floor. The first is low, because it can discard a turn that the learner sent.
const SOUND_MARGIN_DB = 6;
const SPEECH_MARGIN_DB = 10;
// A click or a tap on the phone is shorter than this.
const MIN_SPEECH_SAMPLE_COUNT = 3;

/**
 * Compares metering samples (dBFS) with the recording's own noise floor. No fixed threshold fits
 * every room, and metering is an average on iOS and a peak on Android.
 *
 * @returns {{isSilent: boolean, hasSpeech: boolean, silentSampleCount: number}} A faint sound is
 *   neither silence nor speech. `silentSampleCount` is since the last speech, and 0 before any.
 */
export function measureVoiceActivity(decibels) {
  const samples = decibels.slice(STARTUP_SAMPLE_COUNT).map((each) => Math.max(MIN_DECIBELS, each));
  const sortedSamples = [...samples].sort((first, second) => first - second);
  const noiseFloor = sortedSamples[Math.floor(samples.length * NOISE_PERCENTILE)];
  const speechFlags = samples.map((sample) => sample >= noiseFloor + SPEECH_MARGIN_DB);
  const hasSpeech = speechFlags.filter(Boolean).length >= MIN_SPEECH_SAMPLE_COUNT;
  return {
    // Without samples the device has no metering, and the server's voice detection decides.
    isSilent: samples.length > 0 && sortedSamples.at(-1) < noiseFloor + SOUND_MARGIN_DB,
    hasSpeech,
    silentSampleCount: hasSpeech ? samples.length - 1 - speechFlags.lastIndexOf(true) : 0,
  };
}
