import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api';
import { IconButton, Notice, RequestErrorState } from '../components';

/** The failure of a query: a notice above `data`, or the whole state when there is no `data`. */
export function RefreshError({ query: { data, error, isFetching, refetch } }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  if (!data) return <RequestErrorState error={error} isRetrying={isFetching} onRetry={refetch} />;
  return (
    <Notice
      tone="warning"
      message={getErrorMessage(error)}
      trailing={
        <IconButton
          icon="refresh"
          color="warning"
          label={t('retry')}
          isDisabled={isFetching}
          onPress={refetch}
        />
      }
    />
  );
}
