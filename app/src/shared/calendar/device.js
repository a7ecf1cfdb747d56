import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const DATE_FORMAT = 'YYYY-MM-DD';

const CLOCK_POLL_INTERVAL_MS = 1000;
const UNKNOWN_TIME_ZONE = 'Etc/Unknown';

export function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// Polling also notices a suspended app and a changed clock, which one timeout would miss.
export function subscribeToClock(onChange) {
  const intervalId = setInterval(onChange, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the zone's name, or its offset, such as GMT+09:00, when the device has no name for it. */
function getDeviceTimeZone() {
  const { timeZone } = getCalendars()[0];
  return timeZone && timeZone !== UNKNOWN_TIME_ZONE ? timeZone : `GMT${dayjs().format('Z')}`;
}

/** `useCalendars` does not update on Android when the time zone changes. */
export function useDeviceTimeZone() {
  return useSyncExternalStore(subscribeToAppState, getDeviceTimeZone);
}

export function useDeviceDate() {
  return useSyncExternalStore(subscribeToClock, () => dayjs().format(DATE_FORMAT));
}
