const { test } = require('../support/billing');
const { expect } = require('../support/fixtures');
const { patchResponses } = require('../support/interception');

/** `captureText(key, name)` captures once the translation of `key` is in view. */
const billingTest = test.extend({
  captureText: ({ page, t, capture }, use) =>
    use(async (key, name) => {
      const text = page.getByText(t(key), { exact: true }).filter({ visible: true }).first();
      await expect(text).toBeVisible();
      await text.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await capture(name);
    }),
});

billingTest('purchase', async ({ page, t, signIn, store, captureText }) => {
  await signIn();
  await page.goto('/premium');
  await captureText('billing:renewsAutomatically', 'offer');
  await captureText('legal:terms', 'offer-end');
  await page.getByRole('button', { name: t('billing:restore') }).click();
  await captureText('billing:outcomes.nothingToRestore.title', 'nothing-to-restore');
  await store.setScript({ paymentOutcome: 'declined' });
  await store.subscribe();
  await captureText('billing:outcomes.declined.title', 'declined');
  await store.cancelPayment();
  await captureText('billing:outcomes.cancelled.title', 'cancelled');
  await store.setScript({ paymentOutcome: 'pending' });
  await store.subscribe();
  await captureText('billing:outcomes.pending.title', 'pending');
  await store.applyEvent('approve');
  await page.getByRole('button', { name: t('billing:checkPayment') }).click();
  await captureText('billing:upgraded.title', 'upgraded');
  await page.reload();
  await captureText('billing:member.title', 'member');
  await captureText('legal:terms', 'member-end');
});

billingTest('failures', async ({ page, signIn, store, captureText }) => {
  await signIn();
  await store.setScript({ isReachable: false });
  await page.goto('/premium');
  await store.subscribe();
  await captureText('billing:outcomes.unconfirmed.title', 'unconfirmed');
  await patchResponses(page, '/purchases', { canPurchase: false });
  await page.reload();
  await captureText('billing:unavailable.title', 'unavailable');
});

billingTest('unavailable price', async ({ page, signIn, captureText }) => {
  await signIn();
  await page.addInitScript(() => localStorage.setItem('fakeStoreProduct', 'unavailable'));
  await page.goto('/premium');
  await captureText('errors:codes.store_unreachable', 'price-unavailable');
  await captureText('legal:terms', 'price-unavailable-end');
});

billingTest('ended subscription', async ({ page, signIn, captureText }) => {
  await signIn();
  for (const status of ['expired', 'revoked']) {
    const subscription = { store: 'appStore', status, willRenew: false };
    await patchResponses(page, '/purchases', { subscription });
    await page.goto('/premium');
    await captureText(`billing:outcomes.${status}.title`, status);
  }
});

billingTest('learner of Korean', async ({ page, signIn, store, captureText }) => {
  const learner = await signIn({ targetLang: 'ko' });
  await page.goto('/premium');
  await captureText('billing:renewsAutomatically', 'offer-no-ads');
  await page.evaluate(() => localStorage.setItem('adBanner', 'off'));
  await page.reload();
  await captureText('billing:stayFree', 'no-benefit');
  await store.addSubscription(learner);
  await page.reload();
  await captureText('billing:member.noBenefit', 'member-no-benefit');
});

billingTest('request states', async ({ page, signIn, captureRequestStates }) => {
  await signIn();
  await captureRequestStates('premium', '/purchases', () => page.goto('/premium'));
});

billingTest('restore from Settings', async ({ page, t, signIn, captureText }) => {
  await signIn();
  await page.goto('/settings');
  await page.getByRole('button', { name: t('billing:restore') }).click();
  await captureText('billing:outcomes.nothingToRestore.title', 'restore-toast');
});

billingTest('used-up mission quota', async ({ page, signIn, captureText }) => {
  await signIn();
  await patchResponses(page, '/missions', {
    unavailableReason: 'mission_quota_exceeded',
    quota: { tier: 'free', limit: 1, remaining: 0, resetsAt: '2027-03-10T15:00:00Z' },
  });
  await page.goto('/missions');
  await captureText('billing:moreMissions', 'quota');
});
