const { apiUrl } = require('../support/environment');
const { expect, test } = require('../support/fixtures');
const { scrollToElement } = require('../support/layout');
const { SAMPLE_ANSWERS, SITUATION_IDS, completeLoop } = require('../support/loop');

test('history', async ({ page, t, capture, signInWithHistory }) => {
  const scrollToHeading = (key) =>
    scrollToElement(page.getByRole('heading', { name: t(key), exact: true }));
  const { callApi } = await signInWithHistory();
  const { canDos } = await callApi('GET', '/cando');
  await page.goto('/progress');
  await page.getByRole('img', { name: /30/ }).click();
  await capture('history');
  await scrollToHeading('progress:canDo.title');
  await capture('can-dos');
  await scrollToHeading('progress:mistakes.title');
  await capture('mistakes');
  await page.getByRole('button', { name: canDos[0].statement }).click();
  await expect(page.getByText(t('progress:evidence.typed')).first()).toBeVisible();
  await capture('can-do');
  await scrollToHeading('practice:guide.skill');
  await capture('can-do-end');
});

test('one failed transfer', async ({ page, t, capture, signIn, uiLang }) => {
  const targetLang = uiLang === 'en' ? 'ko' : 'en';
  const learner = await signIn({ targetLang });
  await completeLoop(learner, SITUATION_IDS[targetLang], SAMPLE_ANSWERS[targetLang].offTopic);
  const { canDos } = await learner.callApi('GET', '/cando');
  await page.goto(`/cando/${canDos[0].skillTag}`);
  await expect(page.getByText(t('progress:evidence.typed'))).toBeVisible();
  await capture('can-do-unachieved');
  await page.route(`${apiUrl}/cando/*/evidence*`, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText(t('errors:kinds.server'))).toBeVisible();
  await capture('evidence-error');

  await page.goto('/progress');
  await page.waitForFunction(() => localStorage.getItem('persist:lastData')?.includes('loopCount'));
  await capture('first-loop');
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('errors:kinds.offline'))).toBeVisible();
  await capture('cached-offline');
});

test('empty', async ({ page, t, capture, signIn }) => {
  await signIn();
  await page.goto('/progress');
  await expect(page.getByText(t('progress:empty.title'))).toBeVisible();
  await capture('empty');
});

test('request states', async ({ page, captureRequestStates, signIn }) => {
  await signIn();
  await captureRequestStates('progress', '/cando', () => page.goto('/progress'));
  await captureRequestStates('can-do', '/cando/*', () => page.goto('/cando/en-a1-order'));
});
