import { useTranslation } from 'react-i18next';

import { Button, EmptyState, NavigationBar, Screen } from '../../../shared/components';

const REASON_ICONS = {
  partnerLeft: 'exit-outline',
  partnerDropped: 'cloud-offline-outline',
  left: 'exit-outline',
  dropped: 'cloud-offline-outline',
  connectionFailed: 'cloud-offline-outline',
  suspended: 'hand-left-outline',
};

/** A call that ended early, which takes no evidence. */
export function AbortedView({ session: { endReason, partner }, isLoop, onReport, onExit }) {
  const { t } = useTranslation('missions');
  const footer = (
    <>
      <Button label={t(isLoop ? 'backToLoop' : 'backToLobby')} onPress={onExit} />
      {partner && (
        <Button variant="text" icon="shield-outline" label={t('safety.open')} onPress={onReport} />
      )}
    </>
  );
  return (
    <Screen header={<NavigationBar onClose={onExit} />} footer={footer}>
      <EmptyState
        icon={REASON_ICONS[endReason]}
        title={t(`aborted.${endReason}.title`)}
        message={t(`aborted.${endReason}.message`)}
      />
    </Screen>
  );
}
