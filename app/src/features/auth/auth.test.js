import { fireEvent, screen } from 'expo-router/testing-library';

import { buildNewUser } from '../../../test/factories';
import { flushUpdates, mockApi, renderApp, restartApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

function enterCredentials() {
  fireEvent.changeText(screen.getByLabelText('Email'), 'mina@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
}

async function submitSignUp() {
  enterCredentials();
  fireEvent.changeText(screen.getByLabelText('Birth year'), '1990');
  screen.getAllByRole('checkbox').forEach((checkbox) => fireEvent.press(checkbox));
  await pressButton('Create account');
}

test('the toggle switches Welcome to Korean', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('radio', { name: '한국어' }));
  await flushUpdates();

  expect(screen.getByLabelText('시작하기')).toBeOnTheScreen();
});

test('an empty sign-up form shows five errors and sends nothing', async () => {
  await renderApp({ url: '/sign-up' });

  await pressButton('Create account');

  expect(screen.getAllByText(/^(Enter|Use at least|Confirm|Accept)/)).toHaveLength(5);
  expect(mockApi.history.post).toHaveLength(0);
});

test('sign-up stores the token and opens onboarding', async () => {
  mockApi.onPost('/auth/register').reply(201, { token: 'new-token', user: buildNewUser() });
  const { services } = await renderApp({ url: '/sign-up' });

  await submitSignUp();

  expect(screen).toHavePathname('/onboarding');
  expect(await services.tokenStorage.readToken()).toBe('new-token');
});

test('sign-up without a connection keeps the form', async () => {
  mockApi.onPost('/auth/register').networkError();
  await renderApp({ url: '/sign-up' });

  await submitSignUp();

  expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('1990');
});

test('the device remembers an adults-only refusal', async () => {
  mockApi.onPost('/auth/register').reply(403, { code: 'adults_only' });
  const { services } = await renderApp({ url: '/sign-up' });
  await submitSignUp();

  await restartApp({ services, url: '/sign-up' });

  expect(screen.getByText('Malmun is for adults only')).toBeOnTheScreen();
});

test('a failed sign-in offers sign-up with the same email', async () => {
  mockApi.onPost('/auth/login').reply(401, { code: 'wrong_credentials' });
  await renderApp({ url: '/sign-in' });
  enterCredentials();
  await pressButton('Sign in');

  await pressButton('Sign up with this email');

  expect(screen).toHavePathname('/sign-up');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('mina@example.com');
});
