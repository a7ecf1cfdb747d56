const { storeSession } = require('./accounts');
const { expect, test: baseTest } = require('./fixtures');
const { scrollToElement } = require('./layout');

const MISSION_ID = 'en-a1-hotel';
const MISSION_DURATION_SECONDS = 480;
const MATCHING_TIMEOUT_SECONDS = 120;
const SOLVING_STATEMENT = 'We chose Park Lodge because the desk is open late and it is cheap.';

/** Runs in the page. Keeps every RTCPeerConnection in `window.peerConnections`. */
function trackPeerConnections() {
  window.peerConnections = [];
  window.RTCPeerConnection = class extends window.RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      window.peerConnections.push(this);
    }
  };
}

/** Drives the mission screens of one learner. */
async function createMissionDriver(page, learner, t) {
  await page.addInitScript(trackPeerConnections);
  await storeSession(page, learner);
  const getButton = (key) => page.getByRole('button', { name: t(key), exact: true });
  const getHeading = (key) => page.getByRole('heading', { name: t(key), exact: true });

  return {
    ...learner,
    page,
    getButton,
    getHeading,
    getText: (key) => page.getByText(t(key), { exact: true }),
    pressButton: (key) => getButton(key).click(),
    scrollToHeading: (key) => scrollToElement(getHeading(key)),
    /** `hidden` puts the app in the background. */
    setVisibility: (visibilityState) =>
      page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, visibilityState),
    /** A row's accessible name continues with its subtitle. */
    pressRow: (key) => page.getByRole('button', { name: `${t(key)}, ` }).click(),
    selectOption: (key) => page.getByRole('radio', { name: t(key) }).click(),
    async openQueue() {
      await learner.callApi('PUT', '/missions/ground-rules');
      await page.goto(`/mission/call?missionId=${MISSION_ID}`);
    },
    waitUntilQueued: () =>
      expect(page.getByText(t('missions:matching.microphoneReady'))).toBeVisible(),
    waitUntilConnected: () =>
      expect(page.getByText(t('missions:call.status.connected'), { exact: true })).toBeVisible({
        timeout: 25_000,
      }),
    async getLatestSession() {
      const { items } = await learner.callApi('GET', '/missions/sessions');
      return learner.callApi('GET', `/missions/sessions/${items[0].id}`);
    },
    /** Makes the peer connection report `connectionState`, or its real state again for null. */
    overrideConnectionState: (connectionState) =>
      page.evaluate((value) => {
        const connection = window.peerConnections.at(-1);
        if (value)
          Object.defineProperty(connection, 'connectionState', { value, configurable: true });
        else delete connection.connectionState;
        connection.dispatchEvent(new Event('connectionstatechange'));
      }, connectionState),
    /** Resolves to the entries of the current peer connection's statistics. */
    getStats: () =>
      page.evaluate(async () => [...(await window.peerConnections.at(-1).getStats()).values()]),
  };
}

/** Adds `learner` in `page`, and `partner` in a second browser context. */
const test = baseTest.extend({
  permissions: [['microphone'], { option: true }],

  learner: async ({ createLearner, page, t }, use) =>
    use(await createMissionDriver(page, await createLearner(), t)),

  partner: async ({ browser, createLearner, t }, use) => {
    const context = await browser.newContext({ permissions: ['microphone'] });
    const page = await context.newPage();
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await use(await createMissionDriver(page, await createLearner(), t));
    await context.close();
    expect(pageErrors).toEqual([]);
  },

  advanceClock: ({ callApi }, use) =>
    use((advanceSeconds) => callApi('POST', '/dev/clock', { advanceSeconds })),
});

async function startCall(...learners) {
  await Promise.all(learners.map((learner) => learner.openQueue()));
  await Promise.all(learners.map((learner) => learner.waitUntilConnected()));
}

module.exports = {
  MATCHING_TIMEOUT_SECONDS,
  MISSION_DURATION_SECONDS,
  SOLVING_STATEMENT,
  startCall,
  test,
};
