const { randomUUID } = require('node:crypto');

const { expect, test } = require('../support/fixtures');
const { scrollToElement } = require('../support/layout');
const { SITUATION_IDS, createLoopDriver } = require('../support/loop');
const { blockServer, createCalendar, gradeCard, saveCards } = require('../support/review');

const FLAWED_ANSWERS = { ko: '부산에 가는 기차을 타고 싶어요.', en: 'Can I have a apple, please?' };
const WORDS = [
  { en: 'platform', ko: '승강장' },
  { en: 'one-way ticket', ko: '편도 표' },
  { en: 'receipt', ko: '영수증' },
];
const LONG_PHRASE = {
  en: 'If I may, my one concern is that the funding request gets a little lost in the technical detail, and investors may tire before they reach it. Moving most of those slides to an appendix would take an hour.',
  ko: '외람되지만 한 가지 걱정은 투자 요청이 기술적인 내용에 조금 묻혀서 투자자들이 그 대목까지 가기 전에 지칠 수 있다는 점입니다. 그 슬라이드 대부분을 부록으로 옮기면 한 시간이면 됩니다.',
};

let learner;
let targetLang;

async function saveSampleItems(uiLang) {
  const { callApi } = learner;
  const situationId = SITUATION_IDS[targetLang];
  const { id } = await callApi('POST', '/attempts', { id: randomUUID(), situationId });
  const answer = { id: randomUUID(), step: 'say', text: FLAWED_ANSWERS[targetLang] };
  const { think } = await callApi('POST', `/attempts/${id}/answers/typed`, answer);
  const correction = think.answer.items.find((item) => item.errorClass !== 'objective');
  await callApi('PUT', `/feedback/${correction.id}/save`);
  await callApi('PUT', `/attempts/${id}/model-answers/say-0/save`);
  await saveCards(
    learner,
    WORDS.map((word) => ({ front: word[uiLang], back: word[targetLang] })),
  );
}

test.beforeEach(async ({ signIn, uiLang }) => {
  targetLang = uiLang === 'en' ? 'ko' : 'en';
  learner = await signIn({ targetLang });
});

test.describe('with due cards', () => {
  let pressButton;

  test.beforeEach(async ({ page, t, callApi, uiLang }) => {
    ({ pressButton } = createLoopDriver(page, t));
    await saveSampleItems(uiLang);
    await createCalendar(page, callApi)(1);
  });

  test('cue and answer', async ({ page, t, capture }) => {
    await page.goto('/');
    const dueRow = page.getByRole('button', { name: t('review:dueCount', { count: 5 }) });
    await scrollToElement(dueRow);
    await capture('home');
    await dueRow.click();
    await capture('cue');
    await pressButton('review:reveal');
    await capture('answer');
  });

  test('saved phrases', async ({ page, capture }) => {
    await page.goto('/review');
    await pressButton('review:saved.open');
    await expect(page.getByRole('textbox')).toBeVisible();
    await capture('saved');
    await page.getByRole('textbox').fill('zzz');
    await capture('no-matches');
  });

  test('editing', async ({ page, capture }) => {
    await page.goto('/review');
    await pressButton('review:reveal');
    await pressButton('review:edit.open');
    await capture('edit');
    await pressButton('review:edit.delete');
    await capture('delete');
  });

  test('grading offline', async ({ page, t, capture }) => {
    await page.goto('/review');
    await pressButton('review:reveal');
    const unblockServer = await blockServer(page);
    await page.getByRole('button', { name: `${t('review:grades.gotIt')},` }).click();
    await pressButton('review:reveal');
    await capture('offline-answer');

    const { items } = await learner.callApi('GET', '/review');
    await learner.callApi('DELETE', `/review/${items[0].id}`);
    await page.getByRole('button', { name: `${t('review:grades.again')},` }).click();
    for (const grade of WORDS.map(() => 'gotIt')) await gradeCard(page, t, grade);
    await capture('finished');
    await page.goto('/settings');
    await pressButton('auth:signOut.action');
    await capture('sign-out');
    unblockServer();
    await page.goto('/review');
    await expect(page.getByText(t('review:refusal.deleted'))).toBeVisible();
    await capture('refused');
  });
});

test('queued answer', async ({ page, t, capture }) => {
  const loop = createLoopDriver(page, t);
  await page.goto('/');
  await loop.pressButton('home:start');
  await loop.typeAnswer(FLAWED_ANSWERS[targetLang]);
  const unblockServer = await blockServer(page);
  await loop.submitStep('say');
  await expect(page.getByText(t('practice:failure.offline.text'))).toBeVisible();
  await page.goto('/');
  await expect(page.getByText(t('practice:deliveries.queued.text'))).toBeVisible();
  await capture('home-queued');
  unblockServer();
  await page.reload();
  await expect(page.getByText(t('practice:deliveries.arrived'))).toBeVisible();
  await capture('home-arrived');
});

test('nothing due yet', async ({ page, t, capture, uiLang }) => {
  await saveSampleItems(uiLang);
  await page.goto('/review');
  await expect(page.getByRole('button', { name: t('review:saved.browse') })).toBeVisible();
  await capture('none-due');
});

test('long phrase and its editing', async ({ page, t, capture, callApi, uiLang }) => {
  const pressButton = (key) => page.getByRole('button', { name: t(key), exact: true }).click();
  await saveCards(learner, [{ front: LONG_PHRASE[uiLang], back: LONG_PHRASE[targetLang] }]);
  await createCalendar(page, callApi)(1);
  await page.goto('/review');
  await pressButton('review:reveal');
  await capture('long-answer');
  await pressButton('review:edit.open');
  await page.getByRole('textbox', { name: t('review:edit.front') }).fill('');
  await capture('edit-invalid');
  await pressButton('close');
  await capture('discard');
});

test('empty', async ({ page, t, capture }) => {
  await page.goto('/review');
  await expect(page.getByText(t('review:empty.message'))).toBeVisible();
  await capture('empty');
  await page.goto('/saved');
  await expect(page.getByText(t('review:saved.empty'))).toBeVisible();
  await capture('saved-empty');
});

test('request states before the first sync', async ({ page, captureRequestStates }) => {
  // Removing an interception releases its pending request, which completes the first sync.
  await page.addInitScript(() =>
    Object.keys(localStorage)
      .filter((key) => key.endsWith('/checkpoint'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await captureRequestStates('review', '/review/changes*', () => page.goto('/review'));
  await captureRequestStates('saved', '/review/changes*', () => page.goto('/saved'));
});
