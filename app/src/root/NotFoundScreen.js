import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../shared/components';

export function NotFoundScreen() {
  const { t } = useTranslation('errors');
  return (
    <Screen>
      <EmptyState
        pose="thinking"
        icon="compass-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
