import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { AuthScreen } from '../components/AuthScreen';

export function AdultsOnlyScreen() {
  const { t } = useTranslation('auth');
  return (
    <AuthScreen hasGradient={false}>
      <EmptyState
        icon="shield-checkmark-outline"
        title={t('adultsOnly.title')}
        message={t('adultsOnly.message')}
        action={{ label: t('adultsOnly.action'), onPress: navigateBack }}
      />
    </AuthScreen>
  );
}
