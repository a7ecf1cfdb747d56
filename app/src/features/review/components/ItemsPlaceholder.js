import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { RequestErrorState, Skeleton, SkeletonGroup } from '../../../shared/components';
import { selectReview, syncRequested } from '../reviewSlice';

/** Shown before the first sync: skeletons of `heights`, or the error that stopped the sync. */
export function ItemsPlaceholder({ heights }) {
  const { t } = useTranslation('review');
  const dispatch = useDispatch();
  const { isSyncing, syncError } = useSelector(selectReview);

  if (syncError) {
    return (
      <RequestErrorState
        error={syncError}
        {...(syncError.kind === 'offline' && { message: t('firstSync') })}
        isRetrying={isSyncing}
        onRetry={() => dispatch(syncRequested())}
      />
    );
  }
  return (
    <SkeletonGroup>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} radius={16} />
      ))}
    </SkeletonGroup>
  );
}
