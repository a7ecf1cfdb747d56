import { useTranslation } from 'react-i18next';

import { Card, Divider, IconCircle, ListRow } from '../../../shared/components';
import { CountRing } from './CountRing';

const RING_SIZE = 52;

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
          leading={<CountRing size={RING_SIZE} value={transferSuccesses} max={requiredSuccesses} />}
          title={statement}
          subtitle={t('canDo.remaining', { count: requiredSuccesses - transferSuccesses })}
        />
      )}
      {day && (
        <>
          <Divider />
          <ListRow
            leading={
              <CountRing size={RING_SIZE} value={day.loopsCompleted} max={day.dailyTarget} />
            }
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
