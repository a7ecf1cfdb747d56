const { openThink, tapWord } = require('../support/dictionary');
const { expect, test } = require('../support/fixtures');

const SAMPLES = {
  en: {
    text: 'I went to Zermatt and I look forward to a small apple juice.',
    words: { inflected: 'went', expression: 'forward', unknown: 'Zermatt' },
  },
  ko: {
    text: '어제 삼척에 갔어요. 부산 가는 기차가 마음에 들어요.',
    words: { inflected: '갔어요', expression: '들어요', unknown: '삼척에' },
  },
};

test('dictionary sheet', async ({ page, signIn, uiLang, t, capture }) => {
  const targetLang = uiLang === 'en' ? 'ko' : 'en';
  const { text, words } = SAMPLES[targetLang];
  await openThink({ page, signIn }, targetLang, text);
  await expect(page.getByText(t('dictionary:hint'))).toBeVisible();
  await capture('hint');

  async function captureWord(word, name, expectedKey) {
    const sheet = await tapWord(page, word);
    await expect(sheet.getByText(t(expectedKey), { exact: true })).toBeVisible();
    await capture(name);
    return sheet;
  }

  async function closeSheet(sheet) {
    await sheet.getByRole('button', { name: t('common:close') }).click();
    await expect(sheet).toBeHidden();
  }

  const sheet = await captureWord(words.inflected, 'entry', 'dictionary:save');
  await sheet.getByRole('button', { name: t('dictionary:save'), exact: true }).click();
  await expect(sheet.getByText(t('dictionary:saved'))).toBeVisible();
  await capture('saved');
  await closeSheet(sheet);
  await closeSheet(await captureWord(words.expression, 'expression', 'dictionary:related'));
  await closeSheet(await captureWord(words.unknown, 'unknown', 'dictionary:unknown.listen'));
  await page.route('**/dictionary/lookup', (route) => route.abort());
  await captureWord(words.inflected, 'offline', 'components:offlineTitle');
});
