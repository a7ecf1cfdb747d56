const { randomUUID } = require('node:crypto');

const { test: baseTest } = require('./fixtures');

// The button's label includes the price, so the button is located by its detail line.
const SUBSCRIBE_BUTTON_KEY = 'billing:renewsAutomatically';

const test = baseTest.extend({
  /** The fake store, and the store account that `page` uses. */
  store: async ({ page, callApi, t }, use) => {
    const storeAccount = randomUUID();
    await page.addInitScript((id) => localStorage.setItem('fakeStoreAccount', id), storeAccount);
    const accountPath = `/dev/store/accounts/${storeAccount}`;

    /** Presses a button that opens the store's sheet, and answers the sheet. */
    async function answerSheet(buttonKey, isAccepted) {
      page.once('dialog', (dialog) => (isAccepted ? dialog.accept() : dialog.dismiss()));
      await page.getByRole('button', { name: t(buttonKey) }).click();
    }

    await use({
      setScript: (script) => callApi('POST', '/dev/store/script', script),
      applyEvent: (event) => callApi('POST', `${accountPath}/events/${event}`),
      subscribe: () => answerSheet(SUBSCRIBE_BUTTON_KEY, true),
      cancelPayment: () => answerSheet(SUBSCRIBE_BUTTON_KEY, false),
      cancelRenewal: () => answerSheet('billing:manage', true),

      /** Buys Premium for `learner` through the API. */
      async addSubscription(learner) {
        const { receipt } = await callApi('POST', `${accountPath}/payments`);
        await learner.callApi('POST', '/purchases/verify', { store: 'appStore', receipt });
        await callApi('POST', `/dev/store/receipts/${receipt}/finish`);
      },
    });
  },
});

module.exports = { test };
