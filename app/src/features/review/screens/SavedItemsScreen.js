import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import {
  EmptyState,
  NavigationBar,
  Screen,
  Skeleton,
  SkeletonRows,
  Text,
  TextField,
} from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { createStyles } from '../../../shared/theme';
import { EditItemSheet } from '../components/EditItemSheet';
import { ItemsPlaceholder } from '../components/ItemsPlaceholder';
import { RefusalNotice } from '../components/RefusalNotice';
import { SavedItemRow } from '../components/SavedItemRow';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useSyncOnFocus } from '../hooks/useSyncOnFocus';
import { createItemSearch } from '../search';
import { selectHasData, selectItems } from '../selectors';

// Fills the tallest phone.
const INITIAL_ROW_COUNT = 7;

function SearchableList({ items, onEdit }) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const now = useCurrentTime();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const findItems = useMemo(() => createItemSearch(items), [items]);
  const matches = useMemo(() => findItems(deferredQuery), [deferredQuery, findItems]);

  return (
    <>
      <TextField
        label={t('saved.search')}
        icon="search"
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        onChangeText={setQuery}
      />
      <FlatList
        data={matches}
        extraData={now}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <SavedItemRow item={item} now={now} onPress={onEdit} />}
        ListHeaderComponent={
          matches.length > 0 && (
            <Text variant="overline" aria-live="polite">
              {t('saved.count', { count: matches.length })}
            </Text>
          )
        }
        ListEmptyComponent={
          <EmptyState
            pose="thinking"
            icon="search"
            title={t('saved.noMatches.title')}
            message={t('saved.noMatches.message')}
            secondaryAction={{ label: t('saved.noMatches.clear'), onPress: () => setQuery('') }}
          />
        }
      />
    </>
  );
}

/** Every saved item of the target language, earliest due first. */
export function SavedItemsScreen() {
  const { t } = useTranslation('review');
  const items = useSelector(selectItems);
  const hasData = useSelector(selectHasData);
  const [editedItem, setEditedItem] = useState(null);
  useSyncOnFocus();

  return (
    <Screen
      isScrollable={false}
      header={<NavigationBar title={t('saved.title')} onBack={navigateBack} />}
    >
      <RefusalNotice />
      {!hasData && (
        <ItemsPlaceholder>
          <Skeleton height={52} />
          <SkeletonRows rowCount={4} />
        </ItemsPlaceholder>
      )}
      {hasData && items.length > 0 && <SearchableList items={items} onEdit={setEditedItem} />}
      {hasData && items.length === 0 && (
        <EmptyState
          icon="bookmark-outline"
          title={t('saved.empty')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), icon: 'mic', onPress: () => router.dismissTo('/') }}
        />
      )}
      {editedItem && <EditItemSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flexGrow: 1, gap: spacing.sm },
}));
