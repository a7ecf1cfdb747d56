import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListenButton } from '../../../shared/audio';
import { Card, Divider, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { getFeedbackMarks } from '../textMarks';
import { TargetText } from './TargetText';

function AnswerLine({ title, isTyped, recording, children }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.header}>
        <Text variant="overline" style={styles.fill}>
          {isTyped ? `${title} · ${t('transcript.typed')}` : title}
        </Text>
        {!isTyped && recording && <ListenButton recording={recording} style={styles.listen} />}
      </View>
      {children}
    </View>
  );
}

/** The Say answer above the Rebuild answer. `recordings` is keyed by step. */
export function AnswerComparison({ attempt, recordings }) {
  const { t } = useTranslation('practice');
  const { answer, changedSpans } = attempt.rebuild;
  const firstAnswer = attempt.think.answer;
  const language = attempt.situation.lang;
  // A highlight reads as praise, so a change that lowered the score gets none.
  const isImproved = firstAnswer && answer.score.total >= firstAnswer.score.total;
  const changeMarks = isImproved ? changedSpans.map((span) => ({ ...span, kind: 'changed' })) : [];
  return (
    <Card>
      {firstAnswer && (
        <>
          <AnswerLine
            title={t('rebuildResult.firstTry')}
            isTyped={firstAnswer.isTyped}
            recording={recordings.say}
          >
            <TargetText text={firstAnswer.transcript} language={language} variant="body" />
          </AnswerLine>
          <Divider />
        </>
      )}
      <AnswerLine
        title={t('rebuildResult.now')}
        isTyped={answer.isTyped}
        recording={recordings.rebuild}
      >
        <TargetText
          text={answer.transcript}
          language={language}
          variant="subheading"
          marks={[...getFeedbackMarks(answer.items), ...changeMarks]}
        />
      </AnswerLine>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  line: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  listen: { marginVertical: -spacing.md, marginRight: -spacing.md },
}));
