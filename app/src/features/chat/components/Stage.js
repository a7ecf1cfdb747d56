import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Kkachi, Pill, Skeleton, Text, useOscillation } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

const PULSE_PERIOD_MS = 1400;
// The portrait with its rings, relative to its diameter.
const PORTRAIT_SCALE = 1.3;
const DIAMETERS = { regular: 116, compact: 44 };

function Portrait({ phase, diameter }) {
  const styles = useStyles();
  const pulse = useOscillation(PULSE_PERIOD_MS, phase === 'speaking' || phase === 'listening');
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + pulse.get() * 0.06 }] }));
  const getSize = (scale) => ({ width: diameter * scale, height: diameter * scale });
  return (
    <View style={[styles.centered, getSize(PORTRAIT_SCALE)]}>
      <Animated.View style={[styles.ring, styles.outerRing, getSize(1.28), pulseStyle]} />
      <View style={[styles.ring, styles.innerRing, getSize(1.12)]} />
      <View style={[styles.centered, styles.disc, getSize(1)]}>
        <Kkachi pose={phase} size={diameter * 0.78} />
      </View>
    </View>
  );
}

/** Kkachi and the status line. `isCompact` puts them in one row. */
export function Stage({ phase, isReconnecting, isGuided, isCompact }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  return (
    <View style={isCompact ? styles.row : styles.column}>
      <Portrait phase={phase} diameter={isCompact ? DIAMETERS.compact : DIAMETERS.regular} />
      <View style={isCompact ? styles.compactLabels : styles.column}>
        <Text variant="label" role="status" aria-live="polite">
          {t(`status.${isReconnecting ? 'reconnecting' : phase}`)}
        </Text>
        <Pill
          tone="surface"
          icon="sparkles"
          label={t(isGuided ? 'mode.guided' : 'mode.free')}
          style={!isCompact && styles.centeredPill}
        />
      </View>
    </View>
  );
}

export function StageSkeleton({ isCompact }) {
  const styles = useStyles();
  const diameter = (isCompact ? DIAMETERS.compact : DIAMETERS.regular) * PORTRAIT_SCALE;
  return (
    <View style={isCompact ? styles.row : styles.column}>
      <Skeleton width={diameter} height={diameter} radius={diameter / 2} />
      <Skeleton width="50%" height={20} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  column: { alignItems: 'center', gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactLabels: { flex: 1, gap: 2 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredPill: { alignSelf: 'center' },
  ring: { position: 'absolute', backgroundColor: colors.primary, borderRadius: radii.round },
  outerRing: { opacity: 0.12 },
  innerRing: { opacity: 0.28 },
  disc: { backgroundColor: colors.surface, borderRadius: radii.round },
}));
