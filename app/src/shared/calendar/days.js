import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';

import { DATE_FORMAT, subscribeToClock } from './device';

export function addDays(date, dayCount) {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/**
 * A `transformResponse` that adds `dayEndsAt`: the server's next local midnight on the device's
 * clock. A device whose clock is wrong therefore still changes the day with the server.
 */
export function addDayEnd(response) {
  return { ...response, dayEndsAt: Date.now() + response.secondsUntilNextDay * 1000 };
}

/** Returns the number of local midnights from `dayEndsAt` until now. */
export function useElapsedDays(dayEndsAt = Infinity) {
  return useSyncExternalStore(subscribeToClock, () =>
    Date.now() >= dayEndsAt ? dayjs().diff(dayEndsAt, 'day') + 1 : 0,
  );
}

/** Returns `knownDays.length` days from `firstDate`. A day that is not known has no loops. */
export function listDays(knownDays, firstDate, dailyTarget) {
  return knownDays.map((_, offset) => {
    const date = addDays(firstDate, offset);
    const emptyDay = {
      date,
      dailyTarget,
      loopsCompleted: 0,
      successfulReuses: 0,
      isTargetMet: false,
    };
    return knownDays.find((day) => day.date === date) ?? emptyDay;
  });
}
