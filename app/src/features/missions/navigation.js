import { router } from 'expo-router';

import { navigateBack } from '../../shared/navigation';

/** `params` are the `request` of `createCall`. */
export function openCall(params) {
  router.navigate({ pathname: '/mission/call', params });
}

export function openSession(sessionId) {
  router.navigate(`/mission/${sessionId}`);
}

/** Returns to the loop `attemptId` when the mission is its Live step, and otherwise goes back. */
export function exitMission(attemptId) {
  if (attemptId) router.replace(`/practice/${attemptId}`);
  else navigateBack();
}
