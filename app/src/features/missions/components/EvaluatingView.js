import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';

/** Evidence under evaluation. `isDelayed` means that the server has it and retries by itself. */
export function EvaluatingView({ header, isDelayed = false }) {
  const { t } = useTranslation('missions');
  const status = isDelayed ? 'delayed' : 'sending';
  return (
    <Screen
      header={header}
      footer={isDelayed && <Button label={t('evidence.checkLater')} onPress={navigateBack} />}
    >
      <EmptyState
        pose="thinking"
        icon={isDelayed ? 'hourglass-outline' : undefined}
        title={t(`evidence.${status}.title`)}
        message={t(`evidence.${status}.message`)}
      />
    </Screen>
  );
}
