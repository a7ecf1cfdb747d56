import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '../../../shared/components';

/** Offers a mission as the attempt's Live step. The mission's screens lead back to the attempt. */
export function MissionOffer({ attempt, isDisabled }) {
  const { t } = useTranslation('practice');
  if (attempt.kind !== 'loop' || !attempt.situation.missionCapable) return null;

  return (
    <Card isPadded={false}>
      <ListRow
        icon="people-outline"
        tone="neutral"
        title={t('live.mission.title')}
        subtitle={t('live.mission.message')}
        isDisabled={isDisabled}
        onPress={() =>
          router.replace({ pathname: '/mission/call', params: { attemptId: attempt.id } })
        }
      />
    </Card>
  );
}
