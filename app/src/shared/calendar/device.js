import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const DATE_FORMAT = 'YYYY-MM-DD';

const CLOCK_POLL_INTERVAL_MS = 1000;

export function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// Polling also notices a suspended app and a changed clock, which one timeout would miss.
export function subscribeToClock(onChange) {
  const intervalId = setInterval(onChange, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** `useCalendars` does not update on Android when the time zone changes. */
export function useDeviceTimeZone() {
  return useSyncExternalStore(subscribeToAppState, () => getCalendars()[0].timeZone ?? 'UTC');
}

export function useDeviceDate() {
  return useSyncExternalStore(subscribeToClock, () => dayjs().format(DATE_FORMAT));
}
