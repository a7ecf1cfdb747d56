import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  RequestErrorNotice,
  RequestErrorState,
  SkeletonGroup,
  SkeletonRows,
  SkeletonText,
} from '../../../shared/components';

/**
 * One page of a list, followed by the next page once the learner asks for it.
 *
 * @param {object} props
 * @param {object} props.endpoint An API endpoint that pages by cursor.
 * @param {import('react').ReactNode} props.intro Shown above the items.
 * @param {import('react').ReactNode} props.emptyState Shown when the list has no item.
 */
export function ListPage({ endpoint, renderItem, intro, emptyState, cursor }) {
  const { t } = useTranslation('settings');
  const [isNextPageVisible, setIsNextPageVisible] = useState(false);
  const { currentData: page, error, isFetching, refetch } = endpoint.useQuery({ cursor });

  if (!page && error) {
    return <RequestErrorState error={error} isRetrying={isFetching} onRetry={refetch} />;
  }
  if (!page) {
    return (
      <SkeletonGroup>
        <SkeletonText lineCount={2} />
        <SkeletonRows />
        <SkeletonRows />
      </SkeletonGroup>
    );
  }
  if (page.items.length === 0) return emptyState;
  return (
    <>
      {intro}
      <RequestErrorNotice error={error} action={{ label: t('common:retry'), onPress: refetch }} />
      {page.items.map(renderItem)}
      {page.nextCursor && isNextPageVisible && (
        <ListPage endpoint={endpoint} renderItem={renderItem} cursor={page.nextCursor} />
      )}
      {page.nextCursor && !isNextPageVisible && (
        <Button variant="text" label={t('showMore')} onPress={() => setIsNextPageVisible(true)} />
      )}
    </>
  );
}
