const { expect, test } = require('../support/fixtures');

test('settings', async ({ page, t, signIn, capture }) => {
  const languageRow = page.getByRole('button', { name: t('settings:uiLang.title') });
  await signIn();
  await page.goto('/settings');
  await expect(languageRow).toBeVisible();
  await capture('settings');

  await languageRow.click();
  await capture('language');

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: t('auth:signOut.action') }).click();
  await capture('sign-out');
});
