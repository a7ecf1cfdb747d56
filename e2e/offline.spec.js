const { apiUrl } = require('./support/environment');
const { expect, test } = require('./support/fixtures');
const { SITUATION_IDS, createLoopDriver } = require('./support/loop');
const {
  blockServer,
  createCalendar,
  gradeCard,
  saveCards,
  waitForReviewCache,
} = require('./support/review');

const buildCards = (count) =>
  Array.from({ length: count }, (_, index) => ({ front: `단어 ${index}`, back: `word ${index}` }));

let learner;
let advanceDays;

const listItems = async () => (await learner.callApi('GET', '/review/changes')).items;

async function cacheCards(page, count) {
  await saveCards(learner, buildCards(count));
  await page.goto('/');
  await expect(page.getByText('0/3')).toBeVisible();
  await waitForReviewCache(page);
  await page.waitForFunction(() => localStorage['persist:lastData']?.includes('dueReviewCount'));
}

test.beforeEach(async ({ signIn, page, callApi }) => {
  learner = await signIn();
  advanceDays = createCalendar(page, callApi);
});

test('acceptance 11: Review works in airplane mode after a cold start, and syncs later', async ({
  page,
  t,
}) => {
  await cacheCards(page, 3);
  const unblockServer = await blockServer(page);
  await advanceDays(1);

  await page.reload();
  await expect(page.getByText('0/3')).toBeVisible();
  await page.getByRole('button', { name: '3 phrases to review' }).click();
  await gradeCard(page, t, 'gotIt');
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await page.getByRole('button', { name: 'Edit or delete' }).click();
  await page.getByRole('button', { name: 'Delete phrase' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('단어 2')).toBeVisible();
  await page.reload();
  await gradeCard(page, t, 'again');
  await expect(page.getByText('1 phrase is due tomorrow.')).toBeVisible();
  unblockServer();

  await expect.poll(listItems, { timeout: 60_000 }).toMatchObject([
    { back: 'word 0', intervalDays: 3, ease: 2.6 },
    { back: 'word 2', intervalDays: 1, ease: 2.3 },
  ]);
  await expect(page.getByText('Saved on this phone')).toBeHidden();
});

test('grades apply once on the real server across lost responses and restarts', async ({
  page,
  t,
}) => {
  const cardCount = 12;
  await cacheCards(page, cardCount);
  await advanceDays(1);
  const seenIds = new Set();
  await page.route(`${apiUrl}/review/*/grades`, async (route) => {
    const { id } = route.request().postDataJSON();
    if (seenIds.has(id)) return route.fallback();
    seenIds.add(id);
    await route.fetch();
    return route.abort();
  });

  await page.goto('/review');
  for (let index = 0; index < cardCount; index += 1) {
    await expect(page.getByText(`단어 ${index}`, { exact: true })).toBeVisible();
    if (index % 4 === 3) await page.reload();
    await gradeCard(page, t, 'gotIt');
  }

  await page.waitForFunction(
    () => !Object.keys(localStorage).some((key) => key.startsWith('outbox/')),
    null,
    { timeout: 60_000 },
  );
  expect((await listItems()).map((item) => item.intervalDays)).toEqual(Array(cardCount).fill(3));
});

test.describe('with a microphone', () => {
  test.use({ permissions: ['microphone'] });

  async function queueRecording(page, t) {
    const loop = createLoopDriver(page, t);
    await loop.openSituation(SITUATION_IDS.en);
    await loop.recordAnswer();
    const unblockServer = await blockServer(page);
    await loop.submitStep('say');
    await expect(page.getByText(t('practice:failure.offline.voice'))).toBeVisible();
    await page.goto('/');
    await expect(page.getByText('Recording waiting to be sent')).toBeVisible();
    return unblockServer;
  }

  test('a recording made as the network drops is sent later, and Home has its feedback', async ({
    page,
    t,
  }) => {
    const unblockServer = await queueRecording(page, t);

    unblockServer();
    await page.getByRole('button', { name: /^Your feedback is ready/ }).click({ timeout: 60_000 });

    await expect(page.getByRole('heading', { name: 'You said' })).toBeVisible();
  });

  test('a queued recording outlives a revoked token and is sent after sign-in', async ({
    page,
    t,
  }) => {
    const unblockServer = await queueRecording(page, t);
    await learner.callApi('POST', '/auth/logout');
    unblockServer();
    await page.reload();
    await expect(page).toHaveURL(/welcome/);

    await page.goto('/sign-in');
    await page.getByRole('textbox', { name: t('auth:fields.email') }).fill(learner.email);
    await page.getByLabel(t('auth:fields.password'), { exact: true }).fill(learner.password);
    await page.keyboard.press('Enter');

    await expect(page.getByText('Your feedback is ready')).toBeVisible();
  });
});
