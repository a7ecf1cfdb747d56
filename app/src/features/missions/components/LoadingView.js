import {
  Card,
  NavigationBar,
  RequestErrorState,
  Screen,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  SkeletonText,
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
          <Card>
            <SkeletonText />
          </Card>
          <SkeletonRows rowCount={2} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
