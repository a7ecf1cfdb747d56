import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDuration } from '../../../shared/audio';
import { IconCircle, ProgressRing, Text, useIsShortScreen } from '../../../shared/components';
import { useTimeRemaining } from '../../../shared/realtime';
import { createStyles } from '../../../shared/theme';

const LAST_MINUTE_MS = 60_000;

function Participant({ name, detail, isSpeaking, isMuted = false }) {
  const { t } = useTranslation('missions');
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const activity = isMuted ? t('call.muted') : isSpeaking && t('call.speaking');
  const isHighlighted = isSpeaking && !isMuted;
  return (
    <View
      accessible
      role="group"
      aria-label={[name, detail, activity].filter(Boolean).join(', ')}
      style={styles.participant}
    >
      <View style={[styles.halo, isHighlighted && styles.speakingHalo]}>
        <IconCircle
          name={isMuted ? 'mic-off' : 'person'}
          tone="call"
          size={isShortScreen ? 40 : 64}
          style={[styles.avatar, isHighlighted && styles.speakingAvatar]}
        />
      </View>
      <Text variant="small" weight="semibold" color="onFeature" align="center">
        {name}
      </Text>
      {!isShortScreen && (
        <Text variant="caption" color="onFeature" align="center">
          {detail}
        </Text>
      )}
    </View>
  );
}

function Countdown({ endsAt, durationMs }) {
  const { t } = useTranslation('missions');
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const remainingMs = useTimeRemaining(endsAt, durationMs);
  const time = formatDuration(remainingMs);
  return (
    <ProgressRing
      value={remainingMs}
      max={durationMs}
      size={isShortScreen ? 72 : 116}
      strokeWidth={isShortScreen ? 5 : 7}
      color={remainingMs <= LAST_MINUTE_MS ? 'accent' : 'primary'}
      trackColor="callTint"
    >
      <Text
        role="timer"
        aria-label={t('call.timeLeft', { time })}
        variant={isShortScreen ? 'heading' : 'title'}
        color="onFeature"
        maxFontSizeMultiplier={1.2}
        style={styles.time}
      >
        {time}
      </Text>
    </ProgressRing>
  );
}

/** The two learners, with a ring on whoever speaks, and the countdown between them. */
export function CallParticipants({ state: { session, endsAt, speaking, isMuted }, isConnected }) {
  const { t } = useTranslation('missions');
  const styles = useStyles();
  const { alias, mission, partner } = session;
  return (
    <View style={styles.row}>
      <Participant
        name={t('call.you')}
        detail={alias}
        isSpeaking={speaking.isLearner}
        isMuted={isMuted}
      />
      <Countdown endsAt={endsAt} durationMs={mission.durationSec * 1000} />
      <Participant
        name={t('call.partner')}
        detail={partner && `${partner.alias} · ${partner.level}`}
        // The last received level stays in the statistics after packets stop.
        isSpeaking={isConnected && speaking.isPartner}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  participant: { flex: 1, alignItems: 'center' },
  halo: { padding: 6, borderRadius: radii.round },
  speakingHalo: { backgroundColor: `${colors.primary}40` },
  avatar: { borderWidth: 3, borderColor: 'transparent' },
  speakingAvatar: { borderColor: colors.primary },
  time: { fontVariant: ['tabular-nums'] },
}));
