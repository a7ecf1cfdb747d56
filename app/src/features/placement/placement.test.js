import { requestRecordingPermissionsAsync } from 'expo-audio';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import * as Speech from 'expo-speech';

import { buildHome, buildUser } from '../../../test/factories';
import { mockHardwareBack } from '../../../test/hardwareBack';
import { recordAnswer, startRecording } from '../../../test/practiceActions';
import { flushUpdates, mockApi, renderApp, restartApp } from '../../../test/renderApp';
import { pressButton, pressButtonImmediately } from '../../../test/userActions';
import { api } from '../../shared/api';
import { openPlacement } from './openPlacement';

const ANSWERS_PATH = '/placement/checks/check-1/answers';
const QUESTION = { text: 'Where?', options: ['Café', 'Library', 'Park', 'Home'] };
const RESULT = {
  lang: 'ko',
  overallLevel: 'B1',
  skillLevels: { listening: 'B2', reading: 'C1', writing: 'A2', speaking: 'A1' },
};

function buildPlacement(fields) {
  return { lang: 'ko', itemCount: 8, checkId: null, item: null, result: null, ...fields };
}

function buildCheck(skill, itemFields) {
  const item = { id: `${skill}-1`, number: 3, skill, text: 'Item text', questions: [QUESTION] };
  return buildPlacement({ checkId: 'check-1', item: { ...item, ...itemFields } });
}

function renderPlacement(placement, user = buildUser({ level: null })) {
  mockApi.onGet('/placement').reply(200, placement);
  mockApi.onGet('/home').reply(200, buildHome());
  return renderApp({ user });
}

async function openItem(skill, itemFields) {
  const app = await renderPlacement(buildCheck(skill, itemFields));
  app.services.recordingStore.getUploadPart.mockResolvedValue('audio');
  await pressButton(/^Continue the check/);
  return app;
}

const getLastBody = () => JSON.parse(mockApi.history.post.at(-1).data);

test('skipping the check opens Home', async () => {
  mockApi.onPost('/placement/skip').reply(200, { lang: 'ko', overallLevel: 'A1' });
  await renderPlacement(buildPlacement());

  await pressButton('Skip and start at A1');

  expect(screen).toHavePathname('/');
});

test('a double tap on the button that opened the introduction does not skip the check', async () => {
  await renderPlacement(buildPlacement());

  await pressButtonImmediately('Skip and start at A1');

  expect(mockApi.history.post).toHaveLength(0);
});

test('a retake offers to keep the level in place of skipping to A1', async () => {
  await renderPlacement(buildPlacement({ result: RESULT }), buildUser({ level: 'B1' }));
  act(openPlacement);
  await flushUpdates();

  await pressButton('Stay at B1');

  expect(screen).toHavePathname('/');
  expect(mockApi.history.post).toHaveLength(0);
});

test('choosing a language without a level offers the check', async () => {
  mockApi.onPatch('/me').reply(200, buildUser({ targetLang: 'en', level: null }));
  const { store } = await renderPlacement(buildPlacement({ lang: 'en' }), buildUser());

  store.dispatch(api.endpoints.updateProfile.initiate({ targetLang: 'en' }));
  await flushUpdates();
  await flushUpdates();

  expect(screen.getByText('English level check')).toBeOnTheScreen();
});

test('without a level, Back returns to the choice of language', async () => {
  await renderPlacement(buildPlacement());

  await pressButton('Back');

  expect(screen.getByRole('radio', { name: /^Korean/ })).toBeChecked();
});

test('a listening item is spoken, can be replayed and is not shown', async () => {
  Speech.speak.mockImplementationOnce((_, { onDone }) => onDone());
  await openItem('listening');

  await pressButton('Play');

  expect(Speech.speak).toHaveBeenCalledWith('Item text', expect.anything());
  expect(screen.getByRole('button', { name: 'Play again' })).toBeOnTheScreen();
  expect(screen.queryByText('Item text')).toBeNull();
});

test('without a voice, a listening item can be read', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValueOnce([{ language: 'en-US' }]);
  await openItem('listening');

  await pressButton('Read it instead');

  expect(screen.getByText('Item text')).toBeOnTheScreen();
});

