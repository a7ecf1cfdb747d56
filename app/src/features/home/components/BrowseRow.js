import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../shared/components';

export function BrowseRow() {
  const { t } = useTranslation('situations');
  return (
    <ListCard>
      <ListRow
        icon="compass-outline"
        title={t('entry')}
        subtitle={t('entryHint')}
        onPress={() => router.navigate('/situations')}
      />
    </ListCard>
  );
}
