import { useTranslation } from 'react-i18next';

import { NavigationBar } from '../../../shared/components';
import { OutcomeView } from './OutcomeView';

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
  const reportAction = { icon: 'shield-outline', label: t('safety.open'), onPress: onReport };
  return (
    <OutcomeView
      header={<NavigationBar onClose={onExit} />}
      icon={REASON_ICONS[endReason]}
      title={t(`aborted.${endReason}.title`)}
      message={t(`aborted.${endReason}.message`)}
      action={{ label: t(isLoop ? 'backToLoop' : 'backToLobby'), onPress: onExit }}
      secondaryAction={partner && reportAction}
    />
  );
}
