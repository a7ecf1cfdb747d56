import { requestRecordingPermissionsAsync } from 'expo-audio';
import { fireEvent, screen } from 'expo-router/testing-library';
import * as Speech from 'expo-speech';

import { buildAttempt, buildLive } from '../../../test/attemptFactories';
import { listRerenders } from '../../../test/listRerenders';
import {
  ATTEMPT_PATH,
  ATTEMPT_URL,
  advanceTime,
  recordAnswer,
  renderLoop,
  startRecording,
  typeAnswer,
} from '../../../test/practiceActions';
import { flushUpdates, mockApi, restartApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const TYPED_PATH = `${ATTEMPT_PATH}/answers/typed`;
const RECORDED_PATH = `${ATTEMPT_PATH}/answers/recorded`;

const getSentIds = () => mockApi.history.post.map((request) => JSON.parse(request.data).id);

async function failFirstTypedAnswer() {
  mockApi.onPost(TYPED_PATH).networkError();
  await renderLoop(buildAttempt('say'));
  await typeAnswer('An apple');
  await pressButton('Get feedback');
}

test('the prompt plays slowly with its opening line', async () => {
  await renderLoop(buildAttempt('say'));

  await pressButton('Slowly');

  expect(Speech.speak).toHaveBeenLastCalledWith(
    'Buy some fruit.\nWhat would you like?',
    expect.objectContaining({ rate: 0.65 }),
  );
});

test('a running recording re-renders only the waveform, the timer and its ring', async () => {
  await renderLoop(buildAttempt('say'));
  await startRecording();

  const componentNames = await listRerenders(() => advanceTime(3000));

  expect(componentNames).toEqual(['Waveform', 'Text', 'ProgressRing']);
});

test('a recording has a time limit of 60 s', async () => {
  await renderLoop(buildAttempt('say'));

  await pressButton('Start recording');

  expect(screen.getByText('0:00 / 1:00')).toBeOnTheScreen();
});

test('a device without the voice explains how to add one', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValueOnce([{ language: 'ko-KR' }]);
  await renderLoop(buildAttempt('say'));

  await pressButton('Listen');

  expect(screen.getByText('No English voice yet')).toBeOnTheScreen();
});

test('"I’m stuck" appears only after a try', async () => {
  await renderLoop(buildAttempt('say'));
  expect(screen.queryByRole('button', { name: 'I’m stuck' })).toBeNull();

  await typeAnswer('I want');

  expect(screen.getByRole('button', { name: 'I’m stuck' })).toBeOnTheScreen();
});

test('"I’m stuck" opens Think without a score', async () => {
  const { think } = buildAttempt('think');
  mockApi
    .onPost(`${ATTEMPT_PATH}/stuck`)
    .reply(200, buildAttempt('think', { think: { ...think, answer: null } }));
  await renderLoop(buildAttempt('say'));
  await recordAnswer();

  await pressButton('I’m stuck');

  expect(screen.getByText('Two pears, please.')).toBeOnTheScreen();
  expect(screen.queryByText('Your score')).toBeNull();
});

