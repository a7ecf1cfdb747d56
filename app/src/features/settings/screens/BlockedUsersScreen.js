import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ConfirmDialog,
  EmptyState,
  ListRow,
  NavigationBar,
  Screen,
  Text,
  useToast,
} from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { settingsApi } from '../api';
import { SettingsList } from '../components/SettingsList';
import { useRemoval } from '../hooks/useRemoval';

const { listBlockPages, unblockPartner } = settingsApi.endpoints;

export function BlockedUsersScreen() {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  const removal = useRemoval(unblockPartner, () => showToast(t('blocks.done')));

  const renderBlock = (block) => (
    <Card key={block.id} isPadded={false}>
      <ListRow
        title={block.alias}
        subtitle={`${block.missionTitle}\n${t('date', { date: new Date(block.createdAt) })}`}
        trailing={
          <Button
            isCompact
            variant="tonal"
            label={t('blocks.unblock')}
            aria-label={t('blocks.unblockUser', { alias: block.alias })}
            onPress={() => removal.openDialog(block)}
          />
        }
      />
    </Card>
  );

  return (
    <Screen header={<NavigationBar title={t('blocks.title')} onBack={navigateBack} />}>
      <SettingsList
        endpoint={listBlockPages}
        renderItem={renderBlock}
        intro={<Text variant="small">{t('blocks.intro')}</Text>}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('blocks.emptyTitle')}
            message={t('blocks.emptyMessage')}
          />
        }
      />
      <ConfirmDialog
        {...removal.dialogProps}
        icon="person-outline"
        title={t('blocks.confirmTitle', { alias: removal.item?.alias })}
        message={t('blocks.confirmMessage')}
        confirmLabel={t('blocks.unblock')}
        error={removal.error}
      />
    </Screen>
  );
}
