const { readFileSync } = require('node:fs');
const path = require('node:path');

const { expect } = require('./fixtures');
const { createLoopDriver } = require('./loop');

const BANK_DIRECTORY = path.join(__dirname, '../../server/content/placement');

function readAnswerKeys(language) {
  return ['listening', 'reading'].flatMap((skill) => {
    const bank = readFileSync(path.join(BANK_DIRECTORY, language, `${skill}.yaml`), 'utf8');
    const matches = bank.matchAll(/question: (.+)\n\s+answer: (.+)/g);
    return [...matches].map(([, question, answer]) => ({ question, answer }));
  });
}

/** Signs in a learner of `language` who has no level yet, and opens the app. */
async function openPlacement({ page, signIn }, language) {
  const learner = await signIn({ targetLang: language, isPlaced: false });
  await page.goto('/');
  return learner;
}

/** Headless Chromium has no voices, so this gives the page one that ends each utterance at once. */
function installVoices(page) {
  return page.addInitScript(() => {
    speechSynthesis.getVoices = () => [{ lang: 'en-US' }, { lang: 'ko-KR' }];
    speechSynthesis.speak = (utterance) => utterance.onend(new Event('end'));
  });
}

/** Drives the placement check as a learner of `language` does. */
function createPlacementDriver(page, t, language) {
  const loop = createLoopDriver(page, t);
  const keys = readAnswerKeys(language);

  async function selectOption(isCorrect) {
    const question = await page.getByRole('radiogroup').getAttribute('aria-label');
    const { answer } = keys.find((key) => key.question === question);
    const options = await page.getByRole('radio').all();
    const labels = await Promise.all(options.map((option) => option.getAttribute('aria-label')));
    await options[labels.findIndex((label) => (label === answer) === isCorrect)].click();
    return question;
  }

  async function answerQuestions(count, isCorrect) {
    for (let index = 0; index < count; index += 1) {
      const question = await selectOption(isCorrect);
      await loop.pressButton('continue');
      await expect(page.getByRole('radiogroup', { name: question })).toBeHidden();
    }
  }

  const waitForItem = (number) => expect(page.getByText(`${number} / 8`)).toBeVisible();

  async function submitText(number, text) {
    await waitForItem(number);
    await loop.answerField.fill(text);
    await loop.pressButton('placement:submit');
  }

  return { ...loop, answerQuestions, selectOption, submitText, waitForItem };
}

module.exports = { createPlacementDriver, installVoices, openPlacement };
