import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';

import { buildAttempt } from '../../../test/attemptFactories';
import { buildUser } from '../../../test/factories';
import { ATTEMPT_URL, recordAnswer, renderLoop, typeAnswer } from '../../../test/practiceActions';
import { flushUpdates, renderApp } from '../../../test/renderApp';
import { signedOut } from '../../shared/store';

const ANSWER = 'A towel, please.';

async function endSession(store, options) {
  await act(async () => store.dispatch(signedOut(options)));
  await flushUpdates();
}

test('a typed draft returns when the account signs in after an invalid token', async () => {
  const { store } = await renderLoop(buildAttempt('say'));
  await typeAnswer(ANSWER);
  await endSession(store, { isTokenInvalid: true });

  screen.unmount();
  await renderApp({ url: ATTEMPT_URL, user: buildUser() });

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(ANSWER);
});

test('an invalid token keeps the recording of a draft', async () => {
  const { services, store } = await renderLoop(buildAttempt('say'));
  await recordAnswer();

  await endSession(store, { isTokenInvalid: true });

  const [[recordingId]] = services.recordingStore.add.mock.calls;
  expect(services.recordingStore.deleteAll).toHaveBeenLastCalledWith({ keptIds: [recordingId] });
});

test('sign-out removes a typed draft', async () => {
  const { store } = await renderLoop(buildAttempt('say'));
  await typeAnswer(ANSWER);

  await endSession(store);

  expect(await AsyncStorage.getItem('persist:practiceDrafts')).not.toContain(ANSWER);
});

test('sign-out deletes the recording of a draft', async () => {
  const { services, store } = await renderLoop(buildAttempt('say'));
  await recordAnswer();

  await endSession(store);

  expect(services.recordingStore.deleteAll).toHaveBeenLastCalledWith({ keptIds: [] });
});
