import { View } from 'react-native';

import { createStyles } from '../theme';

const BAR_WIDTH = 4;

/** One bar per level (0–1). The bars after the fraction `progress` are dimmed. */
export function Waveform({ levels, height, progress = 1, style }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.waveform, { height }, style]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index / levels.length >= progress && styles.dimmed,
            { height: BAR_WIDTH + level * (height - BAR_WIDTH) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  waveform: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 1 },
  bar: {
    width: BAR_WIDTH,
    flexShrink: 1,
    backgroundColor: colors.primaryText,
    borderRadius: radii.round,
  },
  dimmed: { opacity: 0.3 },
}));
