import { fireEvent, screen } from 'expo-router/testing-library';

import { buildNewUser, buildUser } from '../../../test/factories';
import { mockApi, renderApp, restartApp } from '../../../test/renderApp';
import { pressButton, pressButtonImmediately } from '../../../test/userActions';

async function openLastStep() {
  const app = await renderApp({ user: buildNewUser() });
  for (const name of [/^Korean/, /^Work/]) {
    fireEvent.press(screen.getByRole('radio', { name }));
    await pressButton('Continue');
  }
  return app;
}

beforeEach(() => mockApi.onPatch('/me').reply(200, buildUser({ level: null })));

test('Continue is disabled until a question is answered', async () => {
  await renderApp({ user: buildNewUser() });

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('finishing saves the answers and opens the placement check', async () => {
  await openLastStep();

  await pressButton('Increase');
  await pressButton('Continue');

  expect(JSON.parse(mockApi.history.patch[0].data)).toEqual({
    targetLang: 'ko',
    goal: 'work',
    dailyTarget: 4,
  });
  expect(screen).toHavePathname('/placement');
});

test('a double tap on Continue does not accept the default daily target', async () => {
  await openLastStep();

  await pressButtonImmediately('Continue');

  expect(mockApi.history.patch).toHaveLength(0);
});

test('a failed save shows the reason and stays on the last step', async () => {
  mockApi.onPatch('/me').timeout();
  await openLastStep();

  await pressButton('Continue');

  expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('earlier answers survive a restart', async () => {
  await restartApp(await openLastStep());

  await pressButton('Back');

  expect(screen.getByRole('radio', { name: /^Work/ })).toBeChecked();
});
