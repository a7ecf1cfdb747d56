import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FeatureCard, IconCircle, Pill, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { openPractice } from '../openPractice';

const REASON_ICONS = {
  retry: 'refresh',
  draft: 'pause',
  queuedLive: 'flash',
  nearCanDo: 'ribbon',
  unseen: 'sparkles',
  leastRecent: 'time',
  otherGoal: 'compass',
  nextLevel: 'trending-up',
};

export function RecommendationCard({ recommendation }) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { reason, situation, attemptId } = recommendation;

  return (
    <FeatureCard>
      <View style={styles.badges}>
        <View style={styles.reason}>
          <Pill tone="feature" icon={REASON_ICONS[reason]} label={t(`reasons.${reason}`)} />
        </View>
        <IconCircle tone="feature" name={`${situation.icon}-outline`} />
      </View>
      <View style={styles.labels}>
        <Text variant="title" color="onFeature" role="heading">
          {situation.title}
        </Text>
        <Text color="onFeature">{situation.skillName}</Text>
      </View>
      <Button
        icon="mic"
        label={attemptId ? t('resume') : t('start')}
        onPress={() => openPractice(recommendation)}
      />
    </FeatureCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  badges: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: -spacing.xs },
  reason: { flex: 1 },
  labels: { gap: spacing.xs, marginTop: -spacing.xs, marginBottom: spacing.xs },
}));
