const { apiUrl } = require('../support/environment');
const { expect, test } = require('../support/fixtures');

const PROGRESS_URL = `${apiUrl}/cando`;

test('history', async ({ page, t, capture, signInWithHistory }) => {
  const { callApi } = await signInWithHistory();
  const { canDos } = await callApi('GET', '/cando');
  await page.goto('/progress');
  await page.getByRole('img', { name: /30/ }).click();
  await capture('history');
  await page.getByText(t('progress:mistakes.title')).evaluate((title) => title.scrollIntoView());
  await capture('mistakes');
  await page.getByRole('button', { name: canDos[0].statement }).click();
  await expect(page.getByText(t('progress:evidence.typed')).first()).toBeVisible();
  await capture('evidence');
});

test('empty', async ({ page, t, capture, signIn }) => {
  await signIn();
  await page.goto('/progress');
  await expect(page.getByText(t('progress:empty.title'))).toBeVisible();
  await capture('empty');
});

test('loading', async ({ page, t, capture, signIn }) => {
  await signIn();
  await page.route(PROGRESS_URL, () => {});
  await page.goto('/progress');
  await expect(page.getByLabel(t('components:loading'))).toBeVisible();
  await capture('loading');
});

test('offline', async ({ page, t, capture, signIn }) => {
  await signIn();
  await page.route(PROGRESS_URL, (route) => route.abort());
  await page.goto('/progress');
  await expect(page.getByText(t('components:offlineTitle'))).toBeVisible();
  await capture('offline');
});
