const { randomUUID } = require('node:crypto');

const { matchLearners } = require('../support/console');
const { apiUrl, timeZone } = require('../support/environment');
const { expect } = require('../support/fixtures');
const { patchResponses } = require('../support/interception');
const { createLoopDriver } = require('../support/loop');
const {
  MISSION_DURATION_SECONDS,
  SOLVING_STATEMENT,
  startCall,
  test,
} = require('../support/missions');

const SESSION_PATH = '/missions/sessions/*';
const FLAWED_STATEMENT = `${SOLVING_STATEMENT} It have a room on Friday.`;

test.describe('after a call', () => {
  let composer;

  test.beforeEach(async ({ advanceClock, learner, page, partner, t }) => {
    composer = createLoopDriver(page, t);
    await startCall(learner, partner);
    await advanceClock(MISSION_DURATION_SECONDS);
    await partner.page.close();
    await learner.selectOption('missions:evidence.claims.yes');
  });

  test('form', async ({ capture, learner, page }) => {
    await capture('claim');
    await learner.pressButton('continue');
    await capture('recorder');
    await composer.startRecording();
    await capture('recording');
    await learner.pressButton('audio:finishRecording');
    await page.getByRole('checkbox').click();
    await capture('recorded');
    await composer.typeAnswer(`${SOLVING_STATEMENT} `.repeat(8));
    await capture('too-long');
    await composer.typeAnswer(FLAWED_STATEMENT);
    await capture('typed');
  });

  test('delivery', async ({ callApi, capture, learner, page }) => {
    await learner.pressButton('continue');
    await composer.typeAnswer(FLAWED_STATEMENT);
    const evidenceUrl = `${apiUrl}/missions/sessions/*/evidence/*`;
    let pendingRoute;
    await page.route(evidenceUrl, (route) => {
      pendingRoute = route;
    });
    await learner.pressButton('missions:evidence.submit');
    await expect(learner.getHeading('missions:evidence.sending.title')).toBeVisible();
    await capture('sending');
    await page.route(evidenceUrl, (route) => route.abort());
    await pendingRoute.abort();
    await expect(learner.getText('missions:evidence.offline')).toBeVisible();
    await capture('queued');

    await callApi('POST', '/dev/ai', { error: 'feedback_unavailable' });
    await composer.typeAnswer(`${SOLVING_STATEMENT} It have a room on Saturday.`);
    await page.unroute(evidenceUrl);
    await learner.pressButton('missions:evidence.submit');
    await expect(learner.getHeading('missions:evidence.delayed.title')).toBeVisible();
    await capture('delayed');
  });

  test('results', async ({ capture, learner, page, partner }) => {
    await learner.pressButton('continue');
    await composer.typeAnswer(FLAWED_STATEMENT);
    await learner.pressButton('missions:evidence.submit');
    await expect(learner.getHeading('missions:result.passed')).toBeVisible();
    await capture('result');
    await learner.scrollToHeading('missions:result.statement');
    await capture('result-statement');
    await learner.scrollToHeading('missions:result.partnerFacts');
    await capture('result-end');

    const { id } = await partner.getLatestSession();
    const { evidence } = await partner.callApi('POST', `/missions/sessions/${id}/evidence/typed`, {
      id: randomUUID(),
      solvedClaim: false,
      text: 'I think it is Harbour Inn.',
    });
    await patchResponses(page, SESSION_PATH, { evidence });
    await page.reload();
    await expect(learner.getHeading('missions:result.failed')).toBeVisible();
    await capture('result-failed');
  });

  test('completed loop', async ({ capture, learner, page }) => {
    const { id } = await learner.getLatestSession();
    const { evidence } = await learner.callApi('POST', `/missions/sessions/${id}/evidence/typed`, {
      id: randomUUID(),
      solvedClaim: true,
      text: SOLVING_STATEMENT,
    });
    // The en-CA locale formats a date as YYYY-MM-DD.
    const date = new Date().toLocaleDateString('en-CA', { timeZone });
    const targetDay = { date, loopsCompleted: 3, isTargetMet: true };
    const result = { ...evidence.result, isLoopCompleted: true, targetDay };
    await patchResponses(page, SESSION_PATH, { evidence: { ...evidence, result } });
    await page.goto(`/mission/${id}`);
    await expect(learner.getText('missions:result.loopCompleted')).toBeVisible();
    await capture('result-loop-completed');
  });
});

test.describe('without the microphone', () => {
  test.use({ permissions: [] });

  test('failures', async ({ capture, captureRequestStates, createLearner, learner, page }) => {
    const sessionId = await matchLearners(page, [learner, await createLearner()]);
    await captureRequestStates('session', SESSION_PATH, () => page.goto(`/mission/${sessionId}`));
    await patchResponses(page, SESSION_PATH, {
      state: 'ended',
      endReason: 'timeUp',
      evidence: { status: 'failed', text: null, solvedClaim: false },
    });
    await learner.pressButton('retry');
    await expect(learner.getText('missions:evidence.failed.title')).toBeVisible();
    await capture('evaluation-failed');
    await learner.pressButton('audio:startRecording');
    await expect(learner.getText('audio:denied.title')).toBeVisible();
    await capture('microphone-denied');
  });
});
