import { Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '../../../shared/components';
import { useHardwareBack } from '../../../shared/useHardwareBack';
import { useUpgradeAction } from '../../billing';
import { missionsApi } from '../api';
import { CallFlow } from '../components/CallFlow';
import { GroundRulesView } from '../components/GroundRulesView';
import { LoadingView } from '../components/LoadingView';
import { OutcomeView } from '../components/OutcomeView';
import { useRestriction } from '../hooks/useRestriction';
import { exitMission } from '../navigation';

// A swipe must not leave the call without a question.
const SCREEN_OPTIONS = { gestureEnabled: false, animation: 'fade' };

function PreCallFrame({ onExit, children }) {
  useHardwareBack(onExit);
  return children;
}

/** Shows what stops the learner from queueing, and otherwise starts the call. */
function CallGate({ lobby, request, onRetry, onExit }) {
  const { t } = useTranslation('missions');
  const restriction = useRestriction(lobby);
  // Left open under Premium, this screen would start to queue as soon as the quota grows.
  const upgradeAction = useUpgradeAction(lobby, { onOpen: onExit });
  const canStart = Boolean(request.sessionId) || (!restriction && lobby.hasAcceptedGroundRules);
  // The lobby is refetched during a call, and then reports the quota that the call used.
  const [hasStarted, setHasStarted] = useState(false);
  if (canStart && !hasStarted) setHasStarted(true);

  if (hasStarted) return <CallFlow request={request} onRetry={onRetry} />;
  return (
    <PreCallFrame onExit={onExit}>
      {restriction ? (
        <OutcomeView
          header={<NavigationBar onClose={onExit} />}
          {...restriction}
          action={{ label: t(request.attemptId ? 'backToLoop' : 'backToLobby'), onPress: onExit }}
          secondaryAction={upgradeAction}
        />
      ) : (
        <GroundRulesView onClose={onExit} />
      )}
    </PreCallFrame>
  );
}

function CallAttempt({ request, onRetry }) {
  const [mountTime] = useState(Date.now);
  const { data, error, fulfilledTimeStamp, isFetching, refetch } =
    missionsApi.useGetMissionLobbyQuery(undefined, { refetchOnMountOrArgChange: true });
  const onExit = () => exitMission(request.attemptId);

  // A cached lobby may hold an outdated quota or suspension.
  const [isLobbyFresh, setIsLobbyFresh] = useState(false);
  if (!isLobbyFresh && fulfilledTimeStamp >= mountTime) setIsLobbyFresh(true);

  if (data && isLobbyFresh) {
    return <CallGate lobby={data} request={request} onRetry={onRetry} onExit={onExit} />;
  }
  return (
    <PreCallFrame onExit={onExit}>
      <LoadingView error={isFetching ? undefined : error} onRetry={refetch} onClose={onExit} />
    </PreCallFrame>
  );
}

/** Queues for `missionId`, for the loop `attemptId` or for any mission, or rejoins `sessionId`. */
export function CallScreen() {
  const { missionId, attemptId, sessionId } = useLocalSearchParams();
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <CallAttempt
        key={attemptCount}
        request={{ missionId, attemptId, sessionId }}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
    </>
  );
}
