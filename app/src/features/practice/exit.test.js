import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildAttempt } from '../../../test/attemptFactories';
import {
  ATTEMPT_PATH,
  ATTEMPT_URL,
  renderLoop,
  startRecording,
} from '../../../test/practiceActions';
import { createSlowReply, flushUpdates, mockApi } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { signedOut } from '../../shared/store';

/** The native stack reports the iOS back swipe by removing the route. */
async function swipeBack() {
  act(() => router.back());
  await flushUpdates();
}

test('the back swipe during a recording stays in the loop and keeps the recording', async () => {
  await renderLoop(buildAttempt('say'));
  await startRecording();

  await swipeBack();

  expect(screen).toHavePathname(ATTEMPT_URL);
  await pressButton('Keep practising');
  expect(screen.getByRole('button', { name: 'Record again' })).toBeOnTheScreen();
});

test('"Save and leave" completes a back swipe that a recording prevented', async () => {
  await renderLoop(buildAttempt('say'));
  await startRecording();
  await swipeBack();

  await pressButton('Save and leave');

  expect(screen).toHavePathname('/');
});

test('the back swipe leaves the loop when nothing is being recorded', async () => {
  await renderLoop(buildAttempt('say'));

  await swipeBack();

  expect(screen).toHavePathname('/');
});

test('an expired token leaves the loop during a recording', async () => {
  const { store } = await renderLoop(buildAttempt('say'));
  await startRecording();

  await act(async () => store.dispatch(signedOut({ isTokenInvalid: true })));
  await flushUpdates();

  expect(screen).toHavePathname('/welcome');
});

test.each(['Keep practising', 'Save and leave'])(
  '"%s" is disabled while the discard is in flight',
  async (name) => {
    mockApi.onDelete(ATTEMPT_PATH).reply(createSlowReply(204, ''));
    await renderLoop(buildAttempt('say'));
    await pressButton('Close');

    await pressButton('Discard this loop');

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);

test('a failed discard names the action that failed', async () => {
  mockApi.onDelete(ATTEMPT_PATH).networkError();
  await renderLoop(buildAttempt('say'));
  await pressButton('Close');

  await pressButton('Discard this loop');

  expect(screen.getByText('We couldn’t discard this loop')).toBeOnTheScreen();
});
