import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../theme';

/** Fades its children in while they rise by `distance` points. Instant under reduced motion. */
export function FadeIn({ delayMs = 0, distance = 12, style, ...viewProps }) {
  const { durations } = useTheme();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: durations.normal })));
  }, [delayMs, durations.normal, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
