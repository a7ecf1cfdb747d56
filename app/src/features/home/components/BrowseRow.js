import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../shared/components';

export function BrowseRow({ onPress }) {
  const { t } = useTranslation('situations');
  return (
    <ListCard>
      <ListRow
        icon="compass-outline"
        title={t('entry')}
        subtitle={t('entryHint')}
        onPress={onPress}
      />
    </ListCard>
  );
}
