const { test } = require('../support/fixtures');

test('onboarding', async ({ page, t, signIn, capture }) => {
  await signIn({ isOnboarded: false });
  await page.goto('/');

  for (const stepName of ['language', 'goal']) {
    await page.getByRole('radio').nth(1).click();
    await capture(stepName);
    await page.getByRole('button', { name: t('continue') }).click();
  }
  await capture('daily-target');
});
