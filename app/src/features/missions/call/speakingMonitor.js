const SAMPLE_INTERVAL_MS = 250;
// WebRTC's linear 0–1 level, after noise suppression. 0.03 is about -30 dBFS.
const SPEECH_LEVEL = 0.03;
// Bridges the pauses between words.
const HOLD_SAMPLE_COUNT = 3;

function isAudible(stats, type) {
  return [...stats.values()].some(
    (entry) => entry.type === type && entry.audioLevel > SPEECH_LEVEL,
  );
}

/**
 * Calls `onChange({isLearner, isPartner})` when either side starts or stops speaking.
 *
 * @returns {() => void} Stops the monitor.
 */
export function monitorSpeaking(peer, onChange) {
  let samples = [];
  let speaking = { isLearner: false, isPartner: false };

  async function readSample() {
    // getStats rejects while the connection is being replaced.
    const stats = await peer.getStats().catch(() => new Map());
    const sample = {
      isLearner: isAudible(stats, 'media-source'),
      isPartner: isAudible(stats, 'inbound-rtp'),
    };
    samples = [...samples, sample].slice(-HOLD_SAMPLE_COUNT);
    const isLearner = samples.some((each) => each.isLearner);
    const isPartner = samples.some((each) => each.isPartner);
    if (isLearner === speaking.isLearner && isPartner === speaking.isPartner) return;
    speaking = { isLearner, isPartner };
    onChange(speaking);
  }

  const intervalId = setInterval(readSample, SAMPLE_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
