import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildUser } from '../../../test/factories';
import { mockHardwareBack } from '../../../test/hardwareBack';
import {
  createSlowReply,
  flushUpdates,
  mockApi,
  renderApp,
  waitForSlowReply,
} from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { extractCode } from './formSchemas';

const EMAIL = 'mina@example.com';
const NEW_PASSWORD = 'a brand new phrase';

const enterText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const getLastBody = () => JSON.parse(mockApi.history.post.at(-1).data);

async function requestCode() {
  mockApi.onPost('/auth/password-reset').reply(204, '');
  const app = await renderApp({ url: '/sign-in' });
  enterText('Email', EMAIL);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  return app;
}

async function submitCode() {
  enterText('6-digit code', '123 456');
  enterText('New password', NEW_PASSWORD);
  await pressButton('Save and sign in');
}

async function submitChange() {
  await renderApp({ url: '/change-password', user: buildUser() });
  enterText('Current password', 'the old one');
  enterText('New password', NEW_PASSWORD);
  await pressButton('Save new password');
}

test.each([
  ['12', '1', '12'],
  ['12', '123', '12'],
  ['Your code is 123 456.', '', '123456'],
  ['１２３４５６', '', '123456'],
  ['1234567', '123456', '123456'],
  ['111111654321', '111111', '654321'],
])('the text %j after the code %j gives %j', (text, previousCode, expectedCode) => {
  expect(extractCode(text, previousCode)).toBe(expectedCode);
});

test('a reset sends the code and signs in', async () => {
  mockApi.onPost('/auth/password-reset/confirm').reply(200, { token: 'new', user: buildUser() });
  const { services } = await requestCode();

  await submitCode();

  expect(getLastBody()).toEqual({ email: EMAIL, code: '123456', newPassword: NEW_PASSWORD });
  expect(await services.tokenStorage.readToken()).toBe('new');
});

test('a wrong code is named and keeps the new password', async () => {
  mockApi.onPost('/auth/password-reset/confirm').reply(422, { code: 'invalid_code' });
  await requestCode();

  await submitCode();

  expect(screen.getByText(/^That code is wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});

test('a new code can be requested after 30 seconds', async () => {
  await requestCode();
  expect(screen.queryByRole('button', { name: /^Send a new code/ })).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(31_000));
  await pressButton('Send a new code');

  expect(mockApi.history.post).toHaveLength(2);
});

test('the return key requests no second code while the first request runs', async () => {
  mockApi.onPost('/auth/password-reset').reply(createSlowReply(204, ''));
  await renderApp({ url: `/reset-password?email=${EMAIL}` });
  await pressButton('Send code');

  fireEvent(screen.getByLabelText('Email'), 'submitEditing');
  await flushUpdates();

  expect(mockApi.history.post).toHaveLength(1);
});

test('Android’s back button returns from the code to the address', async () => {
  const pressHardwareBack = mockHardwareBack();
  await requestCode();

  pressHardwareBack();

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('a password change sends both passwords and confirms', async () => {
  mockApi.onPost('/me/password').reply(204, '');

  await submitChange();

  expect(getLastBody()).toEqual({ currentPassword: 'the old one', newPassword: NEW_PASSWORD });
  expect(screen.getByText('Password changed')).toBeOnTheScreen();
});

test('a wrong current password is named and keeps the session', async () => {
  mockApi.onPost('/me/password').reply(403, { code: 'wrong_password' });

  await submitChange();

  expect(screen.getByText('That isn’t your current password.')).toBeOnTheScreen();
  expect(screen).toHavePathname('/change-password');
});

test('a late confirmation of a password change does not close another screen', async () => {
  mockApi.onPost('/me/password').reply(createSlowReply(204, ''));
  await submitChange();
  await pressButton('Back');
  act(() => router.navigate('/about'));

  await waitForSlowReply();

  expect(screen).toHavePathname('/about');
});
