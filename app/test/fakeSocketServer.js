const HEARTBEAT_INTERVAL_MS = 5000;
const ABNORMAL_CLOSE_CODE = 1006;

/**
 * Plays the server's side of the app's WebSocket, under fake timers. A reachable server accepts
 * each socket after 1 ms and then sends heartbeats. When the app is rendered, call `sendEvent`
 * and `closeSocket` inside `act`.
 */
export const socketServer = {
  isReachable: true,
  isSendingHeartbeats: true,
  /** How far the server's clock is ahead of the device's. */
  clockOffsetMs: 0,
  /** Every socket that the app has created, oldest first. */
  sockets: [],
  /** Every event that the app has sent, but `pong`. */
  receivedEvents: [],
  pongCount: 0,
  sendEvent: (event) => socketServer.sockets.at(-1).receiveEvent(event),
  closeSocket: (code = ABNORMAL_CLOSE_CODE) => socketServer.sockets.at(-1).closeFromServer(code),
};

class FakeWebSocket {
  isClosed = false;

  constructor(url, protocols) {
    Object.assign(this, { url, protocols });
    socketServer.sockets.push(this);
    this.timeoutId = setTimeout(() => {
      if (socketServer.isReachable) this.sendHeartbeat();
      else this.closeFromServer(ABNORMAL_CLOSE_CODE);
    }, 1);
  }

  sendHeartbeat() {
    if (!socketServer.isSendingHeartbeats) return;
    this.timeoutId = setTimeout(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    const serverTime = new Date(Date.now() + socketServer.clockOffsetMs).toISOString();
    this.receiveEvent({ type: 'ping', serverTime });
  }

  receiveEvent(event) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  closeFromServer(code) {
    this.close();
    this.onclose?.({ code });
  }

  send(text) {
    const event = JSON.parse(text);
    if (event.type === 'pong') socketServer.pongCount += 1;
    else socketServer.receivedEvents.push(event);
  }

  close() {
    this.isClosed = true;
    clearTimeout(this.timeoutId);
  }
}

export function installSocketServer() {
  global.WebSocket = FakeWebSocket;
  Object.assign(socketServer, {
    isReachable: true,
    isSendingHeartbeats: true,
    clockOffsetMs: 0,
    sockets: [],
    receivedEvents: [],
    pongCount: 0,
  });
}
