import { screen, testRouter } from 'expo-router/testing-library';

import { buildDay, buildHome, buildSituation, buildUser } from '../../../test/factories';
import { flushUpdates, mockApi, renderApp, restartApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

// Every start sends these, whichever screen it opens. Here they get 404.
const BACKGROUND_SYNC_URLS = ['/me', '/review/changes'];

async function openHome(overrides) {
  mockApi.onGet('/home').reply(200, buildHome(overrides));
  return renderApp({ user: buildUser() });
}

async function leaveAndReturn() {
  testRouter.navigate('/settings');
  testRouter.navigate('/');
  await flushUpdates();
}

test('Home loads with one request', async () => {
  await openHome();

  expect(screen.getByText('0/3')).toBeOnTheScreen();
  const urls = mockApi.history.map(({ url }) => url);
  expect(urls.filter((url) => !BACKGROUND_SYNC_URLS.includes(url))).toEqual(['/home']);
});

test('a warm start shows the stored Home while no request is answered', async () => {
  const { services } = await openHome();
  mockApi.reset();
  mockApi.onAny().reply(() => new Promise(() => {}));

  await restartApp({ services });

  expect(screen.getByText('0/3')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start speaking' })).toBeOnTheScreen();
});

test('the recommendation starts a loop on its situation', async () => {
  await openHome();

  await pressButton('Start speaking');

  expect(screen).toHavePathnameWithParams('/practice/new?situationId=situation-1');
});

test('a recommended draft is not repeated among the unfinished loops', async () => {
  const draft = { id: 'attempt-1', situation: buildSituation({ skillName: 'Order food' }) };
  const queuedLive = { id: 'attempt-2', situation: buildSituation() };

  await openHome({
    recommendation: { reason: 'draft', situation: draft.situation, attemptId: draft.id },
    drafts: [draft],
    queuedLives: [queuedLive],
  });

  expect(screen.getAllByText('Pick up your draft')).toHaveLength(1);
  expect(screen.getAllByText('Your Live step is waiting')).toHaveLength(1);
});

test('a queued Live step opens its attempt', async () => {
  await openHome({ queuedLives: [{ id: 'attempt-2', situation: buildSituation() }] });

  await pressButton(/Your Live step is waiting/);

  expect(screen).toHavePathname('/practice/attempt-2');
});

test('can-dos show their achievement or their progress', async () => {
  await openHome({
    canDos: [
      { skillTag: 'order', skillName: 'Order food', achievedAt: '2026-03-01T00:00:00Z' },
      { skillTag: 'book', skillName: 'Book a room', transferSuccesses: 2, requiredSuccesses: 3 },
    ],
  });

  expect(screen.getByLabelText('Order food, achieved')).toBeOnTheScreen();
  expect(screen.getByText('Book a room 2/3')).toBeOnTheScreen();
});

test('returning to Home shows the new count', async () => {
  await openHome();
  mockApi.onGet('/home').reply(200, buildHome({ today: buildDay({ loopsCompleted: 1 }) }));

  await leaveAndReturn();

  expect(screen.getByText('1/3')).toBeOnTheScreen();
});

test('a failed refresh keeps the content and says why', async () => {
  await openHome();
  mockApi.onGet('/home').networkError();

  await leaveAndReturn();

  expect(screen.getByText('0/3')).toBeOnTheScreen();
  expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
});
