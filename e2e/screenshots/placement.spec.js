const { expect, test } = require('../support/fixtures');
const { holdRequest } = require('../support/interception');
const { createPlacementDriver, installVoices, openPlacement } = require('../support/placement');
const { scrollToEnd } = require('../support/layout');

const LANGUAGES = { en: 'ko', ko: 'en' };
const ANSWERS = {
  en: 'Two years ago I went to Japan with my sister. We took the wrong train, but it was fun.',
  ko: '작년 여름에 동생과 경주에 갔어요. 버스를 잘못 탔지만 정말 재미있었어요.',
};

async function skipItems(check, itemCount) {
  for (let number = 1; number <= itemCount; number += 1) {
    await check.waitForItem(number);
    await check.pressButton('placement:unknown');
  }
}

test.describe('with a voice and a microphone', () => {
  test.use({ permissions: ['microphone'] });

  let check;
  let answer;

  test.beforeEach(async ({ page, t, uiLang, signIn }) => {
    const language = LANGUAGES[uiLang];
    check = createPlacementDriver(page, t, language);
    answer = ANSWERS[language];
    await installVoices(page);
    await openPlacement({ page, signIn }, language);
  });

  test('intro', async ({ page, capture }) => {
    await expect(check.getButton('placement:intro.start')).toBeVisible();
    await capture('intro');
    await scrollToEnd(page);
    await capture('intro-end');
  });

  test('listening and reading', async ({ page, capture }) => {
    await check.pressButton('placement:intro.start');
    await check.selectOption(true);
    await capture('listening');
    await check.answerQuestions(4, true);
    await capture('reading');
    await scrollToEnd(page);
    await capture('reading-end');
  });

  test('writing', async ({ page, callApi, capture }) => {
    await check.pressButton('placement:intro.start');
    await skipItems(check, 4);
    await check.waitForItem(5);
    await capture('writing');
    await callApi('POST', '/dev/ai', { provider: 'fake', error: 'feedback_unavailable' });
    const answerRoute = holdRequest(page, '/placement/**');
    await check.submitText(5, answer);
    await capture('scoring');
    await (await answerRoute).continue();
    await expect(check.getButton('retry')).toBeVisible();
    await capture('scoring-failed');
  });

  test('leaving during a recording', async ({ page, t, capture }) => {
    await check.pressButton('placement:intro.start');
    await skipItems(check, 6);
    await check.waitForItem(7);
    await check.startRecording();
    await check.pressButton('close');
    await expect(page.getByText(t('audio:exit.title'))).toBeVisible();
    await capture('speaking-exit');
  });

  test('speaking and result', async ({ page, callApi, capture }) => {
    await callApi('POST', '/dev/ai', { provider: 'fake', score: 75 });
    await check.pressButton('placement:intro.start');
    await check.answerQuestions(4, true);
    await check.answerQuestions(2, false);
    await check.submitText(5, answer);
    await check.submitText(6, answer);

    await check.waitForItem(7);
    await capture('speaking');
    await check.startRecording();
    await capture('speaking-recording');
    await check.pressButton('audio:finishRecording');
    await capture('speaking-recorded');
    await check.pressButton('placement:submit');
    await check.waitForItem(8);
    await check.pressButton('placement:speaking.skip');
    await capture('skip-speaking');
    await check.pressButton('placement:speaking.skipConfirm');
    await expect(check.getButton('placement:result.finish')).toBeVisible();
    await capture('result');
    await scrollToEnd(page);
    await capture('result-end');
  });
});

test('retake without a voice or a microphone', async ({ page, t, uiLang, signIn, capture }) => {
  const check = createPlacementDriver(page, t, LANGUAGES[uiLang]);
  await signIn({ targetLang: LANGUAGES[uiLang] });
  await page.goto('/placement');
  await check.pressButton('placement:intro.start');
  await expect(check.getButton('placement:listening.showText')).toBeVisible();
  await capture('no-voice');
  await check.pressButton('placement:listening.showText');
  await capture('no-voice-text');

  await skipItems(check, 6);
  await check.pressButton('audio:startRecording');
  await expect(check.getButton('audio:denied.openSettings')).toBeVisible();
  await capture('microphone-denied');
  await check.pressButton('close');
  await capture('resume');
});

test('too-long answer', async ({ page, t, uiLang, signIn, capture }) => {
  const language = LANGUAGES[uiLang];
  const check = createPlacementDriver(page, t, language);
  await openPlacement({ page, signIn }, language);
  await check.pressButton('placement:intro.start');
  await skipItems(check, 4);
  await check.waitForItem(5);
  await check.answerField.fill(`${ANSWERS[language]} `.repeat(25));
  await expect(check.getButton('placement:submit')).toBeDisabled();
  await capture('writing-too-long');
});

test('request states', async ({ page, signIn, captureRequestStates }) => {
  await signIn({ isPlaced: false });
  await captureRequestStates('intro', '/placement', () => page.goto('/'));
});
