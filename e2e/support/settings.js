const { randomUUID } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { apiUrl } = require('./environment');
const { expect } = require('./fixtures');
const { MISSION_DURATION_SECONDS, startCall } = require('./missions');

/** Drives Settings as a learner does. Each `key` is a translation key. */
function createSettingsDriver(page, t) {
  const pressButton = (key) => page.getByRole('button', { name: t(key), exact: true }).click();
  /** A row's accessible name continues with its value. */
  const getRow = (key) => page.getByRole('button', { name: new RegExp(`^${t(key)}(,|$)`) });

  return {
    getRow,
    pressButton,
    openTab: (key) => page.getByRole('tab', { name: t(key) }).click(),
    fillField: (key, text) => page.getByLabel(t(key), { exact: true }).fill(text),
    async saveOption(rowKey, optionKey) {
      await getRow(rowKey).click();
      await page.getByRole('radio', { name: t(optionKey) }).click();
      await pressButton('settings:save');
      await expect(page.getByRole('radio')).toHaveCount(0);
    },
  };
}

/** Resolves to the code of the first mail that the dev server sends to `email`. */
async function waitForCode(callApi, email) {
  const listMails = () => callApi('GET', `/dev/mails?recipient=${encodeURIComponent(email)}`);
  await expect.poll(listMails).toHaveLength(1);
  return (await listMails())[0].body.match(/\d{6}/)[0];
}

/** Runs a mission, after which `learner` has kept a recording and blocked `partner`. */
async function keepAudioAndBlock(learner, partner) {
  await startCall(learner, partner);
  await learner.callApi('POST', '/dev/ai', { transcriptText: 'We chose Park Lodge.' });
  await learner.callApi('POST', '/dev/clock', { advanceSeconds: MISSION_DURATION_SECONDS });
  const { id: sessionId } = await learner.getLatestSession();
  const buffer = readFileSync(path.join(__dirname, 'speech.wav'));
  await learner.page.request.post(`${apiUrl}/missions/sessions/${sessionId}/evidence/recorded`, {
    headers: { Authorization: `Bearer ${learner.token}` },
    multipart: {
      id: randomUUID(),
      solvedClaim: true,
      keepAudio: true,
      audio: { name: 'evidence.wav', mimeType: 'audio/wav', buffer },
    },
    failOnStatusCode: true,
  });
  await learner.callApi('POST', '/blocks', { sessionId });
}

module.exports = { createSettingsDriver, keepAudioAndBlock, waitForCode };
