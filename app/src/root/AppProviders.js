import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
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
        <GestureHandlerRootView>
          <KeyboardProvider>
            <RealtimeProvider>{children}</RealtimeProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
