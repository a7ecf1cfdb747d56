import { useState } from 'react';

import { useServices } from '../../../shared/services';
import { useDeliverPurchasesQuery } from '../api';

export const DELIVERY_RETRY_INTERVAL_MS = 60_000;

/** Sends the store's unfinished purchases to the server until each one is confirmed. */
export function usePurchaseDelivery() {
  const { billingClient } = useServices();
  const [isRetrying, setIsRetrying] = useState(false);
  const { data, isFetching, refetch } = useDeliverPurchasesQuery(undefined, {
    skip: !billingClient,
    refetchOnFocus: true,
    pollingInterval: isRetrying ? DELIVERY_RETRY_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const hasUnconfirmedPurchase = data?.hasUnconfirmedPurchase ?? false;
  if (hasUnconfirmedPurchase !== isRetrying) setIsRetrying(hasUnconfirmedPurchase);

  return { hasUnconfirmedPurchase, refusal: data?.refusal, isFetching, refetch };
}
