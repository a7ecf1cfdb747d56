import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ProgressRing, Text, Touchable, useIsShortScreen } from '../components';
import { createStyles } from '../theme';
import { Waveform } from './Waveform';
import { formatDuration } from './formatDuration';
import { useRecorderMeter } from './useRecorder';

const WARNING_MS = 10_000;
const RING_GAP = 10;

function LiveMeter({ recorder, height }) {
  const styles = useStyles();
  // Auto-lock would send the app to the background and end the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { durationMs, levels } = useRecorderMeter(recorder);
  const isNearLimit = recorder.timeLimitMs - durationMs <= WARNING_MS;
  return (
    <>
      <Waveform levels={levels} height={height} style={styles.waveform} />
      <Text role="timer" variant="small" color="caption" style={styles.timer}>
        <Text variant="subheading" weight="bold" color={isNearLimit ? 'error' : 'primaryText'}>
          {formatDuration(durationMs)}
        </Text>
        {` / ${formatDuration(recorder.timeLimitMs)}`}
      </Text>
    </>
  );
}

function ElapsedRing({ recorder, isRecording, size, children }) {
  const { durationMs } = useRecorderMeter(recorder);
  return (
    <ProgressRing
      value={isRecording ? durationMs : 0}
      max={recorder.timeLimitMs}
      size={size}
      strokeWidth={5}
    >
      {children}
    </ProgressRing>
  );
}

/** The record button with its waveform, timer and hint. Takes the result of `useRecorder`. */
export function RecorderView({ recorder, status, idleHint }) {
  const { t } = useTranslation('audio');
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const isRecording = status === 'recording' || status === 'stopping';
  const diameter = isShortScreen ? 60 : 84;

  return (
    <View style={[styles.recorder, isShortScreen && styles.shortRecorder]}>
      {isRecording && <LiveMeter recorder={recorder} height={isShortScreen ? 28 : 56} />}
      <ElapsedRing recorder={recorder} isRecording={isRecording} size={diameter + 2 * RING_GAP}>
        <Touchable
          aria-label={t(isRecording ? 'finishRecording' : 'startRecording')}
          aria-busy={status === 'starting' || status === 'stopping'}
          onPress={recorder.toggle}
          style={[styles.button, { width: diameter, height: diameter }]}
        >
          <Icon name={isRecording ? 'stop' : 'mic'} size={diameter * 0.42} color="onPrimary" />
        </Touchable>
      </ElapsedRing>
      <Text variant={isShortScreen ? 'caption' : 'small'} align="center">
        {isRecording ? t('recordingHint') : (idleHint ?? t('idleHint'))}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  recorder: { alignItems: 'center', gap: spacing.sm },
  shortRecorder: { gap: spacing.xs },
  waveform: { width: 248 },
  timer: { fontVariant: ['tabular-nums'], lineHeight: 26 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    borderRadius: radii.round,
  },
}));
