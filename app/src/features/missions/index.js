export { useCallRecovery } from './hooks/useCallRecovery';
export { missionsSlice, selectEvidenceRecordings } from './missionsSlice';
export { missionsOutboxHandlers } from './outboxHandlers';
export { CallScreen } from './screens/CallScreen';
export { LobbyScreen } from './screens/LobbyScreen';
export { SessionScreen } from './screens/SessionScreen';
