import { View } from 'react-native';

import { createStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { FieldError } from './TextField';
import { Touchable } from './Touchable';

const BOX_SIZE = 24;

/** `onChange` receives the new value. */
export function Checkbox({ label, isChecked, onChange, error }) {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <View style={[styles.box, Boolean(error) && styles.invalid, isChecked && styles.checked]}>
          {isChecked && <Icon name="checkmark" size={18} color="surface" />}
        </View>
        <Text variant="small" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {error ? <FieldError message={error} style={styles.error} /> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderWidth: 1.5,
    borderRadius: 7,
  },
  checked: { backgroundColor: colors.primaryText, borderColor: colors.primaryText },
  invalid: { borderColor: colors.error },
  label: { flex: 1 },
  error: { marginLeft: BOX_SIZE + spacing.md, marginBottom: spacing.sm },
}));
