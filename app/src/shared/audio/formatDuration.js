/** Formats `durationMs` as m:ss, rounded down. */
export function formatDuration(durationMs) {
  const totalSeconds = Math.floor(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
