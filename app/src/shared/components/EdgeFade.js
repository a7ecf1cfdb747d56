import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme';

/** Fades out the `height` points above its parent to `color`, the token of a #RRGGBB colour. */
export function EdgeFade({ color, height }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[`${colors[color]}00`, colors[color]]}
      style={[styles.fade, { top: -height, height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', right: 0, left: 0, pointerEvents: 'none' },
});
