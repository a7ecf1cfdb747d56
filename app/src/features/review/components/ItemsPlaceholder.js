import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { RequestErrorState, SkeletonGroup } from '../../../shared/components';
import { selectReview, syncRequested } from '../reviewSlice';

/** Shown before the first sync: the skeleton in `children`, or the error that stopped the sync. */
export function ItemsPlaceholder({ children }) {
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
  return <SkeletonGroup>{children}</SkeletonGroup>;
}
