import { router } from 'expo-router';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { RecordingExitDialog, useExitGuard } from '../../../shared/audio';
import {
  NavigationBar,
  RequestErrorState,
  Screen,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  SkeletonText,
} from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { useCurrentUser } from '../../../shared/session';
import { useHardwareBack } from '../../../shared/useHardwareBack';
import { onboardingReopened } from '../../onboarding';
import { placementApi } from '../api';
import { ChoiceItem } from '../components/ChoiceItem';
import { Intro } from '../components/Intro';
import { Result } from '../components/Result';
import { SpeakingItem } from '../components/SpeakingItem';
import { WritingItem } from '../components/WritingItem';
import { getItemKey } from '../draftSlice';

const ITEM_VIEWS = {
  listening: ChoiceItem,
  reading: ChoiceItem,
  writing: WritingItem,
  speaking: SpeakingItem,
};

const openHome = () => router.dismissTo('/');

export function PlacementScreen() {
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const {
    data: placement,
    error,
    isFetching,
    refetch,
  } = placementApi.useGetPlacementQuery(undefined, { skip: !user });
  const [isCheckOpen, setIsCheckOpen] = useState(false);

  function goBack() {
    if (user.level) return navigateBack();
    dispatch(onboardingReopened(user));
    return router.replace('/onboarding');
  }

  const exitGuard = useExitGuard(() => setIsCheckOpen(false));
  const leaveCheck = placement?.item ? exitGuard.requestExit : openHome;
  useHardwareBack(isCheckOpen ? leaveCheck : goBack);

  if (!placement) {
    return (
      <Screen header={<NavigationBar onBack={goBack} />}>
        {error ? (
          <RequestErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
        ) : (
          <SkeletonGroup>
            <Skeleton width="70%" height={32} />
            <SkeletonText lineCount={2} />
            <SkeletonRows rowCount={4} />
          </SkeletonGroup>
        )}
      </Screen>
    );
  }
  if (isCheckOpen && placement.item) {
    const ItemView = ITEM_VIEWS[placement.item.skill];
    return (
      <>
        <ItemView
          key={getItemKey(placement)}
          placement={placement}
          composerProps={exitGuard.composerProps}
          onClose={exitGuard.requestExit}
        />
        <RecordingExitDialog exitGuard={exitGuard} />
      </>
    );
  }
  if (isCheckOpen && placement.result) {
    return <Result result={placement.result} onFinish={openHome} />;
  }
  return <Intro placement={placement} onOpenCheck={() => setIsCheckOpen(true)} onBack={goBack} />;
}
