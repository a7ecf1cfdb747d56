import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A large integer input from `min` to `max`. `label` names it; `unit` is shown under the value. */
export function Stepper({ label, unit, value, min, max, onChange }) {
  const { t } = useTranslation('components');
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon="remove"
        tone="primary"
        size={56}
        label={t('decrease')}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <View accessible aria-live="polite" style={styles.value}>
        <Text variant="score">{value}</Text>
        {unit && (
          <Text variant="small" align="center">
            {unit}
          </Text>
        )}
      </View>
      <IconButton
        icon="add"
        tone="primary"
        size={56}
        label={t('increase')}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  value: { minWidth: 104, flexShrink: 1, alignItems: 'center' },
}));
