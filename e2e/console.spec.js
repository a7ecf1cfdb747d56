const { MODERATOR, matchLearners, signInToConsole } = require('./support/console');
const { expect, test } = require('./support/fixtures');

test('console: a moderator suspends a reported learner', async ({ page, createLearner }) => {
  const note = '<img src=x onerror=alert(1)> Said that he is fifteen';
  const [reporter, reported] = [await createLearner(), await createLearner()];
  const sessionId = await matchLearners(page, [reporter, reported]);
  await reporter.callApi('POST', '/reports', { sessionId, reason: 'minor', note });

  await signInToConsole(page);
  const row = page.getByRole('row').filter({ hasText: reported.email });
  await expect(row).toContainText(note);
  await row.getByRole('button', { name: 'Suspend permanently' }).click();
  await page.getByRole('button', { name: 'Yes, suspend' }).click();

  await expect(page.getByRole('status')).toContainText('Suspended permanently');
  await expect(row).toHaveCount(0);
  expect((await reported.callApi('GET', '/missions')).suspension).toEqual({ until: null });
  await page.getByRole('link', { name: 'History' }).click();
  await expect(row).toContainText(MODERATOR.email);
});

test('console: signing out closes the queue', async ({ page }) => {
  await signInToConsole(page);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await page.waitForLoadState();
  await page.goBack();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
