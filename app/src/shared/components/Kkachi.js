import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../theme';
import { KkachiDrawing } from './KkachiDrawing';
import { useOscillation } from './useOscillation';

// `lift` and `stretch` are fractions of the size; `rotation` is in degrees.
const MOTIONS = {
  idle: { periodMs: 3200, lift: 0, stretch: 0.02, rotation: 0 },
  listening: { periodMs: 2000, lift: 0, stretch: 0, rotation: 2.5 },
  thinking: { periodMs: 2200, lift: 0, stretch: 0.01, rotation: -3 },
  speaking: { periodMs: 560, lift: 0, stretch: 0.025, rotation: 1 },
  celebrating: { periodMs: 800, lift: 0.04, stretch: 0.02, rotation: 0 },
};

/**
 * The magpie. It is decorative, so screen readers skip it.
 *
 * @param {object} props
 * @param {keyof typeof MOTIONS} [props.pose]
 */
export function Kkachi({ pose = 'idle', size = 120, isAnimated = true, style }) {
  const { colors } = useTheme();
  const { periodMs, lift, stretch, rotation } = MOTIONS[pose];
  const phase = useOscillation(periodMs, isAnimated);
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -phase.get() * lift * size },
      { rotate: `${phase.get() * rotation}deg` },
      { scaleY: 1 + phase.get() * stretch },
    ],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[{ width: size, height: size, transformOrigin: '50% 92%' }, style, motionStyle]}
    >
      <KkachiDrawing pose={pose} size={size} bodyColor={colors.mascotBody} />
    </Animated.View>
  );
}
