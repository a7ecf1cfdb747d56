import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildHome, buildUser } from './factories';
import { flushUpdates, mockApi, renderApp } from './renderApp';
import { pressButton } from './userActions';

export const ATTEMPT_PATH = '/attempts/attempt-1';
export const ATTEMPT_URL = '/practice/attempt-1';

/** Opens the loop on `attempt`, with a recording store that holds whatever it is asked for. */
export async function renderLoop(attempt, services) {
  mockApi.onGet('/home').reply(200, buildHome());
  mockApi.onGet(ATTEMPT_PATH).reply(200, attempt);
  const app = await renderApp({ url: ATTEMPT_URL, user: buildUser(), services });
  app.services.recordingStore.getUploadPart.mockResolvedValue('audio');
  return app;
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function startRecording(buttonName = 'Start recording') {
  await pressButton(buttonName);
  await advanceTime(2000);
}

export async function recordAnswer(buttonName) {
  await startRecording(buttonName);
  await pressButton('Finish recording');
}

export async function typeAnswer(text) {
  await pressButton('Type instead');
  fireEvent.changeText(screen.getByLabelText('Your answer'), text);
  await flushUpdates();
}
