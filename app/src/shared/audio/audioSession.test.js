import { changeAppState } from '../../../test/appState';
import { claimAudioSession } from './audioSession';

test.each([
  ['background', 1],
  ['inactive', 1],
  ['active', 0],
])('the app state %s releases the owner %i times', async (appState, expectedCount) => {
  const releaseOwner = jest.fn();
  await claimAudioSession(releaseOwner);

  changeAppState(appState);

  expect(releaseOwner).toHaveBeenCalledTimes(expectedCount);
});
