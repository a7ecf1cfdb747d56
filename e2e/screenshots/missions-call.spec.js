const { matchLearners } = require('../support/console');
const { apiUrl } = require('../support/environment');
const { expect } = require('../support/fixtures');
const { interceptSocket, patchResponses } = require('../support/interception');
const { scrollToElement } = require('../support/layout');
const { MISSION_DURATION_SECONDS, startCall, test } = require('../support/missions');

test('call', async ({ advanceClock, capture, learner, page, partner, t }) => {
  await startCall(learner, partner);
  await advanceClock(150);
  await expect(page.getByRole('timer')).toContainText(/^[45]:/);
  await capture('live');
  await page.getByRole('switch').first().click();
  await learner.pressButton('missions:call.usefulPhrases');
  await scrollToElement(learner.getButton('missions:call.usefulPhrases'));
  await capture('muted-phrases');
  await learner.pressButton('missions:call.finish');
  await capture('waiting-to-finish');
  await page.getByText(t('missions:call.keepTalking')).click();
  await partner.pressButton('missions:call.finish');
  await learner
    .getHeading('missions:sharedGoal')
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await expect(learner.getText('missions:call.partnerReady')).toBeVisible();
  await capture('partner-ready');
  await learner.pressButton('missions:call.leave');
  await capture('leave');
  await learner.pressButton('missions:leave.cancel');
  await learner.pressButton('missions:call.report');
  await capture('safety');
  await learner.pressButton('close');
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

test('aborted calls and reports', async ({ capture, createLearner, learner, page }) => {
  const sessionId = await matchLearners(page, [learner, await createLearner()]);
  for (const endReason of ['partnerLeft', 'dropped', 'connectionFailed', 'suspended', 'left']) {
    await patchResponses(page, '/missions/sessions/*', { state: 'aborted', endReason });
    await page.goto(`/mission/${sessionId}`);
    await expect(learner.getHeading(`missions:aborted.${endReason}.title`)).toBeVisible();
    await capture(`aborted-${endReason}`);
  }

  await learner.pressButton('missions:safety.open');
  await learner.pressRow('missions:safety.report.title');
  await learner.selectOption('missions:safety.report.reasons.offTopic');
  await capture('report');
  await page.getByRole('textbox').fill('He kept asking for my number. '.repeat(40));
  await page.getByRole('alert').scrollIntoViewIfNeeded();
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
