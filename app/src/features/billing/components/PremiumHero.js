import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  FeatureCard,
  KkachiPortrait,
  Pill,
  Text,
  useIsShortScreen,
} from '../../../shared/components';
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
      {!isShortScreen && <KkachiPortrait pose={pose} />}
    </FeatureCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1, gap: spacing.sm },
}));
