import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { createStyles, useTheme } from '../theme';

function getFraction(value, max) {
  return max > 0 ? Math.min(1, Math.max(0, value / max)) : 0;
}

function getProgressProps(label, value, max) {
  if (!label) return {};
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': max,
    'aria-valuenow': Math.min(value, max),
  };
}

/** `label` is the accessible name; without it the bar is decorative. `color` is a colour token. */
export function ProgressBar({ value, max = 1, label, color = 'primaryText', height = 8, style }) {
  const { colors, durations } = useTheme();
  const styles = useStyles();
  const fraction = getFraction(value, max);
  const animatedFraction = useSharedValue(fraction);

  useEffect(() => {
    animatedFraction.set(withTiming(fraction, { duration: durations.normal }));
  }, [animatedFraction, durations.normal, fraction]);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));

  return (
    <View {...getProgressProps(label, value, max)} style={[styles.track, { height }, style]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

/** A ring of diameter `size` with its children at the centre. Other props are as in `ProgressBar`. */
export function ProgressRing({
  value,
  max = 1,
  label,
  size = 56,
  strokeWidth = 6,
  color = 'primaryText',
  trackColor = 'highlight',
  children,
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const fraction = getFraction(value, max);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      {...getProgressProps(label, value, max)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { overflow: 'hidden', backgroundColor: colors.track, borderRadius: radii.round },
  fill: { height: '100%', borderRadius: radii.round },
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
}));
