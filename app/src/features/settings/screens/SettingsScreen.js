import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, ListRow, Screen } from '../../../shared/components';
import { useCurrentUser } from '../../../shared/session';
import { PurchasesGroup } from '../../billing';
import { ReminderRow } from '../../reminder';
import { DeleteAccountRow } from '../components/DeleteAccountRow';
import { ExportRow } from '../components/ExportRow';
import { InterfaceLanguageRow } from '../components/InterfaceLanguageRow';
import { LearningGroup } from '../components/LearningGroup';
import { SettingsGroup } from '../components/SettingsGroup';
import { SignOutRow } from '../components/SignOutRow';

function AccountGroups({ user }) {
  const { t } = useTranslation('settings');
  return (
    <>
      <PurchasesGroup />
      <SettingsGroup title={t('groups.account')}>
        <ListRow icon="mail-outline" title={t('email')} subtitle={user.email} />
        <ListRow
          icon="key-outline"
          title={t('auth:changePassword.title')}
          onPress={() => router.navigate('/change-password')}
        />
        <SignOutRow />
      </SettingsGroup>
      <SettingsGroup title={t('groups.data')}>
        <ExportRow />
        <DeleteAccountRow />
      </SettingsGroup>
    </>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const user = useCurrentUser();
  // The last groups are off screen, so the tab opens without waiting for them.
  const isFirstFramePainted = useDeferredValue(true, false);
  // The screen renders once more between sign-out and the route guard's redirect.
  if (!user) return null;

  return (
    <Screen hasTabBar>
      <Header overline={t('tab')} title={t('title')} />
      <LearningGroup user={user} />
      <SettingsGroup title={t('groups.app')}>
        <InterfaceLanguageRow />
        <ReminderRow />
        <ListRow
          icon="information-circle-outline"
          title={t('about.title')}
          onPress={() => router.navigate('/about')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('groups.safety')}>
        <ListRow
          icon="ban-outline"
          title={t('blocks.title')}
          onPress={() => router.navigate('/blocked-users')}
        />
        <ListRow
          icon="mic-outline"
          title={t('keptAudio.title')}
          onPress={() => router.navigate('/kept-audio')}
        />
      </SettingsGroup>
      {isFirstFramePainted && <AccountGroups user={user} />}
    </Screen>
  );
}
