const { expect, test } = require('./support/fixtures');
const { createPlacementDriver, installVoices, openPlacement } = require('./support/placement');

const SKILL_NAMES = ['Listening', 'Reading', 'Writing', 'Speaking'];

async function expectLevels(page, level) {
  for (const name of [...SKILL_NAMES, 'Overall level']) {
    await expect(page.getByRole('progressbar', { name: `${name}: ${level}` })).toBeVisible();
  }
}

test('acceptance 3: all answers wrong and speaking skipped gives A1 in all skills', async ({
  page,
  signIn,
  t,
}) => {
  const check = createPlacementDriver(page, t, 'ko');
  const learner = await openPlacement({ page, signIn }, 'ko');
  await check.pressButton('placement:intro.start');

  await check.answerQuestions(4, false);
  await check.submitText(5, 'asdf qwer zxcv');
  await check.submitText(6, 'I do not speak Korean.');
  await check.pressButton('placement:speaking.skip');
  await check.pressButton('placement:speaking.skipConfirm');

  await expectLevels(page, 'A1');
  const { result } = await learner.callApi('GET', '/placement');
  expect(Object.values(result.skillLevels)).toEqual(['A1', 'A1', 'A1', 'A1']);
  await check.pressButton('placement:result.finish');
  await expect(page.getByText('Korean · Travel · A1')).toBeVisible();
});

test.describe('with a microphone', () => {
  test.use({ permissions: ['microphone'] });

  test('a retake with all answers right raises the level to C1', async ({
    page,
    signIn,
    callApi,
    t,
  }) => {
    const check = createPlacementDriver(page, t, 'en');
    await callApi('POST', '/dev/ai', { provider: 'fake', score: 100 });
    await installVoices(page);
    await signIn();
    await page.goto('/placement');
    await check.pressButton('placement:intro.start');

    await check.pressButton('placement:listening.play');
    await check.pressButton('placement:listening.replay');
    await check.answerQuestions(6, true);
    await check.submitText(5, 'My first answer.');
    await check.submitText(6, 'My second answer.');
    for (const number of [7, 8]) {
      await check.waitForItem(number);
      await check.recordAnswer();
      await check.pressButton('placement:submit');
    }

    await expectLevels(page, 'C1');
    await check.pressButton('placement:result.finish');
    await expect(page.getByText('English · Travel · C1')).toBeVisible();
  });
});

test('a check resumes at its item after a restart', async ({ page, signIn, t }) => {
  const check = createPlacementDriver(page, t, 'en');
  await openPlacement({ page, signIn }, 'en');
  await check.pressButton('placement:intro.start');
  await check.answerQuestions(2, false);
  const question = await page.getByRole('radiogroup').getAttribute('aria-label');

  await page.goto('/');
  await page.getByRole('button', { name: 'Continue the check, Question 3 of 8' }).click();

  await expect(page.getByRole('heading', { name: question })).toBeVisible();
});

test('going back from the check changes the language that it tests', async ({
  page,
  signIn,
  t,
}) => {
  const check = createPlacementDriver(page, t, 'en');
  await openPlacement({ page, signIn }, 'en');
  await expect(page.getByText('English level check')).toBeVisible();

  await check.pressButton('back');
  await page.getByRole('radio', { name: /^Korean/ }).click();
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) await check.pressButton('continue');

  await expect(page.getByText('Korean level check')).toBeVisible();
});
