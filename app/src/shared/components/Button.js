import { ActivityIndicator, View } from 'react-native';

import { createStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useCooldown } from './useCooldown';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'heading',
  tonal: 'primaryText',
  text: 'primaryText',
  danger: 'error',
  dangerText: 'error',
};

/**
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {keyof typeof CONTENT_COLORS} [props.variant]
 * @param {string} [props.icon] An Ionicons name, shown before the label.
 * @param {string} [props.detail] A second, smaller line.
 * @param {'left' | 'center'} [props.align] Of a label that wraps.
 * @param {boolean} [props.isCompact] 44 points high, with a smaller label.
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 * @param {boolean} [props.isDisabled]
 * @param {string | number} [props.cooldownKey] For a button that can appear where a tap has just
 *   landed. It ignores the second tap of a double tap, after mount and after each change of the key.
 */
export function Button({
  label,
  variant = 'primary',
  icon,
  detail,
  align = 'center',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  cooldownKey,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isCoolingDown = useCooldown(cooldownKey);
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      disabled={isDisabled || isLoading || isCoolingDown}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 17 : 20} color={color} />}
      <View style={styles.labels}>
        <Text variant={isCompact ? 'small' : 'label'} weight="semibold" color={color} align={align}>
          {label}
        </Text>
        {detail && (
          <Text variant="caption" color={color} align={align}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  compact: { minHeight: sizes.touchTarget, gap: spacing.xs + 2, paddingHorizontal: spacing.md },
  labels: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.heading },
  tonal: { backgroundColor: colors.primaryTint },
  text: { minHeight: sizes.touchTarget },
  dangerText: { minHeight: sizes.touchTarget },
  danger: { backgroundColor: colors.errorTint },
}));
