import { AppState } from 'react-native';

import { claimAudioSession } from './audioSession';

test.each([
  ['background', 1],
  ['inactive', 1],
  ['active', 0],
])('the app state %s releases the owner %i times', async (appState, expectedCount) => {
  const releaseOwner = jest.fn();
  await claimAudioSession(releaseOwner);

  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState));

  expect(releaseOwner).toHaveBeenCalledTimes(expectedCount);
});
