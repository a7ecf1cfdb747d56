import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { downloadFile } from '../../../shared/api';
import { useRecordingPlayback } from '../../../shared/audio';
import { Card, IconButton, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

export function KeptAudioCard({ recording, onDelete }) {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const dispatch = useDispatch();
  const { id, audioPath, missionTitle, submittedAt, text } = recording;

  async function loadUri() {
    const { uri, error } = await dispatch(downloadFile(audioPath, `${id}.m4a`));
    if (error) throw new Error(`Download of ${audioPath} failed: ${error.kind}`);
    return uri;
  }

  const { isPlaying, togglePlayback } = useRecordingPlayback(recording, loadUri);

  return (
    <Card>
      <View style={styles.row}>
        <IconButton
          tone="primary"
          icon={isPlaying ? 'stop' : 'play'}
          label={t(isPlaying ? 'audio:stopPlayback' : 'keptAudio.play', { missionTitle })}
          onPress={togglePlayback}
        />
        <View style={styles.labels}>
          <Text variant="label">{missionTitle}</Text>
          <Text variant="caption">{t('date', { date: new Date(submittedAt) })}</Text>
        </View>
        <IconButton
          icon="trash-outline"
          color="error"
          label={t('keptAudio.deleteRecording', { missionTitle })}
          onPress={onDelete}
          style={styles.deleteButton}
        />
      </View>
      {text && (
        <Text variant="small" canHoldHangul>
          {text}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  deleteButton: { marginRight: -spacing.sm },
}));
