import dayjs from 'dayjs';

const MAX_RELATIVE_DAYS = 30;

/** Returns the number of local calendar days from `now` to `time`. */
function countDaysUntil(time, now) {
  // Rounded, because a day with a daylight saving change is not 24 hours long.
  return Math.round(dayjs(time).startOf('day').diff(dayjs(now).startOf('day'), 'day', true));
}

/** Returns "tomorrow" or "in 3 days". `t` is the translator of the `review` namespace. */
export function formatInterval(t, dayCount) {
  return dayCount === 1 ? t('when.tomorrow') : t('when.inDays', { count: dayCount });
}

/** Returns "now", "later today", an interval or, beyond 30 days, a date. */
export function formatDueTime(t, dueTime, now) {
  if (dueTime <= now) return t('when.now');
  const dayCount = countDaysUntil(dueTime, now);
  if (dayCount === 0) return t('when.today');
  if (dayCount > MAX_RELATIVE_DAYS) return t('when.date', { date: new Date(dueTime) });
  return formatInterval(t, dayCount);
}

/** Describes the first day on which any of `items`, which are sorted by due time, is due. */
export function formatNextReview(t, items, now) {
  const { dueTime } = items[0];
  const endOfDay = dayjs(dueTime).endOf('day').valueOf();
  const count = items.filter((item) => item.dueTime <= endOfDay).length;
  return t('nextReview', { count, when: formatDueTime(t, dueTime, now) });
}
