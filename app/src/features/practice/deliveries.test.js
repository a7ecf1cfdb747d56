import { screen, testRouter } from 'expo-router/testing-library';

import { buildAttempt } from '../../../test/attemptFactories';
import { buildHome } from '../../../test/factories';
import { buildReviewItem, createFakeReviewServer } from '../../../test/fakeReviewServer';
import {
  ATTEMPT_PATH,
  advanceTime,
  recordAnswer,
  renderLoop,
  typeAnswer,
} from '../../../test/practiceActions';
import { flushUpdates, mockApi, restartApp } from '../../../test/renderApp';
import { gradeCard } from '../../../test/reviewActions';
import { pressButton } from '../../../test/userActions';

const RECORDED_PATH = `${ATTEMPT_PATH}/answers/recorded`;
const TYPED_PATH = `${ATTEMPT_PATH}/answers/typed`;
const MAX_BACKOFF_MS = 60_000;

async function queueRecording() {
  mockApi.onPost(RECORDED_PATH).networkError();
  const { services } = await renderLoop(buildAttempt('say'));
  await recordAnswer();
  await pressButton('Get feedback');
  return services;
}

async function answerRetriesWith(status, body) {
  mockApi.onPost(RECORDED_PATH).reply(status, body);
  await advanceTime(MAX_BACKOFF_MS);
}

test('an open loop shows the feedback when the connection returns', async () => {
  await queueRecording();

  await answerRetriesWith(200, buildAttempt('think'));

  expect(screen.getByLabelText('Step 2 of 4: Think')).toBeOnTheScreen();
});

test('an open loop shows a later refusal', async () => {
  await queueRecording();

  await answerRetriesWith(422, { code: 'no_speech' });

  expect(screen.getByText('We couldn’t hear you')).toBeOnTheScreen();
});

test('Home shows a recording that waits to be sent after a restart', async () => {
  await restartApp({ services: await queueRecording() });

  expect(screen.getByText('Recording waiting to be sent')).toBeOnTheScreen();
});

test('Home resumes the attempt of a queued answer instead of starting its situation', async () => {
  const { situation } = buildAttempt('say');
  const recommendation = { reason: 'unseen', situation, attemptId: null };
  const services = await queueRecording();
  mockApi.onGet('/home').reply(200, buildHome({ recommendation }));
  await restartApp({ services });

  await pressButton('Continue');

  expect(screen).toHavePathname('/practice/attempt-1');
});

test('Home omits the offline notice while an answer is queued', async () => {
  const services = await queueRecording();
  mockApi.onGet('/home').reply(200, buildHome());
  await restartApp({ services });
  mockApi.onGet('/home').networkError();

  testRouter.navigate('/settings');
  testRouter.navigate('/');
  await flushUpdates();

  expect(screen.getByText('Recording waiting to be sent')).toBeOnTheScreen();
  expect(screen.queryByText(/^Needs connection/)).toBeNull();
});

test('Home links to feedback that arrived in the background', async () => {
  await restartApp({ services: await queueRecording() });
  await answerRetriesWith(200, buildAttempt('think'));

  await pressButton(/^Your feedback is ready/);

  expect(screen).toHavePathname('/practice/attempt-1');
});

test('Home does not announce feedback that the loop has shown', async () => {
  const services = await queueRecording();
  await answerRetriesWith(200, buildAttempt('think'));

  await restartApp({ services });

  expect(screen.queryByText('Your feedback is ready')).toBeNull();
});

test('Home shows why a recording was refused', async () => {
  await restartApp({ services: await queueRecording() });

  await answerRetriesWith(422, { code: 'no_speech' });

  expect(screen.getByText('We couldn’t hear you. Move closer and try again.')).toBeOnTheScreen();
});

test('an answer that meets a server error stays queued and does not block a grade', async () => {
  const server = createFakeReviewServer([buildReviewItem(1)]);
  const { store } = await restartApp({ services: await queueRecording(), url: '/review' });
  await answerRetriesWith(503, { code: 'feedback_unavailable' });

  await gradeCard('Got it');

  expect(server.updates).toHaveLength(1);
  expect(store.getState().outbox.entries).toMatchObject([{ refusal: null }]);
});

test('an invalid token keeps the queued recording', async () => {
  const { recordingStore } = await queueRecording();

  await answerRetriesWith(401, { code: 'invalid_token' });

  const [[recordingId]] = recordingStore.add.mock.calls;
  expect(recordingStore.deleteAll).toHaveBeenLastCalledWith({ keptIds: [recordingId] });
});

test('"Change my answer" withdraws the queued answer', async () => {
  await queueRecording();

  await pressButton('Change my answer');
  await advanceTime(MAX_BACKOFF_MS);

  expect(mockApi.history.post).toHaveLength(1);
});

test('every try of a typed answer carries the time of the first', async () => {
  mockApi.onPost(TYPED_PATH).networkError();
  await renderLoop(buildAttempt('live'));
  await typeAnswer('A towel, please.');
  const expectedTime = new Date().toISOString();
  await pressButton('See my result');

  await advanceTime(MAX_BACKOFF_MS);
  await pressButton('Retry');

  const times = mockApi.history.post.map(({ data }) => JSON.parse(data).recordedAt);
  expect(times.length).toBeGreaterThan(2);
  expect(new Set(times)).toEqual(new Set([expectedTime]));
});
