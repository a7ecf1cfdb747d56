const { randomUUID } = require('node:crypto');

const { createChatDriver } = require('../support/chat');
const { apiUrl } = require('../support/environment');
const { expect, test: baseTest } = require('../support/fixtures');
const { failMicrophone, interceptSocket, patchResponses } = require('../support/interception');
const { SITUATION_IDS } = require('../support/loop');

const CHAT_PATH = '/chat/*-*';
const REPLIES = {
  en: { mistaken: 'Can I have a apple juice, please?', correct: 'Good morning.' },
  ko: { mistaken: '부산에 가는 기차을 타고 싶어요.', correct: '오늘 날씨가 좋아요.' },
};

/** Runs in the page. Headless Chromium has no voices; this one speaks until `finishSpeech()`. */
function installVoice() {
  const utterances = [];
  let isPaused = true;
  const endUtterances = () => utterances.splice(0).forEach((each) => each.onend());
  speechSynthesis.getVoices = () => [{ lang: 'en-US' }, { lang: 'ko-KR' }];
  speechSynthesis.speak = (utterance) => {
    utterances.push(utterance);
    if (!isPaused) setTimeout(endUtterances);
  };
  window.finishSpeech = () => {
    isPaused = false;
    endUtterances();
  };
}

const test = baseTest.extend({
  targetLang: ({ uiLang }, use) => use(uiLang === 'en' ? 'ko' : 'en'),
  chat: async ({ page, signIn, t, targetLang }, use) => {
    await signIn({ targetLang, goal: 'travel' });
    await use(createChatDriver(page, t));
  },
  startChat: ({ chat, page, targetLang }, use) =>
    use(async () => {
      await page.goto('/chat');
      await chat.startSituation(targetLang);
    }),
  captureText: ({ capture, page, t }, use) =>
    use(async (name, key, values) => {
      await expect(page.getByText(t(key, values)).first()).toBeVisible();
      await capture(name);
    }),
});

test('picker', async ({ capture, captureRequestStates, chat, page, targetLang }) => {
  await captureRequestStates('lobby', '/catalog*', () => page.goto('/chat'));
  await page.goto('/chat');
  await expect(chat.getSituation(targetLang)).toBeVisible();
  await capture('lobby');
});

test('start request', async ({ captureRequestStates, page, signIn, targetLang }) => {
  await signIn({ targetLang });
  const liveUrl = `/chat/live?chatId=${randomUUID()}&situationId=${SITUATION_IDS[targetLang]}`;
  await captureRequestStates('live', '/chat', () => page.goto(liveUrl));
});

test('empty history', async ({ captureRequestStates, captureText, chat, page }) => {
  await captureRequestStates('history', '/chat', () => page.goto('/chat/history'));
  await chat.getButton('retry').click();
  await captureText('history-empty', 'chat:history.empty.title');
});

test.describe('with a microphone', () => {
  test.use({ permissions: ['microphone'] });

  test('spoken turns', async ({ capture, captureText, chat, page, startChat, t }) => {
    await page.addInitScript(installVoice);
    await startChat();
    await captureText('speaking', 'chat:status.speaking');
    await page.evaluate(() => window.finishSpeech());
    await chat.speakTurn();
    await captureText('listening', 'chat:status.listening');
    await page.getByRole('button', { name: t('chat:hint.title') }).click();
    await capture('hint');
    await chat.getButton('chat:hint.dismiss').click();
    await captureText('held', 'chat:notices.held.message');
    await chat.getLines('partner').last().getByRole('button').last().click();
    await capture('report');
    await chat.getButton('close').last().click();
    await chat.getButton('chat:controls.end').click();
    await capture('end-unsent');
    await chat.getButton('cancel').click();
    await page.route(`${apiUrl}/chat/*/recordings`, (route) =>
      route.fulfill({ status: 422, json: { code: 'no_speech' } }),
    );
    await chat.getButton('chat:notices.held.send').click();
    await captureText('no-speech', 'errors:codes.no_speech');
    await failMicrophone(page, 'NotReadableError');
    await chat.getButton('chat:controls.microphone.idle').click();
    await captureText('microphone-failed', 'chat:notices.microphoneFailed');
  });
});

