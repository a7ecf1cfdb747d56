/**
 * The `billingClient` service: the phone's app store. See docs/release.md. Every method rejects
 * when the store cannot be reached.
 *
 * @typedef {object} BillingClient
 * @property {'appStore' | 'googlePlay'} store
 * @property {() => Promise<{price: string, period: 'month' | 'year'}>} getProduct `price` is
 *   formatted by the store, with its currency.
 * @property {() => Promise<Payment>} buyPremium Shows the store's payment sheet.
 * @property {() => Promise<string[]>} listReceipts The store account's subscriptions, newest first.
 * @property {() => Promise<string[]>} listUnfinishedReceipts Those not passed to `finishPurchase`.
 * @property {(receipt: string) => Promise<void>} finishPurchase
 * @property {() => Promise<void>} openSubscriptionSettings Resolves when the learner returns.
 */

/**
 * @typedef {object} Payment
 * @property {'purchased' | 'pending' | 'cancelled' | 'declined'} status
 * @property {string} [receipt] Present when purchased, and when pending if the store has one.
 */

import { api } from '../../shared/api';

// The limit of POST /purchases/restore.
const MAX_RECEIPT_COUNT = 10;

const isTemporaryError = (error) =>
  error !== undefined && (error.kind !== 'refused' || error.code === 'rate_limited');

/**
 * Resolves to `{data: outcome}` or `{error}`. The store keeps a purchase unfinished until the
 * server has recorded it, so the purchase survives a failed request, a crash and a reinstall.
 */
async function deliverReceipt(receipt, billingClient, dispatch) {
  const { data, error } = await dispatch(
    api.endpoints.verifyPurchase.initiate({ store: billingClient.store, receipt }),
  );
  if (isTemporaryError(error)) return { data: 'unconfirmed' };

  const isRecorded = data ? data.outcome !== 'pending' : error.code === 'purchase_in_use';
  // After a failure the receipt is delivered again, which changes nothing on the server.
  if (isRecorded) await billingClient.finishPurchase(receipt).catch(() => {});
  return error ? { error } : { data: data.outcome };
}

export async function buyPremium(billingClient, dispatch) {
  const { status, receipt } = await billingClient.buyPremium();
  if (!receipt) return { data: status };
  const result = await deliverReceipt(receipt, billingClient, dispatch);
  return status === 'pending' && result.data === 'unconfirmed' ? { data: status } : result;
}

export async function deliverUnfinishedReceipts(billingClient, dispatch) {
  const results = [];
  for (const receipt of await billingClient.listUnfinishedReceipts()) {
    results.push(await deliverReceipt(receipt, billingClient, dispatch));
  }
  const hasUnconfirmedPurchase = results.some((result) => result.data === 'unconfirmed');
  const refusal = results.find((result) => result.error)?.error ?? null;
  return { data: { hasUnconfirmedPurchase, refusal } };
}

export async function restoreReceipts(billingClient, dispatch) {
  const receipts = (await billingClient.listReceipts()).slice(0, MAX_RECEIPT_COUNT);
  const { data, error } = await dispatch(
    api.endpoints.restorePurchases.initiate({ store: billingClient.store, receipts }),
  );
  return error ? { error } : { data: data.outcome };
}

export async function manageSubscription(billingClient, dispatch) {
  await billingClient.openSubscriptionSettings();
  // Shows a cancellation at once. If this fails, the server's next check finds it.
  await restoreReceipts(billingClient, dispatch);
  return { data: null };
}
