const { randomUUID } = require('node:crypto');

const { matchLearners, signInToConsole } = require('../support/console');
const { apiUrl } = require('../support/environment');
const { expect, test: baseTest } = require('../support/fixtures');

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

const test = baseTest.extend({
  captureBothWidths: ({ capture, page, viewport }, use) =>
    use(async (name) => {
      await page.setViewportSize(DESKTOP_VIEWPORT);
      await capture(`${name}-desktop`);
      await page.setViewportSize(viewport);
      await capture(name);
    }),
  /** `reportPartner(...reports)` files each report about the partner of one new session. */
  reportPartner: ({ createLearner, page }, use) =>
    use(async (...reports) => {
      const reporter = await createLearner();
      const sessionId = await matchLearners(page, [reporter, await createLearner()]);
      for (const report of reports) {
        await reporter.callApi('POST', '/reports', { sessionId, ...report });
      }
    }),
});

test.skip(({ uiLang }) => uiLang !== 'en', 'The console is in English only.');

test('wrong password', async ({ capture, page }) => {
  await signInToConsole(page, 'wrong password');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in');
});

test('partner reports', async ({ capture, captureBothWidths, page, reportPartner }) => {
  const note = 'He said he had homework for middle school. 중학생 같아요.';
  await reportPartner({ reason: 'offTopic' }, { reason: 'minor', note });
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
});

test('AI output reports', async ({ capture, captureBothWidths, createLearner, page }) => {
  await reportFeedback(await createLearner());
  await signInToConsole(page);
  await page.getByRole('link', { name: 'AI output' }).click();
  await captureBothWidths('ai-reports');
  await page.getByRole('button', { name: 'Confirm problem' }).first().click();
  await capture('empty');
});

test('history', async ({ capture, captureBothWidths, page, reportPartner }) => {
  await reportPartner({ reason: 'minor' });
  await signInToConsole(page);
  await page.getByRole('button', { name: 'Suspend permanently' }).first().click();
  await page.getByRole('button', { name: 'Yes, suspend' }).click();
  await page.getByRole('link', { name: 'History' }).click();
  await captureBothWidths('history');
  await page.getByRole('button', { name: 'Lift suspension' }).first().click();
  await capture('lift-confirmation');
  await page.getByRole('button', { name: 'Yes, lift it' }).click();
  await page.getByText('Lifted by').first().scrollIntoViewIfNeeded();
  await capture('history-lifted');
});

test('inherited suspension', async ({ captureBothWidths, createLearner, page }) => {
  const [reporter, reported] = [await createLearner(), await createLearner()];
  const sessionId = await matchLearners(page, [reporter, reported]);
  await reporter.callApi('POST', '/reports', { sessionId, reason: 'harassment' });
  await signInToConsole(page);
  const row = page.getByRole('row').filter({ hasText: reported.email });
  await row.getByRole('button', { name: 'Suspend permanently' }).click();
  await page.getByRole('button', { name: 'Yes, suspend' }).click();
  await expect(row).toHaveCount(0);
  await reported.callApi('DELETE', '/me');
  await createLearner({ email: reported.email });
  await page.getByRole('link', { name: 'History' }).click();
  await expect(row).toContainText('Registered again');
  await captureBothWidths('history-inherited');
});

test('history cursors', async ({ capture, page }) => {
  await signInToConsole(page);
  await expect(page.getByRole('link', { name: 'History' })).toBeVisible();
  await page.goto(`${apiUrl}/console/history?before=2000-01-01T00:00:00Z`);
  await capture('history-empty');
  await page.goto(`${apiUrl}/console/history?before=yesterday`);
  await capture('error');
});
