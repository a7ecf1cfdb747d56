/** Formats an ISO 8601 `time` in the device's time zone, as in "Mar 2, 3:30 PM". */
export function formatDateTime(time, language, { hourCycle } = {}) {
  const format = { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' };
  return new Date(time).toLocaleString(language, { ...format, hourCycle });
}
