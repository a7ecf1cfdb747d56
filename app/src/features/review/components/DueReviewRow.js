import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListCard, ListRow } from '../../../shared/components';
import { formatNextReview } from '../dueDates';
import { useDueItems } from '../hooks/useDueItems';
import { useSyncOnFocus } from '../hooks/useSyncOnFocus';
import { selectHasData, selectRefusedEntries } from '../selectors';

/** Home's link to Review. `serverCount` is shown until the device has its own copy of the items. */
export function DueReviewRow({ serverCount }) {
  const { t } = useTranslation('review');
  const { items, dueItems, now } = useDueItems();
  const count = useSelector(selectHasData) ? dueItems.length : serverCount;
  const refusedCount = useSelector(selectRefusedEntries).length;
  useSyncOnFocus();

  function getSubtitle() {
    if (refusedCount > 0) return t('refusal.summary', { count: refusedCount });
    return count === 0 && items.length > 0 ? formatNextReview(t, items, now) : undefined;
  }

  return (
    <ListCard>
      <ListRow
        icon="albums-outline"
        tone={count > 0 ? 'warning' : 'primary'}
        title={count > 0 ? t('dueCount', { count }) : t('noneDue')}
        subtitle={getSubtitle()}
        onPress={() => router.navigate('/review')}
      />
    </ListCard>
  );
}
