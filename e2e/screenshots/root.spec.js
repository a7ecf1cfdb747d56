const { expect, test } = require('../support/fixtures');
const { patchResponses } = require('../support/interception');

test('unknown link', async ({ page, t, capture }) => {
  await page.goto('/unknown');
  await expect(page.getByText(t('errors:notFound.title'))).toBeVisible();
  await capture('not-found');
});

test('render error', async ({ page, t, capture }) => {
  await patchResponses(page, '/legal/*', { sections: null });
  await page.goto('/legal/terms');
  await expect(page.getByText(t('errors:crash.title'))).toBeVisible();
  await capture('crash');
});
