import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SpeakButton } from '../../../shared/audio';
import { Card, IconCircle, Text, useIsShortScreen } from '../../../shared/components';
import { createStyles, useTheme } from '../../../shared/theme';
import { TargetText } from './TargetText';

const LONG_PROMPT_LENGTH = 110;

/** Returns the text variant of `promptText`: one size down when it is long, and one when `isCompact`. */
export function getPromptVariant(promptText, isCompact) {
  if (promptText.length > LONG_PROMPT_LENGTH) return isCompact ? 'label' : 'subheading';
  return isCompact ? 'subheading' : 'target';
}

/** The situation in the target language, with no translation. */
export function PromptCard({ situation, isRecording }) {
  const { t } = useTranslation('practice');
  const { colors } = useTheme();
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  // The keyboard and the text field leave room for the prompt only.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { lang: language, promptText, openingLine } = situation;
  // On a short screen the recorder's waveform takes the space of the playback buttons.
  const hasPlayback = !(isShortScreen && isRecording);
  const spokenText = `${promptText}\n${openingLine}`;

  return (
    <Card isPadded={false} style={styles.card}>
      {!isKeyboardVisible && (
        <LinearGradient
          colors={[colors.highlight, colors.headingTint]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[styles.header, isShortScreen && styles.shortHeader]}
        >
          <IconCircle name={situation.icon} tone="surface" size={isShortScreen ? 36 : 48} />
          <View style={styles.fill}>
            <Text variant="overline">{`${t(`common:goals.${situation.goal}`)} · ${situation.level}`}</Text>
            <Text variant={isShortScreen ? 'label' : 'subheading'} color="heading" role="heading">
              {situation.title}
            </Text>
          </View>
        </LinearGradient>
      )}
      <View style={styles.body}>
        <TargetText
          text={promptText}
          language={language}
          variant={getPromptVariant(promptText, isShortScreen || isKeyboardVisible)}
        />
        <View style={styles.partner}>
          <IconCircle name="person" tone="neutral" size={36} />
          <View style={styles.bubble}>
            <Text variant="caption">{situation.partner}</Text>
            <TargetText text={openingLine} language={language} variant="label" />
          </View>
        </View>
        {hasPlayback && (
          <View style={styles.playback}>
            <SpeakButton
              text={spokenText}
              language={language}
              label={t('prompt.listen')}
              style={styles.fill}
            />
            <SpeakButton
              isSlow
              text={spokenText}
              language={language}
              label={t('prompt.listenSlowly')}
              style={styles.fill}
            />
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { overflow: 'hidden', borderRadius: radii.feature },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  shortHeader: { paddingVertical: spacing.sm },
  body: { gap: spacing.md, padding: spacing.lg },
  partner: { flexDirection: 'row', gap: spacing.sm },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
    backgroundColor: colors.headingTint,
    borderRadius: radii.card,
    borderTopLeftRadius: spacing.xs,
  },
  playback: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
}));
