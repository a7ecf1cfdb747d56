import * as Speech from 'expo-speech';

import { buildChat } from '../../../../test/chatFactories';
import { createFakeAudioRecorder } from '../../../../test/fakeAudioRecorder';
import { createRecorder } from '../../../shared/audio/recorder';
import { isFinished } from './conversationMachine';
import { createConversation } from './conversationService';
import { PACING, TURN_TIME_LIMIT_MS } from './pacing';

const NOISE_DB = -50;
const SPEECH_DB = -20;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const listSpokenTexts = () => Speech.speak.mock.calls.map(([text]) => text);

async function finishUtterance() {
  Speech.speak.mock.lastCall[1].onDone();
  await advanceTime();
}

/** Returns a conversation in which Kkachi is speaking the opening line. */
async function startConversation() {
  let metering = NOISE_DB;
  const fakeRecorder = createFakeAudioRecorder();
  const audioRecorder = {
    ...fakeRecorder,
    getStatus: () => ({ ...fakeRecorder.getStatus(), metering }),
  };
  const recordingStore = { add: jest.fn(), delete: jest.fn() };
  const recorder = createRecorder({
    audioRecorder,
    recordingStore,
    timeLimitMs: TURN_TIME_LIMIT_MS,
  });
  const realtime = { send: jest.fn(), subscribe: jest.fn(() => jest.fn()) };
  const requests = {
    startChat: async () => buildChat(),
    uploadRecording: jest.fn(async ({ id }) => buildChat([{ id, text: 'A latte.' }])),
  };
  const conversation = createConversation({
    chatId: 'chat-1',
    realtime,
    recorder,
    recordingStore,
    requests,
  });
  await conversation.loadChat();
  await advanceTime();
  const socket = realtime.subscribe.mock.lastCall[0];
  const listTurnEvents = () =>
    realtime.send.mock.calls.map(([event]) => event).filter(({ type }) => type === 'chat.turn');

  async function speakPhrase() {
    await advanceTime(500);
    metering = SPEECH_DB;
    await advanceTime(1000);
    metering = NOISE_DB;
  }

  async function receiveEvent(event) {
    socket.onEvent(event);
    await advanceTime();
  }

  return {
    audioRecorder,
    conversation,
    listTurnEvents,
    receiveEvent,
    recorder,
    recordingStore,
    requests,
    socket,
    speakPhrase,
  };
}

/** Returns a conversation in which the learner has spoken and the microphone is still open. */
async function startSpokenTurn() {
  const context = await startConversation();
  await finishUtterance();
  await context.speakPhrase();
  return context;
}

async function startTypedTurn() {
  const context = await startConversation();
  context.conversation.sendText('A latte.');
  Speech.speak.mockClear();
  const { turnId } = context.listTurnEvents()[0];
  const storeReply = (reply) =>
    context.receiveEvent({
      type: 'chat.state',
      chat: buildChat([{ id: turnId, text: 'A latte.' }, reply]),
    });
  return { ...context, storeReply, turnId };
}

beforeEach(() => {
  jest.useFakeTimers();
  Speech.speak.mockClear();
});

afterEach(() => jest.clearAllTimers());

test('Kkachi opens slowly for a beginner, and the microphone opens only afterwards', async () => {
  const { recorder } = await startConversation();
  const statusDuringSpeech = recorder.getStatus();

  await finishUtterance();

  expect(Speech.speak.mock.lastCall[1].rate).toBeLessThan(1);
  expect([statusDuringSpeech, recorder.getStatus()]).toEqual(['idle', 'recording']);
});

test('a tap interrupts Kkachi and opens the microphone', async () => {
  const { conversation, recorder } = await startConversation();

  conversation.pressMicrophone();
  await advanceTime();

  expect(Speech.stop).toHaveBeenCalled();
  expect(recorder.getStatus()).toBe('recording');
});

