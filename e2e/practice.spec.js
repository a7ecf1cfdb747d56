const { apiUrl } = require('./support/environment');
const { expect, test } = require('./support/fixtures');
const { SITUATION_IDS, advanceToLive, createLoopDriver } = require('./support/loop');

const CORRECT_ANSWER = 'Can I have a small apple juice, please?';
const FLAWED_ANSWER = 'Can I have a apple juice, please? A small one.';
const OFF_TOPIC_ANSWER = 'My brother plays football on Sundays.';

let learner;
let loop;

const getAttemptId = (page) => new URL(page.url()).pathname.split('/').at(-1);
const readAttempt = (page) => learner.callApi('GET', `/attempts/${getAttemptId(page)}`);
const listReviewItems = async () => (await learner.callApi('GET', '/review')).items;
const countRecordings = (page) =>
  page.evaluate(async () => (await (await caches.open('malmun-recordings')).keys()).length);

async function finishLoopFromThink() {
  await loop.pressButton('practice:think.continue');
  await loop.submitText('rebuild', CORRECT_ANSWER);
  await loop.pressButton('practice:rebuildResult.startLive');
  await expect(loop.getButton('practice:live.submit')).toBeVisible();
  await loop.submitText('live', CORRECT_ANSWER);
  await expect(loop.getButton('practice:liveResult.done')).toBeVisible();
}

test.beforeEach(async ({ signIn, page, t }) => {
  learner = await signIn({ targetLang: 'en' });
  loop = createLoopDriver(page, t);
});

test.afterEach(({ callApi }) => callApi('POST', '/dev/reset'));

test('acceptance 4: a denied microphone shows the settings prompt, and the typed answer is marked', async ({
  page,
}) => {
  await loop.openSituation(SITUATION_IDS.en);

  await loop.pressButton('audio:startRecording');
  await expect(page.getByText('The microphone is off')).toBeVisible();
  await page.getByRole('button', { name: 'Open settings' }).click();
  await loop.submitText('say', CORRECT_ANSWER);

  await expect(page.getByText('Typed', { exact: true })).toBeVisible();
  expect(await readAttempt(page)).toMatchObject({ isTyped: true, sayTranscript: CORRECT_ANSWER });
});

test('acceptance 5: an item of confidence 0.5 is uncertain and is not saved with the loop', async ({
  page,
  callApi,
}) => {
  await callApi('POST', '/dev/ai', {});
  await loop.openSituation(SITUATION_IDS.en);
  await loop.submitText('say', CORRECT_ANSWER);
  await expect(page.getByRole('article')).toHaveCount(2);
  const { items } = (await readAttempt(page)).think.answer;
  const uncertainItem = items.find((item) => item.confidence === 0.5);
  const confirmedItem = items.find((item) => item.confirmed);

  const card = page.getByRole('article', { name: uncertainItem.corrected });
  await expect(card.getByText('Uncertain', { exact: true })).toBeVisible();
  await finishLoopFromThink();

  const savedIds = (await listReviewItems()).map((item) => item.feedbackItemId);
  expect(savedIds).toContain(confirmedItem.id);
  expect(savedIds).not.toContain(uncertainItem.id);
});

test('acceptance 7: three successful transfers in four tries achieve the can-do', async ({
  page,
  callApi,
}) => {
  async function answerLive(score) {
    await callApi('POST', '/dev/ai', { score });
    await loop.submitText('live', CORRECT_ANSWER);
    await expect(loop.getButton('practice:liveResult.done')).toBeVisible();
  }
  async function openNewLive() {
    const attempt = await advanceToLive(learner, SITUATION_IDS.en, CORRECT_ANSWER);
    await page.goto(`/practice/${attempt.id}`);
  }

  await openNewLive();
  await answerLive(90);
  await openNewLive();
  await answerLive(40);
  await loop.pressButton('practice:liveResult.retry');
  await answerLive(90);
  await expect(page.getByText('1 more success earns this can-do')).toBeVisible();
  await openNewLive();
  await answerLive(90);

  await expect(page.getByText('New can-do!')).toBeVisible();
  await expect(page.getByText('Achieved · 3 of 4 tries')).toBeVisible();
  await loop.pressButton('practice:liveResult.done');
  await expect(page.getByLabel(/, achieved$/)).toBeVisible();
});

for (const [targetLang, answer, correction] of [
  ['en', FLAWED_ANSWER, 'Change a apple to an apple'],
  ['ko', '부산 가는 기차을 타고 싶어요. 표 두 장 주세요.', 'Change 기차을 to 기차를'],
]) {
  test(`the real provider confirms the correction of "${answer}"`, async ({ page, signIn }) => {
    await signIn({ targetLang });
    await loop.openSituation(SITUATION_IDS[targetLang]);

    await loop.submitText('say', answer);

    const card = page.getByRole('article').filter({ has: page.getByLabel(correction) });
    await expect(card.getByText('Confirmed', { exact: true })).toBeVisible();
  });
}