test('a denied microphone offers the system settings', async () => {
  const openSystemSettings = jest.fn();
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await renderLoop(buildAttempt('say'), { openSystemSettings });

  await pressButton('Start recording');
  await pressButton('Open settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['blank', '  \n'],
  ['over the limit', 'a'.repeat(1001)],
])('text that is %s is kept and cannot be sent', async (_, text) => {
  await renderLoop(buildAttempt('say'));

  await typeAnswer(text);

  expect(screen.getByLabelText('Your answer').props.value).toBe(text);
  expect(screen.getByRole('button', { name: 'Get feedback' })).toBeDisabled();
});

test('the wait for feedback says what is happening', async () => {
  mockApi.onPost(RECORDED_PATH).reply(() => new Promise(() => {}));
  await renderLoop(buildAttempt('say'));
  await recordAnswer();

  await pressButton('Get feedback');

  expect(screen.getByText('Listening to your answer')).toBeOnTheScreen();
});

test('a double tap sends one answer', async () => {
  mockApi.onPost(TYPED_PATH).reply(200, buildAttempt('think'));
  await renderLoop(buildAttempt('say'));
  await typeAnswer('An apple');
  const button = screen.getByRole('button', { name: 'Get feedback' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(getSentIds()).toHaveLength(1);
});

test('a retry reuses the id of the answer', async () => {
  await failFirstTypedAnswer();

  await pressButton('Retry');

  const [firstId, secondId] = getSentIds();
  expect(secondId).toBe(firstId);
});

test('an answer changed after a failure gets a new id', async () => {
  await failFirstTypedAnswer();

  await pressButton('Change my answer');
  fireEvent.changeText(screen.getByLabelText('Your answer'), 'A pear');
  await pressButton('Get feedback');

  expect(new Set(getSentIds()).size).toBe(2);
});

test.each([
  [422, 'invalid_request', 'Change my answer'],
  [429, 'rate_limited', 'Retry'],
  [503, 'feedback_unavailable', 'Retry'],
])('after status %i with %s the first action is "%s"', async (status, code, expectedLabel) => {
  mockApi.onPost(RECORDED_PATH).reply(status, { code });
  await renderLoop(buildAttempt('say'));
  await recordAnswer();

  await pressButton('Get feedback');

  const [firstAction] = screen.getAllByRole('button', { name: /^(Retry|Change my answer)$/ });
  expect(firstAction).toHaveAccessibleName(expectedLabel);
});

test.each([
  [503, 'feedback_unavailable', 'Feedback unavailable — retry'],
  [422, 'no_speech', 'We couldn’t hear you'],
  [429, 'rate_limited', 'We couldn’t check that'],
])('status %i with %s shows "%s" and keeps the recording', async (status, code, title) => {
  mockApi.onPost(RECORDED_PATH).reply(status, { code });
  const { services } = await renderLoop(buildAttempt('say'));
  await recordAnswer();

  await pressButton('Get feedback');

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 1 of 4: Say')).toBeOnTheScreen();
  expect(services.recordingStore.delete).not.toHaveBeenCalled();
});

test('an attempt that moved on elsewhere opens at its current step', async () => {
  mockApi.onPost(TYPED_PATH).reply(409, { code: 'step_out_of_order' });
  await renderLoop(buildAttempt('say'));
  mockApi.onGet(ATTEMPT_PATH).reply(200, buildAttempt('live'));
  await typeAnswer('An apple');

  await pressButton('Get feedback');

  expect(screen.getByText('New situation')).toBeOnTheScreen();
});

test('recording again deletes the replaced recording', async () => {
  const { recordingStore } = (await renderLoop(buildAttempt('say'))).services;
  await recordAnswer();

  await recordAnswer('Record again');

  const [[firstId]] = recordingStore.add.mock.calls;
  expect(recordingStore.delete.mock.calls).toEqual([[firstId]]);
});

test('finishing the loop deletes its recording', async () => {
  mockApi.onPost(RECORDED_PATH).reply(200, buildAttempt('done'));
  const { recordingStore } = (await renderLoop(buildAttempt('live'))).services;
  await recordAnswer();

  await pressButton('See my result');

  expect(recordingStore.delete).toHaveBeenCalledWith(recordingStore.add.mock.calls[0][0]);
});

test('closing the loop while recording keeps the recording', async () => {
  await renderLoop(buildAttempt('say'));
  await pressButton('Start recording');

  await pressButton('Close');
  await pressButton('Keep practising');

  expect(screen.getByRole('button', { name: 'Play your recording' })).toBeOnTheScreen();
});

test('typed text survives a restart', async () => {
  const { services } = await renderLoop(buildAttempt('say'));
  await typeAnswer('I would like');

  await restartApp({ services, url: ATTEMPT_URL });

  expect(screen.getByLabelText('Your answer').props.value).toBe('I would like');
});

test.each([
  [204, ''],
  [404, { code: 'not_found' }],
])('a discard answered with %i deletes the recording and leaves the loop', async (status, body) => {
  mockApi.onDelete(ATTEMPT_PATH).reply(status, body);
  const { services } = await renderLoop(buildAttempt('say'));
  await recordAnswer();

  await pressButton('Close');
  await pressButton('Discard this loop');

  expect(services.recordingStore.delete).toHaveBeenCalledTimes(1);
  expect(screen).toHavePathname('/');
});

test('Rebuild hides the model answer while recording', async () => {
  await renderLoop(buildAttempt('think'));
  await pressButton('Say it again');
  await pressButton('Peek at a model answer');
  expect(screen.getByText('Two pears, please.')).toBeOnTheScreen();

  await pressButton('Start recording');

  expect(screen.queryByText('Two pears, please.')).toBeNull();
});

test('a possibly misheard Live offers another try', async () => {
  const live = buildLive({ misheardTranscript: 'A tower, please.' });
  mockApi.onPost(RECORDED_PATH).reply(200, buildAttempt('live', { live }));
  await renderLoop(buildAttempt('live'));
  await recordAnswer();

  await pressButton('See my result');

  expect(screen.getByText(/We heard “A tower, please.”/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
});
