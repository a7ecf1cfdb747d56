import { ExpoRoot } from 'expo-router';

import { AppProviders } from './AppProviders';

const routeFiles = require.context('../app', true, /\.js$/);

export function App({ services, store }) {
  return (
    <AppProviders services={services} store={store}>
      <ExpoRoot context={routeFiles} />
    </AppProviders>
  );
}
