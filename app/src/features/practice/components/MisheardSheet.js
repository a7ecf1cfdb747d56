import { useTranslation } from 'react-i18next';

import { BottomSheet, ListCard, ListRow, Text } from '../../../shared/components';

/** Offers the two ways to replace a wrong transcript. `onSelect` receives `voice` or `text`. */
export function MisheardSheet({ isVisible, onSelect, onClose }) {
  const { t } = useTranslation('practice');
  return (
    <BottomSheet isVisible={isVisible} title={t('misheard.title')} onClose={onClose}>
      <Text>{t('misheard.message')}</Text>
      <ListCard>
        <ListRow
          icon="mic-outline"
          title={t('audio:recordAgain')}
          onPress={() => onSelect('voice')}
        />
        <ListRow
          icon="create-outline"
          title={t('misheard.edit')}
          subtitle={t('misheard.editNote')}
          onPress={() => onSelect('text')}
        />
      </ListCard>
    </BottomSheet>
  );
}
