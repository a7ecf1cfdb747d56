import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Pill, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { TargetText } from '../../practice';
import { formatDueTime } from '../dueDates';
import { getItemMarks } from '../itemMarks';

export const SavedItemRow = memo(function SavedItemRow({ item, now, onPress }) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const dueLabel = t('saved.due', { when: formatDueTime(t, item.dueTime, now) });
  return (
    <Card
      aria-label={[item.back, item.front, dueLabel].join(', ')}
      onPress={() => onPress(item)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text canHoldHangul variant="label" numberOfLines={3}>
          {item.back}
        </Text>
        <TargetText
          canHoldHangul
          text={item.front}
          marks={getItemMarks(item).frontMarks}
          variant="small"
          numberOfLines={2}
        />
        <Pill
          icon="time-outline"
          tone={item.dueTime <= now ? 'warning' : 'neutral'}
          label={dueLabel}
          style={styles.due}
        />
      </View>
      <Icon name="create-outline" size={20} color="caption" />
    </Card>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  texts: { flex: 1 },
  due: { marginTop: spacing.sm },
}));
