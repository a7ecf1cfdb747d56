import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { TONES, createStyles, useTheme } from '../theme';

/** A decorative Ionicons glyph. `color` is a colour token. */
export function Icon({ name, size = 20, color = 'primaryText', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}

/** An icon in a tinted circle of diameter `size`. `tone` is a key of `TONES`. */
export function IconCircle({ name, tone = 'primary', size = 44, style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  const circleStyle = { width: size, height: size, backgroundColor: colors[background] };
  return (
    <View style={[styles.circle, circleStyle, style]}>
      <Icon name={name} size={Math.round(size / 2)} color={foreground} />
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
}));
