import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

/** @param {{objectives: {label: string, isMet: boolean}[]}} props */
export function ObjectiveList({ objectives }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {objectives.map(({ label, isMet }) => (
        <View
          key={label}
          accessible
          role="listitem"
          aria-label={t(isMet ? 'objectives.met' : 'objectives.open', { label })}
          style={styles.row}
        >
          <Icon
            name={isMet ? 'checkmark-circle' : 'ellipse-outline'}
            size={22}
            color={isMet ? 'primaryText' : 'controlBorder'}
          />
          <Text style={styles.label}>{label}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.sm + 2 },
  row: { flexDirection: 'row', gap: spacing.sm + 2 },
  label: { flex: 1 },
}));
