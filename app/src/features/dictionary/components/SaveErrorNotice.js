import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../../shared/api';
import { Notice } from '../../../shared/components';
import { useTheme } from '../../../shared/theme';

/** Describes the `error` of `useSavedEntry`: a failed removal if `isSaved`, else a failed save. */
export function SaveErrorNotice({ error, isSaved }) {
  const { t } = useTranslation('dictionary');
  const getErrorMessage = useErrorMessage();
  const { spacing } = useTheme();
  return (
    <Notice
      tone="error"
      title={t(isSaved ? 'removeFailed' : 'saveFailed')}
      message={getErrorMessage(error)}
      style={{ marginBottom: spacing.sm }}
    />
  );
}
