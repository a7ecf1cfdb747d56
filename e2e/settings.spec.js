const { readFileSync } = require('node:fs');

const { apiUrl } = require('./support/environment');
const { expect, test } = require('./support/fixtures');
const { SITUATION_IDS, advanceToLive } = require('./support/loop');
const { test: missionTest } = require('./support/missions');
const { createSettingsDriver, keepAudioAndBlock, waitForCode } = require('./support/settings');

const NEW_PASSWORD = 'a brand new phrase';

test('acceptance 12: deleting the account signs out, and signing in again starts empty onboarding', async ({
  page,
  t,
  signIn,
}) => {
  const settings = createSettingsDriver(page, t);
  const learner = await signIn();
  await advanceToLive(learner, SITUATION_IDS.en, 'Can I have a coffee, please?');
  await learner.callApi('POST', '/review', { front: '커피', back: 'coffee' });
  await page.goto('/settings');

  await settings.pressButton('settings:deletion.action');
  await settings.pressButton('settings:deletion.confirm');

  await expect(page).toHaveURL('/welcome');
  await expect(page.getByText(t('settings:deletion.done'))).toBeVisible();
  await expect(learner.callApi('GET', '/me')).rejects.toThrow('401');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${learner.user.id}|coffee|sessionToken`));

  await settings.pressButton('auth:welcome.signIn');
  await settings.fillField('auth:fields.email', learner.email);
  await settings.fillField('auth:fields.password', learner.password);
  await settings.pressButton('auth:signIn.submit');
  await settings.pressButton('auth:signIn.createAccount');
  await expect(page).toHaveURL(/sign-up/);
  await settings.fillField('auth:fields.password', learner.password);
  await settings.fillField('auth:fields.birthYear', '1990');
  await page.getByRole('checkbox', { name: t('auth:fields.adultConfirmation') }).click();
  await page.getByRole('checkbox', { name: t('auth:fields.terms') }).click();
  await settings.pressButton('auth:signUp.submit');

  await expect(page.getByRole('heading', { name: t('onboarding:targetLang.title') })).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('the web page deletes an account', async ({ page, createLearner }) => {
  const learner = await createLearner();
  await page.goto(`${apiUrl}/delete-account?lang=en`);

  await page.getByLabel('Email').fill(learner.email);
  await page.getByLabel('Password').fill(learner.password);
  await page.getByRole('checkbox').check();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(learner.callApi('GET', '/me')).rejects.toThrow('401');
});

test('a mailed code resets the password and signs out the other device', async ({
  page,
  t,
  callApi,
  createLearner,
}) => {
  const settings = createSettingsDriver(page, t);
  const otherDevice = await createLearner();
  await page.goto('/sign-in');
  await settings.fillField('auth:fields.email', otherDevice.email);
  await settings.pressButton('auth:signIn.forgotPassword');
  await settings.pressButton('auth:reset.send');
  await expect(page.getByLabel(t('auth:fields.code'))).toBeFocused();

  await page.keyboard.insertText(await waitForCode(callApi, otherDevice.email));
  await expect(page.getByLabel(t('auth:fields.newPassword'))).toBeFocused();
  await page.keyboard.insertText(NEW_PASSWORD);
  await settings.pressButton('auth:reset.submit');

  await expect(page.getByRole('tab', { name: t('settings:tab') })).toBeVisible();
  await expect(otherDevice.callApi('GET', '/me')).rejects.toThrow('401');
});

test('a changed password signs in', async ({ page, t, callApi, signIn }) => {
  const settings = createSettingsDriver(page, t);
  const { email, password } = await signIn();
  await page.goto('/settings');

  await settings.pressButton('auth:changePassword.title');
  await settings.fillField('auth:fields.currentPassword', password);
  await settings.fillField('auth:fields.newPassword', NEW_PASSWORD);
  await settings.pressButton('auth:changePassword.submit');

  await expect(page).toHaveURL('/settings');
  const { user } = await callApi('POST', '/auth/login', { email, password: NEW_PASSWORD });
  expect(user.email).toBe(email);
});

test('the export is a ZIP archive of the records', async ({ page, t, signIn }) => {
  const settings = createSettingsDriver(page, t);
  await signIn();
  await page.goto('/settings');

  await settings.pressButton('settings:export.title');
  await settings.pressButton('settings:export.prepare');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    settings.pressButton('settings:export.share'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^malmun-[\d-]{10}\.zip$/);
  expect(readFileSync(await download.path(), 'latin1')).toMatch(/^PK.*records\/users\.json/s);
});

test('the daily target changes Home', async ({ page, t, signIn }) => {
  const settings = createSettingsDriver(page, t);
  await signIn();
  await page.goto('/settings');

  await settings.getRow('settings:dailyTarget.title').click();
  await page.getByRole('button', { name: t('components:increase') }).click();
  await settings.pressButton('settings:save');
  await settings.openTab('home:tab');

  await expect(page.getByText('0/4')).toBeVisible();
});

test('switching language and goal and back loses nothing', async ({ page, t, signIn }) => {
  const settings = createSettingsDriver(page, t);
  const learner = await signIn();
  const { situation } = await advanceToLive(learner, SITUATION_IDS.en, 'Can I have a coffee?');
  await learner.callApi('POST', '/review', { front: '우산', back: 'umbrella' });
  const readRecords = async () => {
    const { level, recommendation, queuedLives } = await learner.callApi('GET', '/home');
    return [level, recommendation, queuedLives, await learner.callApi('GET', '/review')];
  };
  const expectedRecords = await readRecords();
  const englishOnlyNotice = page.getByText(t('missions:restrictions.englishOnly.title'));
  await page.goto('/settings');

  await settings.saveOption('settings:goal.title', 'goals.work');
  await settings.saveOption('settings:targetLang.title', 'languages.ko');
  await settings.pressButton('placement:intro.skip');
  await expect(page.getByText('Korean · Work · A1')).toBeVisible();
  await expect(page.getByText(situation.title)).toHaveCount(0);
  await settings.openTab('missions:tab');
  await expect(englishOnlyNotice).toBeVisible();

  await settings.openTab('settings:tab');
  await settings.saveOption('settings:targetLang.title', 'languages.en');
  await settings.saveOption('settings:goal.title', 'goals.travel');

  await expect(englishOnlyNotice).toHaveCount(0);
  await settings.openTab('home:tab');
  await expect(page.getByText('English · Travel · A1')).toBeVisible();
  expect(await readRecords()).toEqual(expectedRecords);
  await page.goto('/saved');
  await expect(page.getByText('umbrella')).toBeVisible();
});

missionTest(
  'a partner is unblocked, and kept audio is played and deleted',
  async ({ page, t, callApi, learner, partner }) => {
    const settings = createSettingsDriver(page, t);
    await keepAudioAndBlock(learner, partner);
    const fileCount = (await callApi('GET', '/dev/files')).length;

    await page.goto('/blocked-users');
    await page.getByRole('button', { name: /^Unblock ./ }).click();
    await settings.pressButton('settings:blocks.unblock');
    await expect(page.getByText(t('settings:blocks.emptyTitle'))).toBeVisible();

    await page.goto('/kept-audio');
    const [response] = await Promise.all([
      page.waitForResponse(/missions\/audio\/.+/),
      page.getByRole('button', { name: /^Play / }).click(),
    ]);
    expect(response.ok()).toBe(true);
    await page.getByRole('button', { name: /^Delete ./ }).click();
    await settings.pressButton('settings:keptAudio.delete');
    await expect(page.getByText(t('settings:keptAudio.emptyTitle'))).toBeVisible();
    expect(await callApi('GET', '/dev/files')).toHaveLength(fileCount - 1);
  },
);
