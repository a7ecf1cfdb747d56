import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow, Button, Card, Screen, Section, useToast } from '../../../shared/components';
import { AnswerComparison } from '../components/AnswerComparison';
import { FeedbackList } from '../components/FeedbackList';
import { ObjectiveList } from '../components/ObjectiveList';
import { ResultHeader } from '../components/ResultHeader';
import { ScoreCapNotice, ScoreParts } from '../components/ScoreParts';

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
    icon: isPassed ? undefined : 'arrow-forward',
    isLoading: loop.isStartingLive && !isQueueing,
    onPress: loop.openLive,
  };
  const retryAction = {
    label: t('rebuildResult.tryAgain'),
    icon: 'refresh',
    onPress: () => loop.openView('rebuild'),
  };
  const laterAction = {
    label: t('rebuildResult.later'),
    icon: 'time-outline',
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
      <AnswerComparison attempt={attempt} recordings={loop.sentRecordings} />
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
