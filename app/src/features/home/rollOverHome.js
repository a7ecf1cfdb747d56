import { addDays, listDays } from '../../shared/calendar';

/** Returns `home` as it stands `elapsedDays` later if the learner has completed no loop since. */
export function rollOverHome(home, elapsedDays) {
  if (elapsedDays === 0) return home;
  const { today, week } = home;
  const dayIndex = week.findIndex(({ date }) => date === today.date) + elapsedDays;
  const weekdayIndex = dayIndex % week.length;
  const monday = addDays(week[0].date, dayIndex - weekdayIndex);
  const currentWeek = listDays(week, monday, today.dailyTarget);
  return { ...home, week: currentWeek, today: currentWeek[weekdayIndex] };
}
