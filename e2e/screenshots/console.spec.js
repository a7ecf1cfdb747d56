const { randomUUID } = require('node:crypto');

const { matchLearners, signInToConsole } = require('../support/console');
const { expect, test } = require('../support/fixtures');

async function reportFeedback({ callApi }) {
  await callApi('POST', '/dev/ai', {});
  const { items } = await callApi('GET', '/situations');
  const { id } = await callApi('POST', '/attempts', { id: randomUUID(), situationId: items[0].id });
  const answer = { id: randomUUID(), step: 'say', text: 'Can I have a ticket, please?' };
  const { think } = await callApi('POST', `/attempts/${id}/answers/typed`, answer);
  const report = { reason: 'wrong', note: 'My sentence was polite already.' };
  await callApi('POST', `/feedback/${think.answer.items[0].id}/report`, report);
}

test('console', async ({ page, uiLang, createLearner, capture }) => {
  test.skip(uiLang !== 'en', 'The console is in English only.');
  const [reporter, reported] = [await createLearner(), await createLearner()];
  const sessionId = await matchLearners(page, [reporter, reported]);
  await reporter.callApi('POST', '/reports', { sessionId, reason: 'offTopic' });
  const note = 'He said he had homework for middle school. 중학생 같아요.';
  await reporter.callApi('POST', '/reports', { sessionId, reason: 'minor', note });
  await reportFeedback(reporter);

  await signInToConsole(page, 'wrong password');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in');

  await signInToConsole(page);
  await page.getByText('Show earlier reports').first().click();
  await capture('reports');

  await page.getByRole('button', { name: 'Suspend permanently' }).first().click();
  await capture('confirmation');
  await page.getByRole('button', { name: 'Yes, suspend' }).click();

  await page.getByRole('link', { name: 'AI output' }).click();
  await capture('ai-reports');
  await page.getByRole('button', { name: 'Confirm problem' }).first().click();
  await capture('empty');

  await page.getByRole('link', { name: 'History' }).click();
  await capture('history');

  await page.setViewportSize({ width: 1280, height: 800 });
  await page.getByRole('link', { name: 'Partners' }).click();
  await capture('reports-desktop');
});
