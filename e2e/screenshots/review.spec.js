const { randomUUID } = require('node:crypto');

const { apiUrl } = require('../support/environment');
const { expect, test } = require('../support/fixtures');
const { SITUATION_IDS, createLoopDriver } = require('../support/loop');
const { blockServer, createCalendar, gradeCard, saveCards } = require('../support/review');

const CHANGES_URL = `${apiUrl}/review/changes*`;
const FLAWED_ANSWERS = { ko: '부산에 가는 기차을 타고 싶어요.', en: 'Can I have a apple, please?' };
const WORDS = [
  { en: 'platform', ko: '승강장' },
  { en: 'one-way ticket', ko: '편도 표' },
  { en: 'receipt', ko: '영수증' },
];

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

test('cards', async ({ page, t, capture, callApi, uiLang }) => {
  const pressButton = (key) => page.getByRole('button', { name: t(key), exact: true }).click();
  await saveSampleItems(uiLang);
  await createCalendar(page, callApi)(1);
  await page.goto('/');
  const dueRow = page.getByRole('button', { name: t('review:dueCount', { count: 5 }) });
  await dueRow.scrollIntoViewIfNeeded();
  await capture('home');
  await dueRow.click();
  await capture('cue');
  await pressButton('review:reveal');
  await capture('answer');

  const unblockServer = await blockServer(page);
  await page.getByRole('button', { name: `${t('review:grades.gotIt')},` }).click();
  await pressButton('review:reveal');
  await capture('offline-answer');
  await pressButton('review:saved.open');
  await capture('saved');
  await page.getByRole('textbox').fill('zzz');
  await capture('no-matches');
  await pressButton('back');
  await pressButton('review:edit.open');
  await capture('edit');
  await pressButton('review:edit.delete');
  await capture('delete');
  await pressButton('cancel');
  await pressButton('close');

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

test('empty', async ({ page, t, capture }) => {
  await page.goto('/review');
  await expect(page.getByText(t('review:empty.title'))).toBeVisible();
  await capture('empty');
});

test('loading', async ({ page, t, capture }) => {
  await page.route(CHANGES_URL, () => {});
  await page.goto('/review');
  await expect(page.getByLabel(t('components:loading'))).toBeVisible();
  await capture('loading');
});

test('offline before the first sync', async ({ page, t, capture }) => {
  await blockServer(page);
  await page.goto('/review');
  await expect(page.getByText(t('review:firstSync'))).toBeVisible();
  await capture('needs-connection');
});
