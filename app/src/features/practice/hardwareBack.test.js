import { act, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { buildAttempt } from '../../../test/attemptFactories';
import { renderLoop } from '../../../test/practiceActions';
import { pressButton } from '../../../test/userActions';

let backListeners;

beforeEach(() => {
  backListeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

/** Android calls the newest listener first and stops at one that returns true. */
function pressHardwareBack() {
  act(() => {
    [...backListeners].reverse().some((listener) => listener());
  });
}

test('back from Rebuild returns to Think', async () => {
  await renderLoop(buildAttempt('think'));
  await pressButton('Say it again');

  pressHardwareBack();

  expect(screen.getByLabelText('Step 2 of 4: Think')).toBeOnTheScreen();
});

test('back from Think asks before leaving', async () => {
  await renderLoop(buildAttempt('think'));

  pressHardwareBack();

  expect(screen.getByRole('button', { name: 'Save and leave' })).toBeOnTheScreen();
});
