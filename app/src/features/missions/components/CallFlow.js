import { Redirect, router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Screen } from '../../../shared/components';
import { useHardwareBack } from '../../../shared/useHardwareBack';
import { isInCall } from '../call/callMachine';
import { useCall } from '../hooks/useCall';
import { exitMission } from '../navigation';
import { AbortedView } from './AbortedView';
import { CallView } from './CallView';
import { MatchingView } from './MatchingView';
import { SafetySheet } from './SafetySheet';
import { StoppedView } from './StoppedView';

/** One search and its call, from the microphone check to the call's end. */
export function CallFlow({ request, onRetry }) {
  const { t } = useTranslation('missions');
  const { call, state } = useCall(request);
  const [overlay, setOverlay] = useState(null);
  const { phase, session, sessionId } = state;
  const attemptId = session?.attemptId ?? request.attemptId;
  const isLoop = Boolean(attemptId);
  const closeOverlay = () => setOverlay(null);
  const openSafetySheet = () => setOverlay('safety');
  const confirmLeave = () => setOverlay('leave');

  function exitCall() {
    call.leave();
    exitMission(attemptId);
  }

  useHardwareBack(isInCall(state) ? confirmLeave : exitCall);

  // A retry or a reload of this route then rejoins the call, and does not queue again.
  useEffect(() => {
    if (sessionId) router.setParams({ sessionId });
  }, [sessionId]);

  function renderPhase() {
    if (isInCall(state)) {
      return (
        <CallView call={call} state={state} onReport={openSafetySheet} onLeave={confirmLeave} />
      );
    }
    if (phase === 'stopped' && state.stopReason !== 'cancelled') {
      return <StoppedView state={state} isLoop={isLoop} onRetry={onRetry} onExit={exitCall} />;
    }
    if (phase !== 'ended') return <MatchingView state={state} onCancel={exitCall} />;
    if (session && !state.isEvidenceDue) {
      const endedSession = { ...session, endReason: state.endReason };
      return (
        <AbortedView
          session={endedSession}
          isLoop={isLoop}
          onReport={openSafetySheet}
          onExit={exitCall}
        />
      );
    }
    // A report that is being written outlasts the call.
    if (overlay === 'safety') return <Screen />;
    const params = { sessionId, ...(attemptId && { attemptId }) };
    return <Redirect href={{ pathname: '/mission/[sessionId]', params }} />;
  }

  return (
    <>
      {renderPhase()}
      {session && (
        <SafetySheet
          isVisible={overlay === 'safety'}
          session={session}
          isInCall={isInCall(state)}
          onBlock={call.leave}
          onClose={closeOverlay}
        />
      )}
      <ConfirmDialog
        isDestructive
        isVisible={overlay === 'leave' && isInCall(state)}
        icon="exit-outline"
        title={t('leave.title')}
        message={t(`leave.${phase === 'live' ? 'liveMessage' : 'connectingMessage'}`)}
        confirmLabel={t('leave.confirm')}
        cancelLabel={t('leave.cancel')}
        onConfirm={call.leave}
        onCancel={closeOverlay}
      />
    </>
  );
}
