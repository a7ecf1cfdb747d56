import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeakButton, SpokenPanel } from '../../../shared/audio';
import { Button, Pill, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { useSavedEntry } from '../hooks/useSavedEntry';
import { SaveErrorNotice } from './SaveErrorNotice';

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
      {example && (
        <SpokenPanel overline={t('example')} text={example} language={language}>
          <Text variant="label" accessibilityLanguage={language}>
            {example}
          </Text>
        </SpokenPanel>
      )}
    </>
  );
}

export function SaveEntryButton({ entry, language }) {
  const { t } = useTranslation('dictionary');
  const { isSaved, isPending, error, toggleSaved } = useSavedEntry(entry, language);
  return (
    <>
      {error && <SaveErrorNotice error={error} isSaved={isSaved} />}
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

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  tappedForm: { flexShrink: 1 },
}));
