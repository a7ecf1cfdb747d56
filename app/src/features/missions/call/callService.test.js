import { requestRecordingPermissionsAsync } from 'expo-audio';

import { buildSdp, createFakeCallDevice } from '../../../../test/fakeCallDevice';
import { socketServer } from '../../../../test/fakeSocketServer';
import {
  SESSION_ID,
  buildLiveEvent,
  buildMatchedEvent,
  buildPartnerStatusEvent,
  buildQueuedEvent,
  getTimeAfter,
} from '../../../../test/missionFactories';
import { createRealtimeClient } from '../../../shared/realtime/realtimeClient';
import { OFFER_INTERVAL_MS, createCall } from './callService';

const advanceTime = (durationMs = 1) => jest.advanceTimersByTimeAsync(durationMs);
const listSentDescriptions = () =>
  socketServer.receivedEvents.flatMap((event) => event.description ?? []);

async function sendServerEvent(event) {
  socketServer.sendEvent(event);
  await advanceTime();
}

function sendDescription(type, fingerprint = 'partner') {
  const description = { type, sdp: buildSdp(fingerprint) };
  return sendServerEvent({ type: 'signal', sessionId: SESSION_ID, description });
}

async function startCall(request = {}) {
  const callDevice = createFakeCallDevice();
  const realtime = createRealtimeClient({ url: '', token: 'token', onHandshakeFailure() {} });
  const call = createCall({ realtime, callDevice, request });
  await call.start();
  await advanceTime();
  return { call, callDevice, connections: callDevice.connections };
}

async function startLiveCall({ isOfferer = true } = {}) {
  const context = await startCall();
  await sendServerEvent(buildMatchedEvent({ isOfferer }));
  await sendDescription(isOfferer ? 'answer' : 'offer');
  context.connections[0].setConnectionState('connected');
  await sendServerEvent(buildLiveEvent());
  socketServer.receivedEvents = [];
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('does not queue when the microphone is denied', async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });

  const { call } = await startCall();

  expect(call.getState().stopReason).toBe('microphoneDenied');
  expect(socketServer.sockets).toEqual([]);
});

test('releases a microphone that opens after the search was cancelled', async () => {
  const callDevice = createFakeCallDevice();
  const call = createCall({ realtime: createRealtimeClient({}), callDevice, request: {} });

  const startPromise = call.start();
  call.leave();
  await startPromise;

  expect(callDevice.closeMicrophone).toHaveBeenCalledTimes(1);
});

test('resumes a search on a new socket, and does not queue again', async () => {
  await startCall({ missionId: 'en-a1-hotel' });
  await sendServerEvent(buildQueuedEvent());

  socketServer.closeSocket();
  await advanceTime(1000);

  expect(socketServer.receivedEvents).toEqual([
    { type: 'queue', missionId: 'en-a1-hotel' },
    { type: 'resume', sessionId: null },
  ]);
});

test('leaves the search of the socket that replaced it in the queue', async () => {
  await startCall();
  await sendServerEvent(buildQueuedEvent());

  await sendServerEvent({ type: 'replaced' });

  expect(socketServer.receivedEvents).toEqual([{ type: 'queue' }]);
});

test('repeats an unanswered offer unchanged', async () => {
  const { connections } = await startCall();
  await sendServerEvent(buildMatchedEvent());

  await advanceTime(OFFER_INTERVAL_MS);

  expect(listSentDescriptions()).toHaveLength(2);
  expect(connections[0].createOffer).toHaveBeenCalledTimes(1);
});

test('reports lost audio and restarts ICE', async () => {
  const { connections } = await startLiveCall();

  connections[0].setConnectionState('disconnected');
  await advanceTime();

  expect(connections[0].createOffer).toHaveBeenLastCalledWith({ iceRestart: true });
  expect(socketServer.receivedEvents).toMatchObject([
    { type: 'media', isConnected: false },
    { type: 'signal', description: { type: 'offer' } },
  ]);
});

test('the answering side never offers', async () => {
  const { connections } = await startLiveCall({ isOfferer: false });

  connections[0].setConnectionState('failed');
  await advanceTime(2 * OFFER_INTERVAL_MS);

  expect(listSentDescriptions()).toEqual([]);
});

test('keeps the audio through a lost socket', async () => {
  const { connections } = await startLiveCall();

  socketServer.closeSocket();
  await advanceTime(1000);
  await sendServerEvent(buildMatchedEvent());

  expect(connections).toHaveLength(1);
  expect(socketServer.receivedEvents).toEqual([
    { type: 'resume', sessionId: SESSION_ID },
    { type: 'media', sessionId: SESSION_ID, isConnected: true },
    { type: 'finish', sessionId: SESSION_ID, isReady: false },
  ]);
});

test('answers a restarted partner on a new connection', async () => {
  const { connections } = await startLiveCall({ isOfferer: false });

  await sendDescription('offer', 'restarted-partner');

  expect(connections[0].close).toHaveBeenCalled();
  expect(listSentDescriptions()).toEqual([connections[1].localDescription]);
});

test('offers to a restarted partner on a new connection', async () => {
  const { connections } = await startLiveCall();
  await sendServerEvent(buildPartnerStatusEvent({ reconnectDeadline: getTimeAfter(30) }));

  await sendDescription('answer', 'restarted-partner');

  expect(connections[0].close).toHaveBeenCalled();
  expect(listSentDescriptions().at(-1)).toEqual(connections[1].localDescription);
});

test('shows who speaks, and clears it after a pause', async () => {
  const { call, connections } = await startLiveCall();

  connections[0].stats.set('partner', { type: 'inbound-rtp', audioLevel: 0.2 });
  await advanceTime(250);
  expect(call.getState().speaking).toEqual({ isLearner: false, isPartner: true });
  connections[0].stats.clear();
  await advanceTime(1000);

  expect(call.getState().speaking).toEqual({ isLearner: false, isPartner: false });
});

test.each([
  ['the learner leaves', ({ call }) => call.leave()],
  [
    'the partner leaves',
    () => sendServerEvent({ type: 'partnerLeft', sessionId: SESSION_ID, reason: 'partnerLeft' }),
  ],
  [
    'the server stays unreachable',
    () => {
      socketServer.isReachable = false;
      socketServer.closeSocket();
      return advanceTime(35_000);
    },
  ],
])('releases everything when %s', async (_, endCall) => {
  const context = await startLiveCall();

  await endCall(context);

  expect(context.connections[0].close).toHaveBeenCalledTimes(1);
  expect(context.callDevice.closeMicrophone).toHaveBeenCalledTimes(1);
  expect(context.callDevice.stopPlayback).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('restores the selected route whenever the audio connects', async () => {
  const { call, callDevice, connections } = await startLiveCall();
  call.setSpeakerOn(false);

  connections[0].setConnectionState('disconnected');
  connections[0].setConnectionState('connected');

  expect(callDevice.setSpeakerOn.mock.calls).toEqual([[true], [false], [false]]);
});
