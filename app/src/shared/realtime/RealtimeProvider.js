import NetInfo from '@react-native-community/netinfo';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { api } from '../api';
import { useServices } from '../services';
import { signedOut } from '../store';
import { createRealtimeClient } from './realtimeClient';

const RealtimeContext = createContext(null);

/** Returns the client of `createRealtimeClient` for the current session. */
export function useRealtime() {
  return useContext(RealtimeContext);
}

function followDeviceEvents(client) {
  let lastNetwork = null;
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
    const network = isConnected === false ? 'none' : type;
    if (lastNetwork !== null && network !== lastNetwork) client.reconnect();
    lastNetwork = network;
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') client.retryNow();
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

export function RealtimeProvider({ children }) {
  const { apiUrl } = useServices();
  const dispatch = useDispatch();
  const token = useSelector((state) => state.session.token);
  const client = useMemo(
    () =>
      createRealtimeClient({
        url: `${apiUrl.replace(/^http/, 'ws')}/ws`,
        token,
        onRevoked: () => dispatch(signedOut({ isTokenInvalid: true })),
        // A 401 for this request signs out.
        onHandshakeFailure: () =>
          dispatch(
            api.endpoints.getProfile.initiate(undefined, { forceRefetch: true, subscribe: false }),
          ),
      }),
    [apiUrl, dispatch, token],
  );

  useEffect(() => followDeviceEvents(client), [client]);

  return <RealtimeContext value={client}>{children}</RealtimeContext>;
}