test('typed turns', async ({
  callApi,
  capture,
  captureText,
  chat,
  page,
  startChat,
  targetLang,
}) => {
  const socket = await interceptSocket(page);
  await startChat();
  await captureText('microphone-denied', 'audio:denied.title');
  await chat.getButton('chat:controls.end').click();
  await capture('end');
  await chat.getButton('cancel').click();
  await chat.getButton('chat:controls.type').click();
  await page.getByRole('textbox').fill(REPLIES[targetLang].correct);
  await capture('typing');
  await page.getByRole('textbox').fill(`${REPLIES[targetLang].mistaken} `.repeat(60));
  await capture('typing-too-long');
  await callApi('POST', '/dev/ai', { error: 'feedback_unavailable' });
  await chat.sendText(REPLIES[targetLang].correct);
  await captureText('reply-failed', 'chat:notices.failed.title');
  socket.dropEvents('chat.turn');
  await chat.getButton('retry').click();
  await chat.getButton('chat:controls.speak').click();
  await captureText('thinking', 'chat:status.thinking');
  await socket.refuseConnections();
  await captureText('reconnecting', 'chat:notices.reconnecting.message');
});

test('summary', async ({ callApi, capture, captureText, chat, page, startChat, t, targetLang }) => {
  await startChat();
  await chat.getButton('chat:controls.type').click();
  await chat.typeTurn(REPLIES[targetLang].correct);
  await chat.typeTurn(REPLIES[targetLang].mistaken);
  await chat.end();
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture('summary');
  await chat.scrollToHeading('chat:summary.feedback');
  await capture('summary-feedback');
  await chat.scrollToHeading('chat:transcript');
  await capture('summary-transcript');
  await chat.getButton('chat:delete.open').click();
  await capture('delete');
  await chat.getButton('cancel').click();
  await chat.getButton('chat:summary.done').click();

  await chat.startSituation(targetLang);
  await chat.getButton('chat:controls.type').click();
  await chat.typeTurn(REPLIES[targetLang].correct);
  await page.getByRole('textbox').fill(REPLIES[targetLang].mistaken);
  await callApi('POST', '/dev/clock', { advanceSeconds: 600 });
  await captureText('summary-unsent', 'chat:summary.unsent.title');
  await chat.scrollToHeading('chat:summary.feedback');
  await capture('summary-no-mistakes');
  await chat.getButton('chat:summary.done').click();

  await chat.startSituation(targetLang);
  await chat.end();
  await captureText('summary-empty', 'chat:summary.empty.title');
  await chat.getButton('chat:chooseSituation').click();
  await chat.getButton('chat:history.title').click();
  await expect(page.getByRole('button', { name: t('chat:turnCount', { count: 2 }) })).toBeVisible();
  await capture('history');
});

test('summary requests', async ({ captureRequestStates, captureText, chat, page, startChat }) => {
  await startChat();
  await chat.getButton('chat:controls.type').click();
  await chat.typeTurn('Hello');
  const summaryUrl = `${apiUrl}/chat/*/summary`;
  await page.route(summaryUrl, (route) => route.fulfill({ status: 500 }));
  await patchResponses(page, CHAT_PATH, { endReason: 'disconnected' });
  await chat.end();
  await chat.scrollToHeading('chat:summary.feedback');
  await captureText('summary-feedback-failed', 'errors:kinds.server');
  await page.route(summaryUrl, () => {});
  await chat.getButton('retry').click();
  await captureText('summary-analysing', 'chat:summary.analysing', { count: 1 });
  await captureRequestStates('summary', CHAT_PATH, () => page.reload());
});
