const { apiUrl } = require('../support/environment');
const { expect, test } = require('../support/fixtures');

const scrollToFooter = (page) => page.getByRole('contentinfo').scrollIntoViewIfNeeded();

async function submitDeletion(page, { email, password }) {
  await page.locator('[name=email]').fill(email);
  await page.locator('[name=password]').fill(password);
  await page.getByRole('checkbox').check();
  await page.getByRole('button').click();
}

test('legal documents', async ({ capture, page }) => {
  for (const name of ['terms', 'community', 'privacy']) {
    await page.goto(`${apiUrl}/policies/${name}`);
    await capture(name);
  }
  await scrollToFooter(page);
  await capture('privacy-end');
});

test('unknown document', async ({ capture, page }) => {
  await page.goto(`${apiUrl}/policies/unknown`);
  await capture('not-found');
});

test('account deletion', async ({ capture, createLearner, page }) => {
  const learner = await createLearner();
  await page.goto(`${apiUrl}/delete-account`);
  await capture('deletion');
  await scrollToFooter(page);
  await capture('deletion-end');
  await submitDeletion(page, { ...learner, password: 'wrong password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('deletion-refused');
  await submitDeletion(page, learner);
  await expect(page.getByRole('checkbox')).toBeHidden();
  await capture('deleted');
});