test('the choices of a two-part item are sent together', async () => {
  mockApi.onPost(`${ANSWERS_PATH}/chosen`).reply(200, buildCheck('writing'));
  await openItem('reading', { questions: [QUESTION, { ...QUESTION, text: 'Why?' }] });

  fireEvent.press(screen.getByRole('radio', { name: 'Park' }));
  await pressButton('Continue');
  await pressButton('I don’t know');

  expect(getLastBody()).toEqual({ itemId: 'reading-1', choices: [2, null] });
  expect(screen.getByLabelText('Your answer')).toBeOnTheScreen();
});

test('a double tap on "I don’t know" skips one question', async () => {
  await openItem('reading', { questions: [QUESTION, { ...QUESTION, text: 'Why?' }] });

  await pressButton('I don’t know');
  await pressButtonImmediately('I don’t know');

  expect(mockApi.history.post).toHaveLength(0);
});

test('a double tap on "I don’t know" does not skip the next item', async () => {
  mockApi.onPost(`${ANSWERS_PATH}/chosen`).reply(200, buildCheck('writing'));
  await openItem('reading');

  await pressButton('I don’t know');
  await pressButtonImmediately('I don’t know');

  expect(mockApi.history.post).toHaveLength(1);
});

test('a failed scoring keeps the text and offers a retry', async () => {
  mockApi.onPost(`${ANSWERS_PATH}/written`).reply(503, { code: 'feedback_unavailable' });
  await openItem('writing');
  fireEvent.changeText(screen.getByLabelText('Your answer'), 'My trip');

  await pressButton('Send answer');
  await pressButton('Try again');

  expect(screen.getByText(/^We couldn’t score that/)).toBeOnTheScreen();
  expect(mockApi.history.post).toHaveLength(2);
  expect(getLastBody()).toEqual({ itemId: 'writing-1', text: 'My trip' });
});

test('unsent text survives a restart', async () => {
  const app = await openItem('writing');
  fireEvent.changeText(screen.getByLabelText('Your answer'), 'My trip');

  await restartApp(app);
  await pressButton(/^Continue the check/);

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('My trip');
});

test('an item that another device answered gives way to the current one', async () => {
  mockApi.onPost(`${ANSWERS_PATH}/chosen`).reply(409, { code: 'step_out_of_order' });
  await openItem('reading');
  mockApi.onGet('/placement').reply(200, buildCheck('writing'));

  await pressButton('I don’t know');

  expect(screen.getByLabelText('Your answer')).toBeOnTheScreen();
});

test('the last recording is deleted and the result stays until it is dismissed', async () => {
  mockApi.onPost(`${ANSWERS_PATH}/spoken`).reply(200, buildPlacement({ result: RESULT }));
  const { services } = await openItem('speaking');
  await recordAnswer();

  await pressButton('Send answer');

  expect(services.recordingStore.delete).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('progressbar', { name: 'Reading: C1' })).toBeOnTheScreen();
  await pressButton('Start practising');
  expect(screen.getByText(/· B1$/)).toBeOnTheScreen();
});

test('a recording has a time limit of 30 s', async () => {
  await openItem('speaking');

  await pressButton('Start recording');

  expect(screen.getByText('0:00 / 0:30')).toBeOnTheScreen();
});

test('a silent recording brings the recorder back', async () => {
  mockApi.onPost(`${ANSWERS_PATH}/spoken`).reply(422, { code: 'no_speech' });
  await openItem('speaking');
  await recordAnswer();

  await pressButton('Send answer');

  expect(screen.getByText(/^We couldn’t hear you/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
});

test('a denied microphone offers the settings and skipping', async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openItem('speaking');

  await pressButton('Start recording');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Skip speaking' })).toBeOnTheScreen();
});

test('Android’s back button returns from an item to the introduction', async () => {
  const pressHardwareBack = mockHardwareBack();
  await openItem('reading');

  pressHardwareBack();

  expect(screen.getByRole('button', { name: /^Continue the check/ })).toBeOnTheScreen();
});

test('closing during a recording asks first and keeps the recording', async () => {
  await openItem('speaking');
  await startRecording();

  await pressButton('Close');
  await pressButton('Save and leave');
  await pressButton(/^Continue the check/);

  expect(screen.getByRole('button', { name: 'Send answer' })).toBeOnTheScreen();
});

test('Android’s back button during a recording asks first', async () => {
  const pressHardwareBack = mockHardwareBack();
  await openItem('speaking');
  await startRecording();

  pressHardwareBack();
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Save and leave' })).toBeOnTheScreen();
});
