import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 900;

/** Returns a number that eases from 0 to `target`, or `target` itself under reduced motion. */
export function useCountUp(target) {
  const isMotionReduced = useReducedMotion();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const startTime = Date.now();
    let frameId = requestAnimationFrame(function advanceFrame() {
      const elapsedFraction = Math.min(1, (Date.now() - startTime) / DURATION_MS);
      setProgress(1 - (1 - elapsedFraction) ** 3);
      if (elapsedFraction < 1) frameId = requestAnimationFrame(advanceFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced]);

  return isMotionReduced ? target : target * progress;
}
