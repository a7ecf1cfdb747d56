import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeakButton } from '../../../shared/audio';
import { Button, Pill, RequestErrorNotice, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { useSavedEntry } from '../hooks/useSavedEntry';

function Example({ text, language }) {
  const { t } = useTranslation('dictionary');
  const styles = useStyles();
  return (
    <View style={styles.example}>
      <View style={styles.labels}>
        <Text variant="overline">{t('example')}</Text>
        <Text variant="label" color="strong" accessibilityLanguage={language}>
          {text}
        </Text>
      </View>
      <SpeakButton text={text} language={language} tone="surface" size={36} />
    </View>
  );
}

export function MainEntry({ entry, tappedForm, language }) {
  const { t } = useTranslation('dictionary');
  const styles = useStyles();
  const { headword, partOfSpeech, gloss, example } = entry;
  const isInflected = !headword.toLowerCase().includes(tappedForm.toLowerCase());
  return (
    <>
      <View style={styles.header}>
        <View style={styles.labels}>
          <Text variant="display" color="strong" role="heading" accessibilityLanguage={language}>
            {headword}
          </Text>
          <View style={styles.details}>
            <Pill label={t(`partsOfSpeech.${partOfSpeech}`)} />
            {isInflected && (
              <Text variant="small" color="caption" style={styles.tappedForm}>
                {t('tappedForm', { tappedForm })}
              </Text>
            )}
          </View>
        </View>
        <SpeakButton text={headword} language={language} size={52} />
      </View>
      <Text variant="subheading" color="strong">
        {gloss}
      </Text>
      {example && <Example text={example} language={language} />}
    </>
  );
}

export function SaveEntryButton({ entry, language }) {
  const { t } = useTranslation('dictionary');
  const { isSaved, isPending, error, toggleSaved } = useSavedEntry(entry, language);
  return (
    <>
      {error && <RequestErrorNotice error={error} />}
      <Button
        variant={isSaved ? 'tonal' : 'primary'}
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(isSaved ? 'saved' : 'save')}
        detail={isSaved ? t('savedDetail') : undefined}
        isLoading={isPending}
        onPress={toggleSaved}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  tappedForm: { flexShrink: 1 },
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.sm,
    backgroundColor: colors.primaryTint,
    borderRadius: radii.input,
  },
}));
