import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeakButton } from '../../../shared/audio';
import {
  BottomSheet,
  EmptyState,
  RequestErrorState,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { useGetWordEntriesQuery } from '../api';
import { MainEntry, SaveEntryButton } from './MainEntry';
import { RelatedEntries } from './RelatedEntries';

function EntryPlaceholder() {
  return (
    <SkeletonGroup>
      <Skeleton width="45%" height={36} />
      <Skeleton width="20%" height={24} />
      <Skeleton width="70%" height={20} />
      <Skeleton height={68} />
      <Skeleton height={52} radius={16} />
    </SkeletonGroup>
  );
}

function UnknownWord({ word, language }) {
  const { t } = useTranslation('dictionary');
  return (
    <EmptyState
      pose="thinking"
      icon="search"
      title={t('unknown.title', { word })}
      message={t('unknown.message')}
    >
      <SpeakButton text={word} language={language} label={t('unknown.listen')} />
    </EmptyState>
  );
}

function LookupResult({ result, word, language }) {
  const { t } = useTranslation('dictionary');
  const { tappedForm, entries, affixes } = result;
  const [mainEntry, ...otherEntries] = entries;
  const attribution = entries.find((entry) => entry.attribution)?.attribution;
  return (
    <>
      {mainEntry ? (
        <MainEntry entry={mainEntry} tappedForm={tappedForm} language={language} />
      ) : (
        <UnknownWord word={word} language={language} />
      )}
      <RelatedEntries title={t('affixes')} entries={affixes} language={language} />
      <RelatedEntries canSave title={t('related')} entries={otherEntries} language={language} />
      {attribution && <Text variant="caption">{t('attribution', attribution)}</Text>}
    </>
  );
}

function OpenSheet({ selection, onClose }) {
  const { t } = useTranslation('dictionary');
  const styles = useStyles();
  const { currentData: result, error, isFetching, refetch } = useGetWordEntriesQuery(selection);
  const { word, language } = selection;
  const mainEntry = result?.entries[0];
  return (
    <BottomSheet
      isVisible
      title={t('title')}
      onClose={onClose}
      footer={mainEntry && <SaveEntryButton entry={mainEntry} language={language} />}
    >
      <View style={styles.content}>
        {result && <LookupResult result={result} word={word} language={language} />}
        {!result && error && (
          <RequestErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
        )}
        {!result && !error && <EntryPlaceholder />}
      </View>
    </BottomSheet>
  );
}

/**
 * The entry of a tapped word. It is closed while `selection` is null.
 *
 * @param {object} props
 * @param {{word: string, text: string, index: number, language: string} | null} props.selection
 *   What `TargetText` passes to `onWordPress`: `word` starts at code point `index` of `text`.
 */
export function DictionarySheet({ selection, onClose }) {
  return selection && <OpenSheet selection={selection} onClose={onClose} />;
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingBottom: spacing.xs },
}));
