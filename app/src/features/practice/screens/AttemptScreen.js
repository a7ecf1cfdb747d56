import { useLocalSearchParams } from 'expo-router';

import { useExitGuard } from '../../../shared/audio';
import { useNavigateBack } from '../../../shared/navigation';
import { useHardwareBack } from '../../../shared/useHardwareBack';
import { practiceApi } from '../api';
import { ExitSheet } from '../components/ExitSheet';
import { LoopPlaceholder } from '../components/LoopPlaceholder';
import { LoopHeader } from '../components/LoopHeader';
import { useLoop } from '../hooks/useLoop';
import { getPreviousView } from '../loopMachine';
import { AnswerStep } from '../steps/AnswerStep';
import { LiveResultStep } from '../steps/LiveResultStep';
import { MissionResultStep } from '../steps/MissionResultStep';
import { RebuildResultStep } from '../steps/RebuildResultStep';
import { ThinkStep } from '../steps/ThinkStep';

const COMPONENT_BY_VIEW = {
  say: AnswerStep,
  think: ThinkStep,
  rebuild: AnswerStep,
  rebuildResult: RebuildResultStep,
  live: AnswerStep,
  liveResult: LiveResultStep,
};

function Loop({ initialAttempt }) {
  const loop = useLoop(initialAttempt);
  const navigateBack = useNavigateBack();
  const exitGuard = useExitGuard(navigateBack);
  const { isRecording } = exitGuard;
  const StepComponent = loop.attempt.missionSessionId
    ? MissionResultStep
    : COMPONENT_BY_VIEW[loop.view];

  function requestExit() {
    if (loop.view === 'liveResult') navigateBack();
    else exitGuard.openConfirmation();
  }

  useHardwareBack(() => {
    const previousView = getPreviousView(loop);
    // Going back would discard the recording, or withdraw an answer that waits for a connection.
    if (isRecording || loop.submission.error?.kind === 'offline') requestExit();
    else if (loop.submission.status === 'failed') loop.dismissFailure();
    else if (previousView && loop.submission.status === 'idle') loop.openView(previousView);
    else requestExit();
  });

  return (
    <>
      <StepComponent
        key={loop.view}
        loop={loop}
        header={<LoopHeader step={loop.step} onClose={requestExit} />}
        isRecording={isRecording}
        onLeave={navigateBack}
        {...exitGuard.composerProps}
      />
      {exitGuard.isConfirming && (
        <ExitSheet
          attemptId={initialAttempt.id}
          onLeave={exitGuard.confirmExit}
          onClose={exitGuard.closeConfirmation}
        />
      )}
    </>
  );
}

/** The loop of the `attemptId` parameter, at the step where it was left. */
export function AttemptScreen() {
  const { attemptId } = useLocalSearchParams();
  const {
    currentData: attempt,
    error,
    isFetching,
    refetch,
  } = practiceApi.useGetAttemptQuery(attemptId);
  if (!attempt) return <LoopPlaceholder error={isFetching ? undefined : error} onRetry={refetch} />;
  return <Loop key={attempt.id} initialAttempt={attempt} />;
}
