import { useTranslation } from 'react-i18next';

import { Card, Notice, Text } from '../../../shared/components';
import { useServices } from '../../../shared/services';
import { useCurrentUser } from '../../../shared/session';
import { useGetStoreProductQuery } from '../api';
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

/** Premium for a learner on the free tier. */
export function OfferView({ membership }) {
  const { t } = useTranslation('billing');
  const { AdBanner, billingClient } = useServices();
  const user = useCurrentUser();
  const upgrade = useUpgrade(membership.subscription);
  // A payment that the server cannot verify would grant nothing.
  const store = membership.canPurchase ? billingClient?.store : undefined;
  const productQuery = useGetStoreProductQuery(undefined, { skip: !store });
  const hasMissions = user?.targetLang === 'en';

  const footer = store ? (
    <OfferFooter upgrade={upgrade} productQuery={productQuery} />
  ) : (
    <Notice title={t('unavailable.title')} message={t('unavailable.message')} />
  );
  return (
    <PremiumFrame footer={footer}>
      <PremiumHero
        pose="speaking"
        title={t(hasMissions || !AdBanner ? 'offer.missionsTitle' : 'offer.noAdsTitle')}
        message={t(hasMissions ? 'offer.message' : 'offer.englishOnlyMessage', {
          limit: membership.dailyMissionLimits.premium,
        })}
      />
      <PlanComparison dailyMissionLimits={membership.dailyMissionLimits} />
      {productQuery.data && <PriceCard product={productQuery.data} store={store} />}
      <SubscriptionTerms store={store} />
    </PremiumFrame>
  );
}
