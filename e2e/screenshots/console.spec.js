const { randomUUID } = require('node:crypto');

const { matchLearners, signInToConsole } = require('../support/console');
const { apiUrl } = require('../support/environment');
const { expect, test } = require('../support/fixtures');

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

async function reportFeedback({ callApi }) {
  await callApi('POST', '/dev/ai', {});
  const { items } = await callApi('GET', '/situations');
  const { id } = await callApi('POST', '/attempts', { id: randomUUID(), situationId: items[0].id });
  const answer = { id: randomUUID(), step: 'say', text: 'Can I have a ticket, please?' };
  const { think } = await callApi('POST', `/attempts/${id}/answers/typed`, answer);
  const report = { reason: 'wrong', note: 'My sentence was polite already.' };
  await callApi('POST', `/feedback/${think.answer.items[0].id}/report`, report);
}

test('console', async ({ page, uiLang, createLearner, capture, viewport }) => {
  test.skip(uiLang !== 'en', 'The console is in English only.');
  async function captureBothWidths(name) {
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await capture(`${name}-desktop`);
    await page.setViewportSize(viewport);
    await capture(name);
  }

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
  await captureBothWidths('reports');
  await page.getByText('Earlier reports (').first().click();
  await page.getByRole('button', { name: 'Dismiss' }).first().scrollIntoViewIfNeeded();
  await capture('reports-actions');

  await page.getByRole('button', { name: 'Suspend permanently' }).first().click();
  await capture('confirmation');
  await page.getByRole('button', { name: 'Yes, suspend' }).click();
  await capture('reports-decided');
  await page.getByRole('button', { name: 'Dismiss' }).first().click();

  await page.getByRole('link', { name: 'AI output' }).click();
  await captureBothWidths('ai-reports');
  await page.getByRole('button', { name: 'Confirm problem' }).first().click();
  await capture('empty');

  await page.getByRole('link', { name: 'History' }).click();
  await captureBothWidths('history');
  await page.getByRole('button', { name: 'Lift suspension' }).first().click();
  await capture('lift-confirmation');
  await page.getByRole('button', { name: 'Yes, lift it' }).click();
  await page.getByText('Lifted by').first().scrollIntoViewIfNeeded();
  await capture('history-lifted');

  await page.goto(`${apiUrl}/console/history?before=2000-01-01T00:00:00Z`);
  await capture('history-empty');
  await page.goto(`${apiUrl}/console/history?before=yesterday`);
  await capture('error');
});
