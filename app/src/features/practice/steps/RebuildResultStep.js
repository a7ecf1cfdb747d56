import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListenButton } from '../../../shared/audio';
import {
  ActionRow,
  Button,
  Card,
  Divider,
  Screen,
  Section,
  Text,
  useToast,
} from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { FeedbackList } from '../components/FeedbackList';
import { ObjectiveList } from '../components/ObjectiveList';
import { ResultHeader } from '../components/ResultHeader';
import { ScoreCapNotice, ScoreParts } from '../components/ScoreParts';
import { TargetText } from '../components/TargetText';
import { getFeedbackMarks } from '../textMarks';

const LARGE_GAIN = 15;

function getTitleKey({ answer: { score }, firstScore }) {
  const gain = score.total - (firstScore ?? score.total);
  if (!score.isPassed) return gain > 0 ? 'closer' : 'notYet';
  if (gain >= LARGE_GAIN) return 'muchClearer';
  return gain > 0 ? 'clearer' : 'passed';
}

function describeRebuild(t, { answer, points }) {
  const confirmedPoints = points.filter((point) => point.confirmed);
  const fixedCount = confirmedPoints.filter((point) => point.isFixed).length;
  const count = confirmedPoints.length;
  if (fixedCount > 0) {
    return t(fixedCount === count ? 'rebuildResult.fixedAll' : 'rebuildResult.fixed', {
      fixedCount,
      count,
    });
  }
  return t(answer.score.isPassed ? 'rebuildResult.ready' : 'rebuildResult.keepGoing');
}

function TryLine({ title, isTyped, recording, children }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  return (
    <View style={styles.tryLine}>
      <View style={styles.tryHeader}>
        <Text variant="overline" style={styles.fill}>
          {isTyped ? `${title} · ${t('transcript.typed')}` : title}
        </Text>
        {!isTyped && recording && <ListenButton recording={recording} style={styles.listen} />}
      </View>
      {children}
    </View>
  );
}

function Comparison({ attempt, recordings }) {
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
          <TryLine
            title={t('rebuildResult.firstTry')}
            isTyped={firstAnswer.isTyped}
            recording={recordings.say}
          >
            <TargetText text={firstAnswer.transcript} language={language} variant="body" />
          </TryLine>
          <Divider />
        </>
      )}
      <TryLine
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
      </TryLine>
    </Card>
  );
}

function RebuildActions({ loop, isPassed, onLeave }) {
  const { t } = useTranslation('practice');
  const showToast = useToast();
  const [isQueueing, setIsQueueing] = useState(false);

  async function saveLiveForLater() {
    setIsQueueing(true);
    const attempt = await loop.queueLive();
    setIsQueueing(false);
    if (!attempt) return;
    showToast(t('rebuildResult.queued'));
    onLeave();
  }

  const liveAction = {
    label: t(isPassed ? 'rebuildResult.startLive' : 'rebuildResult.moveOn'),
    isLoading: loop.isStartingLive && !isQueueing,
    onPress: loop.openLive,
  };
  const retryAction = {
    label: t('rebuildResult.tryAgain'),
    onPress: () => loop.openView('rebuild'),
  };
  const laterAction = {
    label: t('rebuildResult.later'),
    isLoading: isQueueing,
    onPress: saveLiveForLater,
  };

  return (
    <>
      <Button {...(isPassed ? liveAction : retryAction)} />
      <ActionRow actions={[isPassed ? retryAction : liveAction, laterAction]} />
    </>
  );
}

export function RebuildResultStep({ header, loop, onLeave }) {
  const { t } = useTranslation('practice');
  const { attempt } = loop;
  const { answer, firstScore } = attempt.rebuild;

  return (
    <Screen
      header={header}
      footer={<RebuildActions loop={loop} isPassed={answer.score.isPassed} onLeave={onLeave} />}
    >
      <ResultHeader
        score={answer.score}
        previousScore={firstScore}
        title={t(`rebuildResult.titles.${getTitleKey(attempt.rebuild)}`)}
        message={describeRebuild(t, attempt.rebuild)}
      />
      <ScoreCapNotice score={answer.score} />
      <Comparison attempt={attempt} recordings={loop.sentRecordings} />
      <Card>
        <ObjectiveList objectives={answer.objectives} />
      </Card>
      {answer.items.length > 0 && (
        <Section title={t('rebuildResult.remaining')}>
          <FeedbackList answer={answer} language={attempt.situation.lang} loop={loop} />
        </Section>
      )}
      <ScoreParts score={answer.score} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  tryLine: { gap: spacing.xs },
  tryHeader: { flexDirection: 'row', alignItems: 'center' },
  listen: { marginVertical: -spacing.md, marginRight: -spacing.md },
}));
