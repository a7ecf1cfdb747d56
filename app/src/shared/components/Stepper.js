import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { announceText } from './useAnnouncement';

/** A large integer input from `min` to `max`. `label` names it; `unit` is shown under the value. */
export function Stepper({ label, unit, value, min, max, onChange }) {
  const { t } = useTranslation('components');
  const styles = useStyles();

  function changeValue(nextValue) {
    onChange(nextValue);
    announceText(String(nextValue));
  }

  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon="remove"
        tone="primary"
        size={56}
        label={t('decrease')}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <View accessible style={styles.value}>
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
        onPress={() => changeValue(value + 1)}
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
