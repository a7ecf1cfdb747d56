import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { buildHome, buildUser } from '../../../test/factories';
import { IGNORING_WORD_JOINERS } from '../../../test/koreanText';
import { flushUpdates, mockApi, renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const user = buildUser();
const openSettings = () => renderApp({ url: '/settings', user });
const getUpdates = () => mockApi.history.patch.map(({ data }) => JSON.parse(data));

function acceptUpdates(overrides) {
  mockApi.onPatch('/me').reply(({ data }) => [200, { ...user, ...JSON.parse(data), ...overrides }]);
}

async function saveOption(rowName, optionName) {
  await pressButton(rowName);
  fireEvent.press(screen.getByRole('radio', { name: optionName }));
  await pressButton('Save');
}

test('the goal row saves a goal and shows it', async () => {
  acceptUpdates();
  await openSettings();

  await saveOption('Goal, Travel', /^Work/);

  expect(getUpdates()).toEqual([{ goal: 'work' }]);
  expect(screen.getByRole('button', { name: 'Goal, Work' })).toBeOnTheScreen();
});

test('a failed save keeps the sheet and its selection', async () => {
  mockApi.onPatch('/me').networkError();
  await openSettings();

  await saveOption('Goal, Travel', /^Work/);

  expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Work/ })).toBeChecked();
});

test('a language without a level opens placement', async () => {
  acceptUpdates({ level: null });
  await openSettings();

  await saveOption('I’m learning, Korean', /^English/);

  expect(screen).toHavePathname('/placement');
});

test('Home drops the former language even if the new one cannot be loaded', async () => {
  acceptUpdates();
  mockApi.onGet('/home').reply(200, buildHome());
  await renderApp({ user });
  const koreanTitle = '기차표 사기';
  expect(screen.getByText(koreanTitle, IGNORING_WORD_JOINERS)).toBeOnTheScreen();
  mockApi.onGet('/home').networkError();
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await flushUpdates();

  await saveOption('I’m learning, Korean', /^English/);

  expect(
    screen.queryByText(koreanTitle, { ...IGNORING_WORD_JOINERS, includeHiddenElements: true }),
  ).toBeNull();
});

test('the language row translates the screen without a connection', async () => {
  mockApi.onAny().networkError();
  await openSettings();

  await pressButton('App language, English');
  fireEvent.press(screen.getByRole('radio', { name: '한국어' }));
  await flushUpdates();

  expect(screen.getByLabelText('계정 삭제')).toBeOnTheScreen();
});

test.each([
  ['Level check, A1', '/placement'],
  ['Blocked users', '/blocked-users'],
  ['Kept audio', '/kept-audio'],
  ['Change password', '/change-password'],
  ['About Malmun', '/about'],
])('the row "%s" opens %s', async (rowName, expectedPathname) => {
  await openSettings();

  await pressButton(rowName);

  expect(screen).toHavePathname(expectedPathname);
});

test.each([
  ['Terms of use', '/legal/terms'],
  ['Privacy policy', '/legal/privacy'],
  ['Community rules', '/legal/community'],
  ['Licences', '/licences'],
])('About’s row "%s" opens %s', async (rowName, expectedPathname) => {
  await renderApp({ url: '/about', user });

  await pressButton(rowName);

  expect(screen).toHavePathname(expectedPathname);
});

test('support opens a mail to the server’s address', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  mockApi.onGet('/operator').reply(200, { operatorName: 'Magpie', supportEmail: 'a@example.com' });
  await renderApp({ url: '/about', user });

  await pressButton(/^Contact support/);

  expect(openUrl).toHaveBeenCalledWith('mailto:a@example.com');
});
