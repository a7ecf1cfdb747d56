import { useTranslation } from 'react-i18next';

import { Card, Notice, Text } from '../../../shared/components';
import { useServices } from '../../../shared/services';
import { useGetStoreProductQuery } from '../api';
import { usePremiumBenefit } from '../hooks/usePremiumBenefit';
import { useUpgrade } from '../hooks/useUpgrade';
import { OfferFooter } from './OfferFooter';
import { PlanComparison } from './PlanComparison';
import { PremiumFrame } from './PremiumFrame';
import { PremiumHero } from './PremiumHero';
import { SubscriptionTerms } from './SubscriptionTerms';

function PriceCard({ product, store }) {
  const { t } = useTranslation('billing');
  return (
    <Card>
      <Text variant="heading">{t(`price.${product.period}`, product)}</Text>
      <Text variant="small">
        {t(`renewalTerms.${product.period}`, { price: product.price, store: t(`stores.${store}`) })}
      </Text>
    </Card>
  );
}

/** Premium for a learner on the free tier. It is not sold to one who would gain nothing. */
export function OfferView({ membership }) {
  const { t } = useTranslation('billing');
  const { billingClient } = useServices();
  const benefit = usePremiumBenefit();
  const upgrade = useUpgrade(membership.subscription);
  // A payment that the server cannot verify would grant nothing.
  const store = membership.canPurchase ? billingClient?.store : undefined;
  const isOffered = Boolean(store) && benefit !== 'none';
  const productQuery = useGetStoreProductQuery(undefined, { skip: !isOffered });

  const footer = store ? (
    <OfferFooter upgrade={upgrade} productQuery={productQuery} isOffered={isOffered} />
  ) : (
    <Notice title={t('unavailable.title')} message={t('unavailable.message')} />
  );
  return (
    <PremiumFrame footer={footer}>
      <PremiumHero
        pose="speaking"
        title={t(`offer.${benefit}.title`)}
        message={t(`offer.${benefit}.message`, {
          limit: membership.dailyMissionLimits.premium,
        })}
      />
      <PlanComparison dailyMissionLimits={membership.dailyMissionLimits} />
      {isOffered && productQuery.data && <PriceCard product={productQuery.data} store={store} />}
      <SubscriptionTerms store={isOffered ? store : undefined} />
    </PremiumFrame>
  );
}
