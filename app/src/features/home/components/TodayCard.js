import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ProgressRing, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

function DayMarker({ day, isToday }) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const date = dayjs(day.date).toDate();
  return (
    <View
      accessible
      role="img"
      aria-label={t('today.day', { date, completed: day.loopsCompleted, target: day.dailyTarget })}
      style={[
        styles.day,
        day.loopsCompleted > 0 && styles.started,
        day.isTargetMet && styles.met,
        isToday && styles.today,
      ]}
    >
      <Text
        variant="caption"
        weight="semibold"
        color={day.isTargetMet ? 'onPrimary' : 'caption'}
        maxFontSizeMultiplier={1.2}
      >
        {t('today.weekday', { date })}
      </Text>
    </View>
  );
}

export function TodayCard({ today, week }) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { loopsCompleted, dailyTarget, isTargetMet } = today;
  const fraction = `${loopsCompleted}/${dailyTarget}`;

  return (
    <Card style={styles.card}>
      <ProgressRing label={t('today.progress')} value={loopsCompleted} max={dailyTarget} size={60}>
        <Text
          variant={fraction.length > 3 ? 'small' : 'label'}
          weight="bold"
          color="heading"
          maxFontSizeMultiplier={1.1}
        >
          {fraction}
        </Text>
      </ProgressRing>
      <View style={styles.details}>
        <Text variant="label">
          {isTargetMet
            ? t('today.targetMet')
            : t('today.remaining', { count: dailyTarget - loopsCompleted })}
        </Text>
        <View style={styles.week}>
          {week.map((day) => (
            <DayMarker key={day.date} day={day} isToday={day.date === today.date} />
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  details: { flex: 1, gap: spacing.xs + 2 },
  week: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flex: 1,
    maxWidth: 30,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.headingTint,
    borderColor: 'transparent',
    borderWidth: 2,
    borderRadius: radii.round,
  },
  started: { backgroundColor: colors.highlight },
  met: { backgroundColor: colors.primary },
  today: { borderColor: colors.primaryText },
}));
