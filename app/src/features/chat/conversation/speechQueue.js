import { speakText } from '../../../shared/audio';

/**
 * Speaks texts one after another.
 *
 * @param {object} callbacks
 * @param {(outcome: string) => void} callbacks.onIdle Receives the outcome of the last `speakText`.
 *   Any outcome but `done` drops the remaining texts. `clear` does not call it.
 */
export function createSpeechQueue({ onIdle }) {
  let entries = [];
  let utterance = null;

  async function speakNext() {
    const currentUtterance = speakText(...entries.shift());
    utterance = currentUtterance;
    const outcome = await currentUtterance.outcome;
    if (utterance !== currentUtterance) return;
    if (outcome === 'done' && entries.length > 0) return speakNext();
    entries = [];
    utterance = null;
    onIdle(outcome);
  }

  return {
    add(text, options) {
      entries.push([text, options]);
      if (!utterance) speakNext();
    },
    clear() {
      utterance?.stop();
      entries = [];
      utterance = null;
    },
  };
}
