import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  FeatureCard,
  IconCircle,
  ListRow,
  Pill,
  Text,
} from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { useUpgradeAction } from '../../billing';
import { useRestriction } from '../hooks/useRestriction';
import { openCall, openSession } from '../navigation';
import { ActiveCallCard } from './ActiveCallCard';
import { MissionList, MissionSheet } from './MissionList';
import { RecentSessions } from './RecentSessions';

function StartCard({ lobby, restriction }) {
  const { t } = useTranslation('missions');
  const styles = useStyles();
  const upgradeAction = useUpgradeAction(lobby);
  const { quota, unavailableReason } = lobby;
  const hasQuota = [null, 'mission_quota_exceeded'].includes(unavailableReason);
  return (
    <FeatureCard>
      <View style={styles.row}>
        <Pill
          tone="feature"
          icon={hasQuota ? 'ticket-outline' : 'information-circle-outline'}
          label={hasQuota ? t('lobby.quota', quota) : t('lobby.unavailable')}
          style={styles.pill}
        />
        <IconCircle name={restriction?.icon ?? 'people-outline'} tone="feature" size={40} />
      </View>
      <View style={styles.labels}>
        <Text variant="heading" role="heading" color="onFeature">
          {restriction?.title ?? t('lobby.anyTitle')}
        </Text>
        <Text variant="small" color="onFeature">
          {restriction?.message ?? t('lobby.anyMessage')}
        </Text>
      </View>
      {!restriction && (
        <Button icon="call" label={t('lobby.findPartner')} onPress={() => openCall({})} />
      )}
      {unavailableReason === 'missions_english_only' && (
        <Button label={t('lobby.openSettings')} onPress={() => router.navigate('/settings')} />
      )}
      {upgradeAction && <Button label={upgradeAction.label} onPress={upgradeAction.onPress} />}
    </FeatureCard>
  );
}

/** `onChange` refetches the lobby. */
export const LobbyContent = memo(function LobbyContent({ lobby, sessions = [], onChange }) {
  const { t } = useTranslation('missions');
  const restriction = useRestriction(lobby);
  const [selectedMission, setSelectedMission] = useState(null);
  const { activeSessionId, evidenceDueSessionId, missions } = lobby;
  const recommendedMissions = missions.filter((mission) => mission.isRecommended);

  return (
    <>
      {evidenceDueSessionId && (
        <Card isPadded={false}>
          <ListRow
            icon="create-outline"
            tone="warning"
            title={t('lobby.evidenceDue.title')}
            subtitle={t('lobby.evidenceDue.message')}
            onPress={() => openSession(evidenceDueSessionId)}
          />
        </Card>
      )}
      {activeSessionId ? (
        <ActiveCallCard sessionId={activeSessionId} onEnded={onChange} />
      ) : (
        <StartCard lobby={lobby} restriction={restriction} />
      )}
      <RecentSessions sessions={sessions.filter((session) => session.endReason)} />
      <MissionList
        title={t('lobby.recommended')}
        missions={recommendedMissions}
        onSelect={setSelectedMission}
      />
      <MissionList
        title={t(recommendedMissions.length > 0 ? 'lobby.otherMissions' : 'lobby.allMissions')}
        missions={missions.filter((mission) => !mission.isRecommended)}
        onSelect={setSelectedMission}
      />
      {selectedMission && (
        <MissionSheet
          mission={selectedMission}
          restriction={restriction}
          onClose={() => setSelectedMission(null)}
        />
      )}
    </>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  pill: { alignSelf: 'center', flexShrink: 1 },
  labels: { gap: spacing.xs },
}));
