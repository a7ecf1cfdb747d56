const { expect, test } = require('../support/fixtures');
const { abortRequests, patchResponses } = require('../support/interception');
const { advanceToLive, SITUATION_IDS } = require('../support/loop');
const { scrollToEnd } = require('../support/layout');

const getTargetLang = (uiLang) => (uiLang === 'en' ? 'ko' : 'en');

test('new learner', async ({ page, t, uiLang, signIn, capture }) => {
  await signIn({ targetLang: getTargetLang(uiLang) });
  await page.goto('/');
  await expect(page.getByRole('button', { name: t('home:start') })).toBeVisible();
  await capture('new');
  await scrollToEnd(page);
  await capture('new-end');

  await abortRequests(page, '/home');
  await page.reload();
  await expect(page.getByText(t('errors:kinds.offline'))).toBeVisible();
  await capture('cached-offline');
});

test('unfinished loop', async ({ page, t, uiLang, signIn, capture }) => {
  const targetLang = getTargetLang(uiLang);
  const learner = await signIn({ targetLang, goal: 'daily', dailyTarget: 10 });
  await learner.callApi('POST', '/dev/ai', { provider: 'fake' });
  await advanceToLive(learner, SITUATION_IDS[targetLang], 'Answer');
  await page.goto('/');
  await expect(page.getByRole('button', { name: t('home:resume') })).toBeVisible();
  await capture('unfinished');
});

test('target reached', async ({ page, t, signIn, capture }) => {
  const learner = await signIn();
  const home = await learner.callApi('GET', '/home');
  const today = { ...home.today, loopsCompleted: home.today.dailyTarget, isTargetMet: true };
  const week = home.week.map((day) => (day.date === today.date ? today : day));
  await patchResponses(page, '/home', { today, week });
  await page.goto('/');
  await expect(page.getByText(t('home:today.targetMet'))).toBeVisible();
  await capture('target-reached');
});

test('no situation', async ({ page, t, signIn, capture }) => {
  await signIn();
  await patchResponses(page, '/home', { recommendation: null });
  await page.goto('/');
  await expect(page.getByText(t('home:empty.title'))).toBeVisible();
  await capture('empty');
});

test('learner with history', async ({ page, t, capture, signInWithHistory }) => {
  await signInWithHistory();
  await page.goto('/');
  await expect(page.getByRole('heading', { name: t('home:canDos') })).toBeVisible();
  await capture('history');
  await scrollToEnd(page);
  await capture('history-end');
});

test('request states', async ({ page, signIn, captureRequestStates }) => {
  await signIn();
  await captureRequestStates('home', '/home', () => page.goto('/'));
});
