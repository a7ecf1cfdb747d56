const { expect, test } = require('../support/fixtures');

test.beforeEach(async ({ signIn, uiLang }) => {
  await signIn({ targetLang: uiLang === 'en' ? 'ko' : 'en' });
});

test('new learner', async ({ page, t, capture }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: t('home:start') })).toBeVisible();
  await capture('new');
});

test('learner with history', async ({ page, t, capture, signInWithHistory }) => {
  await signInWithHistory();
  await page.goto('/');
  const badges = page.getByRole('heading', { name: t('home:canDos') });
  await expect(badges).toBeVisible();
  await capture('history');
  await badges.evaluate((heading) => heading.scrollIntoView());
  await capture('history-end');
});

test('request states', async ({ page, captureRequestStates }) => {
  await captureRequestStates('home', '/home', () => page.goto('/'));
});
