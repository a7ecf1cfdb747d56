import { useTranslation } from 'react-i18next';

import { Button, Notice, RequestErrorNotice } from '../../../shared/components';
import { useServices } from '../../../shared/services';
import { useManageSubscriptionMutation } from '../api';
import { describeRenewal } from '../describeRenewal';
import { usePremiumBenefit } from '../hooks/usePremiumBenefit';
import { PlanComparison } from './PlanComparison';
import { PremiumFrame } from './PremiumFrame';
import { PremiumHero } from './PremiumHero';
import { SubscriptionTerms } from './SubscriptionTerms';

/** Premium for a learner who has it. */
export function MemberView({ membership: { premiumUntil, subscription, dailyMissionLimits } }) {
  const { t } = useTranslation('billing');
  const { billingClient } = useServices();
  const benefit = usePremiumBenefit();
  const [manageSubscription, { error, isLoading }] = useManageSubscriptionMutation();
  // A subscription from the other platform's store can only be changed there.
  const canManage = subscription && subscription.store === billingClient?.store;

  const footer = canManage && (
    <>
      <RequestErrorNotice error={error} />
      <Button
        variant="secondary"
        label={t('manage')}
        isLoading={isLoading}
        onPress={() => manageSubscription()}
      />
    </>
  );
  return (
    <PremiumFrame footer={footer}>
      <PremiumHero
        pose="celebrating"
        title={t('member.title')}
        message={describeRenewal(t, premiumUntil, subscription?.willRenew)}
      />
      {benefit === 'none' && <Notice tone="warning" message={t('member.noBenefit')} />}
      <PlanComparison dailyMissionLimits={dailyMissionLimits} />
      <SubscriptionTerms store={subscription?.willRenew ? subscription.store : undefined} />
    </PremiumFrame>
  );
}
