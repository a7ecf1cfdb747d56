const { apiUrl } = require('../support/environment');
const { expect } = require('../support/fixtures');
const { failMicrophone, interceptSocket, patchResponses } = require('../support/interception');
const { SITUATION_IDS, advanceToLive } = require('../support/loop');
const { MATCHING_TIMEOUT_SECONDS, test } = require('../support/missions');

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

test('restrictions', async ({ capture, learner, page }) => {
  for (const [name, changes] of Object.entries(RESTRICTED_LOBBIES)) {
    await patchResponses(page, '/missions', changes);
    await page.goto('/missions');
    await expect(learner.getHeading(`missions:restrictions.${name}.title`)).toBeVisible();
    await capture(`lobby-${name}`);
  }
  await getHotelMission(page).click();
  await capture('mission-sheet-quota');
  await page.goto('/mission/call');
  await expect(learner.getButton('missions:backToLobby')).toBeVisible();
  await capture('queue-quota');
});

test('earlier calls', async ({ capture, learner, page }) => {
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
  await expect(learner.getHeading('missions:lobby.activeCall.title')).toBeVisible();
  await capture('lobby-active-call');
  await learner.pressButton('missions:lobby.activeCall.end');
  await expect(learner.getText('missions:leave.liveMessage')).toBeVisible();
  await capture('lobby-end-call');
});

test('build without calling', async ({ capture, learner, page }) => {
  await page.addInitScript(() => {
    delete Navigator.prototype.mediaDevices;
  });
  await page.goto('/missions');
  await expect(learner.getHeading('missions:restrictions.noCalls.title')).toBeVisible();
  await capture('lobby-noCalls');
});

test('matching', async ({ advanceClock, capture, learner, page }) => {
  const socket = await interceptSocket(page);
  async function captureHeading(name, key) {
    await expect(learner.getHeading(`missions:${key}.title`)).toBeVisible();
    await capture(name);
  }
  async function queueAgain() {
    await learner.pressButton('retry');
    await learner.waitUntilQueued();
  }

  await page.goto('/missions');
  await learner.pressButton('missions:lobby.findPartner');
  await captureHeading('ground-rules', 'rules');
  await page.route(`${apiUrl}/missions/ground-rules`, (route) => route.abort(), { times: 1 });
  await learner.pressButton('missions:rules.accept');
  await learner.getText('missions:rules.control.message').scrollIntoViewIfNeeded();
  await capture('ground-rules-offline');
  await learner.pressButton('missions:rules.accept');
  await learner.waitUntilQueued();
  await capture('matching');
  await advanceClock(MATCHING_TIMEOUT_SECONDS);
  await captureHeading('no-partner', 'stopped.timeout');
  await queueAgain();
  socket.sendEvent({ type: 'error', eventType: 'queue', code: 'mission_quota_exceeded' });
  await captureHeading('refused', 'stopped.refused');
  await queueAgain();
  await learner.setVisibility('hidden');
  await learner.setVisibility('visible');
  await captureHeading('backgrounded', 'stopped.backgrounded');
  await queueAgain();
  await socket.refuseConnections();
  await captureHeading('matching-reconnecting', 'matching.reconnecting');
  await learner.pressButton('cancel');
  await learner.pressButton('missions:lobby.findPartner');
  await captureHeading('matching-offline', 'stopped.offline');
  socket.allowConnections();
  await queueAgain();
  socket.sendEvent({ type: 'replaced' });
  await captureHeading('replaced', 'stopped.replaced');
  await learner.pressButton('missions:backToLobby');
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

  test('from the Live step', async ({ capture, learner, page }) => {
    const attempt = await advanceToLive(learner, SITUATION_IDS.en, 'Can I have a coffee, please?');
    await learner.callApi('PUT', '/missions/ground-rules');
    await page.goto(`/mission/call?attemptId=${attempt.id}`);
    await expect(learner.getHeading('missions:stopped.microphoneDenied.title')).toBeVisible();
    await capture('microphone-denied');
  });
});
