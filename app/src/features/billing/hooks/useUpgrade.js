import { useBuyPremiumMutation, useRestoreReceiptsMutation } from '../api';
import { usePurchaseDelivery } from './usePurchaseDelivery';

/** `outcome` is that of the learner's last action, or else what the store and the server hold. */
export function useUpgrade(subscription) {
  const delivery = usePurchaseDelivery();
  const [startPurchase, purchase] = useBuyPremiumMutation();
  const [startRestore, restoration] = useRestoreReceiptsMutation();

  function getOutcome() {
    if (subscription?.status === 'pending') return 'pending';
    if (delivery.hasUnconfirmedPurchase) return 'unconfirmed';
    if (delivery.refusal) return 'refused';
    return purchase.data ?? restoration.data ?? subscription?.status;
  }

  function resetActions() {
    purchase.reset();
    restoration.reset();
  }

  async function checkPayment() {
    const { error } = await delivery.refetch();
    if (!error) resetActions();
  }

  const wrapWithReset = (startAction) => () => {
    resetActions();
    startAction();
  };

  return {
    outcome: getOutcome(),
    error: purchase.error ?? restoration.error ?? delivery.refusal,
    isBuying: purchase.isLoading,
    isRestoring: restoration.isLoading,
    isChecking: delivery.isFetching,
    buyPremium: wrapWithReset(startPurchase),
    restorePurchases: wrapWithReset(startRestore),
    checkPayment,
  };
}
