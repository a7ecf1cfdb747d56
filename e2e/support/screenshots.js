const { apiUrl } = require('./environment');

/** Scrolls every vertical scroll view of `page` to its end. */
function scrollToEnd(page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
}

/** Applies `changes` to the JSON responses of the glob `apiPath`. */
function patchResponse(page, apiPath, changes) {
  return page.route(apiUrl + apiPath, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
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

module.exports = { abortRequests, holdRequest, patchResponse, scrollToEnd };
