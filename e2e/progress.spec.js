const { apiUrl } = require('./support/environment');
const { expect, test } = require('./support/fixtures');
const { SITUATION_IDS, advanceToLive, completeLoop, createLoopDriver } = require('./support/loop');

const ANSWER = 'Can I have a small latte, please?';

const completeSampleLoop = (learner) => completeLoop(learner, SITUATION_IDS.en, ANSWER);
const blockApi = (page) => page.route(`${apiUrl}/**`, (route) => route.abort());

test.beforeEach(({ callApi }) => callApi('POST', '/dev/ai', {}));

test('a badge on Home opens its evidence, and "Practise this" starts a loop', async ({
  page,
  t,
  signIn,
}) => {
  await completeSampleLoop(await signIn());
  await page.goto('/');

  await page.getByRole('button', { name: /1\/3$/ }).click();

  await expect(page.getByText(ANSWER)).toBeVisible();
  await expect(page.getByText(t('progress:evidence.passed', { score: 85 }))).toBeVisible();
  await page.getByRole('button', { name: t('progress:canDo.practise') }).click();
  await expect(page.getByRole('button', { name: t('audio:typeInstead') })).toBeVisible();
});

test('tapping the chart shows the nearest day', async ({ page, t, signIn }) => {
  await completeSampleLoop(await signIn());
  await page.goto('/progress');
  await expect(page.getByText('1 of 3 loops · 1 reused well', { exact: true })).toBeVisible();

  await page.getByRole('img', { name: /last 30 days/ }).click({ position: { x: 2, y: 50 } });

  await expect(page.getByText(t('progress:chart.noPractice'))).toBeVisible();
  await expect(page.getByRole('button', { name: t('progress:chart.previous') })).toBeDisabled();
});

test('Progress shows its last data after an offline start', async ({ page, signIn }) => {
  await completeSampleLoop(await signIn());
  await page.goto('/progress');
  await page.waitForFunction(() => localStorage.getItem('persist:lastData')?.includes('loopCount'));
  await blockApi(page);

  await page.reload();

  await expect(page.getByText(/^Needs connection/)).toBeVisible();
  await expect(page.getByLabel('Reused well: 100%')).toBeVisible();
});

test('an open Home rolls over at local midnight without a connection', async ({
  page,
  callApi,
  signIn,
}) => {
  const time = '2027-03-14T23:58:00+09:00';
  await callApi('POST', '/dev/clock', { time });
  await page.clock.install({ time });
  await completeSampleLoop(await signIn());
  await page.goto('/');
  await expect(page.getByText('2 loops to go today')).toBeVisible();
  await blockApi(page);

  await page.clock.fastForward('02:05');

  await expect(page.getByText('3 loops to go today')).toBeVisible();
});

test.describe('after a move from Seoul to Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a loop at 23:59 counts on the local day on which daylight saving starts', async ({
    page,
    t,
    callApi,
    signIn,
  }) => {
    await callApi('POST', '/dev/clock', { time: '2027-03-12T23:59:00+09:00' });
    const learner = await signIn();
    await completeSampleLoop(learner);
    const attempt = await advanceToLive(learner, SITUATION_IDS.en, ANSWER);
    const time = '2027-03-14T23:59:00-07:00';
    await page.clock.setFixedTime(time);
    await page.goto(`/practice/${attempt.id}`);
    await expect
      .poll(async () => (await learner.callApi('GET', '/me')).timeZone)
      .toBe('America/Los_Angeles');
    await callApi('POST', '/dev/clock', { time });
    const loop = createLoopDriver(page, t);

    await loop.submitText('live', ANSWER);
    await loop.pressButton('practice:liveResult.done');

    await expect(page.getByLabel('Friday: 1 of 3')).toBeVisible();
    await expect(page.getByLabel('Sunday: 1 of 3')).toBeVisible();
  });
});

test('the reminder is scheduled at the chosen local time', async ({ page, t, signIn }) => {
  await signIn();
  await page.goto('/settings');
  await page.getByRole('button', { name: t('reminder:title') }).click();

  await page.getByLabel(t('reminder:time'), { exact: true }).fill('08:30');
  await page.getByRole('button', { name: t('reminder:enable') }).click();

  await expect(page.getByRole('button', { name: /Daily reminder, 8:30/ })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('scheduledReminders')))
    .toContain('T23:30:00.000Z');
});
