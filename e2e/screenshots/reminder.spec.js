const { expect, test } = require('../support/fixtures');

test('time and denied permission', async ({ page, t, capture, signIn }) => {
  await signIn();
  await page.goto('/settings');
  await page.getByRole('button', { name: t('reminder:title') }).click();
  await capture('time');
  await page.evaluate(() => localStorage.setItem('reminderPermission', 'denied'));
  await page.getByRole('button', { name: t('reminder:enable') }).click();
  await expect(page.getByText(t('reminder:denied.title'))).toBeVisible();
  await capture('denied');
});
