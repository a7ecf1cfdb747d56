import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  ListCard,
  ListRow,
  NavigationBar,
  Screen,
  Section,
  Text,
} from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import generatedNotices from '../licences.json';

// Licence files are wrapped and ruled at 80 columns, which is wider than a phone.
const unwrapLines = (text) =>
  text
    .replace(/^-{4,}$/gm, '')
    .replace(/([^\n]) *\n *(?=[^\n])/g, '$1 ')
    .replace(/\n{3,}/g, '\n\n');

export function LicencesScreen() {
  const { t } = useTranslation('legal');
  const [selectedNotice, setSelectedNotice] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const krdict = { name: t('krdict.name'), licence: 'CC BY-SA 2.0 KR', text: t('krdict.text') };
  const noticesByGroup = { dictionary: [krdict], ...generatedNotices };

  function openNotice(notice) {
    setSelectedNotice(notice);
    setIsSheetVisible(true);
  }

  return (
    <Screen header={<NavigationBar title={t('licences')} onBack={navigateBack} />}>
      {Object.entries(noticesByGroup).map(([group, notices]) => (
        <Section key={group} title={t(`licenceGroups.${group}`)}>
          <ListCard>
            {notices.map((notice) => (
              <ListRow
                key={notice.name}
                title={notice.name}
                subtitle={notice.licence}
                onPress={() => openNotice(notice)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      <BottomSheet
        isVisible={isSheetVisible}
        title={selectedNotice?.name}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text variant="small" selectable>
          {unwrapLines(selectedNotice?.text ?? '')}
        </Text>
      </BottomSheet>
    </Screen>
  );
}
