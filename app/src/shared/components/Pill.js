import { View } from 'react-native';

import { TONES, createStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A status label. `tone` is a key of `TONES`. */
export function Pill({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="caption" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 28,
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1, minWidth: 0 },
}));
