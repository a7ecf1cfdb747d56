import { router } from 'expo-router';

/** Resumes `attemptId` when there is one, and otherwise starts a loop on `situation`. */
export function openPractice({ attemptId, situation }) {
  router.navigate(
    attemptId
      ? `/practice/${attemptId}`
      : { pathname: '/practice/new', params: { situationId: situation.id } },
  );
}
