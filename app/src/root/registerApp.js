import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { createAppStore } from './createAppStore';

/** Starts the app. `services` holds everything that differs between entry points. */
export function registerApp(services) {
  preventAutoHideAsync();
  const store = createAppStore(services);
  registerRootComponent(() => <App services={services} store={store} />);
}
