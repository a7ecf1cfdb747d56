const { openThink, tapWord } = require('../support/dictionary');
const { expect, test } = require('../support/fixtures');
const { closeSheet, scrollToElement } = require('../support/layout');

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

test('dictionary sheet', async ({ page, signIn, uiLang, t, capture, captureRequestStates }) => {
  const targetLang = uiLang === 'en' ? 'ko' : 'en';
  const { text, words } = SAMPLES[targetLang];
  await openThink({ page, signIn }, targetLang, text);
  await expect(page.getByText(t('dictionary:hint'))).toBeVisible();

  async function captureWord(word, name, expectedKey) {
    const sheet = await tapWord(page, word);
    await expect(sheet.getByText(t(expectedKey), { exact: true })).toBeVisible();
    await capture(name);
    return sheet;
  }

  const sheet = await captureWord(words.inflected, 'entry', 'dictionary:save');
  await sheet.getByRole('button', { name: t('dictionary:save'), exact: true }).click();
  await expect(sheet.getByText(t('dictionary:saved'))).toBeVisible();
  await capture('saved');
  await page.route('**/review/*', (route) => route.abort(), { times: 1 });
  await sheet.getByRole('button', { name: t('dictionary:saved') }).click();
  await expect(sheet.getByText(t('errors:kinds.offline'))).toBeVisible();
  await capture('save-offline');
  await closeSheet(page);
  await captureWord(words.expression, 'expression', 'dictionary:related');
  await scrollToElement(sheet.getByText(t('dictionary:related')));
  await capture('expression-end');
  await closeSheet(page);
  await captureWord(words.unknown, 'unknown', 'dictionary:unknown.listen');
  await captureRequestStates('lookup', '/dictionary/lookup', async () => {
    await closeSheet(page);
    await tapWord(page, words.inflected);
  });
});
