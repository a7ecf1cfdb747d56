import dayjs from 'dayjs';

import { DATE_FORMAT } from '../../shared/calendar';

// A repeating notification cannot skip a day, so each day has its own. iOS keeps at most 64.
const SCHEDULED_DAY_COUNT = 60;

/** Returns the future times of the reminder, without the day on which the target was met. */
export function listReminderDates({ hour, minute, targetMetDate }, now) {
  const today = dayjs(now).startOf('day');
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, offset) =>
    today.add(offset, 'day').hour(hour).minute(minute),
  )
    .filter((time) => time.isAfter(now) && time.format(DATE_FORMAT) !== targetMetDate)
    .map((time) => time.toDate());
}
