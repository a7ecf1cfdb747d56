import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Header, ListRow, Screen } from '../../../shared/components';
import { useCurrentUser } from '../../../shared/session';
import { ReminderRow } from '../../reminder';
import { InterfaceLanguageRow } from '../components/InterfaceLanguageRow';
import { SettingsGroup } from '../components/SettingsGroup';
import { SignOutRow } from '../components/SignOutRow';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const user = useCurrentUser();

  return (
    <Screen hasTabBar>
      <Header overline={t('tab')} title={t('title')} />
      <SettingsGroup title={t('groups.app')}>
        <InterfaceLanguageRow />
        <ReminderRow />
      </SettingsGroup>
      <SettingsGroup title={t('groups.about')}>
        <ListRow
          icon="document-text-outline"
          tone="neutral"
          title={t('legal:terms')}
          onPress={() => router.navigate('/legal/terms')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          tone="neutral"
          title={t('legal:privacy')}
          onPress={() => router.navigate('/legal/privacy')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('groups.account')}>
        <ListRow icon="mail-outline" title={t('email')} subtitle={user?.email} />
        <SignOutRow />
      </SettingsGroup>
    </Screen>
  );
}
