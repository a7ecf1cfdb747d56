import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// The default reachability probe contacts a third-party host; only `isConnected` is used here.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The handler for RTK Query's `setupListeners`, whose default listens to browser events. */
export function subscribeToDeviceEvents(dispatch, { onFocus, onFocusLost, onOnline, onOffline }) {
  let isOffline = false;
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    const wasOffline = isOffline;
    isOffline = isConnected === false;
    if (isOffline !== wasOffline) dispatch(isOffline ? onOffline() : onOnline());
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    dispatch(appState === 'active' ? onFocus() : onFocusLost());
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
