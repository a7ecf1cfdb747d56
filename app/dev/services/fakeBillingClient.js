import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'axios';
import { Alert, Platform } from 'react-native';

import { createId } from '../../src/shared/api';

// Like a real store account, it belongs to the device and outlives sign-out.
const ACCOUNT_KEY = 'fakeStoreAccount';
const PRODUCT_STATUS_KEY = 'fakeStoreProduct';
const PRODUCT = { price: '₩6,900', period: 'month' };
const TIMEOUT_MS = 15_000;

async function getAccountPath() {
  const storeAccount = (await AsyncStorage.getItem(ACCOUNT_KEY)) ?? createId();
  await AsyncStorage.setItem(ACCOUNT_KEY, storeAccount);
  return `/accounts/${storeAccount}`;
}

async function getProduct() {
  if ((await AsyncStorage.getItem(PRODUCT_STATUS_KEY)) === 'unavailable') {
    throw new Error(`The AsyncStorage item ${PRODUCT_STATUS_KEY} is "unavailable"`);
  }
  return PRODUCT;
}

/** Stands in for the store's own sheets. */
async function askConfirmation(message) {
  if (Platform.OS === 'web') return window.confirm(`Fake store: ${message}`);
  return new Promise((resolve) => {
    Alert.alert('Fake store', message, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
      { text: 'OK', onPress: () => resolve(true) },
    ]);
  });
}

/** The `billingClient` for the dev server's fake store. */
export function createFakeBillingClient(apiUrl) {
  const client = create({ baseURL: `${apiUrl}/dev/store`, timeout: TIMEOUT_MS, adapter: 'xhr' });

  async function listReceipts(isIncluded) {
    const { data: entries } = await client.get(`${await getAccountPath()}/receipts`);
    return entries.filter(isIncluded).map((entry) => entry.receipt);
  }

  return {
    store: Platform.OS === 'android' ? 'googlePlay' : 'appStore',
    getProduct,
    async buyPremium() {
      if (!(await askConfirmation('Subscribe? Nothing is charged.')))
        return { status: 'cancelled' };
      return (await client.post(`${await getAccountPath()}/payments`)).data;
    },
    listReceipts: () => listReceipts(() => true),
    listUnfinishedReceipts: () => listReceipts((entry) => !entry.isFinished),
    finishPurchase: (receipt) => client.post(`/receipts/${receipt}/finish`),
    async openSubscriptionSettings() {
      if (await askConfirmation('Turn off automatic renewal?')) {
        await client.post(`${await getAccountPath()}/events/cancel`);
      }
    },
  };
}
