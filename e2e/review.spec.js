const { expect, test } = require('./support/fixtures');
const { SITUATION_IDS, createLoopDriver } = require('./support/loop');
const { createCalendar, gradeCard, saveCards } = require('./support/review');

const CARDS = [
  { front: '사과', back: 'apple' },
  { front: '기차표', back: 'train ticket' },
];

let learner;
let advanceDays;

const listItems = async () => (await learner.callApi('GET', '/review')).items;

test.beforeEach(async ({ signIn, page, callApi }) => {
  learner = await signIn();
  advanceDays = createCalendar(page, callApi);
});

test('acceptance 6: two saved items are due the next day, and "again" is due in 1 day', async ({
  page,
  t,
}) => {
  const loop = createLoopDriver(page, t);
  await page.goto('/');
  await loop.openSituation(SITUATION_IDS.en);
  await loop.submitText('say', 'I want a apple. She have two coffee, please.');
  const saveButtons = page.getByRole('article').getByRole('button', { name: /^Save to Review/ });
  await saveButtons.first().click();
  await saveButtons.first().click();
  await loop.pressButton('common:close');
  await loop.pressButton('practice:exit.save');
  await page.getByRole('tab', { name: 'Review' }).click();
  await expect(page.getByText('2 phrases are due tomorrow.').last()).toBeVisible();

  await advanceDays(1);
  await page.goto('/');
  await page.getByRole('button', { name: '2 phrases to review' }).click();
  await expect(page.getByRole('heading', { name: '1 of 2' })).toBeVisible();
  await gradeCard(page, t, 'again');
  await gradeCard(page, t, 'gotIt');

  await expect(page.getByText('1 phrase is due tomorrow.').last()).toBeVisible();
  await expect.poll(listItems).toMatchObject([
    { intervalDays: 3, ease: 2.6 },
    { intervalDays: 1, ease: 2.3 },
  ]);
  await advanceDays(1);
  await page.reload();
  await expect(page.getByRole('heading', { name: '1 of 1' })).toBeVisible();
});

test('a phrase is found by search, edited and stored on the server', async ({ page }) => {
  await saveCards(learner, CARDS);
  await page.goto('/review');
  await page.getByRole('button', { name: 'All saved phrases' }).click();

  await page.getByRole('textbox', { name: 'Search your phrases' }).fill('기차');
  await expect(page.getByRole('button', { name: /^apple/ })).toHaveCount(0);
  await page.getByRole('button', { name: /^train ticket/ }).click();
  await page.getByRole('textbox', { name: 'What you say' }).fill('a train ticket');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('button', { name: /^a train ticket/ })).toBeVisible();
  await expect.poll(listItems).toMatchObject([{ back: 'a train ticket' }, { back: 'apple' }]);
});

test('a deletion on another device removes the phrase from this one', async ({ page }) => {
  await saveCards(learner, CARDS);
  await page.goto('/saved');
  await expect(page.getByText('2 phrases', { exact: true })).toBeVisible();

  await learner.callApi('DELETE', `/review/${(await listItems())[0].id}`);
  await page.reload();

  await expect(page.getByText('1 phrase', { exact: true })).toBeVisible();
});
