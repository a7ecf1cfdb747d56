import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../../shared/components';

/** The end of a loop whose Live step was a mission. The mission's session has the result. */
export function MissionResultStep({ header, loop: { attempt }, onLeave }) {
  const { t } = useTranslation('practice');
  const footer = (
    <>
      <Button label={t('liveResult.done')} onPress={onLeave} />
      <Button
        variant="text"
        label={t('missionResult.open')}
        onPress={() => router.navigate(`/mission/${attempt.missionSessionId}`)}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <EmptyState
        pose={attempt.liveSuccess ? 'celebrating' : 'idle'}
        icon="people-outline"
        title={t('missionResult.title')}
        message={t(attempt.liveSuccess ? 'missionResult.passed' : 'missionResult.failed')}
      />
    </Screen>
  );
}
