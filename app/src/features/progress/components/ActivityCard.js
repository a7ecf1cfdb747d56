import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Card, Divider, IconButton, Text, announceText } from '../../../shared/components';
import { createStyles, useTheme } from '../../../shared/theme';
import { ActivityChart, SERIES_COLORS, TargetLine } from './ActivityChart';

const hasActivity = (day) => day.loopsCompleted > 0 || day.successfulReuses > 0;
const formatDay = (t, day) => t('chart.date', { date: dayjs(day.date).toDate() });

function describeDay(t, day) {
  if (!hasActivity(day)) return t('chart.noPractice');
  const loops = t('chart.loops', { completed: day.loopsCompleted, count: day.dailyTarget });
  return `${loops} · ${t('chart.reuses', { reuseCount: day.successfulReuses })}`;
}

/** The text equivalent of the chart. */
function describeDays(t, days) {
  const activeDays = days.filter(hasActivity);
  const summary = t('chart.summary', {
    activeDayCount: activeDays.length,
    targetDayCount: days.filter((day) => day.isTargetMet).length,
  });
  return [
    summary,
    ...activeDays.map((day) => `${formatDay(t, day)}: ${describeDay(t, day)}.`),
  ].join(' ');
}

function Legend() {
  const { t } = useTranslation('progress');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(SERIES_COLORS).map(([series, color]) => (
        <View key={series} style={styles.legendEntry}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Text variant="caption">{t(`chart.legend.${series}`)}</Text>
        </View>
      ))}
    </View>
  );
}

export function ActivityCard({ days }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const todayIndex = days.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(todayIndex);
  const selectedDay = days[selectedIndex];
  const { dailyTarget } = days[todayIndex];

  function selectAdjacentDay(offset) {
    const day = days[selectedIndex + offset];
    setSelectedIndex(selectedIndex + offset);
    announceText(`${formatDay(t, day)}: ${describeDay(t, day)}`);
  }

  return (
    <Card isPadded={false}>
      <View style={styles.chart}>
        <View style={styles.row}>
          <Text variant="label" role="heading">
            {t('chart.title')}
          </Text>
          <Legend />
        </View>
        <ActivityChart
          days={days}
          dailyTarget={dailyTarget}
          selectedIndex={selectedIndex}
          label={describeDays(t, days)}
          onSelect={setSelectedIndex}
        />
        <View aria-hidden style={styles.row}>
          <Text variant="caption">{t('date', { date: dayjs(days[0].date).toDate() })}</Text>
          <View style={styles.legendEntry}>
            <Svg width={17} height={2}>
              <TargetLine width={17} y={1} />
            </Svg>
            <Text variant="caption">{t('chart.target', { dailyTarget })}</Text>
          </View>
          <Text variant="caption">{t('chart.today')}</Text>
        </View>
      </View>
      <Divider />
      <View style={styles.selection}>
        <IconButton
          icon="chevron-back"
          label={t('chart.previous')}
          isDisabled={selectedIndex === 0}
          onPress={() => selectAdjacentDay(-1)}
        />
        <View accessible style={styles.day}>
          <Text variant="small" weight="semibold" color="strong" align="center">
            {selectedIndex === todayIndex ? t('chart.today') : formatDay(t, selectedDay)}
          </Text>
          <Text variant="caption" align="center">
            {describeDay(t, selectedDay)}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('chart.next')}
          isDisabled={selectedIndex === todayIndex}
          onPress={() => selectAdjacentDay(1)}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  chart: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  legend: { flexDirection: 'row', gap: spacing.sm },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: radii.round },
  selection: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  day: { flex: 1 },
}));
