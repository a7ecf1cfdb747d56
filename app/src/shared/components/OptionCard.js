import { View } from 'react-native';

import { createStyles } from '../theme';
import { Card } from './Card';
import { Icon, IconCircle } from './Icon';
import { Text } from './Text';

/** One choice of a radio group. It starts with an Ionicons `icon` or any `leading` element. */
export function OptionCard({ title, description, icon, leading, isSelected, onPress, isDisabled }) {
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={description ? `${title}, ${description}` : title}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      {icon ? <IconCircle name={icon} tone={isSelected ? 'surface' : 'primary'} /> : leading}
      <View style={styles.labels}>
        <Text variant="label">{title}</Text>
        {description && <Text variant="small">{description}</Text>}
      </View>
      <View style={styles.mark}>{isSelected && <Icon name="checkmark-circle" size={24} />}</View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  option: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.lg - 2 },
  // The padding gives back the extra border width, so that selection moves nothing.
  selected: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primaryText,
    borderWidth: 2,
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.lg - 3,
  },
  labels: { flex: 1 },
  mark: { width: 24 },
}));
