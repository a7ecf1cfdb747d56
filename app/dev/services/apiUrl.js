import Constants from 'expo-constants';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT;

/** A phone reaches the dev server on the host that served its bundle. */
export function getPhoneApiUrl() {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return `http://${hostname}:${API_PORT}`;
}

/** End-to-end runs set `apiUrl` in localStorage, so one exported preview serves any server. */
export function getBrowserApiUrl() {
  return localStorage.getItem('apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
}
