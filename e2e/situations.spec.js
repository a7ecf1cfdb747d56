const { expect, test } = require('./support/fixtures');
const { createLoopDriver } = require('./support/loop');

test('a situation of another goal and level starts a loop and then shows as in progress', async ({
  page,
  signIn,
  t,
}) => {
  const loop = createLoopDriver(page, t);
  const learner = await signIn();
  const { skills } = await learner.callApi('GET', '/catalog?goal=work&level=A2');
  const { title } = skills[1].situations[0];
  await page.goto('/');

  await page.getByRole('button', { name: /^Browse situations/ }).click();
  await page.getByRole('radio', { name: 'Work' }).click();
  await page.getByRole('radio', { name: 'A2' }).click();
  await page.getByRole('button', { name: title }).click();
  await expect(loop.getButton('audio:startRecording')).toBeVisible();
  await page.goBack();

  await expect(page.getByRole('button', { name: `${title}, In progress` })).toBeVisible();
});
