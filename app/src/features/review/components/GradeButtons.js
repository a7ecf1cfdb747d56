import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { formatInterval } from '../dueDates';

const VARIANTS_BY_GRADE = { again: 'secondary', gotIt: 'primary' };

export function GradeButtons({ item, onGrade }) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Object.entries(VARIANTS_BY_GRADE).map(([grade, variant]) => (
        <Button
          key={grade}
          variant={variant}
          label={t(`grades.${grade}`)}
          detail={formatInterval(t, item.nextIntervalDays[grade])}
          cooldownKey={item.id}
          onPress={() => onGrade(grade)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
}));
