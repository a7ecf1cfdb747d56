import { api } from '../../shared/api';
import {
  buyPremium,
  deliverUnfinishedReceipts,
  manageSubscription,
  restoreReceipts,
} from './purchases';

const UNAVAILABLE_ERROR = { kind: 'refused', code: 'purchases_unavailable' };
const STORE_ERROR = { kind: 'server', code: 'store_unreachable' };

/** Wraps `operation(billingClient, dispatch)` as an endpoint whose failures are `ApiError`s. */
function createStoreEndpoint(operation) {
  async function queryFn(_argument, { dispatch, extra: { billingClient } }) {
    if (!billingClient) return { error: UNAVAILABLE_ERROR };
    return operation(billingClient, dispatch).catch(() => ({ error: STORE_ERROR }));
  }
  return { queryFn };
}

const purchaseResultOptions = {
  // The refetch corrects a membership response that was already on its way.
  invalidatesTags: (result) => (result ? ['Membership', 'MissionLobby'] : []),
  async onQueryStarted(_body, { dispatch, queryFulfilled }) {
    const { data } = await queryFulfilled.catch(() => ({}));
    if (!data) return;
    const replaceMembership = (cached) => (cached.userId === data.userId ? data : cached);
    dispatch(api.util.updateQueryData('getMembership', undefined, replaceMembership));
  },
};

export const {
  useBuyPremiumMutation,
  useDeliverPurchasesQuery,
  useGetMembershipQuery,
  useGetStoreProductQuery,
  useManageSubscriptionMutation,
  useRestoreReceiptsMutation,
} = api
  .enhanceEndpoints({
    addTagTypes: ['Membership', 'MissionLobby', 'UnfinishedPurchase'],
    endpoints: {
      getMembership: { providesTags: ['Membership'] },
      verifyPurchase: purchaseResultOptions,
      restorePurchases: purchaseResultOptions,
    },
  })
  .injectEndpoints({
    endpoints: (builder) => ({
      getStoreProduct: builder.query(
        createStoreEndpoint(async (billingClient) => ({ data: await billingClient.getProduct() })),
      ),
      // A query, so that it runs at start-up, on reconnect and on return to the foreground.
      deliverPurchases: builder.query({
        ...createStoreEndpoint(deliverUnfinishedReceipts),
        providesTags: ['UnfinishedPurchase'],
      }),
      buyPremium: builder.mutation({
        ...createStoreEndpoint(buyPremium),
        invalidatesTags: (outcome) => (outcome === 'unconfirmed' ? ['UnfinishedPurchase'] : []),
      }),
      restoreReceipts: builder.mutation({
        ...createStoreEndpoint(restoreReceipts),
        invalidatesTags: (outcome) => (outcome === 'active' ? ['UnfinishedPurchase'] : []),
      }),
      manageSubscription: builder.mutation(createStoreEndpoint(manageSubscription)),
    }),
  });
