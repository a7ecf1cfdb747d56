export const SESSION_REVOKED_CODE = 4401;
// The server sends `ping` every 5 s, so this is two missed heartbeats. It also limits a handshake.
export const SILENCE_TIMEOUT_MS = 12_000;
const MIN_RETRY_DELAY_MS = 250;
// Allows several attempts within the server's 30 s reconnect window.
export const MAX_RETRY_DELAY_MS = 4000;

/**
 * @typedef {import('../api/generated/schema').components['schemas']} Schemas
 *
 * @typedef {object} Subscriber
 * @property {(event: Schemas['ServerEvent']) => void} onEvent Every event but `ping`.
 * @property {() => void} [onOpen] Runs for each new socket, and at once if one is open. Events
 *   may have been lost before it, so this is where a subscriber resumes.
 * @property {() => void} [onClose] Runs for each lost socket and each failed attempt.
 */

/** The jitter keeps the clients of a restarted server from reconnecting together. */
function getRetryDelay(failureCount) {
  const maxDelay = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
  return (maxDelay * (1 + Math.random())) / 2;
}

/**
 * The app's one WebSocket. It is connected, or reconnecting, while it has a subscriber.
 *
 * @param {object} options
 * @param {string} options.url
 * @param {string | null} options.token Without one, the client never connects.
 * @param {() => void} options.onRevoked The server closed the socket because `token` was revoked.
 * @param {() => void} options.onHandshakeFailure A refused token and an unreachable server look
 *   the same to a WebSocket, so the owner checks `token` over HTTP.
 */
export function createRealtimeClient({ url, token, onRevoked, onHandshakeFailure }) {
  const subscribers = new Set();
  let socket = null;
  let isOpen = false;
  let failureCount = 0;
  let clockOffsetMs = 0;
  // The silence timeout while there is a socket, and the retry delay while there is none.
  let timeoutId = null;

  function setTimer(callback, delayMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  }

  function notifySubscribers(handlerName, event) {
    [...subscribers].forEach((subscriber) => subscriber[handlerName]?.(event));
  }

  function closeSocket() {
    clearTimeout(timeoutId);
    isOpen = false;
    if (!socket) return;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
  }

  function openSocket() {
    if (!token) return;
    // A browser cannot set the Authorization header; subprotocols work on every platform.
    socket = new WebSocket(url, ['bearer', token]);
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    setTimer(scheduleRetry, SILENCE_TIMEOUT_MS);
  }

  function scheduleRetry() {
    closeSocket();
    setTimer(openSocket, getRetryDelay(failureCount));
    failureCount += 1;
    notifySubscribers('onClose');
  }

  function handleClose({ code }) {
    if (code === SESSION_REVOKED_CODE) {
      closeSocket();
      onRevoked();
      return;
    }
    if (!isOpen) onHandshakeFailure();
    scheduleRetry();
  }

  function handleMessage({ data }) {
    const event = JSON.parse(data);
    setTimer(scheduleRetry, SILENCE_TIMEOUT_MS);
    if (event.serverTime) clockOffsetMs = Date.parse(event.serverTime) - Date.now();
    if (event.type !== 'ping') {
      notifySubscribers('onEvent', event);
      return;
    }
    socket.send(JSON.stringify({ type: 'pong' }));
    if (isOpen) {
      // Only a socket that outlasts one heartbeat resets the backoff.
      failureCount = 0;
      return;
    }
    isOpen = true;
    notifySubscribers('onOpen');
  }

  return {
    /**
     * @param {Subscriber} subscriber
     * @returns {() => void} Unsubscribes. The socket closes with its last subscriber.
     */
    subscribe(subscriber) {
      subscribers.add(subscriber);
      if (subscribers.size === 1) openSocket();
      else if (isOpen) subscriber.onOpen?.();
      return () => {
        subscribers.delete(subscriber);
        if (subscribers.size > 0) return;
        closeSocket();
        failureCount = 0;
      };
    },
    /**
     * Returns false, and drops `event`, when no socket is open.
     *
     * @param {Schemas['ClientEvent']} event
     */
    send(event) {
      if (isOpen) socket.send(JSON.stringify(event));
      return isOpen;
    },
    /** Skips the rest of a retry delay. */
    retryNow() {
      if (subscribers.size > 0 && !socket) openSocket();
    },
    /** Replaces the socket, which does not survive a change of network. */
    reconnect() {
      if (subscribers.size === 0) return;
      failureCount = 0;
      scheduleRetry();
    },
    /** Returns the server's time in epoch milliseconds, for comparison with its deadlines. */
    getServerTime: () => Date.now() + clockOffsetMs,
  };
}
