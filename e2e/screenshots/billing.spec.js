const { test } = require('../support/billing');
const { apiUrl } = require('../support/environment');
const { expect } = require('../support/fixtures');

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

/** Applies `changes` to the responses of GET `path`. */
function patchResponse(page, path, changes) {
  return page.route(apiUrl + path, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
  });
}

billingTest('purchase', async ({ page, t, signIn, store, captureText }) => {
  await signIn();
  await page.goto('/premium');
  await captureText('billing:subscribe', 'offer');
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
});

billingTest('failures', async ({ page, signIn, store, captureText }) => {
  await signIn({ targetLang: 'ko' });
  await store.setScript({ isReachable: false });
  await page.goto('/premium');
  await store.subscribe();
  await captureText('billing:outcomes.unconfirmed.title', 'unconfirmed');
  await patchResponse(page, '/purchases', { canPurchase: false });
  await page.reload();
  await captureText('billing:unavailable.title', 'unavailable');
  await page.route(`${apiUrl}/purchases`, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await captureText('billing:offline', 'offline');
});

billingTest('entry points', async ({ page, t, signIn, captureText }) => {
  await signIn();
  await page.goto('/');
  await captureText('billing:removeAds', 'ad');
  await page.getByRole('button', { name: t('billing:removeAds') }).click();
  await captureText('legal:terms', 'terms');
  await page.goto('/settings');
  await captureText('billing:settings.upgrade', 'settings');
  await patchResponse(page, '/missions', {
    unavailableReason: 'mission_quota_exceeded',
    quota: { tier: 'free', limit: 1, remaining: 0, resetsAt: '2027-03-10T15:00:00Z' },
  });
  await page.goto('/missions');
  await captureText('billing:moreMissions', 'quota');
});