test('a long pause does not end the turn, and a tap does', async () => {
  const { conversation, listTurnEvents, recorder, recordingStore } = await startSpokenTurn();
  await advanceTime(20_000);
  const statusAfterPause = recorder.getStatus();

  conversation.pressMicrophone();
  await advanceTime();

  expect(statusAfterPause).toBe('recording');
  expect(listTurnEvents()).toHaveLength(1);
  expect(recordingStore.delete).toHaveBeenCalledTimes(1);
});

test('hands-free ends the turn at the silence limit and not before', async () => {
  const { conversation, listTurnEvents } = await startSpokenTurn();
  conversation.setOptions({ isHandsFree: true });

  await advanceTime(PACING.A1.silenceLimitMs - 300);
  const earlyEvents = listTurnEvents();
  await advanceTime(500);

  expect(earlyEvents).toEqual([]);
  expect(listTurnEvents()).toHaveLength(1);
});

test('silence sends nothing', async () => {
  const { conversation, requests } = await startConversation();
  await finishUtterance();
  await advanceTime(3000);

  conversation.pressMicrophone();
  await advanceTime();

  expect(requests.uploadRecording).not.toHaveBeenCalled();
  expect(conversation.getState().audioErrorCode).toBe('no_speech');
});

test.each([
  ['the background', ({ conversation }) => conversation.setOptions({ isForeground: false })],
  ['a phone call', ({ audioRecorder }) => audioRecorder.stop()],
])('%s stops the microphone and holds the recording', async (_, interrupt) => {
  const context = await startSpokenTurn();

  interrupt(context);
  await advanceTime(200);

  expect(context.recorder.getStatus()).toBe('idle');
  expect(context.requests.uploadRecording).not.toHaveBeenCalled();
  expect(context.conversation.getState().turn.isHeld).toBe(true);
});

test('a reply in the background is not spoken and opens no microphone', async () => {
  const { conversation, recorder, storeReply } = await startTypedTurn();
  conversation.setOptions({ isForeground: false });

  await storeReply('What size?');

  expect(listSpokenTexts()).toEqual([]);
  expect(recorder.getStatus()).toBe('idle');
});

test('speech starts at the first sentence, and each sentence is spoken once', async () => {
  const { receiveEvent, storeReply, turnId } = await startTypedTurn();

  await receiveEvent({ type: 'chat.sentence', turnId, text: 'One latte.' });
  const textsBeforeState = listSpokenTexts();
  await storeReply('One latte. What size?');
  await finishUtterance();

  expect(textsBeforeState).toEqual(['One latte.']);
  expect(listSpokenTexts()).toEqual(['One latte.', 'What size?']);
});

test('a reconnect sends an unanswered turn again under the same id', async () => {
  const { listTurnEvents, socket, turnId } = await startTypedTurn();

  socket.onClose();
  socket.onOpen();

  expect(listTurnEvents().map((event) => event.turnId)).toEqual([turnId, turnId]);
});

test('an upload that failed offline keeps its recording and is sent after the reconnect', async () => {
  const { conversation, listTurnEvents, recordingStore, requests, socket } =
    await startSpokenTurn();
  requests.uploadRecording.mockRejectedValueOnce({ kind: 'offline' });
  conversation.pressMicrophone();
  await advanceTime();
  const deletionCount = recordingStore.delete.mock.calls.length;

  socket.onOpen();
  await advanceTime();

  expect(deletionCount).toBe(0);
  expect(listTurnEvents()).toHaveLength(1);
});

test('the end waits for a recording that is being transcribed', async () => {
  const { conversation, receiveEvent, requests } = await startSpokenTurn();
  requests.uploadRecording.mockReturnValueOnce(new Promise(() => {}));
  conversation.pressMicrophone();
  await advanceTime();

  await receiveEvent({ type: 'chat.ended', chatId: 'chat-1' });

  expect(isFinished(conversation.getState())).toBe(false);
});

test('a voice that was missing for the opening line speaks the next reply', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValueOnce([]);
  const { storeReply } = await startTypedTurn();
  await advanceTime();

  await storeReply('What size?');

  expect(listSpokenTexts()).toEqual(['What size?']);
});
