import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { formatDuration } from '../../../shared/audio';
import {
  Button,
  Kkachi,
  Pill,
  Screen,
  Text,
  useAnnouncement,
  useIsShortScreen,
  useOscillation,
} from '../../../shared/components';
import { useTimeRemaining } from '../../../shared/realtime';
import { createStyles } from '../../../shared/theme';

const PULSE_PERIOD_MS = 2200;
const RINGS = [
  { scale: 1, opacity: 0.14 },
  { scale: 0.82, opacity: 0.24 },
];

function PulsingRing({ diameter, scale, opacity }) {
  const styles = useStyles();
  const phase = useOscillation(PULSE_PERIOD_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: opacity * (1 + phase.get()),
    transform: [{ scale: scale * (1 - phase.get() * 0.12) }],
  }));
  return <Animated.View style={[styles.ring, { width: diameter, height: diameter }, pulseStyle]} />;
}

function ElapsedTime({ queue: { startedAt, expiresAt } }) {
  const styles = useStyles();
  const timeoutMs = Date.parse(expiresAt) - Date.parse(startedAt);
  const elapsedMs = timeoutMs - useTimeRemaining(expiresAt, timeoutMs);
  return (
    <Text role="timer" variant="display" align="center" style={styles.time}>
      {formatDuration(elapsedMs)}
      <Text variant="body"> / {formatDuration(timeoutMs)}</Text>
    </Text>
  );
}

function getStatus({ phase, sessionId, isSocketOpen }) {
  if (phase === 'checking') return 'checking';
  if (sessionId) return 'rejoining';
  return phase === 'queued' && !isSocketOpen ? 'reconnecting' : 'searching';
}

export function MatchingView({ state, onCancel }) {
  const { t } = useTranslation('missions');
  const styles = useStyles();
  const diameter = useIsShortScreen() ? 180 : 280;
  const coreSize = { width: diameter * 0.62, height: diameter * 0.62 };
  const status = getStatus(state);
  useAnnouncement(t(`matching.${status}.title`));
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen
      hasGradient
      contentStyle={styles.content}
      footer={<Button variant="secondary" label={t('common:cancel')} onPress={onCancel} />}
    >
      <View style={[styles.centered, { width: diameter, height: diameter }]}>
        {RINGS.map((ring) => (
          <PulsingRing key={ring.scale} diameter={diameter} {...ring} />
        ))}
        <View style={[styles.centered, styles.core, coreSize]}>
          <Kkachi pose="listening" size={diameter * 0.46} />
        </View>
      </View>
      <View style={styles.labels}>
        <Text variant="title" role="heading" align="center">
          {t(`matching.${status}.title`)}
        </Text>
        <Text align="center">{t(`matching.${status}.message`)}</Text>
      </View>
      <View style={styles.details}>
        {state.queue && <ElapsedTime queue={state.queue} />}
        {state.queue && (
          <Pill
            tone="primary"
            icon="mic"
            label={t('matching.microphoneReady')}
            style={styles.pill}
          />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  content: { alignItems: 'center', justifyContent: 'center' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', backgroundColor: colors.primary, borderRadius: radii.round },
  core: { backgroundColor: colors.surface, borderRadius: radii.round },
  labels: { gap: spacing.sm, maxWidth: 320 },
  details: { gap: spacing.sm, minHeight: 76 },
  time: { fontVariant: ['tabular-nums'] },
  pill: { alignSelf: 'center' },
}));
