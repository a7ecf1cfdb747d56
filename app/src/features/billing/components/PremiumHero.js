import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FeatureCard, Kkachi, Pill, Text, useIsShortScreen } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

export function PremiumHero({ title, message, pose }) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <FeatureCard style={styles.card}>
      <View style={styles.labels}>
        <Pill tone="feature" icon="sparkles" label={t('name')} />
        <Text variant={isShortScreen ? 'heading' : 'title'} role="heading" color="onFeature">
          {title}
        </Text>
        <Text variant="small" color="onFeature">
          {message}
        </Text>
      </View>
      {!isShortScreen && (
        <View style={styles.portrait}>
          <Kkachi pose={pose} size={72} />
        </View>
      )}
    </FeatureCard>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1, gap: spacing.sm },
  portrait: { padding: spacing.md, backgroundColor: colors.primaryTint, borderRadius: radii.round },
}));
