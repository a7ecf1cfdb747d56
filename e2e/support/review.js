const { apiUrl } = require('./environment');

const DAY_SECONDS = 24 * 60 * 60;

/** Saves `{front, back}` cards through the API, in order. */
async function saveCards({ callApi }, cards) {
  for (const card of cards) await callApi('POST', '/review', card);
}

/** Returns `advanceDays(count)`, which moves the server's clock and the page's clock together. */
function createCalendar(page, callApi) {
  let offsetSeconds = 0;
  return async function advanceDays(count) {
    offsetSeconds += count * DAY_SECONDS;
    await callApi('POST', '/dev/clock', { advanceSeconds: count * DAY_SECONDS });
    await page.clock.setSystemTime(Date.now() + offsetSeconds * 1000);
  };
}

/** Blocks every API and WebSocket request. Resolves to the function that allows them again. */
async function blockServer(page) {
  let isBlocked = true;
  await page.route(`${apiUrl}/**`, (route) =>
    isBlocked ? route.abort('internetdisconnected') : route.fallback(),
  );
  await page.routeWebSocket(/\/ws$/, (socket) =>
    isBlocked ? socket.close() : socket.connectToServer(),
  );
  return () => {
    isBlocked = false;
  };
}

/** Waits until the device has stored a complete copy of the saved items. */
function waitForReviewCache(page) {
  return page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.endsWith('/checkpoint')),
  );
}

/** Reveals the current card and grades it `gotIt` or `again`. */
async function gradeCard(page, t, grade) {
  await page.getByRole('button', { name: t('review:reveal') }).click();
  await page.getByRole('button', { name: `${t(`review:grades.${grade}`)},` }).click();
}

module.exports = { blockServer, createCalendar, gradeCard, saveCards, waitForReviewCache };
