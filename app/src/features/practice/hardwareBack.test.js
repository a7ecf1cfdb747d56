import { screen } from 'expo-router/testing-library';

import { buildAttempt } from '../../../test/attemptFactories';
import { mockHardwareBack } from '../../../test/hardwareBack';
import { advanceTime, renderLoop } from '../../../test/practiceActions';
import { flushUpdates } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

let pressHardwareBack;

beforeEach(() => {
  pressHardwareBack = mockHardwareBack();
});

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

test('back during a recording keeps it and asks before leaving', async () => {
  const { services } = await renderLoop(buildAttempt('think'));
  await pressButton('Say it again');
  await pressButton('Start recording');
  await advanceTime(2000);

  pressHardwareBack();
  await flushUpdates();

  expect(services.recordingStore.delete).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Save and leave' })).toBeOnTheScreen();
});
