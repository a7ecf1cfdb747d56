import { useTranslation } from 'react-i18next';

import { ErrorState, Screen } from '../shared/components';

/** The error boundary of every route. */
export function CrashScreen({ retry }) {
  const { t } = useTranslation('errors');
  return (
    <Screen>
      <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={retry} />
    </Screen>
  );
}
