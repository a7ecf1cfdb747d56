import { useTranslation } from 'react-i18next';

import { Button, Notice, RequestErrorNotice } from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { useTheme } from '../../../shared/theme';

const NOTICE_PROPS_BY_OUTCOME = {
  pending: { tone: 'warning', icon: 'hourglass-outline' },
  unconfirmed: { tone: 'warning', icon: 'cloud-offline-outline' },
  declined: { tone: 'error' },
  cancelled: { tone: 'neutral' },
  nothingToRestore: { tone: 'neutral' },
  expired: { tone: 'neutral' },
  revoked: { tone: 'neutral' },
};
// A payment is under way, so the learner must not be offered another.
const UNSETTLED_OUTCOMES = ['pending', 'unconfirmed'];

function OutcomeNotice({ outcome }) {
  const { t } = useTranslation('billing');
  const { spacing } = useTheme();
  if (!NOTICE_PROPS_BY_OUTCOME[outcome]) return null;
  return (
    <Notice
      {...NOTICE_PROPS_BY_OUTCOME[outcome]}
      title={t(`outcomes.${outcome}.title`)}
      message={t(`outcomes.${outcome}.message`)}
      style={{ marginBottom: spacing.sm }}
    />
  );
}

function SubscribeButton({ upgrade, productQuery: { data: product, isFetching, refetch } }) {
  const { t } = useTranslation('billing');
  if (!product) {
    return (
      <Button
        label={t(isFetching ? 'loadingPrice' : 'common:retry')}
        isLoading={isFetching}
        onPress={() => refetch()}
      />
    );
  }
  return (
    <Button
      label={t('subscribe', { price: t(`price.${product.period}`, product) })}
      detail={t('renewsAutomatically')}
      isLoading={upgrade.isBuying}
      isDisabled={upgrade.isRestoring}
      onPress={upgrade.buyPremium}
    />
  );
}

/**
 * `upgrade` is the result of `useUpgrade`, and `productQuery` that of the store's product. Without
 * `isOffered`, an earlier purchase can be checked or restored, but no new one starts.
 */
export function OfferFooter({ upgrade, productQuery, isOffered }) {
  const { t } = useTranslation('billing');
  const error = upgrade.error ?? (productQuery.data ? undefined : productQuery.error);

  if (UNSETTLED_OUTCOMES.includes(upgrade.outcome)) {
    return (
      <>
        <OutcomeNotice outcome={upgrade.outcome} />
        <Button
          label={t('checkPayment')}
          isLoading={upgrade.isChecking}
          onPress={upgrade.checkPayment}
        />
      </>
    );
  }

  return (
    <>
      {error ? <RequestErrorNotice error={error} /> : <OutcomeNotice outcome={upgrade.outcome} />}
      {isOffered ? (
        <SubscribeButton upgrade={upgrade} productQuery={productQuery} />
      ) : (
        <Button label={t('stayFree')} onPress={navigateBack} />
      )}
      <Button
        variant="text"
        label={t('restore')}
        isLoading={upgrade.isRestoring}
        isDisabled={upgrade.isBuying}
        onPress={upgrade.restorePurchases}
      />
    </>
  );
}
