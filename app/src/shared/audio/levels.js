export const BAR_COUNT = 33;

const SILENCE_DB = -60;
const MIN_RANGE_DB = 24;

/**
 * Maps metering samples (dBFS) to 0–1 between the recording's own quietest and loudest sample.
 * Metering is an average on iOS and a peak on Android, so no fixed scale fits both.
 */
export function normalizeLevels(decibels) {
  const floor = Math.max(SILENCE_DB, Math.min(...decibels));
  const range = Math.max(MIN_RANGE_DB, Math.max(...decibels) - floor);
  return decibels.map((decibel) => (Math.max(0, decibel - floor) / range) ** 2);
}

/** Returns the last `BAR_COUNT` levels, padded with silence at the start. */
export function getRecentLevels(levels) {
  return [...new Array(BAR_COUNT).fill(0), ...levels].slice(-BAR_COUNT);
}

/** Returns `BAR_COUNT` levels, each the mean of an equal share of `levels`, to two decimals. */
export function summarizeLevels(levels) {
  return Array.from({ length: BAR_COUNT }, (_, barIndex) => {
    const startIndex = Math.floor((barIndex * levels.length) / BAR_COUNT);
    const endIndex = Math.ceil(((barIndex + 1) * levels.length) / BAR_COUNT);
    const share = levels.slice(startIndex, endIndex);
    const total = share.reduce((sum, level) => sum + level, 0);
    return Number((total / Math.max(1, share.length)).toFixed(2));
  });
}
