import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { playSuccessHaptic } from '../../../shared/audio';
import { Button, EmptyState, Pill } from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { describeRenewal } from '../describeRenewal';
import { PremiumFrame } from './PremiumFrame';

export function UpgradedView({ membership: { premiumUntil, subscription } }) {
  const { t } = useTranslation('billing');
  useEffect(() => playSuccessHaptic(), []);
  return (
    <PremiumFrame
      hasGradient={false}
      footer={<Button label={t('upgraded.done')} onPress={navigateBack} />}
    >
      <EmptyState
        pose="celebrating"
        icon="sparkles"
        title={t('upgraded.title')}
        message={t('upgraded.message')}
      >
        <Pill
          icon="calendar-outline"
          label={describeRenewal(t, premiumUntil, subscription?.willRenew)}
          style={styles.pill}
        />
      </EmptyState>
    </PremiumFrame>
  );
}

const styles = StyleSheet.create({ pill: { alignSelf: 'center' } });
