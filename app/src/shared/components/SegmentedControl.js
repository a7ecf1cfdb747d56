import { View } from 'react-native';

import { createStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {string} props.label The group's accessible name.
 * @param {{value: any, label: string, accessibilityLabel?: string}[]} props.options
 * @param {boolean} [props.isFullWidth] Shares the parent's width between the segments.
 */
export function SegmentedControl({ label, options, value, onChange, isFullWidth = false, style }) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !isFullWidth && styles.intrinsic, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isFullWidth && styles.fill]}
          >
            <View style={[styles.thumb, isSelected && styles.selected]}>
              <Text variant="small" weight="semibold" color={isSelected ? 'surface' : 'caption'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  group: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  intrinsic: { alignSelf: 'flex-start' },
  fill: { flex: 1 },
  segment: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, padding: spacing.xs },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
  },
  selected: { backgroundColor: colors.heading },
}));
