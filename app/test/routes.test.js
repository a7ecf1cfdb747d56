import { readdirSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { buildNewUser, buildUser } from './factories';
import { mockApi, renderApp, ROUTES_DIRECTORY } from './renderApp';

const routeNames = readdirSync(ROUTES_DIRECTORY, { recursive: true })
  .filter((filePath) => filePath.endsWith('.js') && !filePath.endsWith('_layout.js'))
  .map((filePath) => filePath.replace(/(\/index)?\.js$/, ''));

const USERS_BY_GROUP = {
  '(learner)': buildUser(),
  '(onboarding)': buildNewUser(),
  placement: buildUser({ level: null }),
};

const getUrl = (routeName) =>
  `/${routeName.replace(/\(\w+\)\/?/g, '').replace(/\[\w+\]|\+/g, 'sample')}`;

beforeEach(() => mockApi.onAny().networkError());

test.each(routeNames)('%s renders without a connection', async (routeName) => {
  const segments = routeName.split('/');

  await renderApp({ url: getUrl(routeName), user: USERS_BY_GROUP[segments[0]] });

  expect(screen).toHaveSegments(segments);
  expect(screen.getAllByRole('button').length).toBeGreaterThan(0);
  expect(screen.queryByText(/This screen couldn’t be shown/)).toBeNull();
});

test.each([
  ['a visitor', '/settings', '/welcome', undefined],
  ['a user without a profile', '/', '/onboarding', buildNewUser()],
  ['a user without a level', '/', '/placement', buildUser({ level: null })],
  ['a learner', '/sign-in', '/', buildUser()],
])('%s who opens %s arrives at %s', async (_, url, expectedPathname, user) => {
  await renderApp({ url, user });

  expect(screen).toHavePathname(expectedPathname);
});
