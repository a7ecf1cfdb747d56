import { useCallback, useEffect, useRef, useState } from 'react';

import { speakText } from './speech';

/** `speak(text, {language, rate})` resolves to the outcome of `speakText`. Unmounting stops it. */
export function useSpeech() {
  const utteranceRef = useRef(null);
  const [isSpeaking, setIsSpeaking] = useState(false);

  const speak = useCallback(async (text, options) => {
    const utterance = speakText(text, options);
    utteranceRef.current = utterance;
    setIsSpeaking(true);
    const outcome = await utterance.outcome;
    if (utteranceRef.current === utterance) setIsSpeaking(false);
    return outcome;
  }, []);

  const stop = useCallback(() => {
    utteranceRef.current?.stop();
  }, []);
  useEffect(() => stop, [stop]);

  return { isSpeaking, speak, stop };
}
