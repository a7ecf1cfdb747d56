import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { RequestErrorNotice } from './RequestErrorNotice';
import { RequestErrorState } from './RequestErrorState';

/**
 * The loaded pages of a list, followed by a button that loads the next one.
 *
 * @param {object} props
 * @param {object} props.query The hook result of an infinite query that uses `CURSOR_PAGING`.
 * @param {(items: object[]) => import('react').ReactNode} props.renderPage
 * @param {string} props.moreLabel
 * @param {import('react').ReactNode} props.skeleton Shown in place of a loading page.
 * @param {import('react').ComponentType} [props.PageError] Shown in place of a failed page, with the
 *   props of `RequestErrorState`.
 * @param {import('react').ReactNode} [props.intro] Shown above the items.
 * @param {import('react').ReactNode} [props.emptyState] Shown when the list has no item.
 */
export function PagedList({
  query,
  renderPage,
  moreLabel,
  skeleton,
  PageError = RequestErrorState,
  intro,
  emptyState,
}) {
  const { t } = useTranslation();
  const { currentData, error, isFetching, refetch } = query;
  const { hasNextPage, isFetchingNextPage, isFetchNextPageError } = query;
  const loadNextPage = () => query.fetchNextPage();

  if (!currentData) {
    return error ? <PageError error={error} isRetrying={isFetching} onRetry={refetch} /> : skeleton;
  }
  const pages = currentData.pages.filter((page) => page.items.length > 0);
  if (pages.length === 0) return emptyState;

  function renderNextPage() {
    if (isFetchingNextPage) return skeleton;
    if (isFetchNextPageError) return <PageError error={error} onRetry={loadNextPage} />;
    // RTK Query ignores `fetchNextPage` during a refetch.
    return (
      <Button variant="text" label={moreLabel} isLoading={isFetching} onPress={loadNextPage} />
    );
  }

  return (
    <>
      {intro}
      {!isFetchingNextPage && !isFetchNextPageError && (
        <RequestErrorNotice
          error={error}
          action={{ label: t('retry'), isLoading: isFetching, onPress: refetch }}
        />
      )}
      {pages.map((page, index) => (
        <Fragment key={index}>{renderPage(page.items)}</Fragment>
      ))}
      {hasNextPage && renderNextPage()}
    </>
  );
}
