const { randomUUID } = require('node:crypto');

const { expect } = require('./fixtures');

/** A1 travel situations that the sample recordings of the dev server answer. */
const SITUATION_IDS = { en: 'en-a1-travel-airport-cafe', ko: 'ko-a1-travel-train-ticket' };

/** Answers to `SITUATION_IDS`. */
const SAMPLE_ANSWERS = {
  en: {
    flawed: 'I want a apple juice.',
    correct: 'Can I have an apple juice, please? A small one.',
    offTopic: 'My brother plays football on Sundays.',
  },
  ko: {
    flawed: '부산 가는 기차을 타고 싶어요. 표 줘.',
    correct: '부산 가는 기차를 타고 싶어요. 표 두 장 주세요.',
    offTopic: '제 동생은 주말에 축구를 해요.',
  },
};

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
    getHeading: (key) => page.getByRole('heading', { name: t(key), exact: true }),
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

/** Finishes a new attempt through the API, with `text` as every answer. */
async function completeLoop(learner, situationId, text) {
  const { id } = await advanceToLive(learner, situationId, text);
  const answer = { id: randomUUID(), step: 'live', text };
  await learner.callApi('POST', `/attempts/${id}/answers/typed`, answer);
}

module.exports = { SAMPLE_ANSWERS, SITUATION_IDS, advanceToLive, completeLoop, createLoopDriver };
