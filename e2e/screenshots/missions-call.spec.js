const { matchLearners } = require('../support/console');
const { apiUrl } = require('../support/environment');
const { expect } = require('../support/fixtures');
const { interceptSocket, patchResponses } = require('../support/interception');
const { scrollToElement } = require('../support/layout');
const { MISSION_DURATION_SECONDS, startCall, test } = require('../support/missions');

async function openAbortedSession(learner, sessionId, endReason) {
  await patchResponses(learner.page, '/missions/sessions/*', { state: 'aborted', endReason });
  await learner.page.goto(`/mission/${sessionId}`);
  await expect(learner.getHeading(`missions:aborted.${endReason}.title`)).toBeVisible();
}

test.describe('during a call', () => {
  test.beforeEach(async ({ advanceClock, learner, page, partner }) => {
    await startCall(learner, partner);
    await advanceClock(150);
    await expect(page.getByRole('timer')).toContainText(/^[45]:/);
  });

  test('brief and controls', async ({ capture, learner, page }) => {
    await expect(learner.getButton('missions:call.finish')).toBeInViewport({ ratio: 1 });
    await capture('live');
    await page.getByRole('switch').first().click();
    await learner.pressButton('missions:call.usefulPhrases');
    await scrollToElement(learner.getButton('missions:call.usefulPhrases'));
    await capture('muted-phrases');
  });

  test('finish vote', async ({ capture, learner, partner }) => {
    await learner.pressButton('missions:call.finish');
    await capture('waiting-to-finish');
    await learner.getText('missions:call.keepTalking').click();
    await partner.pressButton('missions:call.finish');
    await expect(learner.getText('missions:call.partnerReady')).toBeVisible();
    await capture('partner-ready');
  });

  test('overlays', async ({ capture, learner }) => {
    await learner.pressButton('missions:call.leave');
    await capture('leave');
    await learner.pressButton('missions:leave.cancel');
    await learner.pressButton('missions:call.report');
    await capture('safety');
  });

  test('lost connection', async ({ advanceClock, capture, learner, partner }) => {
    await learner.overrideConnectionState('disconnected');
    await expect(learner.getText('missions:call.reconnectingTitle')).toBeVisible();
    await capture('reconnecting');
    await learner.overrideConnectionState(null);
    await partner.page.close();
    await expect(learner.getText('missions:call.partnerReconnectingTitle')).toBeVisible();
    await capture('partner-reconnecting');
    await advanceClock(30);
    await expect(learner.getHeading('missions:aborted.partnerDropped.title')).toBeVisible();
    await capture('aborted-partnerDropped');
  });
});

test('last minute', async ({ advanceClock, capture, learner, page, partner }) => {
  await startCall(learner, partner);
  await advanceClock(MISSION_DURATION_SECONDS - 55);
  await expect(page.getByRole('timer')).toContainText(/^0:/);
  await capture('last-minute');
});

test('connecting', async ({ capture, createLearner, learner, page }) => {
  const sessionId = await matchLearners(page, [learner, await createLearner()]);
  const socket = await interceptSocket(page);
  socket.dropEvents('resume');
  await page.goto(`/mission/call?sessionId=${sessionId}`);
  await expect(learner.getHeading('missions:matching.rejoining.title')).toBeVisible();
  await capture('rejoining');
  socket.sendEvent({
    type: 'matched',
    session: { ...(await learner.getLatestSession()), state: 'matching' },
    rtcConfiguration: {},
    isOfferer: false,
    serverTime: new Date().toISOString(),
  });
  await expect(learner.getText('missions:call.status.connecting')).toBeVisible();
  await capture('connecting');
});

test('aborted calls', async ({ capture, createLearner, learner, page }) => {
  const sessionId = await matchLearners(page, [learner, await createLearner()]);
  for (const endReason of ['partnerLeft', 'dropped', 'connectionFailed', 'suspended', 'left']) {
    await openAbortedSession(learner, sessionId, endReason);
    await capture(`aborted-${endReason}`);
  }
});

test('report and block', async ({ capture, createLearner, learner, page }) => {
  const sessionId = await matchLearners(page, [learner, await createLearner()]);
  await openAbortedSession(learner, sessionId, 'left');
  await learner.pressButton('missions:safety.open');
  await learner.pressRow('missions:safety.report.title');
  await learner.selectOption('missions:safety.report.reasons.offTopic');
  await capture('report');
  await page.getByRole('textbox').fill('He kept asking for my number. '.repeat(40));
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await capture('report-too-long');
  await page.getByRole('textbox').fill('He kept asking for my number.');
  await page.route(`${apiUrl}/reports`, (route) => route.abort(), { times: 1 });
  await learner.pressButton('missions:safety.report.submit');
  await capture('report-offline');
  await learner.pressButton('missions:safety.report.submit');
  await learner.pressRow('missions:safety.block.title');
  await capture('block');
  await learner.pressButton('missions:safety.block.submit');
  await expect(learner.getText('missions:safety.block.doneTitle')).toBeVisible();
  await capture('safety-done');
});
