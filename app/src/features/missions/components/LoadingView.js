import {
  NavigationBar,
  RequestErrorState,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../../shared/components';

/** A stacked mission screen whose data is loading, or failed to load with `error`. */
export function LoadingView({ error, onRetry, onClose }) {
  return (
    <Screen header={<NavigationBar onClose={onClose} />}>
      {error ? (
        <RequestErrorState error={error} onRetry={onRetry} />
      ) : (
        <SkeletonGroup>
          <Skeleton width="60%" height={28} />
          <Skeleton height={112} radius={16} />
          <Skeleton height={176} radius={16} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
