import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, IconButton, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { useSavedEntry } from '../hooks/useSavedEntry';
import { SaveErrorNotice } from './SaveErrorNotice';

function EntryRow({ entry, language, children }) {
  const { t } = useTranslation('dictionary');
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <View style={styles.title}>
          <Text variant="label" color="strong" accessibilityLanguage={language}>
            {entry.headword}
          </Text>
          <Text variant="caption">{t(`partsOfSpeech.${entry.partOfSpeech}`)}</Text>
        </View>
        <Text variant="small">{entry.gloss}</Text>
      </View>
      {children}
    </View>
  );
}

function SavableEntryRow({ entry, language }) {
  const { t } = useTranslation('dictionary');
  const { isSaved, isPending, error, toggleSaved } = useSavedEntry(entry, language);
  return (
    <>
      <EntryRow entry={entry} language={language}>
        <IconButton
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          color="primaryText"
          label={t(isSaved ? 'removeEntry' : 'saveEntry', entry)}
          isDisabled={isPending}
          onPress={toggleSaved}
        />
      </EntryRow>
      {error && <SaveErrorNotice error={error} isSaved={isSaved} />}
    </>
  );
}

/** A titled list of short entries, each with a bookmark if `canSave`. */
export function RelatedEntries({ title, entries, language, canSave = false }) {
  if (entries.length === 0) return null;
  const Row = canSave ? SavableEntryRow : EntryRow;
  return (
    <>
      <Divider />
      <Text variant="overline" role="heading">
        {title}
      </Text>
      {entries.map((entry) => (
        <Row key={`${entry.headword}|${entry.gloss}`} entry={entry} language={language} />
      ))}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
}));
