const { expect, test } = require('../support/fixtures');
const { closeSheet } = require('../support/layout');

test('reminder', async ({ page, t, capture, signIn }) => {
  const row = page.getByRole('button', { name: t('reminder:title') });
  await signIn();
  await page.goto('/settings');
  await row.click();
  await capture('off');

  await page.getByRole('button', { name: t('reminder:enable') }).click();
  await row.click();
  await capture('on');

  await page.evaluate(() => localStorage.setItem('reminderPermission', 'denied'));
  await page.getByRole('button', { name: t('reminder:save') }).click();
  await expect(page.getByText(t('reminder:denied.message'))).toBeVisible();
  await capture('denied');

  await closeSheet(page);
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('denied-row');
});
