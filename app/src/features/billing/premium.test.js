import { act, screen } from 'expo-router/testing-library';

import {
  createFakeBillingClient,
  mockBillingServer,
  PREMIUM,
  RECEIPT,
  renderWithStore,
} from '../../../test/fakeBilling';
import { flushUpdates, mockApi, restartApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { DELIVERY_RETRY_INTERVAL_MS } from './hooks/usePurchaseDelivery';

const SUBSCRIBE = 'Subscribe · $4.99 a month, Renews automatically';

const querySubscribeButton = () => screen.queryByRole('button', { name: /^Subscribe/ });

async function renderPremium({ membership, client, ...options } = {}) {
  const server = mockBillingServer(membership);
  const billingClient = createFakeBillingClient(client);
  const services = await renderWithStore({
    ...options,
    services: { billingClient, ...options.services },
  });
  return { server, services, billingClient };
}

describe('the offer', () => {
  test('has the store’s price, period and renewal terms', async () => {
    const getProduct = async () => ({ price: '€39.00', period: 'year' });

    await renderPremium({ client: { getProduct, store: 'googlePlay' } });

    expect(screen.getByRole('button', { name: /^Subscribe · €39.00 a year/ })).toBeVisible();
    expect(screen.getByText(/Google Play account now.+every year at €39.00/)).toBeVisible();
    expect(screen.getByText(/Payments & subscriptions/)).toBeVisible();
  });

  test('compares the mission limits of the server', async () => {
    await renderPremium({ membership: { dailyMissionLimits: { free: 2, premium: 7 } } });

    expect(screen.getByLabelText(/^Missions a day.+Free: 2. Premium: 7.$/)).toBeVisible();
  });

  test('does not promise to remove ads from a build without them', async () => {
    await renderPremium({ services: { AdBanner: null } });

    expect(screen.getByText('Missions a day')).toBeVisible();
    expect(screen.queryByText('No ads')).toBeNull();
  });

  test('tells a learner of Korean that missions need English', async () => {
    await renderPremium({ user: { targetLang: 'ko' } });

    expect(screen.getByText(/only while you’re learning English/)).toBeVisible();
  });

  test.each([
    ['the app has no store', { services: { billingClient: null } }],
    ['the server has no verifier', { membership: { canPurchase: false } }],
  ])('takes no payment when %s', async (_, options) => {
    await renderPremium(options);

    expect(screen.getByText('Purchases are unavailable')).toBeVisible();
    expect(querySubscribeButton()).toBeNull();
  });

  test('retries a price that failed to load', async () => {
    const { getProduct } = createFakeBillingClient();
    await renderPremium({ client: { getProduct: getProduct.mockRejectedValueOnce(new Error()) } });
    expect(screen.getByText(/couldn’t reach the store/)).toBeVisible();

    await pressButton('Try again');

    expect(querySubscribeButton()).toBeVisible();
  });

  test('needs a connection', async () => {
    mockApi.onAny().networkError();

    await renderWithStore();

    expect(screen.getByText('Needs connection')).toBeVisible();
  });
});

describe('a learner of Korean in a build without ads', () => {
  const options = { user: { targetLang: 'ko' }, services: { AdBanner: null } };

  test('is told that Premium adds nothing, and cannot pay', async () => {
    await renderPremium(options);

    expect(screen.getByText('You don’t need Premium')).toBeVisible();
    expect(querySubscribeButton()).toBeNull();
  });

  test('can restore an earlier purchase', async () => {
    await renderPremium(options);

    await pressButton('Restore purchases');

    expect(screen.getByText('Welcome to Premium')).toBeVisible();
  });

  test('is warned while subscribed', async () => {
    await renderPremium({ ...options, membership: PREMIUM });

    expect(screen.getByText(/adds nothing while you learn Korean/)).toBeVisible();
  });

  test('is not invited to upgrade in Settings', async () => {
    await renderPremium({ ...options, url: '/settings' });

    expect(screen.getByText('Malmun Premium')).toBeVisible();
    expect(screen.queryByText('Get Premium')).toBeNull();
  });
});

describe('a payment', () => {
  test('is verified, then finished and welcomed', async () => {
    const { billingClient } = await renderPremium();

    await pressButton(SUBSCRIBE);

    const request = mockApi.history.post.find(({ url }) => url === '/purchases/verify');
    expect(JSON.parse(request.data)).toEqual({ store: 'appStore', receipt: RECEIPT });
    expect(billingClient.finishPurchase).toHaveBeenCalledWith(RECEIPT);
    expect(screen.getByText('Welcome to Premium')).toBeVisible();
  });

  test.each([
    ['cancelled', 'Purchase cancelled'],
    ['declined', 'Payment declined'],
  ])('that is %s can be tried again', async (status, expectedTitle) => {
    await renderPremium({ client: { buyPremium: async () => ({ status }) } });

    await pressButton(SUBSCRIBE);

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(querySubscribeButton()).toBeEnabled();
  });

  test.each([RECEIPT, undefined])('that is pending with receipt %s waits', async (receipt) => {
    const buyPremium = async () => ({ status: 'pending', receipt });
    const { server, billingClient } = await renderPremium({ client: { buyPremium } });
    server.reply = [200, { outcome: 'pending' }];

    await pressButton(SUBSCRIBE);

    expect(screen.getByText('Waiting for your payment')).toBeVisible();
    expect(querySubscribeButton()).toBeNull();
    expect(billingClient.finishPurchase).not.toHaveBeenCalled();
  });

  test('that the server refuses stays unfinished', async () => {
    const { server, billingClient } = await renderPremium();
    server.reply = [422, { code: 'invalid_receipt' }];

    await pressButton(SUBSCRIBE);

    expect(screen.getByText(/didn’t recognise this purchase/)).toBeVisible();
    expect(billingClient.finishPurchase).not.toHaveBeenCalled();
  });

  test('succeeds even if the store fails to finish it', async () => {
    await renderPremium({ client: { finishPurchase: () => Promise.reject(new Error()) } });

    await pressButton(SUBSCRIBE);

    expect(screen.getByText('Welcome to Premium')).toBeVisible();
  });
});

describe('a payment whose verification failed', () => {
  /** Returns once the server would accept the receipt. */
  async function buyDuringOutage(failure = [503, { code: 'store_unreachable' }]) {
    const { server, ...app } = await renderPremium();
    const successReply = server.reply;
    server.reply = failure;
    await pressButton(SUBSCRIBE);
    await flushUpdates();
    server.reply = successReply;
    return app;
  }

  test.each([
    [503, 'store_unreachable'],
    [429, 'rate_limited'],
  ])('with %i stays unfinished and is not offered again', async (status, code) => {
    const { billingClient } = await buyDuringOutage([status, { code }]);

    expect(screen.getByText('Your purchase is safe')).toBeVisible();
    expect(querySubscribeButton()).toBeNull();
    expect(billingClient.finishPurchase).not.toHaveBeenCalled();
  });

  test('is confirmed by "Check again" without a second payment', async () => {
    const { billingClient } = await buyDuringOutage();

    await pressButton('Check again');

    expect(screen.getByText('Welcome to Premium')).toBeVisible();
    expect(billingClient.buyPremium).toHaveBeenCalledTimes(1);
  });

  test('is retried without any action', async () => {
    await buyDuringOutage();

    await act(() => jest.advanceTimersByTimeAsync(DELIVERY_RETRY_INTERVAL_MS));
    await flushUpdates();

    expect(screen.getByText('Welcome to Premium')).toBeVisible();
  });

  test('is confirmed at the next start', async () => {
    const { services, billingClient } = await buyDuringOutage();

    const { store } = await restartApp({ services, url: '/' });

    expect(store.getState().session.user.tier).toBe('premium');
    expect(billingClient.finishPurchase).toHaveBeenCalledWith(RECEIPT);
  });
});

describe.each([
  ['/premium', 'Welcome to Premium'],
  ['/settings', 'Premium restored'],
])('restoring on %s', (url, successText) => {
  test.each([
    [[200, { ...PREMIUM, outcome: 'active' }], successText],
    [[200, { outcome: 'nothingToRestore' }], 'Nothing to restore'],
    [[409, { code: 'purchase_in_use' }], /belongs to another Malmun account/],
  ])('reports %j', async (reply, expectedText) => {
    const { server } = await renderPremium({ url });
    server.reply = reply;

    await pressButton('Restore purchases');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test('restoring without a store says that purchases are unavailable', async () => {
  await renderPremium({ url: '/settings', services: { billingClient: null } });

  await pressButton('Restore purchases');

  expect(screen.getByText(/Purchases aren’t available/)).toBeOnTheScreen();
});

describe('a subscriber', () => {
  test('sees the renewal date and no offer', async () => {
    await renderPremium({ membership: PREMIUM });

    expect(screen.getByText(/^Renews on April 1\d, 2027$/)).toBeVisible();
    expect(querySubscribeButton()).toBeNull();
  });

  test('sees the end date after cancelling in the store', async () => {
    const { server } = await renderPremium({ membership: PREMIUM });
    const subscription = { ...PREMIUM.subscription, willRenew: false };
    server.reply = [200, { subscription, outcome: 'active' }];

    await pressButton('Manage subscription');

    expect(screen.getByText(/^Active until April 1\d, 2027$/)).toBeVisible();
  });

  test('of the other store gets that store’s steps and no button', async () => {
    await renderPremium({ membership: PREMIUM, client: { store: 'googlePlay' } });

    expect(screen.getByText(/^On your iPhone/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Manage subscription' })).toBeNull();
  });
});
