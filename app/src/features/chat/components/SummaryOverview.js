import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDuration } from '../../../shared/audio';
import { Card, Kkachi, Section, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { ObjectiveList, SaveButton, SpokenExample } from '../../practice';
import { StatisticsRow } from '../../progress';
import { listExamples } from '../examples';

function SceneResult({ scene, language, itemChanges }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  return (
    <Card>
      <Text variant="label" canHoldHangul={language === 'ko'}>
        {scene.title}
      </Text>
      <ObjectiveList objectives={scene.objectives} />
      {listExamples(scene.objectives)
        .map(itemChanges.applyChanges)
        .map((objective) => (
          <View key={objective.id}>
            <View style={styles.exampleHeader}>
              <Text variant="small" weight="semibold" color="strong" style={styles.exampleLabel}>
                {t('summary.example', { label: objective.label })}
              </Text>
              <SaveButton
                text={objective.example}
                isSaved={objective.isSaved}
                onChange={(isSaved) => itemChanges.setSaved(objective, isSaved)}
              />
            </View>
            <SpokenExample text={objective.example} language={language} />
          </View>
        ))}
    </Card>
  );
}

/** The figures and the objectives of the scenes in which the learner took a turn. */
export function SummaryOverview({ chat, itemChanges }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const scenes = chat.scenes.filter((_, index) =>
    chat.transcript.some((line) => line.sceneIndex === index && line.speaker === 'learner'),
  );
  const objectives = scenes.flatMap((scene) => scene.objectives);
  const metCount = objectives.filter(({ isMet }) => isMet).length;
  const durationSec = chat.durationSec ?? chat.transcript.at(-1).t;
  const statistics = [
    { label: t('summary.objectivesMet'), value: `${metCount}/${objectives.length}` },
    { label: t('summary.turns', { count: chat.turnCount }), value: chat.turnCount },
    { label: t('summary.duration'), value: formatDuration(durationSec * 1000) },
  ];
  return (
    <>
      <View style={styles.header}>
        <Kkachi pose={metCount > 0 ? 'celebrating' : 'idle'} size={80} isAnimated={false} />
        <View style={styles.fill}>
          <Text variant="heading" role="heading" canHoldHangul={chat.lang === 'ko'}>
            {chat.title}
          </Text>
          <Text variant="small">{t(`summary.endReasons.${chat.endReason ?? 'learner'}`)}</Text>
        </View>
      </View>
      <StatisticsRow statistics={statistics} />
      <Section title={t('summary.objectives')}>
        {scenes.map((scene) => (
          <SceneResult
            key={scene.situationId}
            scene={scene}
            language={chat.lang}
            itemChanges={itemChanges}
          />
        ))}
      </Section>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  exampleLabel: { flex: 1, paddingVertical: spacing.sm },
  exampleHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    paddingRight: 2,
  },
}));
