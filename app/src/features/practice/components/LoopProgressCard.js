import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../shared/components';
import { CanDoMarker } from './CanDoMarker';
import { CountRing } from './CountRing';

const RING_SIZE = 52;

/** Progress towards the skill's can-do and, when `day` is given, towards the daily target. */
export function LoopProgressCard({ canDo, day }) {
  const { t } = useTranslation('practice');
  const { statement, transferSuccesses, transferTries, requiredSuccesses, achievedAt } = canDo;
  return (
    <ListCard>
      <ListRow
        leading={<CanDoMarker canDo={canDo} size={RING_SIZE} />}
        title={statement}
        subtitle={
          achievedAt
            ? t('canDo.achieved', { successCount: transferSuccesses, count: transferTries })
            : t('canDo.remaining', { count: requiredSuccesses - transferSuccesses })
        }
      />
      {day && (
        <ListRow
          leading={<CountRing size={RING_SIZE} value={day.loopsCompleted} max={day.dailyTarget} />}
          title={t('day.title')}
          subtitle={
            day.isTargetMet
              ? t('day.met')
              : t('day.remaining', { count: day.dailyTarget - day.loopsCompleted })
          }
        />
      )}
    </ListCard>
  );
}
