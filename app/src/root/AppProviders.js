import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { subscribeToDeviceEvents } from '../shared/api';
import { RealtimeProvider } from '../shared/realtime';
import { ServicesContext } from '../shared/services';

export function AppProviders({ services, store, children }) {
  useEffect(() => setupListeners(store.dispatch, subscribeToDeviceEvents), [store]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <KeyboardProvider>
          <RealtimeProvider>{children}</RealtimeProvider>
        </KeyboardProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
