import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../components';

/** The confirmation of a `useExitGuard` result. It waits until the recording has been stored. */
export function RecordingExitDialog({ exitGuard }) {
  const { t } = useTranslation('audio');
  return (
    <ConfirmDialog
      isVisible={exitGuard.isConfirming}
      isLoading={exitGuard.isRecording}
      icon="mic-outline"
      title={t('exit.title')}
      message={t('exit.message')}
      confirmLabel={t('exit.save')}
      cancelLabel={t('exit.stay')}
      onConfirm={exitGuard.confirmExit}
      onCancel={exitGuard.closeConfirmation}
    />
  );
}
