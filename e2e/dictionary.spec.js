const { openThink, tapWord } = require('./support/dictionary');
const { expect, test } = require('./support/fixtures');

test('an inflected English word opens its entry, which stays saved', async ({ page, signIn }) => {
  const learner = await openThink({ page, signIn }, 'en', 'Yesterday I went to a small cafe.');
  const sheet = await tapWord(page, 'went');
  await expect(sheet.getByRole('heading', { name: 'go', exact: true })).toBeVisible();

  await sheet.getByRole('button', { name: 'Save to Review', exact: true }).click();
  await expect(sheet.getByText('Saved to Review')).toBeVisible();
  await page.reload();
  await tapWord(page, 'went');

  await expect(sheet.getByText('Saved to Review')).toBeVisible();
  const { items } = await learner.callApi('GET', '/review');
  expect(items.filter(({ kind }) => kind === 'word')).toMatchObject([
    { front: '가다', back: 'go' },
  ]);
});

test('a Korean word opens its stem and explains its particle', async ({ page, signIn }) => {
  await openThink({ page, signIn }, 'ko', '어제 학교에서 공부했어요.');

  const sheet = await tapWord(page, '학교에서');

  await expect(sheet.getByRole('heading', { name: '학교', exact: true })).toBeVisible();
  await expect(sheet.getByText('At the place of an action; from.')).toBeVisible();
});

test('a word outside the dictionary has its own state', async ({ page, signIn }) => {
  await openThink({ page, signIn }, 'en', 'Can I have a kombucha, please?');

  const sheet = await tapWord(page, 'kombucha');

  await expect(sheet.getByText('No entry for “kombucha”')).toBeVisible();
});
