import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { missionsApi } from '../api';
import { activeSessionChanged, selectActiveSessionId } from '../missionsSlice';
import { openCall } from '../navigation';

/** Reopens the call during which the app was killed, if the server still holds it open. */
export function useCallRecovery() {
  const dispatch = useDispatch();
  const storedSessionId = useSelector(selectActiveSessionId);
  const isCallOpen = usePathname() === '/mission/call';
  const [sessionId] = useState(isCallOpen ? null : storedSessionId);
  const { currentData: lobby } = missionsApi.useGetMissionLobbyQuery(undefined, {
    skip: !sessionId || sessionId !== storedSessionId || isCallOpen,
  });

  useEffect(() => {
    if (!lobby) return;
    dispatch(activeSessionChanged(null));
    if (lobby.activeSessionId === sessionId) openCall({ sessionId });
  }, [dispatch, lobby, sessionId]);
}
