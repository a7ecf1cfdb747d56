import { useTranslation } from 'react-i18next';

import { NavigationBar, Screen } from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { openPractice } from '../../home';
import { SituationBrowser } from '../components/SituationBrowser';

export function SituationsScreen() {
  const { t } = useTranslation('situations');
  return (
    <Screen header={<NavigationBar title={t('title')} onBack={navigateBack} />}>
      <SituationBrowser
        hasProgress
        onSelect={(situation) => openPractice({ situation, attemptId: situation.attemptId })}
      />
    </Screen>
  );
}
