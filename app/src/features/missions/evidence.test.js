import dayjs from 'dayjs';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildDay, buildUser } from '../../../test/factories';
import { buildReviewItem, createFakeReviewServer } from '../../../test/fakeReviewServer';
import { SESSION_ID, buildEndedSession, buildEvidence } from '../../../test/missionFactories';
import { flushUpdates, mockApi, renderApp, restartApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const SESSION_PATH = `/missions/sessions/${SESSION_ID}`;
const TYPED_PATH = `${SESSION_PATH}/evidence/typed`;
const SCREEN_URL = `/mission/${SESSION_ID}`;
const STATEMENT = 'We chose Park Lodge because it is cheap.';

const getAnswerField = () => screen.getByLabelText('Your answer');
const listSentBodies = () => mockApi.history.post.map((request) => JSON.parse(request.data));

function renderSession(evidence) {
  mockApi.onGet(SESSION_PATH).reply(200, buildEndedSession(evidence));
  return renderApp({ url: SCREEN_URL, user: buildUser({ targetLang: 'en' }) });
}

function renderTargetResult(daysAgo) {
  const date = dayjs().subtract(daysAgo, 'day').format('YYYY-MM-DD');
  const targetDay = buildDay({ date, loopsCompleted: 3, isTargetMet: true });
  const result = { ...buildEvidence().result, isLoopCompleted: true, targetDay };
  return renderSession(buildEvidence({ result }));
}

async function renderTypedDraft(text = STATEMENT) {
  const app = await renderSession();
  fireEvent.press(screen.getByRole('radio', { name: 'No, not this time' }));
  await pressButton('Continue');
  await pressButton('Type instead');
  fireEvent.changeText(getAnswerField(), text);
  await flushUpdates();
  return app;
}

test('sends the claim with the statement and shows the result', async () => {
  mockApi.onPost(TYPED_PATH).reply(200, buildEndedSession(buildEvidence()));
  await renderTypedDraft();

  await pressButton('Send answer');

  expect(listSentBodies()).toMatchObject([{ solvedClaim: false, text: STATEMENT }]);
  expect(screen.getByText('Its desk is open until midnight.')).toBeVisible();
});

test.each([
  [500, false],
  [501, true],
])('with %i characters, sending is disabled: %s', async (characterCount, isDisabled) => {
  await renderTypedDraft('a'.repeat(characterCount));

  expect(screen.getByRole('button', { name: 'Send answer', disabled: isDisabled })).toBeVisible();
});

test('a recording has a time limit of 60 s', async () => {
  await renderSession();
  fireEvent.press(screen.getByRole('radio', { name: 'No, not this time' }));
  await pressButton('Continue');

  await pressButton('Start recording');

  expect(screen.getByText('0:00 / 1:00')).toBeOnTheScreen();
});

test('evidence sent offline goes out by itself after a restart, with the same id', async () => {
  mockApi.onPost(TYPED_PATH).networkError();
  const { services } = await renderTypedDraft();
  await pressButton('Send answer');
  expect(screen.getByText(/Your answer is saved on this phone/)).toBeVisible();

  mockApi.onPost(TYPED_PATH).reply(200, buildEndedSession(buildEvidence()));
  await restartApp({ services, url: '/' });

  const [firstBody, secondBody] = listSentBodies();
  expect(secondBody).toEqual(firstBody);
});

test('a refused statement stays in the field, with the reason', async () => {
  mockApi.onPost(TYPED_PATH).reply(422, { code: 'invalid_request' });
  await renderTypedDraft();

  await pressButton('Send answer');

  expect(screen.getByText(/Something you entered isn’t valid/)).toBeVisible();
  expect(getAnswerField()).toHaveDisplayValue(STATEMENT);
});

test('shows the result when a pending evaluation finishes', async () => {
  await renderSession(buildEvidence({ status: 'pending', result: null }));
  expect(screen.getByText('We have your answer')).toBeVisible();

  mockApi.onGet(SESSION_PATH).reply(200, buildEndedSession(buildEvidence()));
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await flushUpdates();

  expect(screen.getByText('Mission complete')).toBeVisible();
});

test('after a failed evaluation, the statement is ready to send again', async () => {
  await renderSession(buildEvidence({ status: 'failed', result: null }));

  expect(screen.getByText('We couldn’t check your answer')).toBeVisible();
  expect(getAnswerField()).toHaveDisplayValue(STATEMENT);
});

test.each([
  [0, true],
  [1, false],
])(
  'a target that the mission reached %i days ago is celebrated: %s',
  async (daysAgo, isCelebrated) => {
    await renderTargetResult(daysAgo);

    expect(screen.queryByText('Daily target reached!') !== null).toBe(isCelebrated);
  },
);

test('evidence that completes a loop fetches the items that the loop saved', async () => {
  const server = createFakeReviewServer([]);
  const result = { ...buildEvidence().result, isLoopCompleted: true };
  mockApi.onPost(TYPED_PATH).reply(200, buildEndedSession(buildEvidence({ result })));
  const { store } = await renderTypedDraft();
  server.putItem(buildReviewItem(1));

  await pressButton('Send answer');

  expect(Object.keys(store.getState().review.itemsById)).toHaveLength(1);
});

test('a reopened result does not celebrate again', async () => {
  const { services } = await renderTargetResult(0);

  await restartApp({ services, url: SCREEN_URL });

  expect(screen.getByText('This mission completed your loop.')).toBeVisible();
  expect(screen.queryByText('Daily target reached!')).toBeNull();
});
