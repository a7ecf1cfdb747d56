const { apiUrl } = require('../support/environment');
const { expect, test } = require('../support/fixtures');
const { closeSheet, scrollToElement } = require('../support/layout');
const {
  SAMPLE_ANSWERS,
  SITUATION_IDS,
  advanceToLive,
  completeLoop,
  createLoopDriver,
} = require('../support/loop');

const C1_SITUATION_IDS = { en: 'en-c1-work-star-who-interrupts', ko: 'ko-c1-work-boss-slides' };
const C1_ANSWERS = {
  en: 'Technically, your work have been outstanding and we depend of you. You think so fast that you tend to jump in before others have finished, and two junior colleagues has stopped contributing.',
  ko: '사업의 비전을 보여 주는 도입부이 특히 인상적입니다. 다만 주어진 시간에 비해 분량이 다소 많은 감이 있고, 시장 통계은 그사이 새 자료가 나온 것으로 압니다. 주말 내내 만들어 주셔서 고마워.',
};

let learner;
let loop;
let answers;
let targetLang;
let situationId;

test.beforeEach(async ({ signIn, uiLang, page, t }) => {
  targetLang = uiLang === 'en' ? 'ko' : 'en';
  learner = await signIn({ targetLang, dailyTarget: 1 });
  loop = createLoopDriver(page, t);
  answers = SAMPLE_ANSWERS[targetLang];
  situationId = SITUATION_IDS[targetLang];
});

test.describe('with a microphone', () => {
  test.use({ permissions: ['microphone'] });

  test('Say and Think', async ({ page, capture }) => {
    await loop.openSituation(situationId);
    await expect(loop.getButton('audio:startRecording')).toBeVisible();
    await capture('say');
    await loop.startRecording();
    await capture('say-recording');
    await loop.pressButton('audio:finishRecording');
    await expect(loop.getButton('practice:say.submit')).toBeVisible();
    await capture('say-recorded');
    await loop.submitStep('say');
    await expect(loop.getButton('practice:think.continue')).toBeVisible();
    await capture('think');
    await loop.pressButton('practice:misheard.open');
    await capture('think-misheard');
    await closeSheet(page);
    await scrollToElement(loop.getHeading('practice:guide.situation'));
    await capture('think-guide');
    await scrollToElement(loop.getHeading('practice:score.title'));
    await capture('think-score');
    await loop.pressButton('practice:think.continue');
    await loop.pressButton('practice:rebuild.showModelAnswer');
    await capture('rebuild');
    await loop.startRecording();
    await capture('rebuild-recording');
  });

  test('Rebuild and Live', async ({ page, t, capture, callApi }) => {
    await loop.openSituation(situationId);
    await loop.submitRecording('say');
    await loop.pressButton('practice:think.continue');
    await loop.submitText('rebuild', answers.correct);
    await expect(loop.getButton('practice:rebuildResult.later')).toBeVisible();
    await capture('rebuild-result');
    await scrollToElement(page.getByText(t('practice:rebuildResult.firstTry'), { exact: true }));
    await capture('rebuild-result-comparison');
    await loop.pressButton('practice:rebuildResult.startLive');
    await loop.pressButton('audio:speakInstead');
    await capture('live');
    await callApi('POST', '/dev/ai', { score: 40, isPossiblyMisheard: true });
    await loop.submitRecording('live');
    await expect(page.getByText(t('practice:live.misheardTitle'))).toBeVisible();
    await capture('live-misheard');
    await callApi('POST', '/dev/ai', { score: 92 });
    await loop.submitRecording('live');
    await expect(loop.getButton('practice:liveResult.done')).toBeVisible();
    await capture('live-passed');
    await scrollToElement(loop.getHeading('practice:transcript.spokenTitle'));
    await capture('live-passed-feedback');
  });

  test('failed submissions', async ({ page, t, capture, callApi }) => {
    await loop.openSituation(situationId);
    await callApi('POST', '/dev/ai', { error: 'feedback_unavailable', delaySeconds: 3 });
    await loop.submitRecording('say');
    await capture('waiting');
    await expect(page.getByText(t('practice:failure.unavailable.title'))).toBeVisible();
    await capture('feedback-unavailable');
    await page.route(`${apiUrl}/**`, (route) => route.abort());
    await loop.pressButton('practice:failure.retry');
    await expect(page.getByText(t('components:offlineTitle'))).toBeVisible();
    await capture('offline');
    await callApi('POST', '/dev/ai', { error: 'no_speech' });
    await page.unroute(`${apiUrl}/**`);
    await expect(loop.getHeading('practice:failure.noSpeech.title')).toBeVisible();
    await capture('no-speech');
    await loop.pressButton('practice:say.stuck');
    await expect(loop.getButton('practice:think.continueUnscored')).toBeVisible();
    await capture('think-unscored');
  });

  test('recorder failure', async ({ page, t, capture }) => {
    await loop.openSituation(situationId);
    await page.evaluate(() => delete window.MediaRecorder);
    await loop.pressButton('audio:startRecording');
    await expect(page.getByText(t('audio:recordingFailed'))).toBeVisible();
    await capture('recording-failed');
  });
});

