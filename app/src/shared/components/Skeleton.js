import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles } from '../theme';
import { useOscillation } from './useOscillation';

const PULSE_PERIOD_MS = 1400;

/** One placeholder block. */
export function Skeleton({ width = '100%', height = 16, radius = 12, style }) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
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
  block: { backgroundColor: colors.track },
  group: { gap: spacing.lg },
}));
