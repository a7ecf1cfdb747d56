import { useEffect } from 'react';
import {
  Easing,
  cancelAnimation,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Returns a shared value that moves 0, 1, 0 every `periodMs`. It stays 0 under reduced motion. */
export function useOscillation(periodMs, isEnabled = true) {
  const isMotionReduced = useReducedMotion();
  const phase = useSharedValue(0);

  useEffect(() => {
    phase.set(0);
    if (isMotionReduced || !isEnabled) return undefined;
    const halfPeriod = withTiming(1, { duration: periodMs / 2, easing: Easing.inOut(Easing.sin) });
    phase.set(withRepeat(halfPeriod, -1, true));
    return () => cancelAnimation(phase);
  }, [isEnabled, isMotionReduced, periodMs, phase]);

  return phase;
}
