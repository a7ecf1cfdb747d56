import { View } from 'react-native';

import { Card, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

export function createRateStatistic(t, transferRate) {
  const value = transferRate === null ? '–' : `${transferRate}%`;
  return { label: t('progress:statistics.transferRate'), value };
}

/** @param {{statistics: {label: string, value: string | number}[]}} props */
export function StatisticsRow({ statistics }) {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={styles.row}>
      {statistics.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.statistic, index > 0 && styles.divided]}
        >
          <Text variant="title" maxFontSizeMultiplier={1.3}>
            {value}
          </Text>
          <Text variant="caption" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', paddingVertical: spacing.md },
  statistic: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  divided: { borderLeftColor: colors.border, borderLeftWidth: 1 },
}));
