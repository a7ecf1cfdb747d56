export { RealtimeProvider, useRealtime } from './RealtimeProvider';
export { useTimeRemaining } from './useTimeRemaining';