test('typed answer', async ({ page, t, capture }) => {
  await loop.openSituation(situationId);
  await loop.pressButton('practice:prompt.listen');
  await expect(loop.getButton('audio:noVoice.dismiss')).toBeVisible();
  await capture('no-voice');
  await loop.pressButton('audio:noVoice.dismiss');
  await loop.pressButton('audio:startRecording');
  await expect(loop.getButton('audio:denied.openSettings')).toBeVisible();
  await capture('microphone-denied');
  await loop.typeAnswer(`${answers.flawed} `.repeat(50));
  await capture('say-too-long');
  await loop.typeAnswer(answers.flawed);
  await capture('say-typed');

  let heldRoute;
  await page.route(`${apiUrl}/attempts/*/answers/typed`, (route) => (heldRoute = route));
  await loop.submitStep('say');
  await expect(page.getByText(t('practice:pending.slow'))).toBeVisible();
  await capture('waiting-slow');
  await heldRoute.fulfill({ status: 422, json: { code: 'invalid_request' } });
  await expect(loop.getHeading('practice:failure.refused')).toBeVisible();
  await capture('refused');
});

test('feedback cards and sheets', async ({ page, t, capture }) => {
  await loop.openSituation(situationId);
  await loop.submitText('say', answers.flawed);
  await expect(loop.getButton('practice:think.continue')).toBeVisible();
  await capture('think-typed');
  await scrollToElement(page.getByRole('article').nth(1));
  await capture('think-cards');
  const menuName = t('practice:feedback.openMenu', { text: '' });
  await page.getByRole('button', { name: menuName }).first().click();
  await capture('think-menu');
  await page.getByRole('button', { name: t('practice:menu.wrong.title') }).click();
  await expect(page.getByText(t('practice:feedback.reported'))).toBeVisible();
  await capture('think-reported');
  await expect(page.getByText(t('practice:menu.reportSent'))).toBeHidden();
  await loop.pressButton('common:close');
  await capture('exit');
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await loop.pressButton('practice:exit.discard');
  await expect(page.getByText(t('errors:kinds.offline'))).toBeVisible();
  await capture('exit-offline');
});

test('no mistakes, then a failed Rebuild', async ({ page, t, capture }) => {
  await loop.openSituation(situationId);
  await loop.submitText('say', answers.correct);
  await expect(page.getByText(t('practice:noMistakes.title'))).toBeVisible();
  await capture('think-no-mistakes');
  await loop.pressButton('practice:think.continue');
  await loop.submitText('rebuild', answers.offTopic);
  await expect(loop.getButton('practice:rebuildResult.later')).toBeVisible();
  await capture('rebuild-failed');
  await scrollToElement(loop.getHeading('practice:rebuildResult.remaining'));
  await capture('rebuild-failed-feedback');
});

test('C1 situation', async ({ page, capture }) => {
  await loop.openSituation(C1_SITUATION_IDS[targetLang]);
  await expect(loop.getButton('audio:startRecording')).toBeVisible();
  await capture('c1-say');
  await loop.submitText('say', C1_ANSWERS[targetLang]);
  await expect(loop.getButton('practice:think.continue')).toBeVisible();
  await capture('c1-think');
  await scrollToElement(page.getByRole('article').nth(1));
  await capture('c1-think-cards');
  await scrollToElement(loop.getHeading('practice:guide.modelAnswers'));
  await capture('c1-think-guide');
  await loop.pressButton('practice:think.continue');
  await loop.pressButton('audio:speakInstead');
  await capture('c1-rebuild');
});

test('failed transfer', async ({ page, capture }) => {
  const attempt = await advanceToLive(learner, situationId, answers.correct);
  await learner.callApi('PATCH', '/me', { dailyTarget: 3 });
  await page.goto(`/practice/${attempt.id}`);
  await loop.submitText('live', answers.offTopic);
  await expect(loop.getButton('practice:liveResult.retry')).toBeVisible();
  await capture('live-failed');
});

test('new can-do', async ({ page, t, capture, callApi }) => {
  await callApi('POST', '/dev/ai', { score: 90 });
  await learner.callApi('PATCH', '/me', { dailyTarget: 3 });
  await completeLoop(learner, situationId, answers.correct);
  await completeLoop(learner, situationId, answers.correct);
  const attempt = await advanceToLive(learner, situationId, answers.correct);
  await page.goto(`/practice/${attempt.id}`);
  await loop.submitText('live', answers.correct);
  await expect(page.getByText(t('practice:celebration.canDo'))).toBeVisible();
  await capture('live-can-do');
});

test('loop finished by a mission', async ({ page, capture }) => {
  const attempt = await advanceToLive(learner, situationId, answers.correct);
  const json = { ...attempt, step: 'done', missionSessionId: attempt.id, liveSuccess: true };
  await page.route(`${apiUrl}/attempts/${attempt.id}`, (route) => route.fulfill({ json }));
  await page.goto(`/practice/${attempt.id}`);
  await expect(loop.getHeading('practice:missionResult.title')).toBeVisible();
  await capture('mission-result');
});

test('request states', async ({ capture, captureRequestStates }) => {
  await captureRequestStates('start', '/attempts', () => loop.openSituation(situationId));
  await loop.openSituation('en-a1-travel-removed');
  await expect(loop.getButton('practice:backToHome')).toBeVisible();
  await capture('start-not-found');
});
