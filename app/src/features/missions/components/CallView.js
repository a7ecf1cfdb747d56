import { useKeepAwake } from 'expo-keep-awake';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  EdgeFade,
  Notice,
  Pill,
  useAnnouncement,
  useHasLargeText,
  useIsShortScreen,
} from '../../../shared/components';
import { useTimeRemaining } from '../../../shared/realtime';
import { createStyles, useTheme } from '../../../shared/theme';
import { RECONNECT_WINDOW_MS, getConnection } from '../call/callMachine';
import { CallControls } from './CallControls';
import { CallParticipants } from './CallParticipants';
import { GoalCard, RoleCard } from './MissionBrief';

// The background reaches `callEnd` above the brief's bottom edge, so that `EdgeFade` blends in.
const GRADIENT_LOCATIONS = [0, 0.7];

function ReconnectNotice({ connection: { status, deadline } }) {
  const { t } = useTranslation('missions');
  const seconds = useTimeRemaining(deadline, RECONNECT_WINDOW_MS) / 1000;
  return (
    <Notice
      tone="warning"
      icon="sync"
      title={t(`call.${status}Title`)}
      message={t('call.reconnectMessage', { seconds })}
    />
  );
}

function FinishVote({ isReady, isPartnerReady, onChange }) {
  const { t } = useTranslation('missions');
  const isShortScreen = useIsShortScreen();
  const finishLabel = t(isPartnerReady ? 'call.finishNow' : 'call.finish');
  return (
    <Button
      isCompact={isShortScreen}
      variant={isReady ? 'secondary' : 'primary'}
      icon={isReady ? 'hourglass-outline' : 'checkmark-done'}
      label={isReady ? t('call.waitingToFinish') : finishLabel}
      detail={isReady ? t('call.keepTalking') : undefined}
      onPress={() => onChange(!isReady)}
    />
  );
}

export function CallView({ call, state, onReport, onLeave }) {
  const { t } = useTranslation('missions');
  const { colors, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const connection = getConnection(state);
  const isConnected = connection.status === 'connected';
  const isPartnerReady = isConnected && state.partner.isReadyToFinish;
  useAnnouncement(t(`call.status.${connection.status}`));
  const hasLargeText = useHasLargeText();
  const gap = useIsShortScreen() ? spacing.sm : spacing.md;
  const padding = {
    paddingTop: insets.top + spacing.md,
    paddingBottom: Math.max(insets.bottom, spacing.md),
  };
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const finishVote = state.phase === 'live' && (
    <FinishVote
      isReady={state.isReadyToFinish}
      isPartnerReady={isPartnerReady}
      onChange={call.setReadyToFinish}
    />
  );

  return (
    <LinearGradient
      colors={[colors.callStart, colors.callEnd]}
      locations={GRADIENT_LOCATIONS}
      style={styles.screen}
    >
      <StatusBar style="light" />
      <View style={[styles.column, padding, { gap }]}>
        <View style={styles.statusRow}>
          <Pill
            tone="call"
            icon={isConnected ? 'cellular' : 'sync'}
            label={t(`call.status.${connection.status}`)}
          />
          <Pill tone="call" icon="lock-closed" label={t('call.notRecorded')} />
        </View>
        <CallParticipants state={state} isConnected={isConnected} />
        {connection.deadline && <ReconnectNotice connection={connection} />}
        {isPartnerReady && <Notice tone="primary" message={t('call.partnerReady')} />}
        <View style={styles.brief}>
          <ScrollView
            style={styles.scroller}
            contentContainerStyle={{ gap, paddingBottom: spacing.xl }}
          >
            <GoalCard session={state.session} />
            <RoleCard role={state.session.role} />
            {hasLargeText && finishVote}
          </ScrollView>
          <View>
            <EdgeFade color="callEnd" height={spacing.xl} />
          </View>
        </View>
        {!hasLargeText && finishVote}
        <CallControls call={call} state={state} onReport={onReport} onLeave={onLeave} />
      </View>
    </LinearGradient>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  screen: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  brief: { flex: 1 },
  scroller: { flex: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
}));
