import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  RequestErrorState,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  SkeletonText,
} from '../../../shared/components';
import { MemberView } from '../components/MemberView';
import { OfferView } from '../components/OfferView';
import { PremiumFrame } from '../components/PremiumFrame';
import { UpgradedView } from '../components/UpgradedView';
import { useMembership } from '../hooks/useMembership';

export function PremiumScreen() {
  const { t } = useTranslation('billing');
  const { data: membership, error, isFetching, refetch } = useMembership();
  const [wasFree, setWasFree] = useState(false);
  if (membership?.tier === 'free' && !wasFree) setWasFree(true);

  if (membership?.tier === 'free') return <OfferView membership={membership} />;
  if (membership && wasFree) return <UpgradedView membership={membership} />;
  if (membership) return <MemberView membership={membership} />;
  return (
    <PremiumFrame hasGradient={!error}>
      {error ? (
        <RequestErrorState
          error={error}
          {...(error.kind === 'offline' && { message: t('offline') })}
          isRetrying={isFetching}
          onRetry={() => refetch()}
        />
      ) : (
        <SkeletonGroup>
          <Skeleton height={160} radius={20} />
          <SkeletonRows rowCount={3} />
          <SkeletonText />
        </SkeletonGroup>
      )}
    </PremiumFrame>
  );
}
