const { randomUUID } = require('node:crypto');

const { expect, test } = require('../support/fixtures');
const { patchResponses } = require('../support/interception');
const { advanceToLive } = require('../support/loop');
const { scrollToEnd } = require('../support/layout');

test('situations', async ({ page, t, uiLang, signIn, callApi, capture }) => {
  await callApi('POST', '/dev/ai', { provider: 'fake' });
  const learner = await signIn({ targetLang: uiLang === 'en' ? 'ko' : 'en' });
  const { skills } = await learner.callApi('GET', '/catalog?goal=travel&level=A1');
  const [done, inProgress] = skills[0].situations;
  const { id } = await advanceToLive(learner, done.id, 'Answer');
  const liveAnswer = { id: randomUUID(), step: 'live', text: 'Answer' };
  await learner.callApi('POST', `/attempts/${id}/answers/typed`, liveAnswer);
  await advanceToLive(learner, inProgress.id, 'Answer');

  await page.goto('/situations');
  await expect(page.getByText(done.title)).toBeVisible();
  await capture('list');
  await scrollToEnd(page);
  await capture('list-end');

  await patchResponses(page, '/catalog*', { skills: [] });
  await page.getByRole('radio', { name: 'B1' }).click();
  await expect(page.getByText(t('situations:empty.title'))).toBeVisible();
  await capture('empty');
});

test('request states', async ({ page, signIn, captureRequestStates }) => {
  await signIn();
  await captureRequestStates('list', '/catalog*', () => page.goto('/situations'));
});
