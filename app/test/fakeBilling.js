import { Text } from 'react-native';

import { buildHome, buildUser } from './factories';
import { mockApi, renderApp } from './renderApp';

export const RECEIPT = 'receipt-1';
export const AD_TEXT = 'Test advertisement';
export const PREMIUM = {
  tier: 'premium',
  premiumUntil: '2027-04-10T12:00:00Z',
  subscription: { store: 'appStore', status: 'active', willRenew: true },
};

const AdBanner = () => <Text>{AD_TEXT}</Text>;

/** A store whose payments succeed and stay unfinished until `finishPurchase`. */
export function createFakeBillingClient(overrides) {
  const unfinishedReceipts = new Set();
  return {
    store: 'appStore',
    getProduct: jest.fn(async () => ({ price: '$4.99', period: 'month' })),
    buyPremium: jest.fn(async () => {
      unfinishedReceipts.add(RECEIPT);
      return { status: 'purchased', receipt: RECEIPT };
    }),
    listReceipts: jest.fn(async () => [RECEIPT]),
    listUnfinishedReceipts: async () => [...unfinishedReceipts],
    finishPurchase: jest.fn(async (receipt) => unfinishedReceipts.delete(receipt)),
    openSubscriptionSettings: jest.fn(async () => {}),
    ...overrides,
  };
}

/**
 * Answers the purchase routes. `reply` is the response to a receipt, and a successful one changes
 * `membership`.
 */
export function mockBillingServer(membershipOverrides) {
  const server = {
    membership: {
      userId: 'user-1',
      tier: 'free',
      premiumUntil: null,
      subscription: null,
      canPurchase: true,
      dailyMissionLimits: { free: 1, premium: 10 },
      ...membershipOverrides,
    },
    reply: [200, { ...PREMIUM, outcome: 'active' }],
  };
  mockApi.onGet('/home').reply(200, buildHome({ targetLang: 'en' }));
  mockApi.onGet('/purchases').reply(() => [200, server.membership]);
  mockApi.onPost(/^\/purchases\//).reply(() => {
    const [status, body] = server.reply;
    if (status !== 200) return server.reply;
    server.membership = { ...server.membership, ...body };
    return [status, server.membership];
  });
  return server;
}

/** Renders the app with a store and an ad network, unless `services` removes them. */
export async function renderWithStore({ url = '/premium', user, services } = {}) {
  const app = await renderApp({
    url,
    user: buildUser({ targetLang: 'en', ...user }),
    services: { AdBanner, billingClient: createFakeBillingClient(), ...services },
  });
  return app.services;
}
