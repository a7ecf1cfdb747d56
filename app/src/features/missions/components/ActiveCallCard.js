import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, FeatureCard, Text } from '../../../shared/components';
import { useRealtime } from '../../../shared/realtime';
import { openCall } from '../navigation';

/** A call that is still open, after a restart of the app or on another device. */
export function ActiveCallCard({ sessionId, onEnded }) {
  const { t } = useTranslation('missions');
  const realtime = useRealtime();
  const [leaveStep, setLeaveStep] = useState(null);

  useEffect(() => {
    if (leaveStep !== 'leaving') return undefined;
    function finishLeaving() {
      setLeaveStep(null);
      onEnded();
    }
    return realtime.subscribe({
      onOpen: () => realtime.send({ type: 'leave', sessionId }),
      onEvent: finishLeaving,
      onClose: finishLeaving,
    });
  }, [leaveStep, onEnded, realtime, sessionId]);

  return (
    <FeatureCard>
      <Text variant="heading" role="heading" color="onFeature">
        {t('lobby.activeCall.title')}
      </Text>
      <Text variant="small" color="onFeature">
        {t('lobby.activeCall.message')}
      </Text>
      <Button
        icon="call"
        label={t('lobby.activeCall.rejoin')}
        onPress={() => openCall({ sessionId })}
      />
      <Button
        variant="danger"
        label={t('leave.confirm')}
        onPress={() => setLeaveStep('confirming')}
      />
      <ConfirmDialog
        isDestructive
        isVisible={leaveStep !== null}
        isLoading={leaveStep === 'leaving'}
        icon="exit-outline"
        title={t('leave.title')}
        message={t('leave.liveMessage')}
        confirmLabel={t('leave.confirm')}
        onConfirm={() => setLeaveStep('leaving')}
        onCancel={() => setLeaveStep(null)}
      />
    </FeatureCard>
  );
}
