import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { BottomSheet, Button, IconButton, Notice, Text, useToast } from '../components';
import { SPEECH_RATES } from './speech';
import { useSpeech } from './useSpeech';

/** Says that the device has no voice for `language`, and how to install one. */
export function NoVoiceNotice({ language }) {
  const { t } = useTranslation('audio');
  return (
    <Notice
      icon="volume-mute"
      title={t('noVoice.stepsTitle')}
      message={t([`noVoice.steps.${Platform.OS}`, 'noVoice.steps.other'], {
        language: t(`common:languages.${language}`),
      })}
    />
  );
}

function NoVoiceSheet({ language, onClose }) {
  const { t } = useTranslation('audio');
  return (
    <BottomSheet
      isVisible
      title={t('noVoice.title', { language: t(`common:languages.${language}`) })}
      onClose={onClose}
      footer={<Button label={t('noVoice.dismiss')} onPress={onClose} />}
    >
      <Text>{t('noVoice.message')}</Text>
      <NoVoiceNotice language={language} />
    </BottomSheet>
  );
}

/**
 * Plays `text` in `language` with the device's voice, and stops on a second press.
 *
 * @param {object} props
 * @param {string} [props.label] Makes it a labelled button. Without it, a round icon button.
 * @param {boolean} [props.isSlow]
 * @param {number} [props.rate] Replaces the rate that `isSlow` selects.
 * @param {string} [props.tone] The tone of the round button, of diameter `size`.
 */
export function SpeakButton({
  text,
  language,
  label,
  isSlow,
  rate = isSlow ? SPEECH_RATES.slow : SPEECH_RATES.normal,
  tone = 'primary',
  size = 40,
  style,
}) {
  const { t } = useTranslation('audio');
  const showToast = useToast();
  const { isSpeaking, speak, stop } = useSpeech();
  const [isVoiceMissing, setIsVoiceMissing] = useState(false);

  async function playText() {
    const outcome = await speak(text, { language, rate });
    if (outcome === 'noVoice') setIsVoiceMissing(true);
    if (outcome === 'failed') showToast(t('playbackFailed'), { isError: true });
  }

  const idleIcon = isSlow ? 'hourglass-outline' : 'volume-high-outline';
  const buttonProps = {
    icon: isSpeaking ? 'stop' : idleIcon,
    onPress: isSpeaking ? stop : playText,
    style,
  };
  return (
    <>
      {label ? (
        <Button isCompact variant="tonal" label={label} {...buttonProps} />
      ) : (
        <IconButton
          tone={tone}
          size={size}
          label={isSpeaking ? t('stopPlayback') : t('playText', { text })}
          {...buttonProps}
        />
      )}
      {isVoiceMissing && (
        <NoVoiceSheet language={language} onClose={() => setIsVoiceMissing(false)} />
      )}
    </>
  );
}
