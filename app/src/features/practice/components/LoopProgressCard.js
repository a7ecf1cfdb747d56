import { useTranslation } from 'react-i18next';

import { Card, Divider, IconCircle, ListRow, ProgressRing, Text } from '../../../shared/components';

const RING_SIZE = 52;

function CountRing({ value, max }) {
  return (
    <ProgressRing value={value} max={max} size={RING_SIZE} strokeWidth={5}>
      <Text variant="caption" weight="bold" color="heading" maxFontSizeMultiplier={1.1}>
        {`${value}/${max}`}
      </Text>
    </ProgressRing>
  );
}

/** Progress towards the skill's can-do and, when `day` is given, towards the daily target. */
export function LoopProgressCard({ canDo, day }) {
  const { t } = useTranslation('practice');
  const { statement, transferSuccesses, transferTries, requiredSuccesses, achievedAt } = canDo;
  return (
    <Card isPadded={false}>
      {achievedAt ? (
        <ListRow
          leading={<IconCircle name="ribbon" tone="warning" size={RING_SIZE} />}
          title={statement}
          subtitle={t('canDo.achieved', { successCount: transferSuccesses, count: transferTries })}
        />
      ) : (
        <ListRow
          leading={<CountRing value={transferSuccesses} max={requiredSuccesses} />}
          title={statement}
          subtitle={t('canDo.remaining', { count: requiredSuccesses - transferSuccesses })}
        />
      )}
      {day && (
        <>
          <Divider />
          <ListRow
            leading={<CountRing value={day.loopsCompleted} max={day.dailyTarget} />}
            title={t('day.title')}
            subtitle={
              day.isTargetMet
                ? t('day.met')
                : t('day.remaining', { count: day.dailyTarget - day.loopsCompleted })
            }
          />
        </>
      )}
    </Card>
  );
}
