import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconCircle, Pill, Screen, Section, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { Correction, ResultHeader } from '../../practice';
import { LoopCompletedNotice } from './LoopCompletedNotice';
import { FactList } from './MissionBrief';

function SolutionCard({ solution }) {
  const { t } = useTranslation('missions');
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.row}>
        <IconCircle name="key-outline" />
        <View style={styles.fill}>
          <Text variant="overline">{t('result.solution')}</Text>
          <Text variant="subheading">{solution.option}</Text>
        </View>
      </View>
      <Text>{solution.explanation}</Text>
    </Card>
  );
}

export function EvidenceResult({ header, session: { id, evidence }, isLoop, onExit }) {
  const { t } = useTranslation('missions');
  const { evalScore, evalNote, isPassed, isLoopCompleted, corrections, solution } = evidence.result;

  return (
    <Screen
      header={header}
      footer={<Button label={t(isLoop ? 'backToLoop' : 'result.done')} onPress={onExit} />}
    >
      <ResultHeader
        score={{ total: evalScore, isPassed }}
        title={t(isPassed ? 'result.passed' : 'result.failed')}
        message={evalNote}
      />
      {isLoopCompleted && (
        <LoopCompletedNotice sessionId={id} targetDay={evidence.result.targetDay} />
      )}
      <SolutionCard solution={solution} />
      <Section title={t('result.statement')}>
        <Card>
          <Text color="strong">{evidence.text}</Text>
          {evidence.audioPath && evidence.keepAudio && (
            <Pill icon="mic-outline" label={t('result.audioKept')} />
          )}
        </Card>
        {corrections.map((correction, index) => (
          <Card key={index}>
            <Correction item={{ ...correction, confirmed: true }} language="en" variant="label" />
            <Text variant="small">{correction.reason}</Text>
          </Card>
        ))}
      </Section>
      <Section title={t('result.partnerFacts')}>
        <Card>
          <FactList facts={solution.partnerInfo} />
        </Card>
      </Section>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
}));
