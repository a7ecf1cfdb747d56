import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnswerComposer } from '../../../shared/audio';
import { Card, FadeIn, Notice, Pill, Screen, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { PromptCard, getPromptVariant } from '../components/PromptCard';
import { RebuildHints } from '../components/RebuildHints';
import { FailureState, PendingState } from '../components/SubmissionState';
import { TargetText } from '../components/TargetText';
import { getPreviousView } from '../loopMachine';

function RebuildBrief({ attempt, ...hintProps }) {
  const { t } = useTranslation('practice');
  const { promptText, lang: language } = attempt.situation;
  return (
    <>
      <Card>
        <Text variant="overline" role="heading">
          {t('rebuild.title')}
        </Text>
        <TargetText
          text={promptText}
          language={language}
          variant={getPromptVariant(promptText, true)}
        />
      </Card>
      <RebuildHints attempt={attempt} {...hintProps} />
    </>
  );
}

function LiveBrief({ live, isRecording }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  const { situation, misheardTranscript } = live;
  return (
    <>
      <View style={styles.pills}>
        <Pill tone="warning" icon="sparkles" label={t('live.newSituation')} />
        <Pill label={situation.skillName} />
      </View>
      {misheardTranscript && (
        <Notice
          tone="warning"
          icon="ear-outline"
          title={t('live.misheardTitle')}
          message={t('live.misheardMessage', { transcript: misheardTranscript })}
        />
      )}
      <PromptCard situation={situation} isRecording={isRecording} />
    </>
  );
}

/** Say, Rebuild or Live, from the prompt to the server's response. */
export function AnswerStep({ header, loop, isRecording, isSuspended, onRecordingChange }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  const scrollRef = useRef(null);
  const { attempt, step, answer, submission } = loop;

  const stuckAction = loop.canSkipSay && {
    label: t('say.stuck'),
    icon: 'bulb-outline',
    isLoading: loop.isSkippingSay,
    onPress: loop.openThinkUnscored,
  };
  const previousView = getPreviousView(loop);
  const backAction = previousView && {
    label: t(`backTo.${previousView}`),
    icon: 'arrow-undo-outline',
    onPress: () => loop.openView(previousView),
  };
  const canJoinMission =
    step === 'live' && attempt.kind === 'loop' && attempt.situation.missionCapable;
  // The mission's screens lead back to this attempt.
  const missionAction = canJoinMission && {
    label: t('live.tryWithLearner'),
    icon: 'people-outline',
    onPress: () => router.replace({ pathname: '/mission/call', params: { attemptId: attempt.id } }),
  };

  if (submission.status === 'pending') return <PendingState header={header} answer={answer} />;
  if (submission.status === 'failed') {
    return <FailureState header={header} loop={loop} stuckAction={stuckAction} />;
  }

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      footer={
        <AnswerComposer
          answer={answer}
          language={attempt.situation.lang}
          submitLabel={t(`${step}.submit`)}
          idleHint={t(`${step}.hint`)}
          extraAction={stuckAction || backAction || missionAction}
          isSuspended={isSuspended}
          onChange={loop.changeAnswer}
          onRecordingChange={onRecordingChange}
          onSubmit={loop.submitDraft}
        />
      }
    >
      <FadeIn style={styles.brief}>
        {step === 'say' && <PromptCard situation={attempt.situation} isRecording={isRecording} />}
        {step === 'rebuild' && (
          <RebuildBrief
            attempt={attempt}
            isRecording={isRecording}
            // On a short screen the model answer opens below the visible area.
            onModelAnswerLayout={() => scrollRef.current.scrollToEnd()}
          />
        )}
        {step === 'live' && <LiveBrief live={attempt.live} isRecording={isRecording} />}
      </FadeIn>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  brief: { gap: spacing.md },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
