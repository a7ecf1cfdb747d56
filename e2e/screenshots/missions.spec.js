const { expect } = require('../support/fixtures');
const { SITUATION_IDS, advanceToLive, createLoopDriver } = require('../support/loop');
const {
  MATCHING_TIMEOUT_SECONDS,
  MISSION_DURATION_SECONDS,
  SOLVING_STATEMENT,
  startCall,
  test,
} = require('../support/missions');

test('lobby and matching', async ({ advanceClock, capture, context, learner, page }) => {
  await page.goto('/');
  await learner.getText('missions:tile').scrollIntoViewIfNeeded();
  await capture('home-tile');
  await learner.pressRow('missions:tab');
  await expect(learner.getButton('missions:lobby.findPartner')).toBeVisible();
  await capture('lobby');
  await page.getByRole('button', { name: /^Choose a hotel/ }).click();
  await capture('mission-sheet');
  await learner.pressButton('missions:lobby.findPartnerForMission');
  await expect(learner.getHeading('missions:rules.title')).toBeVisible();
  await capture('ground-rules');
  await learner.pressButton('missions:rules.accept');
  await learner.waitUntilQueued();
  await capture('matching');
  await advanceClock(MATCHING_TIMEOUT_SECONDS);
  await expect(learner.getHeading('missions:stopped.timeout.title')).toBeVisible();
  await capture('no-partner');
  await learner.pressButton('common:close');
  await context.setOffline(true);
  await expect(learner.getHeading('components:offlineTitle')).toBeVisible();
  await capture('offline');
  await learner.callApi('PATCH', '/me', { targetLang: 'ko' });
  await learner.callApi('POST', '/placement/skip');
  await context.setOffline(false);
  await expect(learner.getHeading('missions:restrictions.englishOnly.title')).toBeVisible();
  await capture('english-only');
});

test('call and safety', async ({ advanceClock, capture, learner, page, partner }) => {
  await startCall(learner, partner);
  await advanceClock(150);
  await expect(page.getByRole('timer')).toContainText(/^5:/);
  await capture('call');
  await page.getByRole('switch').first().click();
  await learner.pressButton('missions:call.usefulPhrases');
  await partner.pressButton('missions:call.finish');
  await learner.getButton('missions:call.finish').scrollIntoViewIfNeeded();
  await capture('call-phrases');
  await learner.pressButton('missions:call.leave');
  await capture('leave');
  await learner.pressButton('missions:leave.cancel');
  await partner.page.close();
  await expect(learner.getText('missions:call.partnerReconnectingTitle')).toBeVisible();
  await capture('call-reconnecting');
  await advanceClock(30);
  await expect(learner.getHeading('missions:aborted.partnerDropped.title')).toBeVisible();
  await capture('partner-left');
  await learner.pressButton('missions:safety.open');
  await capture('safety');
  await learner.pressRow('missions:safety.report.title');
  await learner.selectOption('missions:safety.report.reasons.offTopic');
  await capture('report');
  await learner.pressButton('missions:safety.report.submit');
  await learner.pressRow('missions:safety.block.title');
  await capture('block');
  await learner.pressButton('missions:safety.block.submit');
  await expect(learner.getText('missions:safety.block.doneTitle')).toBeVisible();
  await capture('safety-done');
});

test('evidence', async ({ advanceClock, callApi, capture, learner, page, partner, t }) => {
  const composer = createLoopDriver(page, t);
  await startCall(learner, partner);
  await advanceClock(MISSION_DURATION_SECONDS);
  await learner.selectOption('missions:evidence.claims.yes');
  await capture('evidence-claim');
  await page.goto('/missions');
  await expect(learner.getText('missions:lobby.evidenceDue.title')).toBeVisible();
  await capture('lobby-evidence-due');
  await learner.pressRow('missions:lobby.evidenceDue.title');
  await capture('evidence-recorder');
  await composer.recordAnswer();
  await expect(learner.getButton('missions:evidence.submit')).toBeVisible();
  await capture('evidence-recorded');
  await composer.typeAnswer(`${SOLVING_STATEMENT} It have a room on Friday.`);
  await capture('evidence-typed');
  await callApi('POST', '/dev/ai', { error: 'feedback_unavailable' });
  await learner.pressButton('missions:evidence.submit');
  await expect(learner.getHeading('missions:evidence.delayed.title')).toBeVisible();
  await capture('evidence-pending');
  await callApi('POST', '/dev/ai', { provider: 'real' });
  await advanceClock(600);
  await expect(learner.getHeading('missions:result.passed')).toBeVisible();
  await capture('result');
  await learner.getText('missions:result.partnerFacts').evaluate((node) => node.scrollIntoView());
  await capture('result-details');
});

test.describe('without the microphone', () => {
  test.use({ permissions: [] });

  test('from the Live step', async ({ capture, learner, page }) => {
    const attempt = await advanceToLive(learner, SITUATION_IDS.en, 'Can I have a coffee, please?');
    await page.goto(`/practice/${attempt.id}`);
    await expect(learner.getButton('practice:live.tryWithLearner')).toBeVisible();
    await capture('live-offer');
    await learner.pressButton('practice:live.tryWithLearner');
    await learner.pressButton('missions:rules.accept');
    await expect(learner.getHeading('missions:stopped.microphoneDenied.title')).toBeVisible();
    await capture('microphone-denied');
  });
});
