import AsyncStorage from '@react-native-async-storage/async-storage';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildDay, buildUser } from '../../../test/factories';
import { buildReviewItem, createFakeReviewServer } from '../../../test/fakeReviewServer';
import { SESSION_ID, buildEndedSession, buildEvidence } from '../../../test/missionFactories';
import { startRecording } from '../../../test/practiceActions';
import {
  createSlowReply,
  flushUpdates,
  mockApi,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { pressButton, pressButtonImmediately } from '../../../test/userActions';
import { api } from '../../shared/api';
import { signedOut } from '../../shared/store';

const SESSION_PATH = `/missions/sessions/${SESSION_ID}`;
const TYPED_PATH = `${SESSION_PATH}/evidence/typed`;
const SCREEN_URL = `/mission/${SESSION_ID}`;
const STATEMENT = 'We chose Park Lodge because it is cheap.';

const USER = buildUser({ targetLang: 'en' });
const PARTNER = buildUser({ id: 'user-2', targetLang: 'en' });

const getAnswerField = () => screen.getByLabelText('Your answer');
const listSentBodies = () => mockApi.history.post.map((request) => JSON.parse(request.data));

function renderSession(evidence) {
  mockApi.onGet(SESSION_PATH).reply(200, buildEndedSession(evidence));
  return renderApp({ url: SCREEN_URL, user: USER });
}

function renderTargetResult(daysAgo) {
  const date = dayjs().subtract(daysAgo, 'day').format('YYYY-MM-DD');
  const targetDay = buildDay({ date, loopsCompleted: 3, isTargetMet: true });
  const result = { ...buildEvidence().result, isLoopCompleted: true, targetDay };
  return renderSession(buildEvidence({ result }));
}

async function renderComposer() {
  const app = await renderSession();
  fireEvent.press(screen.getByRole('radio', { name: 'No, not this time' }));
  await pressButton('Continue');
  return app;
}

async function openSafetyPage(rowName) {
  await pressButton('Report or block');
  await pressButton(rowName);
}

/** Expires the token, signs `user` in and opens the session again. */
async function switchAccount(store, user) {
  mockApi.onPost('/auth/login').reply(200, { token: `token-of-${user.id}`, user });
  await act(async () => store.dispatch(signedOut({ isTokenInvalid: true })));
  await flushUpdates();
  await act(() => store.dispatch(api.endpoints.logIn.initiate({})));
  await flushUpdates();
  act(() => router.navigate(SCREEN_URL));
  await flushUpdates();
}

async function renderTypedDraft(text = STATEMENT) {
  const app = await renderComposer();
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
  await renderComposer();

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

test('evidence that is sent again a day later keeps the time of its first try', async () => {
  mockApi.onPost(TYPED_PATH).networkError();
  await renderTypedDraft();
  await pressButton('Send answer');

  jest.setSystemTime(dayjs().add(1, 'day').toDate());
  await pressButton('Send answer');

  const [firstBody, secondBody] = listSentBodies();
  expect(firstBody.recordedAt).toEqual(expect.any(String));
  expect(secondBody.recordedAt).toBe(firstBody.recordedAt);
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

test('closing during a recording asks first and keeps the recording', async () => {
  const { services } = await renderComposer();
  await startRecording();

  await pressButton('Close');
  await pressButton('Save and leave');

  expect(screen).toHavePathname('/');
  await restartApp({ services, url: SCREEN_URL });
  expect(screen.getByRole('button', { name: 'Send answer' })).toBeOnTheScreen();
});

test('going back during a recording asks first', async () => {
  await renderComposer();
  await startRecording();

  act(() => router.back());
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Save and leave' })).toBeOnTheScreen();
});

test('the partner does not see the evidence draft on the same device', async () => {
  const { store } = await renderTypedDraft();

  await switchAccount(store, PARTNER);

  expect(screen.getByRole('radio', { name: 'No, not this time' })).not.toBeChecked();
});

test('the partner does not see the report draft on the same device', async () => {
  const { store } = await renderSession();
  await openSafetyPage(/^Report,/);
  fireEvent.press(screen.getAllByRole('radio').at(-1));

  await switchAccount(store, PARTNER);
  await openSafetyPage(/^Report,/);

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('the evidence draft outlasts the partner’s visit to their own result', async () => {
  const { store } = await renderTypedDraft();
  mockApi.onGet(SESSION_PATH).reply(200, buildEndedSession(buildEvidence()));
  await switchAccount(store, PARTNER);
  mockApi.onGet(SESSION_PATH).reply(200, buildEndedSession());

  await switchAccount(store, USER);

  expect(getAnswerField()).toHaveDisplayValue(STATEMENT);
});

test('a draft of version 1 opens for the signed-in account', async () => {
  const draft = {
    mode: 'text',
    text: STATEMENT,
    recording: null,
    solvedClaim: true,
    keepAudio: false,
    evidenceId: null,
  };
  const storedState = {
    activeSessionId: 'null',
    celebratedSessionId: 'null',
    evidenceDrafts: JSON.stringify({ [SESSION_ID]: draft }),
    _persist: '{"version":1}',
  };
  await AsyncStorage.setItem('persist:missions', JSON.stringify(storedState));

  await renderSession();

  expect(getAnswerField()).toHaveDisplayValue(STATEMENT);
});

test('a double tap on Block does not confirm it', async () => {
  await renderSession();

  await openSafetyPage(/^Block,/);
  await pressButtonImmediately('Block partner');

  expect(mockApi.history.post).toHaveLength(0);
});

test('Back is disabled while a block is in flight', async () => {
  mockApi.onPost().reply(createSlowReply(204, ''));
  await renderSession();
  await openSafetyPage(/^Block,/);

  await pressButton('Block partner');

  expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
});
