import { useTranslation } from 'react-i18next';

import {
  ConfirmDialog,
  EmptyState,
  NavigationBar,
  Screen,
  Text,
  useToast,
} from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import { settingsApi } from '../api';
import { KeptAudioCard } from '../components/KeptAudioCard';
import { SettingsList } from '../components/SettingsList';
import { useRemoval } from '../hooks/useRemoval';

const { listKeptAudioPages, deleteKeptAudio } = settingsApi.endpoints;

export function KeptAudioScreen() {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  const { downloads } = useServices();
  const removal = useRemoval(deleteKeptAudio, () => {
    // Playback and an export leave copies of the recording in the cache.
    downloads.deleteAll();
    showToast(t('keptAudio.done'));
  });

  return (
    <Screen header={<NavigationBar title={t('keptAudio.title')} onBack={navigateBack} />}>
      <SettingsList
        endpoint={listKeptAudioPages}
        renderItem={(recording) => (
          <KeptAudioCard
            key={recording.id}
            recording={recording}
            onDelete={() => removal.openDialog(recording)}
          />
        )}
        intro={<Text variant="small">{t('keptAudio.intro')}</Text>}
        emptyState={
          <EmptyState
            pose="listening"
            icon="mic-outline"
            title={t('keptAudio.emptyTitle')}
            message={t('keptAudio.emptyMessage')}
          />
        }
      />
      <ConfirmDialog
        {...removal.dialogProps}
        isDestructive
        icon="trash-outline"
        title={t('keptAudio.confirmTitle')}
        message={t('keptAudio.confirmMessage')}
        confirmLabel={t('keptAudio.delete')}
        error={removal.error}
      />
    </Screen>
  );
}
