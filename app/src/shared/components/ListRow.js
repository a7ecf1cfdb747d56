import { View } from 'react-native';

import { createStyles } from '../theme';
import { Icon, IconCircle } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Chevron() {
  const styles = useStyles();
  return <Icon name="chevron-forward" size={18} color="caption" style={styles.chevron} />;
}

/**
 * A row for `ListCard` or a sheet. With `onPress` it is a button with a chevron.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} [props.value] The current setting, shown at the end.
 * @param {string} [props.icon] An Ionicons name, drawn in `tone`; `error` also colours the title.
 * @param {import('react').ReactNode} [props.leading] Replaces the icon.
 * @param {import('react').ReactNode} [props.trailing] Replaces the chevron; null removes it.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone = 'primary',
  leading,
  onPress,
  trailing = onPress && <Chevron />,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <IconCircle name={icon} tone={tone} size={40} /> : leading}
      <View style={styles.labels}>
        <Text variant="label" color={tone === 'error' ? 'error' : 'strong'}>
          {title}
        </Text>
        {subtitle && <Text variant="small">{subtitle}</Text>}
      </View>
      {value && (
        <Text variant="small" color="caption" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // The glyph is narrower than its box.
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
  labels: { flex: 1 },
  value: { maxWidth: '40%' },
}));
