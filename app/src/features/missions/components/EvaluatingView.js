import { useTranslation } from 'react-i18next';

import { navigateBack } from '../../../shared/navigation';
import { OutcomeView } from './OutcomeView';

/** Evidence under evaluation. `isDelayed` means that the server has it and retries by itself. */
export function EvaluatingView({ header, isDelayed = false }) {
  const { t } = useTranslation('missions');
  const status = isDelayed ? 'delayed' : 'sending';
  return (
    <OutcomeView
      header={header}
      pose="thinking"
      icon={isDelayed ? 'hourglass-outline' : undefined}
      title={t(`evidence.${status}.title`)}
      message={t(`evidence.${status}.message`)}
      action={isDelayed && { label: t('evidence.checkLater'), onPress: navigateBack }}
    />
  );
}
