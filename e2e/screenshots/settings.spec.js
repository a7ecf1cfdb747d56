const { apiUrl } = require('../support/environment');
const { expect, test } = require('../support/fixtures');
const { test: missionTest } = require('../support/missions');
const { createSettingsDriver, keepAudioAndBlock } = require('../support/settings');

const ROW_KEYS_BY_SHEET = {
  'target-language': 'settings:targetLang.title',
  goal: 'settings:goal.title',
  'daily-target': 'settings:dailyTarget.title',
  language: 'settings:uiLang.title',
  'sign-out': 'auth:signOut.action',
  deletion: 'settings:deletion.action',
};

test('settings', async ({ page, t, signIn, capture }) => {
  const settings = createSettingsDriver(page, t);
  await signIn();
  await page.goto('/settings');
  await expect(settings.getRow('settings:goal.title')).toBeVisible();
  await capture('settings');

  for (const [name, rowKey] of Object.entries(ROW_KEYS_BY_SHEET)) {
    await settings.getRow(rowKey).click();
    await capture(name);
    await page.keyboard.press('Escape');
  }
  await capture('settings-end');

  await settings.pressButton('settings:export.title');
  await settings.pressButton('settings:export.prepare');
  await expect(page.getByText(t('settings:export.ready'))).toBeVisible();
  await capture('export');
});

test('pages', async ({ page, signIn, capture }) => {
  await signIn();
  for (const name of ['about', 'change-password', 'blocked-users', 'kept-audio', 'licences']) {
    await page.goto(`/${name}`, { waitUntil: 'networkidle' });
    await capture(name);
  }
  await page.getByRole('button', { name: 'Pretendard' }).click();
  await capture('licence');
});

missionTest('lists', async ({ page, learner, partner, capture }) => {
  await keepAudioAndBlock(learner, partner);
  for (const name of ['blocked-users', 'kept-audio']) {
    await page.goto(`/${name}`, { waitUntil: 'networkidle' });
    await capture(`${name}-filled`);
  }
});

test('password reset', async ({ page, t, capture }) => {
  const settings = createSettingsDriver(page, t);
  await page.goto('/reset-password');
  await settings.fillField('auth:fields.email', 'mina@example.com');
  await capture('reset-email');

  await settings.pressButton('auth:reset.send');
  await settings.fillField('auth:fields.code', '4821');
  await capture('reset-code');

  await settings.fillField('auth:fields.code', '482193');
  await settings.fillField('auth:fields.newPassword', 'a brand new phrase');
  await settings.pressButton('auth:reset.submit');
  await expect(page.getByText(t('errors:codes.invalid_code'))).toBeVisible();
  await capture('reset-wrong-code');
});

test('public pages', async ({ page, uiLang, capture }) => {
  await page.goto(`${apiUrl}/delete-account?lang=${uiLang}`);
  await capture('web-deletion');

  await page.goto(`${apiUrl}/policies/privacy?lang=${uiLang}`);
  await capture('web-privacy');
});
