import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../../shared/theme';

const PIECE_COUNT = 28;
const DURATION_MS = 1800;
const COLOR_TOKENS = ['primary', 'accent', 'featureStart', 'highlight'];

function Piece({ index, progress }) {
  const { colors } = useTheme();
  const angle = (index / PIECE_COUNT) * 2 * Math.PI;
  const distance = 90 + (index % 5) * 28;
  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: Math.min(1, (1 - time) * 4),
      transform: [
        { translateX: Math.cos(angle) * distance * time },
        { translateY: Math.sin(angle) * distance * time + 120 * time * time },
        { rotate: `${index * 40 + time * 540}deg` },
      ],
    };
  });
  const backgroundColor = colors[COLOR_TOKENS[index % COLOR_TOKENS.length]];
  return <Animated.View style={[styles.piece, { backgroundColor }, motionStyle]} />;
}

/** One burst from the centre of the parent. Nothing under reduced motion. */
export function Confetti() {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  if (isMotionReduced) return null;
  return (
    <View aria-hidden style={styles.burst}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  burst: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute', width: 8, height: 13, borderRadius: 2 },
});
