const { test } = require('./support/billing');
const { expect } = require('./support/fixtures');

const DAY_SECONDS = 24 * 60 * 60;

const getButton = (page, name) => page.getByRole('button', { name });
const getAd = (page) => page.getByText('Advertisement');
const getMembership = (learner) => learner.callApi('GET', '/purchases');
const advanceDays = (learner, dayCount) =>
  learner.callApi('POST', '/dev/clock', { advanceSeconds: dayCount * DAY_SECONDS });
const expectTier = (learner, tier) =>
  expect.poll(async () => (await getMembership(learner)).tier).toBe(tier);

test('an upgrade removes the ad and raises the mission quota', async ({ page, signIn, store }) => {
  await signIn();
  await page.goto('/missions');
  await expect(page.getByText('1 of 1 left today')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(getAd(page)).toBeVisible();

  await getButton(page, 'Remove ads').click();
  await store.subscribe();
  await expect(page.getByText('Welcome to Premium')).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Start speaking')).toBeVisible();
  await expect(getAd(page)).toHaveCount(0);
  await page.getByRole('tab', { name: 'Missions' }).click();
  await expect(page.getByText('10 of 10 left today')).toBeVisible();
});

test('a loop has no ad', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');
  await expect(getAd(page)).toBeVisible();

  await getButton(page, 'Start speaking').click();

  await expect(page).toHaveURL(/practice/);
  await expect(getAd(page)).toHaveCount(0);
});

test('a cancelled and a declined payment grant nothing', async ({ page, signIn, store }) => {
  const learner = await signIn();
  await store.setScript({ paymentOutcome: 'declined' });
  await page.goto('/premium');

  await store.cancelPayment();
  await expect(page.getByText('Purchase cancelled')).toBeVisible();
  await store.subscribe();

  await expect(page.getByText('Payment declined')).toBeVisible();
  await expectTier(learner, 'free');
});

test('a pending payment grants Premium once approved', async ({ page, signIn, store }) => {
  await signIn();
  await store.setScript({ paymentOutcome: 'pending' });
  await page.goto('/premium');
  await store.subscribe();
  await expect(page.getByText('Waiting for your payment')).toBeVisible();

  await store.applyEvent('approve');
  await getButton(page, 'Check again').click();

  await expect(page.getByText('Welcome to Premium')).toBeVisible();
});

test('an unverified payment is delivered at the next start', async ({ page, signIn, store }) => {
  const learner = await signIn();
  await page.route('**/purchases/verify', (route) => route.abort('internetdisconnected'));
  await page.goto('/premium');
  await store.subscribe();
  await expect(page.getByText('Your purchase is safe')).toBeVisible();
  await page.goto('/metadata.json');
  await expectTier(learner, 'free');

  await page.unroute('**/purchases/verify');
  await page.goto('/');

  await expectTier(learner, 'premium');
});

test('a new store account has nothing to restore', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/settings');

  await getButton(page, 'Restore purchases').click();

  await expect(page.getByText('Nothing to restore')).toBeVisible();
});

test('a subscription renews', async ({ signIn, store }) => {
  const learner = await signIn();
  await store.addSubscription(learner);

  await advanceDays(learner, 31);

  await expectTier(learner, 'premium');
});

test('a cancelled subscription expires and the ad returns', async ({ page, signIn, store }) => {
  const learner = await signIn();
  await store.addSubscription(learner);
  await page.goto('/premium');
  await store.cancelRenewal();
  await expect(page.getByText(/^Active until/)).toBeVisible();

  await advanceDays(learner, 31);
  await page.reload();

  await expect(page.getByText('Your Premium has ended')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getAd(page)).toBeVisible();
});

test('the worker ends a refunded subscription', async ({ page, signIn, store }) => {
  const learner = await signIn();
  await store.addSubscription(learner);

  await store.applyEvent('refund');
  await advanceDays(learner, 1);

  await expectTier(learner, 'free');
  await page.goto('/premium');
  await expect(page.getByText(/was refunded/)).toBeVisible();
});

test('a subscription of another account is refused', async ({
  page,
  signIn,
  createLearner,
  store,
}) => {
  await store.addSubscription(await createLearner());
  await signIn();
  await page.goto('/premium');

  await getButton(page, 'Restore purchases').click();

  await expect(page.getByText(/belongs to another Malmun account/)).toBeVisible();
});

test('a new account restores the subscription of a deleted one', async ({
  page,
  signIn,
  createLearner,
  store,
}) => {
  const formerLearner = await createLearner();
  await store.addSubscription(formerLearner);
  await formerLearner.callApi('DELETE', '/me');
  await signIn();
  await page.goto('/settings');

  await getButton(page, 'Restore purchases').click();

  await expect(getButton(page, /^Malmun Premium, Renews on/)).toBeVisible();
});
