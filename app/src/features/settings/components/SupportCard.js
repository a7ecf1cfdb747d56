import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useGetOperatorQuery } from '../../../shared/api';
import {
  ListCard,
  ListRow,
  RequestErrorNotice,
  SkeletonGroup,
  SkeletonRows,
  Text,
  useToast,
} from '../../../shared/components';

export function SupportCard() {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  const { data: operator, error, isFetching, refetch } = useGetOperatorQuery();

  if (!operator && error) {
    const action = { label: t('common:retry'), isLoading: isFetching, onPress: refetch };
    return <RequestErrorNotice error={error} action={action} />;
  }
  if (!operator) {
    return (
      <SkeletonGroup>
        <SkeletonRows />
      </SkeletonGroup>
    );
  }

  function openMailApp() {
    return Linking.openURL(`mailto:${operator.supportEmail}`).catch(() =>
      showToast(t('about.noMailApp', operator), { isError: true }),
    );
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="mail-outline"
          title={t('about.support')}
          subtitle={operator.supportEmail}
          onPress={openMailApp}
        />
      </ListCard>
      <Text variant="caption" align="center">
        {t('about.operator', operator)}
      </Text>
    </>
  );
}
