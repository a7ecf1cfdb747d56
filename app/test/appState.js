import { AppState } from 'react-native';

/** Calls every listener that was added to the Jest preset's `AppState` mock. */
export function changeAppState(appState) {
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState));
}
