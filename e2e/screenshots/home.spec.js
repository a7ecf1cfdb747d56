const { apiUrl } = require('../support/environment');
const { expect, test } = require('../support/fixtures');

const HOME_URL = `${apiUrl}/home`;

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

test('loading', async ({ page, t, capture }) => {
  await page.route(HOME_URL, () => {});
  await page.goto('/');
  await expect(page.getByLabel(t('components:loading'))).toBeVisible();
  await capture('loading');
});

test('offline', async ({ page, t, capture }) => {
  await page.route(HOME_URL, (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText(t('components:offlineTitle'))).toBeVisible();
  await capture('offline');
});
