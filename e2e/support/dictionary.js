const { randomUUID } = require('node:crypto');

const { SITUATION_IDS } = require('./loop');

/** Signs in a learner of `targetLang` and opens Think on the typed answer `text`. */
async function openThink({ page, signIn }, targetLang, text) {
  const learner = await signIn({ targetLang });
  const attempt = { id: randomUUID(), situationId: SITUATION_IDS[targetLang] };
  const { id } = await learner.callApi('POST', '/attempts', attempt);
  const answer = { id: randomUUID(), step: 'say', text };
  await learner.callApi('POST', `/attempts/${id}/answers/typed`, answer);
  await page.goto(`/practice/${id}`);
  return learner;
}

/** Taps the first occurrence of `word` and returns the locator of the sheet. */
async function tapWord(page, word) {
  await page.getByText(word, { exact: true }).first().click();
  return page.getByRole('dialog');
}

module.exports = { openThink, tapWord };
