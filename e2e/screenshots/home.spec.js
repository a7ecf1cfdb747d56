const { apiUrl } = require('../support/environment');
const { expect, test } = require('../support/fixtures');

const HOME_URL = `${apiUrl}/home`;

let learner;

test.beforeEach(async ({ signIn, uiLang }) => {
  learner = await signIn({ targetLang: uiLang === 'en' ? 'ko' : 'en' });
});

test('new learner', async ({ page, t, capture }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: t('home:start') })).toBeVisible();
  await capture('new');
});

test('learner with history', async ({ page, t, capture }) => {
  const home = await learner.callApi('GET', '/home');
  const { items: situations } = await learner.callApi('GET', '/situations');
  const skills = [
    ...new Map(situations.map((situation) => [situation.skillTag, situation])).values(),
  ];
  const week = home.week.map((day, index) => ({
    ...day,
    loopsCompleted: [3, 3, 3, 1][index] ?? 0,
    isTargetMet: index < 3,
  }));
  const json = {
    ...home,
    week,
    today: week[3],
    recommendation: { ...home.recommendation, reason: 'retry' },
    newLoop: { reason: 'unseen', situation: situations[1], attemptId: null },
    queuedLives: [{ id: 'queued', situation: situations[2] }],
    canDos: skills.slice(0, 3).map(({ skillTag, skillName }, index) => ({
      skillTag,
      skillName,
      transferSuccesses: 3 - index,
      requiredSuccesses: 3,
      achievedAt: index === 0 ? learner.user.createdAt : null,
    })),
  };
  await page.route(HOME_URL, (route) => route.fulfill({ json }));
  await page.goto('/');
  await expect(page.getByRole('button', { name: t('home:start') })).toBeVisible();
  await capture('history');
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
