import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FadeIn, FeatureCard, KkachiPortrait, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { Confetti } from './Confetti';

/** Celebrates a can-do or a daily target that this answer reached. Renders nothing otherwise. */
export function Celebration({ result }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  const milestones = [
    result.isCanDoJustAchieved && {
      title: t('celebration.canDo'),
      message: result.canDo.statement,
    },
    result.isDailyTargetJustMet && {
      title: t('celebration.dailyTarget'),
      message: t('celebration.loopCount', { count: result.day.loopsCompleted }),
    },
  ].filter(Boolean);
  if (milestones.length === 0) return null;

  return (
    <FadeIn role="status" style={styles.celebration}>
      <FeatureCard style={styles.card}>
        <KkachiPortrait pose="celebrating" />
        <View style={styles.milestones}>
          {milestones.map(({ title, message }) => (
            <View key={title}>
              <Text variant="subheading" weight="bold" color="onFeature">
                {title}
              </Text>
              <Text variant="small" color="onFeature">
                {message}
              </Text>
            </View>
          ))}
        </View>
      </FeatureCard>
      <Confetti />
    </FadeIn>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  celebration: { zIndex: 1 },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  milestones: { flex: 1, gap: spacing.sm },
}));
