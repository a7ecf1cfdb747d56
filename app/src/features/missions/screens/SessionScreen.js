import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { RecordingExitDialog, useExitGuard } from '../../../shared/audio';
import { IconButton, NavigationBar } from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { missionsApi } from '../api';
import { AbortedView } from '../components/AbortedView';
import { EvaluatingView } from '../components/EvaluatingView';
import { EvidenceForm } from '../components/EvidenceForm';
import { EvidenceResult } from '../components/EvidenceResult';
import { LoadingView } from '../components/LoadingView';
import { SafetySheet } from '../components/SafetySheet';
import { removeEvidenceDraft } from '../missionsSlice';
import { exitMission } from '../navigation';
import { withdrawEvidence } from '../outboxHandlers';

const POLLING_INTERVAL_MS = 5000;

function Session({ session, attemptId }) {
  const { t } = useTranslation('missions');
  const dispatch = useDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const exitGuard = useExitGuard(navigateBack);
  const status = session.evidence?.status;
  const isSubmitted = status === 'pending' || status === 'evaluated';
  const exitProps = { isLoop: Boolean(attemptId), onExit: () => exitMission(attemptId) };
  const openSheet = () => setIsSheetOpen(true);

  missionsApi.endpoints.getMissionSession.useQuerySubscription(session.id, {
    pollingInterval: status === 'pending' ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  // Covers evidence whose response was lost, or that was sent from another device.
  useEffect(() => {
    if (!isSubmitted) return;
    dispatch(withdrawEvidence(session.id));
    dispatch(removeEvidenceDraft(session.id));
  }, [dispatch, isSubmitted, session.id]);

  const header = (
    <NavigationBar
      title={session.mission.title}
      onClose={exitGuard.requestExit}
      trailing={
        session.partner && (
          <IconButton icon="shield-outline" label={t('safety.open')} onPress={openSheet} />
        )
      }
    />
  );

  function renderView() {
    if (session.state === 'aborted') {
      return <AbortedView session={session} onReport={openSheet} {...exitProps} />;
    }
    if (status === 'evaluated') {
      return <EvidenceResult header={header} session={session} {...exitProps} />;
    }
    if (status === 'pending') return <EvaluatingView isDelayed header={header} />;
    return (
      <EvidenceForm
        header={header}
        session={session}
        {...exitGuard.composerProps}
        isSuspended={isSheetOpen || exitGuard.isConfirming}
      />
    );
  }

  return (
    <>
      {renderView()}
      <RecordingExitDialog exitGuard={exitGuard} />
      <SafetySheet
        isVisible={isSheetOpen}
        session={session}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

/**
 * A call that has ended: why it was aborted, or its evidence and result. With an `attemptId`
 * parameter, it leads back to that loop.
 */
export function SessionScreen() {
  const { sessionId, attemptId } = useLocalSearchParams();
  const {
    currentData: session,
    error,
    isFetching,
    refetch,
  } = missionsApi.useGetMissionSessionQuery(sessionId);

  if (!session) {
    return (
      <LoadingView
        error={isFetching ? undefined : error}
        onRetry={refetch}
        onClose={navigateBack}
      />
    );
  }
  if (!session.endReason) {
    return <Redirect href={{ pathname: '/mission/call', params: { sessionId } }} />;
  }
  return <Session session={session} attemptId={attemptId} />;
}
