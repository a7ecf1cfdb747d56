import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow, Button, Notice, TextField, useIsShortScreen } from '../components';
import { useServices } from '../services';
import { createStyles } from '../theme';
import { MicrophonePrompt } from './MicrophonePrompt';
import { RecorderNotice } from './RecorderNotice';
import { RecorderView } from './RecorderView';
import { RecordingPlayer } from './RecordingPlayer';
import { useRecorder } from './useRecorder';

function TypedAnswer({ text, language, characterLimit, autoFocus, onChangeText, submitProps }) {
  const { t } = useTranslation('audio');
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const isTooLong = [...text].length > characterLimit;
  return (
    <>
      <TextField
        multiline
        autoFocus={autoFocus}
        // The feedback is about what the learner wrote, so the keyboard must not correct it.
        autoCorrect={false}
        spellCheck={false}
        label={t('answerLabel')}
        placeholder={t(`answerPlaceholder.${language}`)}
        value={text}
        onChangeText={onChangeText}
        characterLimit={characterLimit}
        error={isTooLong ? t('tooLong', { limit: characterLimit }) : undefined}
        inputStyle={isShortScreen && styles.shortInput}
      />
      <Button isDisabled={isTooLong || text.trim() === ''} {...submitProps} />
    </>
  );
}

/**
 * Takes one answer, spoken or typed. It belongs in a `Screen`'s footer.
 *
 * The composer deletes a recording that it replaces. The caller deletes the last one.
 *
 * @param {object} props
 * @param {{mode: 'voice' | 'text', text: string, recording: object | null}} props.answer
 * @param {(changes: object) => void} props.onChange Receives the changed fields of `answer`.
 * @param {() => void} props.onSubmit
 * @param {string} props.submitLabel
 * @param {'en' | 'ko'} props.language The language of the answer.
 * @param {boolean} [props.canType] False leaves only the recorder.
 * @param {boolean} [props.isSuspended] Finishes a running recording, as when a sheet opens.
 * @param {(isRecording: boolean) => void} [props.onRecordingChange]
 * @param {object} [props.extraAction] The props of one more text `Button`.
 */
export function AnswerComposer({
  answer,
  onChange,
  onSubmit,
  submitLabel,
  language,
  timeLimitMs = 60_000,
  characterLimit = 1000,
  canType = true,
  isSubmitting = false,
  isSuspended = false,
  idleHint,
  onRecordingChange,
  extraAction,
}) {
  const { t } = useTranslation('audio');
  const { recordingStore } = useServices();
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const [hasSwitchedMode, setHasSwitchedMode] = useState(false);
  const { recorder, status } = useRecorder({ timeLimitMs, onRecorded: replaceRecording });
  const isRecording = status === 'recording' || status === 'stopping';
  const isTyping = answer.mode === 'text';
  const isReviewing = !isTyping && answer.recording !== null && status === 'idle';

  useEffect(() => {
    if (!isRecording) return undefined;
    onRecordingChange?.(true);
    return () => onRecordingChange?.(false);
  }, [isRecording, onRecordingChange]);

  useEffect(() => {
    if (isSuspended || isTyping) recorder.stop();
  }, [isSuspended, isTyping, recorder, status]);

  function replaceRecording(recording) {
    if (answer.recording) recordingStore.delete(answer.recording.id);
    onChange({ recording });
  }

  function switchMode() {
    setHasSwitchedMode(true);
    onChange({ mode: isTyping ? 'voice' : 'text' });
  }

  const submitProps = { label: submitLabel, isLoading: isSubmitting, onPress: () => onSubmit() };

  function renderInput() {
    if (isTyping) {
      return (
        <TypedAnswer
          text={answer.text}
          language={language}
          characterLimit={characterLimit}
          autoFocus={hasSwitchedMode}
          onChangeText={(text) => onChange({ text })}
          submitProps={submitProps}
        />
      );
    }
    if (status === 'denied') {
      return <MicrophonePrompt message={canType ? t('denied.messageWithTyping') : undefined} />;
    }
    if (isReviewing) {
      return (
        <>
          <RecorderNotice />
          <RecordingPlayer recording={answer.recording} onRecordAgain={recorder.start} />
          <Button {...submitProps} />
        </>
      );
    }
    return (
      <>
        {status === 'failed' && <Notice tone="error" message={t('recordingFailed')} />}
        {status !== 'failed' && !isRecording && !isShortScreen && <RecorderNotice />}
        <RecorderView recorder={recorder} status={status} idleHint={idleHint} />
      </>
    );
  }

  const actions = [
    canType && {
      label: t(isTyping ? 'speakInstead' : 'typeInstead'),
      icon: isTyping ? 'mic-outline' : 'keypad-outline',
      onPress: switchMode,
    },
    !isRecording && extraAction,
  ];

  return (
    <View>
      <View style={styles.input}>{renderInput()}</View>
      <ActionRow actions={actions} isDisabled={isSubmitting} style={styles.actions} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  input: { gap: spacing.md },
  // Three lines of 24 points, and the padding.
  shortInput: { minHeight: 88, maxHeight: 88, paddingVertical: spacing.sm },
  actions: { marginTop: spacing.xs },
}));
