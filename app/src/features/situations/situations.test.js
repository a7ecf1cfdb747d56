import { fireEvent, screen } from 'expo-router/testing-library';

import { buildHome, buildSituation, buildUser } from '../../../test/factories';
import { flushUpdates, mockApi, renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const SKILL = {
  canDo: {
    skillTag: 'ask',
    skillName: 'Ask for things',
    statement: 'I can ask for things.',
    transferSuccesses: 1,
    requiredSuccesses: 3,
    achievedAt: null,
  },
  situations: [
    buildSituation({ id: 'cafe', title: 'Café', isCompleted: true, attemptId: null }),
    buildSituation({ id: 'hotel', title: 'Hotel', isCompleted: false, attemptId: 'attempt-1' }),
    buildSituation({ id: 'taxi', title: 'Taxi', isCompleted: false, attemptId: null }),
  ],
};

const renderBrowser = () => renderApp({ url: '/situations', user: buildUser() });

async function selectFilter(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await flushUpdates();
}

beforeEach(() => mockApi.onGet('/catalog').reply(200, { skills: [SKILL] }));

test('Home opens the situations of the learner’s goal and level', async () => {
  mockApi.onGet('/home').reply(200, buildHome());
  await renderApp({ user: buildUser({ goal: 'work', level: 'B1' }) });

  await pressButton(/^Browse situations/);

  expect(mockApi.history.get.at(-1).params).toEqual({ goal: 'work', level: 'B1' });
});

test('the filters request another goal and level', async () => {
  await renderBrowser();

  await selectFilter('Study');
  await selectFilter('C1');

  expect(mockApi.history.get.at(-1).params).toEqual({ goal: 'study', level: 'C1' });
});

test('the list shows what is done and the can-do’s progress', async () => {
  await renderBrowser();

  expect(screen.getByRole('button', { name: 'Café, Done' })).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: /^Ask for things: 1 of 3/ })).toBeOnTheScreen();
});

test.each([
  ['Hotel, In progress', '/practice/attempt-1'],
  ['Taxi', '/practice/new'],
])('pressing "%s" opens %s', async (name, expectedPathname) => {
  await renderBrowser();

  await pressButton(name);

  expect(screen).toHavePathname(expectedPathname);
});

test('a filter that fails to load shows no list of another filter', async () => {
  await renderBrowser();
  mockApi.onGet('/catalog').networkError();

  await selectFilter('C1');

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.queryByText('Taxi')).toBeNull();
});
