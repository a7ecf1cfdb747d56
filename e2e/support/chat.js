const { expect } = require('@playwright/test');

const { scrollToElement } = require('./layout');

const SITUATION_TITLES = { en: 'Coffee before the flight', ko: '부산행 기차표' };
// The fake microphone needs this long to play a phrase of speech.wav.
const UTTERANCE_MS = 2500;

/** Takes a learner's steps in AI Chat. */
function createChatDriver(page, t) {
  const getButton = (key) => page.getByRole('button', { name: t(key), exact: true });
  const getLines = (speaker) =>
    page.getByRole('listitem', { name: t(`chat:speakers.${speaker}`), exact: true });
  const getStatus = (phase) => page.getByText(t(`chat:status.${phase}`), { exact: true });

  const getSituation = (language) => page.getByRole('button', { name: SITUATION_TITLES[language] });

  async function waitForReply(sendTurn) {
    const replayButtons = getLines('partner').getByRole('button');
    const buttonCount = await replayButtons.count();
    await sendTurn();
    await expect.poll(() => replayButtons.count()).toBeGreaterThan(buttonCount);
  }

  async function sendText(text) {
    await page.getByRole('textbox').fill(text);
    await getButton('chat:composer.send').click();
  }

  return {
    getButton,
    getLines,
    getSituation,
    getStatus,
    sendText,
    typeTurn: (text) => waitForReply(() => sendText(text)),
    scrollToHeading: (key) =>
      scrollToElement(page.getByRole('heading', { name: t(key), exact: true })),
    async openLobby() {
      await page.goto('/');
      await page.getByRole('button', { name: new RegExp(`^${t('chat:title')},`) }).click();
    },
    async startSituation(language) {
      await getSituation(language).click();
      await expect(getLines('partner')).toHaveCount(1);
    },
    async speakTurn() {
      await expect(getStatus('listening')).toBeVisible();
      await page.waitForTimeout(UTTERANCE_MS);
      await waitForReply(() => getButton('chat:controls.microphone.listening').click());
    },
    async end() {
      await getButton('chat:controls.end').click();
      await getButton('chat:end.confirm').click();
      await expect(page.getByRole('heading', { name: t('chat:summary.title') })).toBeVisible();
    },
  };
}

module.exports = { createChatDriver };
