import { useTranslation } from 'react-i18next';

import { PagedList, SkeletonGroup, SkeletonRows, SkeletonText } from '../../../shared/components';

/** The items of an infinite query `endpoint`. Other props are those of `PagedList`. */
export function SettingsList({ endpoint, renderItem, ...listProps }) {
  const { t } = useTranslation('settings');
  const query = endpoint.useInfiniteQuery();
  return (
    <PagedList
      query={query}
      renderPage={(items) => items.map(renderItem)}
      moreLabel={t('showMore')}
      skeleton={
        <SkeletonGroup>
          <SkeletonText lineCount={2} />
          <SkeletonRows />
          <SkeletonRows />
        </SkeletonGroup>
      }
      {...listProps}
    />
  );
}
