import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useErrorMessage } from '../../../shared/api';
import { RecordingPlayer, UNUSABLE_AUDIO_CODES } from '../../../shared/audio';
import { ActionRow, Button, Card, EmptyState, Screen, Text } from '../../../shared/components';

const SLOW_RESPONSE_MS = 7000;
// These statuses reject the answer's content, so resending it fails again.
const INVALID_ANSWER_STATUSES = [400, 413, 415, 422];

function KeptAnswer({ answer }) {
  if (answer.mode === 'voice') {
    return answer.recording && <RecordingPlayer recording={answer.recording} style={styles.kept} />;
  }
  return (
    <Card style={styles.kept}>
      <Text variant="label" numberOfLines={4}>
        {answer.text}
      </Text>
    </Card>
  );
}

export function PendingState({ header, answer }) {
  const { t } = useTranslation('practice');
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSlow(true), SLOW_RESPONSE_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Screen header={header}>
      <EmptyState
        pose={answer.mode === 'voice' ? 'listening' : 'thinking'}
        title={t(`pending.${answer.mode}`)}
        message={t(isSlow ? 'pending.slow' : 'pending.message')}
      >
        <KeptAnswer answer={answer} />
      </EmptyState>
    </Screen>
  );
}

function useFailureContent(error, mode) {
  const { t } = useTranslation('practice');
  const getErrorMessage = useErrorMessage();
  if (error.kind === 'offline') {
    return {
      icon: 'cloud-offline-outline',
      title: t('components:offlineTitle'),
      message: t(`failure.offline.${mode}`),
    };
  }
  if (error.code === 'no_speech') {
    return {
      pose: 'listening',
      icon: 'mic-off-outline',
      title: t('failure.noSpeech.title'),
      message: t('failure.noSpeech.message'),
    };
  }
  const isRefused = ['refused', 'storage'].includes(error.kind);
  return {
    pose: 'thinking',
    icon: 'alert',
    title: t(isRefused ? 'failure.refused' : 'failure.unavailable.title'),
    message: isRefused ? getErrorMessage(error) : t(`failure.unavailable.${mode}`),
  };
}

/** A failed submission. The answer stays in the draft, so the learner can resend or change it. */
export function FailureState({ header, loop, stuckAction }) {
  const { t } = useTranslation('practice');
  const { answer, submission } = loop;
  const content = useFailureContent(submission.error, answer.mode);

  function answerAgain(mode) {
    loop.discardRecording(mode);
    loop.dismissFailure();
  }

  const retryAction = { label: t('failure.retry'), icon: 'refresh', onPress: loop.submitDraft };
  const changeAction = { label: t('failure.changeAnswer'), onPress: loop.dismissFailure };
  const answerActions = INVALID_ANSWER_STATUSES.includes(submission.error.status)
    ? [changeAction, retryAction]
    : [retryAction, changeAction];
  const [mainAction, otherAction] = UNUSABLE_AUDIO_CODES.includes(submission.error.code)
    ? [
        { label: t('audio:recordAgain'), icon: 'mic', onPress: () => answerAgain('voice') },
        {
          label: t('audio:typeInstead'),
          icon: 'keypad-outline',
          onPress: () => answerAgain('text'),
        },
      ]
    : answerActions;

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button {...mainAction} />
          <ActionRow actions={[otherAction, stuckAction]} />
        </>
      }
    >
      <EmptyState {...content}>
        <KeptAnswer answer={answer} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ kept: { alignSelf: 'stretch' } });
