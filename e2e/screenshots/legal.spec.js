const { expect, test } = require('../support/fixtures');
const { scrollToEnd } = require('../support/layout');

test('documents', async ({ page, capture }) => {
  for (const name of ['terms', 'privacy', 'community']) {
    await page.goto(`/legal/${name}`);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await capture(name);
  }
  await scrollToEnd(page);
  await capture('community-end');
});

test('request states', async ({ page, captureRequestStates }) => {
  await captureRequestStates('terms', '/legal/*', () => page.goto('/legal/terms'));
});

test('licences', async ({ page, signIn, capture }) => {
  const fontRow = page.getByRole('button', { name: 'Pretendard' });
  await signIn();
  await page.goto('/licences');
  await expect(fontRow).toBeVisible();
  await capture('licences');
  await fontRow.click();
  await capture('licence');
});
