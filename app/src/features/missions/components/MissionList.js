import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BottomSheet,
  Button,
  Card,
  ListRow,
  Notice,
  Pill,
  Section,
  Text,
} from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { openCall } from '../navigation';
import { GoalTranslation } from './MissionBrief';

const formatMinutes = (t, { durationSec }) =>
  t('lobby.minutes', { minutes: Math.round(durationSec / 60) });

/** Renders nothing without missions. */
export function MissionList({ title, missions, onSelect }) {
  const { t } = useTranslation('missions');
  if (missions.length === 0) return null;

  return (
    <Section title={title}>
      {missions.map((mission) => (
        <Card key={mission.id} isPadded={false}>
          <ListRow
            icon={`${mission.icon}-outline`}
            title={mission.title}
            subtitle={`${mission.level} · ${formatMinutes(t, mission)}`}
            onPress={() => onSelect(mission)}
          />
        </Card>
      ))}
    </Section>
  );
}

export function MissionSheet({ mission, restriction, onClose }) {
  const { t } = useTranslation('missions');
  const styles = useStyles();

  function findPartner() {
    onClose();
    openCall({ missionId: mission.id });
  }

  const footer = !restriction && (
    <Button icon="call" label={t('lobby.findPartnerForMission')} onPress={findPartner} />
  );
  return (
    <BottomSheet isVisible title={mission.title} onClose={onClose} footer={footer}>
      <View style={styles.pills}>
        <Pill label={mission.level} />
        <Pill icon="time-outline" label={formatMinutes(t, mission)} />
        <Pill label={t(`common:goals.${mission.goal}`)} />
        <Pill tone="primary" label={mission.skillName} />
      </View>
      <View style={styles.goal}>
        <Text variant="overline">{t('sharedGoal')}</Text>
        <Text variant="subheading">{mission.sharedGoal}</Text>
        <GoalTranslation mission={mission} />
      </View>
      <Text variant="small">{t('lobby.howItWorks')}</Text>
      {restriction && <Notice {...restriction} />}
    </BottomSheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  goal: { gap: spacing.xs },
}));
