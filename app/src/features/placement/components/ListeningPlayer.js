import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NoVoiceNotice, hasVoice, useSpeech } from '../../../shared/audio';
import {
  Button,
  Card,
  FeatureCard,
  Icon,
  Notice,
  Text,
  Touchable,
  useIsShortScreen,
  useToast,
} from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { Passage } from './Passage';

const STATE_ICONS = { play: 'play', replay: 'refresh', stop: 'stop' };

function NoVoiceCard({ language, onVoiceFound, onShowText }) {
  const { t } = useTranslation('placement');
  const showToast = useToast();
  const [isChecking, setIsChecking] = useState(false);
  const title = t('audio:noVoice.title', { language: t(`common:languages.${language}`) });

  async function checkVoice() {
    setIsChecking(true);
    if (await hasVoice(language)) onVoiceFound();
    else showToast(title, { isError: true });
    setIsChecking(false);
  }

  return (
    <Card>
      <Text variant="label" role="alert">
        {title}
      </Text>
      <NoVoiceNotice language={language} />
      <View>
        <Button isCompact variant="tonal" label={t('listening.showText')} onPress={onShowText} />
        <Button
          isCompact
          variant="text"
          label={t('listening.checkVoice')}
          isLoading={isChecking}
          onPress={checkVoice}
        />
      </View>
    </Card>
  );
}

/** Plays `text` as often as the learner likes. Without a voice, it offers the text to read. */
export function ListeningPlayer({ text, language }) {
  const { t } = useTranslation('placement');
  const styles = useStyles();
  const showToast = useToast();
  const diameter = useIsShortScreen() ? 52 : 72;
  const { isSpeaking, speak, stop } = useSpeech();
  const [isVoiceMissing, setIsVoiceMissing] = useState(false);
  const [isTextShown, setIsTextShown] = useState(false);
  const [hasPlayed, setHasPlayed] = useState(false);

  useEffect(() => {
    hasVoice(language).then((isAvailable) => setIsVoiceMissing(!isAvailable));
  }, [language]);

  async function playAudio() {
    const outcome = await speak(text, { language });
    if (outcome === 'noVoice') setIsVoiceMissing(true);
    else if (outcome === 'failed') showToast(t('audio:playbackFailed'), { isError: true });
    else setHasPlayed(true);
  }

  if (isVoiceMissing && !isTextShown) {
    return (
      <NoVoiceCard
        language={language}
        onVoiceFound={() => setIsVoiceMissing(false)}
        onShowText={() => setIsTextShown(true)}
      />
    );
  }
  if (isTextShown) {
    return (
      <>
        <Passage text={text} />
        <Notice message={t('listening.textNote')} />
      </>
    );
  }

  const idleState = hasPlayed ? 'replay' : 'play';
  const state = isSpeaking ? 'stop' : idleState;
  return (
    <Touchable aria-label={t(`listening.${state}`)} onPress={isSpeaking ? stop : playAudio}>
      <FeatureCard style={styles.player}>
        <View style={[styles.button, { width: diameter, height: diameter }]}>
          <Icon name={STATE_ICONS[state]} size={diameter * 0.45} color="onPrimary" />
        </View>
        <View style={styles.labels}>
          <Text variant="subheading" color="onFeature">
            {t(`listening.${state}`)}
          </Text>
          <Text variant="small" color="onFeature">
            {t(isSpeaking ? 'listening.playing' : 'listening.hint')}
          </Text>
        </View>
      </FeatureCard>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    borderRadius: radii.round,
  },
  labels: { flex: 1 },
}));
