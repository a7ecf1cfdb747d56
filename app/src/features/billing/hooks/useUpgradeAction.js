import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/services';
import { openPremium } from '../openPremium';

/** Returns the props of a button to Premium if an upgrade would give `lobby` more missions. */
export function useUpgradeAction({ unavailableReason, quota }, { onOpen } = {}) {
  const { t } = useTranslation('billing');
  const { billingClient } = useServices();
  const isLimitedByTier = unavailableReason === 'mission_quota_exceeded' && quota.tier === 'free';
  if (!billingClient || !isLimitedByTier) return undefined;

  function openOffer() {
    onOpen?.();
    openPremium();
  }

  return { icon: 'sparkles', label: t('moreMissions'), onPress: openOffer };
}
