const { apiUrl } = require('../support/environment');
const { expect, test } = require('../support/fixtures');
const { SITUATION_IDS, advanceToLive, createLoopDriver } = require('../support/loop');

const ANSWERS = {
  en: {
    flawed: 'I want a apple juice.',
    correct: 'Can I have an apple juice, please? A small one.',
    offTopic: 'My brother plays football on Sundays.',
  },
  ko: {
    flawed: '부산 가는 기차을 타고 싶어요. 표 줘.',
    correct: '부산 가는 기차를 타고 싶어요. 표 두 장 주세요.',
    offTopic: '제 동생은 주말에 축구를 해요.',
  },
};

let learner;
let loop;
let answers;
let situationId;

const scrollTo = (locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));

async function closeSheet(page) {
  await page.mouse.click(10, 10);
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

test.beforeEach(async ({ signIn, uiLang, page, t }) => {
  const targetLang = uiLang === 'en' ? 'ko' : 'en';
  learner = await signIn({ targetLang, dailyTarget: 1 });
  loop = createLoopDriver(page, t);
  answers = ANSWERS[targetLang];
  situationId = SITUATION_IDS[targetLang];
});

test.afterEach(({ callApi }) => callApi('POST', '/dev/reset'));

test.describe('with a microphone', () => {
  test.use({ permissions: ['microphone'] });

  test('spoken loop', async ({ page, t, capture, callApi }) => {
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
    await scrollTo(page.getByRole('heading', { name: t('practice:guide.situation') }));
    await capture('think-guide');
    await scrollTo(page.getByRole('heading', { name: t('practice:guide.modelAnswers') }));
    await capture('think-score');
    await loop.pressButton('practice:think.continue');
    await loop.pressButton('practice:rebuild.showModelAnswer');
    await capture('rebuild');
    await loop.startRecording();
    await capture('rebuild-recording');
    await loop.submitText('rebuild', answers.correct);
    await expect(loop.getButton('practice:rebuildResult.later')).toBeVisible();
    await capture('rebuild-result');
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
  });

  test('failures', async ({ page, t, capture, callApi }) => {
    await loop.openSituation(situationId);
    await callApi('POST', '/dev/ai', { error: 'feedback_unavailable', delaySeconds: 2 });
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
    await expect(
      page.getByRole('heading', { name: t('practice:failure.noSpeech.title') }),
    ).toBeVisible();
    await capture('no-speech');
    await loop.pressButton('practice:say.stuck');
    await expect(loop.getButton('practice:think.continueUnscored')).toBeVisible();
    await capture('think-unscored');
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
  await loop.typeAnswer(answers.flawed);
  await capture('say-typed');
  await loop.submitStep('say');
  await expect(loop.getButton('practice:think.continue')).toBeVisible();
  await capture('think-typed');
  await page
    .getByRole('button', { name: t('practice:feedback.openMenu', { text: '' }) })
    .first()
    .click();
  await capture('think-menu');
  await closeSheet(page);
  await loop.pressButton('common:close');
  await capture('exit');
  await loop.pressButton('practice:exit.stay');
  await loop.pressButton('practice:think.continue');
  await loop.submitText('rebuild', answers.offTopic);
  await expect(loop.getButton('practice:rebuildResult.later')).toBeVisible();
  await capture('rebuild-failed');
});

test('no mistakes', async ({ page, t, capture }) => {
  await loop.openSituation(situationId);
  await loop.submitText('say', answers.correct);
  await expect(page.getByText(t('practice:noMistakes.title'))).toBeVisible();
  await capture('think-no-mistakes');
});

test('failed transfer', async ({ page, capture }) => {
  const attempt = await advanceToLive(learner, situationId, answers.correct);
  await learner.callApi('PATCH', '/me', { dailyTarget: 3 });
  await page.goto(`/practice/${attempt.id}`);
  await loop.submitText('live', answers.offTopic);
  await expect(loop.getButton('practice:liveResult.retry')).toBeVisible();
  await capture('live-failed');
});

test('loading', async ({ page, t, capture }) => {
  await page.route(`${apiUrl}/attempts`, () => {});
  await loop.openSituation(situationId);
  await expect(page.getByLabel(t('components:loading')).last()).toBeVisible();
  await capture('loading');
});
