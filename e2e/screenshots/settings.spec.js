const { expect, test } = require('../support/fixtures');
const { abortRequests, holdRequest } = require('../support/interception');
const { createLoopDriver, SITUATION_IDS } = require('../support/loop');
const { test: missionTest } = require('../support/missions');
const { scrollToElement, scrollToEnd } = require('../support/layout');
const { createSettingsDriver, keepAudioAndBlock } = require('../support/settings');

const ROW_KEYS_BY_SHEET = {
  'target-language': 'settings:targetLang.title',
  goal: 'settings:goal.title',
  'daily-target': 'settings:dailyTarget.title',
  language: 'settings:uiLang.title',
  'sign-out': 'auth:signOut.action',
  deletion: 'settings:deletion.action',
};

const LISTS = [
  { name: 'blocked-users', apiPath: '/blocks*', textKey: 'settings:blocks' },
  { name: 'kept-audio', apiPath: '/missions/audio*', textKey: 'settings:keptAudio' },
];

test('settings', async ({ page, t, signIn, capture }) => {
  const settings = createSettingsDriver(page, t);
  await signIn({ goal: 'daily' });
  await page.goto('/settings');
  await expect(settings.getRow('settings:goal.title')).toBeVisible();
  await capture('settings');
  await scrollToElement(settings.getRow('settings:blocks.title'));
  await capture('settings-middle');
  await scrollToEnd(page);
  await capture('settings-end');

  for (const [name, rowKey] of Object.entries(ROW_KEYS_BY_SHEET)) {
    await settings.getRow(rowKey).click();
    await capture(name);
    await page.keyboard.press('Escape');
  }
});

test('goal change while offline', async ({ page, t, signIn, capture }) => {
  const settings = createSettingsDriver(page, t);
  await signIn();
  await page.goto('/settings');
  await settings.getRow('settings:goal.title').click();
  await abortRequests(page, '/me');
  await page.getByRole('radio', { name: t('goals.work') }).click();
  await settings.pressButton('settings:save');
  await expect(page.getByText(t('errors:kinds.offline'))).toBeVisible();
  await capture('goal-offline');
});

test('deletion while offline', async ({ page, t, signIn, capture }) => {
  const settings = createSettingsDriver(page, t);
  await signIn();
  await page.goto('/settings');
  await settings.getRow('settings:deletion.action').click();
  await abortRequests(page, '/me');
  await settings.pressButton('settings:deletion.confirm');
  await expect(page.getByText(t('errors:kinds.offline'))).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: t('cancel') })).toBeInViewport({ ratio: 1 });
  await capture('deletion-offline');
});

test('sign-out with an unsent answer', async ({ page, t, signIn, capture }) => {
  const loop = createLoopDriver(page, t);
  await signIn();
  await abortRequests(page, '/attempts/*/answers/*');
  await loop.openSituation(SITUATION_IDS.en);
  await loop.submitText('say', 'One coffee, please.');
  await expect(page.getByText(t('practice:failure.offline.text'))).toBeVisible();
  await page.goto('/settings');
  await loop.pressButton('auth:signOut.action');
  await expect(loop.getButton('auth:signOut.actionWithUnsent')).toBeVisible();
  await capture('sign-out-unsent');
});

test('export', async ({ page, t, signIn, capture }) => {
  const settings = createSettingsDriver(page, t);
  await signIn();
  await page.goto('/settings');
  await settings.pressButton('settings:export.title');
  await capture('export');

  const exportRoute = holdRequest(page, '/me/export');
  await settings.pressButton('settings:export.prepare');
  await capture('export-preparing');
  await (await exportRoute).fulfill({ status: 500 });
  await expect(page.getByText(t('errors:kinds.server'))).toBeVisible();
  await capture('export-error');

  await settings.pressButton('settings:export.prepare');
  await expect(page.getByText(t('settings:export.ready'))).toBeVisible();
  await capture('export-ready');
});

test('about', async ({ page, t, signIn, capture }) => {
  await signIn();
  await page.goto('/about');
  await expect(page.getByText(t('settings:about.support'))).toBeVisible();
  await capture('about');
  await scrollToEnd(page);
  await capture('about-end');

  await abortRequests(page, '/operator');
  await page.reload();
  await expect(page.getByText(t('errors:kinds.offline'))).toBeVisible();
  await scrollToEnd(page);
  await capture('about-offline');
});

for (const { name, apiPath, textKey } of LISTS) {
  test(`${name} without items`, async ({ page, t, signIn, capture, captureRequestStates }) => {
    await signIn();
    await page.goto(`/${name}`);
    await expect(page.getByText(t(`${textKey}.emptyTitle`))).toBeVisible();
    await capture(`${name}-empty`);
    await captureRequestStates(name, apiPath, () => page.reload());
  });
}

missionTest('lists with items', async ({ page, t, learner, partner, capture }) => {
  await keepAudioAndBlock(learner, partner);
  for (const { name, textKey } of LISTS) {
    await page.goto(`/${name}`);
    await expect(page.getByText(t(`${textKey}.intro`))).toBeVisible();
    await capture(name);
    await page.getByRole('button').last().click();
    await capture(`${name}-removal`);
  }
});
