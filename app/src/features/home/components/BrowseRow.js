import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '../../../shared/components';

export function BrowseRow() {
  const { t } = useTranslation('situations');
  return (
    <Card isPadded={false}>
      <ListRow
        icon="compass-outline"
        title={t('entry')}
        subtitle={t('entryHint')}
        onPress={() => router.navigate('/situations')}
      />
    </Card>
  );
}
