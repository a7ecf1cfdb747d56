import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useErrorMessage } from '../../../shared/api';
import { ListCard, ListRow, Section, useToast } from '../../../shared/components';
import { useCurrentUser } from '../../../shared/session';
import { useTheme } from '../../../shared/theme';
import { useRestoreReceiptsMutation } from '../api';
import { describeRenewal } from '../describeRenewal';
import { useMembership } from '../hooks/useMembership';
import { usePremiumBenefit } from '../hooks/usePremiumBenefit';
import { openPremium } from '../openPremium';

function PlanRow() {
  const { t } = useTranslation('billing');
  const user = useCurrentUser();
  const { data: membership } = useMembership();
  const isPremium = user?.tier === 'premium';
  const benefit = usePremiumBenefit();
  return (
    <ListRow
      icon="sparkles-outline"
      title={t(isPremium || benefit === 'none' ? 'name' : 'settings.upgrade')}
      subtitle={
        isPremium
          ? describeRenewal(t, user.premiumUntil, membership?.subscription?.willRenew)
          : t('settings.freePlan')
      }
      onPress={openPremium}
    />
  );
}

function RestoreRow() {
  const { t } = useTranslation('billing');
  const { colors } = useTheme();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [startRestore, { isLoading }] = useRestoreReceiptsMutation();

  async function restorePurchases() {
    const { data: outcome, error } = await startRestore();
    const message = error ? getErrorMessage(error) : t(`outcomes.${outcome}.title`);
    showToast(message, { isError: outcome !== 'active' });
  }

  return (
    <ListRow
      icon="refresh-outline"
      title={t('restore')}
      trailing={isLoading ? <ActivityIndicator aria-hidden color={colors.caption} /> : null}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={restorePurchases}
    />
  );
}

/** The purchases card of Settings. */
export function PurchasesGroup() {
  const { t } = useTranslation('billing');
  return (
    <Section title={t('settings.title')}>
      <ListCard>
        <PlanRow />
        <RestoreRow />
      </ListCard>
    </Section>
  );
}
