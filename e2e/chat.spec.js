const { createChatDriver } = require('./support/chat');
const { expect, test } = require('./support/fixtures');
const { interceptSocket } = require('./support/interception');
const { MATCHING_TIMEOUT_SECONDS, test: missionTest } = require('./support/missions');

const SAVE_BUTTON_NAME = /^Save to Review/;

async function startChat({ page, signIn, t }, targetLang = 'en') {
  const learner = await signIn({ targetLang, goal: 'travel' });
  const chat = createChatDriver(page, t);
  await chat.openLobby();
  await chat.startSituation(targetLang);
  return { chat, learner };
}

async function saveFirstCorrection(page, learner) {
  const card = page.getByRole('article').first();
  await expect(card.getByText('Confirmed')).toBeVisible();
  await card.getByRole('button', { name: SAVE_BUTTON_NAME }).click();
  const listItems = async () => (await learner.callApi('GET', '/review')).items;
  await expect.poll(listItems).toHaveLength(1);
  return (await listItems())[0];
}

test.describe('with a microphone', () => {
  test.use({ permissions: ['microphone'] });

  test('chat: a three-turn spoken conversation ends in a saved summary item', async ({
    callApi,
    page,
    signIn,
    t,
  }) => {
    const { chat, learner } = await startChat({ page, signIn, t });

    await chat.speakTurn();
    await expect(chat.getLines('partner').last()).toContainText('What size would you like?');
    await chat.speakTurn();
    await chat.speakTurn();
    await expect(chat.getLines('learner')).toHaveCount(3);
    await expect(page.getByRole('article')).toHaveCount(0);
    await chat.end();

    expect((await saveFirstCorrection(page, learner)).back).toBe(
      'Can I have an apple juice, please?',
    );
    expect(await callApi('GET', '/dev/files')).toEqual([]);
  });
});

test('chat: a typed Korean conversation ends in a saved summary item', async ({
  page,
  signIn,
  t,
}) => {
  const { chat, learner } = await startChat({ page, signIn, t }, 'ko');
  await expect(page.getByText(t('chat:mode.guided'))).toBeVisible();
  await chat.getButton('chat:controls.type').click();

  await chat.typeTurn('오늘 날씨가 좋아요.');
  await expect(chat.getLines('partner').last()).toContainText('어디 가는 표를 드릴까요?');
  await chat.typeTurn('부산에 가는 기차을 타고 싶어요.');
  await expect(chat.getLines('partner').last()).toContainText('몇 장 드릴까요?');
  await chat.typeTurn('두 장 주세요.');
  await expect(page.getByText(/^Kkachi plays/)).toHaveCount(2);
  await chat.end();

  await expect(page.getByLabel('Objectives: 2/2')).toBeVisible();
  expect((await saveFirstCorrection(page, learner)).back).toBe('부산에 가는 기차를 타고 싶어요.');
});

test('chat: a turn typed during a dropped connection is answered once', async ({
  page,
  signIn,
  t,
}) => {
  const socket = await interceptSocket(page);
  const { chat } = await startChat({ page, signIn, t });
  await chat.getButton('chat:controls.type').click();
  await chat.typeTurn('Hello!');

  await socket.refuseConnections();
  await expect(page.getByText(t('chat:notices.reconnecting.message'))).toBeVisible();
  await chat.sendText('A latte, please.');
  socket.allowConnections();

  await expect(chat.getLines('partner').last()).toContainText('What size would you like?');
  await page.reload();
  await expect(chat.getLines('learner')).toHaveText(['Hello!', 'A latte, please.']);
  await expect(chat.getLines('partner')).toHaveCount(3);
});

test('chat: a provider failure keeps the turn and offers a retry', async ({
  callApi,
  page,
  signIn,
  t,
}) => {
  await callApi('POST', '/dev/ai', { error: 'feedback_unavailable' });
  const { chat } = await startChat({ page, signIn, t });
  await chat.getButton('chat:controls.type').click();
  await chat.sendText('A latte, please.');
  await expect(page.getByText(t('chat:notices.failed.title'))).toBeVisible();

  await callApi('POST', '/dev/ai', {});
  await chat.getButton('retry').click();

  await expect(chat.getLines('partner')).toHaveCount(2);
  await expect(chat.getLines('learner')).toHaveText(['A latte, please.']);
});

test('chat: the time limit opens the summary, which can be reopened and deleted', async ({
  callApi,
  page,
  signIn,
  t,
}) => {
  const { chat } = await startChat({ page, signIn, t });
  await chat.getButton('chat:controls.type').click();
  await chat.typeTurn('A latte, please.');

  await callApi('POST', '/dev/clock', { advanceSeconds: 600 });
  await expect(page.getByText(t('chat:summary.endReasons.timeLimit'))).toBeVisible();
  await chat.getButton('chat:summary.done').click();
  await chat.getButton('chat:history.title').click();
  await page.getByRole('button', { name: /1 turn$/ }).click();
  await expect(chat.getLines('learner')).toHaveText(['A latte, please.']);
  await chat.getButton('chat:delete.open').click();
  await chat.getButton('chat:delete.confirm').click();

  await expect(page.getByText(t('chat:history.empty.title'))).toBeVisible();
});

missionTest(
  'chat: the lobby leads here when no partner is found',
  async ({ advanceClock, learner, page }) => {
    await learner.openQueue();
    await learner.waitUntilQueued();
    await advanceClock(MATCHING_TIMEOUT_SECONDS);

    await learner.pressButton('chat:tile');

    await expect(page.getByRole('button', { name: 'Past chats' })).toBeVisible();
  },
);
