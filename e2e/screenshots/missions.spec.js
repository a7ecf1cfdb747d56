const { apiUrl } = require('../support/environment');
const { expect } = require('../support/fixtures');
const { failMicrophone, interceptSocket, patchResponses } = require('../support/interception');
const { SITUATION_IDS, advanceToLive } = require('../support/loop');
const { MATCHING_TIMEOUT_SECONDS, test: missionTest } = require('../support/missions');

const NEXT_WEEK = new Date(Date.now() + 7 * 24 * 3600 * 1000).toISOString();
const RESTRICTED_LOBBIES = {
  englishOnly: { unavailableReason: 'missions_english_only' },
  suspended: { unavailableReason: 'account_suspended', suspension: { until: NEXT_WEEK } },
  banned: { unavailableReason: 'account_suspended', suspension: { until: null } },
  quota: ({ quota }) => ({
    unavailableReason: 'mission_quota_exceeded',
    quota: { ...quota, remaining: 0 },
  }),
};
const RECENT_SESSIONS = [
  { evidenceStatus: null },
  { evidenceStatus: 'evaluated', evalScore: 85 },
  { evidenceStatus: 'pending' },
  { state: 'aborted', endReason: 'partnerLeft' },
];

const getHotelMission = (page) => page.getByRole('button', { name: /^Choose a hotel/ });

async function openLobby(learner) {
  await learner.callApi('PUT', '/missions/ground-rules');
  await learner.page.goto('/missions');
}

async function joinQueue(learner, buttonKey) {
  await learner.pressButton(buttonKey);
  await learner.waitUntilQueued();
}

const test = missionTest.extend({
  /** `captureHeading(name, key)` captures once the heading `missions:KEY.title` is visible. */
  captureHeading: ({ capture, learner }, use) =>
    use(async (name, key) => {
      await expect(learner.getHeading(`missions:${key}.title`)).toBeVisible();
      await capture(name);
    }),
});

test('lobby', async ({ capture, captureRequestStates, learner, page }) => {
  await captureRequestStates('lobby', '/missions', () => page.goto('/missions'));
  await learner.pressButton('retry');
  await expect(learner.getButton('missions:lobby.findPartner')).toBeVisible();
  await capture('lobby');
  await learner.scrollToHeading('missions:lobby.otherMissions');
  await capture('lobby-end');
  await getHotelMission(page).click();
  await capture('mission-sheet');
});

test('restrictions', async ({ capture, captureHeading, learner, page }) => {
  for (const [name, changes] of Object.entries(RESTRICTED_LOBBIES)) {
    await patchResponses(page, '/missions', changes);
    await page.goto('/missions');
    await captureHeading(`lobby-${name}`, `restrictions.${name}`);
  }
  await getHotelMission(page).click();
  await capture('mission-sheet-quota');
  await page.goto('/mission/call');
  await expect(learner.getButton('missions:backToLobby')).toBeVisible();
  await capture('queue-quota');
});

test('earlier calls', async ({ capture, captureHeading, learner, page }) => {
  const { missions } = await learner.callApi('GET', '/missions');
  const items = RECENT_SESSIONS.map((fields, index) => ({
    id: `session-${index}`,
    state: 'ended',
    endReason: 'timeUp',
    mission: missions[index],
    partnerAlias: 'Brave Heron',
    createdAt: new Date().toISOString(),
    ...fields,
  }));
  await patchResponses(page, '/missions/sessions?*', { items });
  await patchResponses(page, '/missions', { evidenceDueSessionId: items[0].id });
  await page.goto('/missions');
  await expect(learner.getText('missions:lobby.evidenceDue.title')).toBeVisible();
  await capture('lobby-evidence-due');
  await learner.pressButton('missions:recent.showMore');
  await learner.scrollToHeading('missions:recent.title');
  await capture('lobby-recent-calls');
  await patchResponses(page, '/missions', { activeSessionId: items[0].id });
  await page.reload();
  await captureHeading('lobby-active-call', 'lobby.activeCall');
  await learner.pressButton('missions:leave.confirm');
  await expect(learner.getText('missions:leave.liveMessage')).toBeVisible();
  await capture('lobby-end-call');
});

test('build without calling', async ({ captureHeading, page }) => {
  await page.addInitScript(() => {
    delete Navigator.prototype.mediaDevices;
  });
  await page.goto('/missions');
  await captureHeading('lobby-noCalls', 'restrictions.noCalls');
});

test('ground rules', async ({ capture, captureHeading, learner, page }) => {
  await page.goto('/missions');
  await learner.pressButton('missions:lobby.findPartner');
  await captureHeading('ground-rules', 'rules');
  await page.route(`${apiUrl}/missions/ground-rules`, (route) => route.abort(), { times: 1 });
  await learner.pressButton('missions:rules.accept');
  await learner.getText('missions:rules.control.message').scrollIntoViewIfNeeded();
  await capture('ground-rules-offline');
});

test('matching without a partner', async ({ advanceClock, capture, captureHeading, learner }) => {
  await openLobby(learner);
  await joinQueue(learner, 'missions:lobby.findPartner');
  await capture('matching');
  await advanceClock(MATCHING_TIMEOUT_SECONDS);
  await captureHeading('no-partner', 'stopped.timeout');
});

test('interrupted matching', async ({ captureHeading, learner, page }) => {
  const socket = await interceptSocket(page);
  await openLobby(learner);
  await joinQueue(learner, 'missions:lobby.findPartner');
  await learner.setVisibility('hidden');
  await learner.setVisibility('visible');
  await captureHeading('backgrounded', 'stopped.backgrounded');
  await joinQueue(learner, 'retry');
  socket.sendEvent({ type: 'replaced' });
  await captureHeading('replaced', 'stopped.replaced');
});

test('refused matching', async ({ captureHeading, learner, page }) => {
  const socket = await interceptSocket(page);
  await openLobby(learner);
  await joinQueue(learner, 'missions:lobby.findPartner');
  socket.sendEvent({ type: 'error', eventType: 'queue', code: 'mission_quota_exceeded' });
  await captureHeading('refused', 'stopped.refused');
});

test('matching without a connection', async ({ captureHeading, learner, page }) => {
  const socket = await interceptSocket(page);
  await openLobby(learner);
  await joinQueue(learner, 'missions:lobby.findPartner');
  await socket.refuseConnections();
  await captureHeading('matching-reconnecting', 'matching.reconnecting');
  await learner.pressButton('cancel');
  await learner.pressButton('missions:lobby.findPartner');
  await captureHeading('matching-offline', 'stopped.offline');
});

test('microphone check', async ({ captureHeading, learner, page }) => {
  await openLobby(learner);
  await failMicrophone(page, 'NotReadableError');
  await learner.pressButton('missions:lobby.findPartner');
  await captureHeading('microphone-failed', 'stopped.microphoneFailed');
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  });
  await learner.pressButton('retry');
  await captureHeading('matching-microphone', 'matching.checking');
});

test.describe('without the microphone', () => {
  test.use({ permissions: [] });

  test('from the Live step', async ({ captureHeading, learner, page }) => {
    const attempt = await advanceToLive(learner, SITUATION_IDS.en, 'Can I have a coffee, please?');
    await learner.callApi('PUT', '/missions/ground-rules');
    await page.goto(`/mission/call?attemptId=${attempt.id}`);
    await captureHeading('microphone-denied', 'stopped.microphoneDenied');
  });
});
