const { createEmail, PASSWORD } = require('../support/accounts');
const { expect, test } = require('../support/fixtures');

test('welcome', async ({ page, t, capture }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: t('auth:welcome.signUp') })).toBeVisible();
  await capture('welcome');
});

test('sign-up', async ({ page, t, capture }) => {
  const submitButton = page.getByRole('button', { name: t('auth:signUp.submit') });
  await page.goto('/sign-up');
  await expect(submitButton).toBeVisible();
  await capture('sign-up');

  await submitButton.click();
  await capture('sign-up-invalid');

  await page.getByLabel(t('auth:fields.email')).fill(createEmail());
  await page.getByLabel(t('auth:fields.password'), { exact: true }).fill(PASSWORD);
  await page.getByLabel(t('auth:fields.birthYear')).fill(String(new Date().getFullYear() - 15));
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await submitButton.click();
  await expect(page.getByText(t('auth:adultsOnly.title'))).toBeVisible();
  await capture('adults-only');
});

test('sign-in', async ({ page, t, capture }) => {
  await page.goto('/sign-in');
  await page.getByLabel(t('auth:fields.email')).fill(createEmail());
  await page.getByLabel(t('auth:fields.password'), { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: t('auth:signIn.submit') }).click();
  await expect(page.getByText(t('auth:signIn.createAccount'))).toBeVisible();
  await capture('sign-in-refused');
});

test('terms', async ({ page, capture }) => {
  await page.goto('/legal/terms');
  await expect(page.getByRole('heading').first()).toBeVisible();
  await capture('terms');
});

test('unknown link', async ({ page, t, capture }) => {
  await page.goto('/unknown');
  await expect(page.getByText(t('errors:notFound.title'))).toBeVisible();
  await capture('not-found');
});
