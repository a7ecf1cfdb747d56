import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Icon,
  IconCircle,
  ListCard,
  ListRow,
  ProgressRing,
  Text,
} from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

const STATUS_TONES = { new: 'neutral', inProgress: 'warning', done: 'primary' };

function getStatus({ attemptId, isCompleted }) {
  if (attemptId) return 'inProgress';
  return isCompleted ? 'done' : 'new';
}

function CanDoRing({ canDo }) {
  const { t } = useTranslation('situations');
  const { skillName, transferSuccesses, requiredSuccesses, achievedAt } = canDo;
  if (achievedAt) {
    return (
      <View accessible role="img" aria-label={t('home:achieved', { skillName })}>
        <IconCircle name="ribbon" tone="warning" size={52} />
      </View>
    );
  }
  return (
    <ProgressRing
      label={t('canDoProgress', { skillName, transferSuccesses, requiredSuccesses })}
      value={transferSuccesses}
      max={requiredSuccesses}
      size={52}
      strokeWidth={5}
    >
      <Text variant="small" weight="bold" color="heading" maxFontSizeMultiplier={1.1}>
        {`${transferSuccesses}/${requiredSuccesses}`}
      </Text>
    </ProgressRing>
  );
}

/** A skill's can-do and its situations. */
export function SkillGroup({ skill, hasProgress, onSelect }) {
  const { t } = useTranslation('situations');
  const styles = useStyles();
  const { canDo, situations } = skill;

  return (
    <ListCard>
      <View style={styles.header}>
        <View style={styles.labels}>
          <Text variant="subheading" color="heading" role="heading">
            {canDo.skillName}
          </Text>
          <Text variant="small">{canDo.statement}</Text>
        </View>
        {hasProgress && <CanDoRing canDo={canDo} />}
      </View>
      {situations.map((situation) => {
        const status = hasProgress ? getStatus(situation) : 'new';
        return (
          <ListRow
            key={situation.id}
            icon={`${situation.icon}-outline`}
            tone={STATUS_TONES[status]}
            title={situation.title}
            subtitle={status === 'new' ? undefined : t(`statuses.${status}`)}
            trailing={status === 'done' ? <Icon name="checkmark-circle" size={24} /> : undefined}
            onPress={() => onSelect(situation)}
          />
        );
      })}
    </ListCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  labels: { flex: 1, gap: 2 },
}));
