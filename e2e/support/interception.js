const { apiUrl } = require('./environment');

/**
 * Merges `changes` into the server's JSON responses for `apiPath`. `changes` is an object, or a
 * function of the response's body. A later call for the same path takes precedence.
 */
function patchResponses(page, apiPath, changes) {
  return page.route(apiUrl + apiPath, async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    const fields = typeof changes === 'function' ? changes(body) : changes;
    await route.fulfill({ response, json: { ...body, ...fields } });
  });
}

/** Fails requests to the glob `apiPath` as a lost connection does. */
function abortRequests(page, apiPath) {
  return page.route(apiUrl + apiPath, (route) => route.abort('internetdisconnected'));
}

/** Resolves to the route of the next request to the glob `apiPath`, which the caller must handle. */
function holdRequest(page, apiPath) {
  return new Promise((resolve) => {
    page.route(apiUrl + apiPath, resolve, { times: 1 });
  });
}

/** Proxies the WebSockets that `page` opens after its next navigation. */
async function interceptSocket(page) {
  const droppedEventTypes = new Set();
  let isReachable = true;
  let pageSocket;

  await page.routeWebSocket('**/ws', (socket) => {
    pageSocket = socket;
    if (!isReachable) return socket.close();
    const serverSocket = socket.connectToServer();
    socket.onMessage((message) => {
      if (!droppedEventTypes.has(JSON.parse(message).type)) serverSocket.send(message);
    });
  });

  return {
    /** Delivers `event` to the app as if the server had sent it. */
    sendEvent: (event) => pageSocket.send(JSON.stringify(event)),
    /** The app's events of `type` no longer reach the server. */
    dropEvents: (type) => droppedEventTypes.add(type),
    /** Closes the socket, and every new one until `allowConnections`. */
    refuseConnections() {
      isReachable = false;
      return pageSocket.close();
    },
    allowConnections() {
      isReachable = true;
    },
  };
}

/** Makes the page's microphone requests reject with the DOMException `errorName`. */
function failMicrophone(page, errorName) {
  return page.evaluate((name) => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', name));
  }, errorName);
}

module.exports = { abortRequests, failMicrophone, holdRequest, interceptSocket, patchResponses };
