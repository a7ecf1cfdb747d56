const { expect, test } = require('../support/fixtures');
const { abortRequests } = require('../support/interception');
const { scrollToEnd } = require('../support/layout');

test('onboarding', async ({ page, t, signIn, capture }) => {
  const continueButton = page.getByRole('button', { name: t('continue') });
  await signIn({ isOnboarded: false });
  await page.goto('/');
  await expect(continueButton).toBeDisabled();
  await capture('language-empty');

  await page.getByRole('radio').nth(1).click();
  await capture('language');
  await continueButton.click();

  await page.getByRole('radio', { name: t('goals.work') }).click();
  await capture('goal');
  await scrollToEnd(page);
  await capture('goal-end');
  await continueButton.click();
  await capture('daily-target');

  await abortRequests(page, '/me');
  await continueButton.click();
  await expect(page.getByText(t('errors:kinds.offline'))).toBeVisible();
  await capture('save-offline');
});
