const { createEmail, PASSWORD } = require('../support/accounts');
const { expect, test } = require('../support/fixtures');
const { abortRequests } = require('../support/interception');
const { scrollToEnd } = require('../support/layout');
const { createSettingsDriver } = require('../support/settings');

test('welcome', async ({ page, t, capture }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: t('auth:welcome.signUp') })).toBeVisible();
  await capture('welcome');
});

test('sign-up', async ({ page, t, createLearner, capture }) => {
  const { fillField, pressButton } = createSettingsDriver(page, t);
  const { email } = await createLearner({ isOnboarded: false });
  await page.goto('/sign-up');
  await expect(page.getByText(t('auth:signUp.title'))).toBeVisible();
  await capture('sign-up');

  await pressButton('auth:signUp.submit');
  await capture('sign-up-invalid');
  await scrollToEnd(page);
  await capture('sign-up-invalid-end');

  await fillField('auth:fields.email', email);
  await fillField('auth:fields.password', PASSWORD);
  await fillField('auth:fields.birthYear', '1990');
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await pressButton('auth:signUp.submit');
  await expect(page.getByText(t('errors:codes.email_taken'))).toBeVisible();
  await capture('sign-up-email-taken');

  await fillField('auth:fields.email', createEmail());
  await fillField('auth:fields.birthYear', String(new Date().getFullYear() - 15));
  await pressButton('auth:signUp.submit');
  await expect(page.getByText(t('auth:adultsOnly.title'))).toBeVisible();
  await capture('adults-only');
});

test('sign-in', async ({ page, t, capture }) => {
  const { fillField, pressButton } = createSettingsDriver(page, t);
  await page.goto('/sign-in');
  await expect(page.getByText(t('auth:signIn.title'))).toBeVisible();
  await capture('sign-in');

  await pressButton('auth:signIn.submit');
  await capture('sign-in-invalid');

  await fillField('auth:fields.email', createEmail());
  await fillField('auth:fields.password', PASSWORD);
  await pressButton('auth:signIn.submit');
  await expect(page.getByText(t('auth:signIn.createAccount'))).toBeVisible();
  await capture('sign-in-refused');

  await abortRequests(page, '/auth/login');
  await pressButton('auth:signIn.submit');
  await expect(page.getByText(t('errors:kinds.offline'))).toBeVisible();
  await capture('sign-in-offline');
});

test('password reset', async ({ page, t, capture }) => {
  const { fillField, pressButton } = createSettingsDriver(page, t);
  await page.goto('/reset-password');
  await fillField('auth:fields.email', 'mina.kim.with.a.very.long.address@mail.example.com');
  await capture('reset-email');

  await pressButton('auth:reset.send');
  await fillField('auth:fields.code', '4821');
  await capture('reset-code');

  await fillField('auth:fields.code', '482193');
  await fillField('auth:fields.newPassword', 'a brand new phrase');
  await pressButton('auth:reset.submit');
  await expect(page.getByText(t('errors:codes.invalid_code'))).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 60_000);
  await expect(page.getByRole('button', { name: t('auth:reset.resend') })).toBeVisible();
  await scrollToEnd(page);
  await capture('reset-wrong-code');
});

test('password change', async ({ page, t, signIn, capture }) => {
  const { fillField, pressButton } = createSettingsDriver(page, t);
  await signIn();
  await page.goto('/change-password');
  await expect(page.getByText(t('auth:changePassword.note'))).toBeVisible();
  await capture('change-password');

  await fillField('auth:fields.currentPassword', 'not the password');
  await fillField('auth:fields.newPassword', 'a brand new phrase');
  await pressButton('auth:changePassword.submit');
  await expect(page.getByText(t('errors:codes.wrong_password'))).toBeVisible();
  await capture('change-password-refused');
});
