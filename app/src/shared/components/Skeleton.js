import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles } from '../theme';
import { ListCard } from './Card';
import { useOscillation } from './useOscillation';

const PULSE_PERIOD_MS = 1400;

/** One placeholder block. */
export function Skeleton({ width = '100%', height = 16, radius = 12, style }) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

/** The lines of a paragraph. */
export function SkeletonText({ lineCount = 3 }) {
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      {Array.from({ length: lineCount }, (_, index) => (
        <Skeleton key={index} width={index === lineCount - 1 ? '60%' : '100%'} height={12} />
      ))}
    </View>
  );
}

/** A `ListCard` of rows that have an icon and two lines. */
export function SkeletonRows({ rowCount = 1 }) {
  const styles = useStyles();
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} radius={20} />
          <View style={styles.labels}>
            <Skeleton width="45%" height={14} />
            <Skeleton width="75%" height={10} />
          </View>
        </View>
      ))}
    </ListCard>
  );
}

/** Pulses the `Skeleton` blocks inside it, 16 points apart, and announces them as loading. */
export function SkeletonGroup({ style, children }) {
  const { t } = useTranslation('components');
  const styles = useStyles();
  const phase = useOscillation(PULSE_PERIOD_MS);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - phase.get() * 0.5 }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  block: { backgroundColor: colors.skeleton },
  group: { gap: spacing.lg },
  lines: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1, gap: spacing.sm },
}));
