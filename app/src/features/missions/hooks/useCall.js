import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { playSuccessHaptic } from '../../../shared/audio';
import { useRealtime } from '../../../shared/realtime';
import { useServices } from '../../../shared/services';
import { isInCall } from '../call/callMachine';
import { createCall } from '../call/callService';
import { activeSessionChanged } from '../missionsSlice';

/** One search and its call, for the life of the component. Only the first `request` is used. */
export function useCall(request) {
  const realtime = useRealtime();
  const { callDevice } = useServices();
  const dispatch = useDispatch();
  const [call] = useState(() => createCall({ realtime, callDevice, request }));
  const state = useSyncExternalStore(call.subscribe, call.getState);
  const activeSessionId = isInCall(state) ? state.sessionId : null;

  useEffect(() => {
    function handleAppState(appState) {
      if (appState === 'background') call.handleBackground();
    }
    // The app may leave the foreground while the lobby loads or the microphone opens.
    call.start().then(() => handleAppState(AppState.currentState));
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => {
      subscription.remove();
      call.leave();
    };
  }, [call]);

  useEffect(() => {
    if (!activeSessionId) return undefined;
    playSuccessHaptic();
    dispatch(activeSessionChanged(activeSessionId));
    return () => dispatch(activeSessionChanged(null));
  }, [activeSessionId, dispatch]);

  return { call, state };
}