test('a correct answer gets no correction', async ({ page }) => {
  await loop.openSituation(SITUATION_IDS.en);

  await loop.submitText('say', CORRECT_ANSWER);

  await expect(page.getByText('No mistakes found')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(0);
});

test('an off-topic answer scores under 70', async ({ page }) => {
  await loop.openSituation(SITUATION_IDS.en);

  await loop.submitText('say', OFF_TOPIC_ANSWER);

  await expect(page.getByText('Why the score stays under 70')).toBeVisible();
  expect((await readAttempt(page)).think.answer.score.total).toBeLessThan(70);
});

test('a saved correction reaches Review at once', async ({ page }) => {
  await loop.openSituation(SITUATION_IDS.en);
  await loop.submitText('say', FLAWED_ANSWER);

  await page
    .getByRole('article')
    .getByRole('button', { name: /^Save to Review/ })
    .click();

  await expect.poll(listReviewItems).toMatchObject([{ back: expect.stringContaining('an apple') }]);
});

test('a typed draft is resumed from Home after a restart', async ({ page }) => {
  await loop.openSituation(SITUATION_IDS.en);
  await loop.submitText('say', FLAWED_ANSWER);
  await loop.pressButton('practice:think.continue');
  await loop.typeAnswer('Can I have an');
  await loop.pressButton('common:close');
  await loop.pressButton('practice:exit.save');
  await expect(loop.getButton('home:resume')).toBeVisible();

  await page.reload();
  await loop.pressButton('home:resume');

  await expect(page.getByLabel('Step 3 of 4: Rebuild')).toBeVisible();
  await expect(loop.answerField).toHaveValue('Can I have an');
});

test('a Live step saved for later is resumed from Home', async ({ page }) => {
  await loop.openSituation(SITUATION_IDS.en);
  await loop.submitText('say', FLAWED_ANSWER);
  await loop.pressButton('practice:think.continue');
  await loop.submitText('rebuild', CORRECT_ANSWER);

  await loop.pressButton('practice:rebuildResult.later');
  await expect(page.getByText('Your Live step is waiting').first()).toBeVisible();
  await loop.pressButton('home:resume');

  await expect(page.getByText('New situation', { exact: true })).toBeVisible();
});

test('an answer whose response was lost is resent and counts once', async ({ page }) => {
  const attempt = await advanceToLive(learner, SITUATION_IDS.en, CORRECT_ANSWER);
  await page.goto(`/practice/${attempt.id}`);
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route(`${apiUrl}/attempts/*/answers/typed`, dropResponse, { times: 1 });

  await loop.submitText('live', CORRECT_ANSWER);

  await expect(loop.getButton('practice:liveResult.done')).toBeVisible();
  expect((await learner.callApi('GET', '/home')).today.loopsCompleted).toBe(1);
});

test.describe('with a microphone', () => {
  test.use({ permissions: ['microphone'] });

  test('a spoken loop moves Home to 1/3 and leaves no recording on the device', async ({
    page,
  }) => {
    await page.goto('/');
    await expect(page.getByText('0/3')).toBeVisible();

    await loop.pressButton('home:start');
    await loop.submitRecording('say');
    await expect(page.getByRole('heading', { name: 'You said' })).toBeVisible();
    expect(await countRecordings(page)).toBe(1);
    await loop.pressButton('practice:think.continue');
    await loop.submitRecording('rebuild');
    await page.getByRole('button', { name: /^(Use it somewhere new|Move on)$/ }).click();
    await loop.submitRecording('live');
    await loop.pressButton('practice:liveResult.done');

    await expect(page.getByLabel('Loops completed today')).toHaveText('1/3');
    expect(await countRecordings(page)).toBe(0);
  });

  test('after an AI failure the attempt stays at Say, and the kept recording is resent', async ({
    page,
    callApi,
  }) => {
    await callApi('POST', '/dev/ai', { error: 'feedback_unavailable' });
    await loop.openSituation(SITUATION_IDS.en);
    await loop.submitRecording('say');
    await expect(page.getByText('Feedback unavailable — retry')).toBeVisible();
    expect((await readAttempt(page)).step).toBe('say');

    await callApi('POST', '/dev/ai', { provider: 'real' });
    await loop.pressButton('practice:failure.retry');

    await expect(page.getByRole('heading', { name: 'You said' })).toBeVisible();
  });

  test('a recording survives a restart and can be replayed', async ({ page }) => {
    await loop.openSituation(SITUATION_IDS.en);
    await loop.recordAnswer();
    await expect
      .poll(() => page.evaluate(() => localStorage['persist:practiceDrafts']))
      .toContain('durationMs');

    await page.reload();
    await loop.pressButton('audio:playRecording');

    await expect(loop.getButton('audio:stopPlayback')).toBeVisible();
    await expect(loop.getButton('audio:playRecording')).toBeVisible();
    await expect(page.getByRole('status')).toHaveCount(0);
  });
});
