import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { claimAudioSession } from './audioSession';

export const SPEECH_RATES = { normal: 1, slow: 0.65 };

// A browser with no voices never answers the query. On Android it waits for the engine to start.
const VOICE_QUERY_TIMEOUT_MS = Platform.select({ android: 10_000, default: 2500 });
// On Android expo-speech reads the whole value as a language code, so a region breaks it.
const LANGUAGE_TAGS = Platform.select({
  android: { en: 'en', ko: 'ko' },
  default: { en: 'en-US', ko: 'ko-KR' },
});

/** Resolves to whether the device can speak `language` (`en` or `ko`). */
export function hasVoice(language) {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(false), VOICE_QUERY_TIMEOUT_MS);
    Speech.getAvailableVoicesAsync()
      .then((voices) => resolve(voices.some((voice) => voice.language.startsWith(language))))
      .catch(() => resolve(false))
      .finally(() => clearTimeout(timeoutId));
  });
}

/**
 * Speaks `text` with the device's voice, after stopping any other audio.
 *
 * @returns {{outcome: Promise<'done' | 'stopped' | 'noVoice' | 'failed'>, stop: () => Promise<void>}}
 */
export function speakText(text, { language, rate = SPEECH_RATES.normal }) {
  let isEnded = false;
  let resolveOutcome;
  const outcome = new Promise((resolve) => {
    resolveOutcome = resolve;
  });

  function endWith(result) {
    isEnded = true;
    resolveOutcome(result);
  }

  async function stopSpeech() {
    if (isEnded) return;
    endWith('stopped');
    await Speech.stop();
  }

  async function startSpeech() {
    await claimAudioSession(stopSpeech);
    if (!(await hasVoice(language))) endWith('noVoice');
    if (isEnded) return;
    Speech.speak(text, {
      language: LANGUAGE_TAGS[language],
      rate,
      onDone: () => endWith('done'),
      onStopped: () => endWith('stopped'),
      onError: () => endWith('failed'),
    });
  }

  startSpeech().catch(() => endWith('failed'));
  return { outcome, stop: stopSpeech };
}
