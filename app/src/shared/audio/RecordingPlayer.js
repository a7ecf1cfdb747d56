import { useTranslation } from 'react-i18next';

import { Button, Card, IconButton, Text } from '../components';
import { createStyles } from '../theme';
import { Waveform } from './Waveform';
import { formatDuration } from './formatDuration';
import { useRecordingPlayback } from './useRecordingPlayback';

/** A card that replays the learner's `recording` over its waveform. `onRecordAgain` adds its button. */
export function RecordingPlayer({ recording, onRecordAgain, style }) {
  const { t } = useTranslation('audio');
  const styles = useStyles();
  const { isPlaying, progress, togglePlayback } = useRecordingPlayback(recording);
  return (
    <Card isPadded={false} style={[styles.player, style]}>
      <IconButton
        tone="primary"
        icon={isPlaying ? 'stop' : 'play'}
        label={t(isPlaying ? 'stopPlayback' : 'playRecording')}
        onPress={togglePlayback}
      />
      <Waveform
        levels={recording.levels}
        height={36}
        progress={isPlaying ? progress : 1}
        style={styles.waveform}
      />
      <Text variant="small" weight="semibold" color="heading">
        {formatDuration(recording.durationMs)}
      </Text>
      {onRecordAgain && (
        <IconButton
          icon="refresh"
          color="primaryText"
          label={t('recordAgain')}
          onPress={onRecordAgain}
          style={styles.recordAgain}
        />
      )}
    </Card>
  );
}

/** A text button that replays the learner's `recording`. */
export function ListenButton({ recording, style }) {
  const { t } = useTranslation('audio');
  const { isPlaying, togglePlayback } = useRecordingPlayback(recording);
  return (
    <Button
      isCompact
      variant="text"
      icon={isPlaying ? 'stop' : 'play'}
      label={t(isPlaying ? 'stopPlayback' : 'listenToRecording')}
      onPress={togglePlayback}
      style={style}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  waveform: { flex: 1 },
  recordAgain: { marginLeft: -spacing.sm, marginRight: -spacing.md },
}));
