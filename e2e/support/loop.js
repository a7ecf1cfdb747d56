const { randomUUID } = require('node:crypto');

const { expect } = require('./fixtures');

/** A1 travel situations that the sample recordings of the dev server answer. */
const SITUATION_IDS = { en: 'en-a1-travel-airport-cafe', ko: 'ko-a1-travel-train-ticket' };

/** Drives the loop's screens as a learner does. */
function createLoopDriver(page, t) {
  const getButton = (key) => page.getByRole('button', { name: t(key), exact: true });
  const answerField = page.getByRole('textbox', { name: t('audio:answerLabel') });

  async function typeAnswer(text) {
    await expect(answerField.or(getButton('audio:typeInstead'))).toBeVisible();
    if (!(await answerField.isVisible())) await getButton('audio:typeInstead').click();
    await answerField.fill(text);
  }

  async function startRecording() {
    await getButton('audio:startRecording').click();
    await expect(page.getByRole('timer')).toContainText(/^0:0[3-9]/);
  }

  async function recordAnswer() {
    await startRecording();
    await getButton('audio:finishRecording').click();
  }

  const submitStep = (step) => getButton(`practice:${step}.submit`).click();

  return {
    answerField,
    getButton,
    recordAnswer,
    startRecording,
    submitStep,
    typeAnswer,
    openSituation: (situationId) => page.goto(`/practice/new?situationId=${situationId}`),
    pressButton: (key) => getButton(key).click(),
    async submitText(step, text) {
      await typeAnswer(text);
      await submitStep(step);
    },
    async submitRecording(step) {
      await recordAnswer();
      await submitStep(step);
    },
  };
}

/** Takes a new attempt to its Live step through the API, and resolves to the attempt. */
async function advanceToLive({ callApi }, situationId, text) {
  const { id } = await callApi('POST', '/attempts', { id: randomUUID(), situationId });
  for (const step of ['say', 'rebuild']) {
    await callApi('POST', `/attempts/${id}/answers/typed`, { id: randomUUID(), step, text });
  }
  return callApi('POST', `/attempts/${id}/live`);
}

module.exports = { SITUATION_IDS, advanceToLive, createLoopDriver };
