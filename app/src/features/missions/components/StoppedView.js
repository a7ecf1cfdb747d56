import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../../shared/api';
import { NavigationBar } from '../../../shared/components';
import { useServices } from '../../../shared/services';
import { OutcomeView } from './OutcomeView';

const ILLUSTRATIONS = {
  timeout: { icon: 'hourglass-outline' },
  backgrounded: { icon: 'pause' },
  offline: { icon: 'cloud-offline-outline' },
  replaced: { icon: 'phone-portrait-outline' },
  microphoneDenied: { icon: 'mic-off-outline', pose: 'listening' },
  microphoneFailed: { icon: 'mic-off-outline', pose: 'listening' },
  refused: { icon: 'alert', pose: 'thinking' },
};
// Refusals that a retry would only repeat.
const NON_RETRYABLE_CODES = [
  'mission_quota_exceeded',
  'account_suspended',
  'missions_english_only',
];

/** A search that ended without a call. `isLoop` is true when it stood for a loop's Live step. */
export function StoppedView({ state: { stopReason, errorCode }, isLoop, onRetry, onExit }) {
  const { t } = useTranslation('missions');
  const { openSystemSettings } = useServices();
  const getErrorMessage = useErrorMessage();

  const retryAction = { label: t('common:retry'), onPress: onRetry };
  const exitAction = { label: t(isLoop ? 'backToLoop' : 'backToLobby'), onPress: onExit };
  const settingsAction = {
    label: t('audio:denied.openSettings'),
    onPress: () => openSystemSettings(),
  };
  const chatAction = { label: t('chat:tile'), onPress: () => router.replace('/chat') };
  const actionsByReason = {
    timeout: [retryAction, chatAction],
    microphoneDenied: [settingsAction, retryAction],
    replaced: [exitAction],
    refused: NON_RETRYABLE_CODES.includes(errorCode) ? [exitAction] : [exitAction, retryAction],
  };
  const [action, secondaryAction] = actionsByReason[stopReason] ?? [retryAction, exitAction];

  return (
    <OutcomeView
      header={<NavigationBar onClose={onExit} />}
      {...ILLUSTRATIONS[stopReason]}
      title={t(`stopped.${stopReason}.title`)}
      message={
        errorCode
          ? getErrorMessage({ kind: 'refused', code: errorCode })
          : t(`stopped.${stopReason}.message`)
      }
      action={action}
      secondaryAction={secondaryAction}
    />
  );
}
