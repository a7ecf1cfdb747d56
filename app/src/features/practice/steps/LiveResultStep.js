import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Card, Divider, Screen } from '../../../shared/components';
import { Celebration } from '../components/Celebration';
import { FeedbackList } from '../components/FeedbackList';
import { ModelAnswerSection, TranslationSection } from '../components/GuideSections';
import { LoopProgressCard } from '../components/LoopProgressCard';
import { ObjectiveList } from '../components/ObjectiveList';
import { ResultHeader } from '../components/ResultHeader';
import { ScoreCapNotice, ScoreParts } from '../components/ScoreParts';
import { Transcript } from '../components/Transcript';

export function LiveResultStep({ header, loop, onLeave }) {
  const { t } = useTranslation('practice');
  const router = useRouter();
  const { kind, live } = loop.attempt;
  const { situation, result } = live;
  const { answer, guide, retrySituationId } = result;
  const language = situation.lang;
  const outcome = answer.score.isPassed ? 'passed' : 'failed';

  function retryTransfer() {
    router.replace({ pathname: '/practice/new', params: { situationId: retrySituationId } });
  }

  const footer = (
    <>
      {retrySituationId && <Button label={t('liveResult.retry')} onPress={retryTransfer} />}
      <Button
        variant={retrySituationId ? 'text' : 'primary'}
        label={t('liveResult.done')}
        onPress={onLeave}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ResultHeader
        score={answer.score}
        title={t(`liveResult.${outcome}.title`)}
        message={t(`liveResult.${outcome}.${kind}`)}
      />
      <Celebration result={result} />
      <ScoreCapNotice score={answer.score} />
      <LoopProgressCard canDo={result.canDo} day={kind === 'loop' ? result.day : null} />
      <Card>
        <Transcript answer={answer} language={language} />
        <Divider />
        <ObjectiveList objectives={answer.objectives} />
      </Card>
      <FeedbackList answer={answer} language={language} loop={loop} />
      <ModelAnswerSection modelAnswers={guide.modelAnswers} language={language} loop={loop} />
      <TranslationSection situation={situation} translation={guide.translation} />
      <ScoreParts score={answer.score} />
    </Screen>
  );
}
