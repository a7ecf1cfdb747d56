import { socketServer } from '../../../test/fakeSocketServer';
import {
  MAX_RETRY_DELAY_MS,
  SESSION_REVOKED_CODE,
  SILENCE_TIMEOUT_MS,
  createRealtimeClient,
} from './realtimeClient';

function connectClient({ token = 'token' } = {}) {
  const owner = { onRevoked: jest.fn(), onHandshakeFailure: jest.fn() };
  const subscriber = { onEvent: jest.fn(), onOpen: jest.fn(), onClose: jest.fn() };
  const client = createRealtimeClient({ url: 'ws://api.test/ws', token, ...owner });
  const unsubscribe = client.subscribe(subscriber);
  jest.advanceTimersByTime(1);
  return { client, unsubscribe, ...owner, ...subscriber };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('sends the token as a subprotocol and not in the URL', () => {
  connectClient();

  expect(socketServer.sockets).toMatchObject([
    { url: 'ws://api.test/ws', protocols: ['bearer', 'token'] },
  ]);
});

test('does not connect without a token', () => {
  connectClient({ token: null });

  expect(socketServer.sockets).toEqual([]);
});

test('answers each ping and passes on the other events', () => {
  const { onEvent } = connectClient();

  jest.advanceTimersByTime(10_000);
  socketServer.sendEvent({ type: 'replaced' });

  expect(socketServer.pongCount).toBe(3);
  expect(onEvent.mock.calls).toEqual([[{ type: 'replaced' }]]);
});

test('subscribers share one socket, which closes with the last of them', () => {
  const { client, unsubscribe } = connectClient();
  const onOpen = jest.fn();
  const unsubscribeSecond = client.subscribe({ onEvent: jest.fn(), onOpen });

  unsubscribe();
  expect(socketServer.sockets).toMatchObject([{ isClosed: false }]);
  unsubscribeSecond();
  jest.advanceTimersByTime(60_000);

  expect(onOpen).toHaveBeenCalledTimes(1);
  expect(socketServer.sockets).toMatchObject([{ isClosed: true }]);
});

test('drops an event while disconnected and sends again after the reconnect', () => {
  const { client, onOpen } = connectClient();

  socketServer.closeSocket();
  expect(client.send({ type: 'queue' })).toBe(false);
  jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
  expect(client.send({ type: 'resume' })).toBe(true);

  expect(onOpen).toHaveBeenCalledTimes(2);
  expect(socketServer.receivedEvents).toEqual([{ type: 'resume' }]);
});

test('replaces a socket that has gone silent', () => {
  const { onClose } = connectClient();

  socketServer.isSendingHeartbeats = false;
  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS + 250);

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(socketServer.sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('backs off to between 2 and 4 s while the server is unreachable', () => {
  socketServer.isReachable = false;
  const { onHandshakeFailure } = connectClient();
  jest.advanceTimersByTime(10_000);
  onHandshakeFailure.mockClear();

  jest.advanceTimersByTime(41_000);

  expect(onHandshakeFailure.mock.calls.length).toBeGreaterThanOrEqual(10);
  expect(onHandshakeFailure.mock.calls.length).toBeLessThanOrEqual(21);
});

test('retryNow skips the retry delay', () => {
  const { client } = connectClient();
  socketServer.closeSocket();

  client.retryNow();

  expect(socketServer.sockets).toHaveLength(2);
});

test('stops after the session is revoked', () => {
  const { onRevoked } = connectClient();

  socketServer.closeSocket(SESSION_REVOKED_CODE);
  jest.advanceTimersByTime(60_000);

  expect(onRevoked).toHaveBeenCalledTimes(1);
  expect(socketServer.sockets).toHaveLength(1);
});

test('follows the server’s clock when the device’s is wrong', () => {
  socketServer.clockOffsetMs = 3_600_000;

  const { client } = connectClient();

  expect(client.getServerTime()).toBe(Date.now() + 3_600_000);
});
