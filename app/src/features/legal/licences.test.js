import { screen } from 'expo-router/testing-library';

import { dependencies } from '../../../package.json';
import { buildUser } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import notices from './licences.json';

test('`npm run generate:licences` has run since the dependencies changed', () => {
  expect(notices.libraries.map(({ name }) => name)).toEqual(Object.keys(dependencies));
});

test.each([
  [/^Pretendard/, /SIL OPEN FONT LICENSE/],
  [/^axios/, /Permission is hereby granted/],
  [/krdict/, /National Institute of Korean Language/],
])('the row %s opens its notice', async (rowName, expectedText) => {
  await renderApp({ url: '/licences', user: buildUser() });

  await pressButton(rowName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
