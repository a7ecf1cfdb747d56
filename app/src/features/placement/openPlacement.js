import { router } from 'expo-router';

/** Opens a retake. The route guard opens the check by itself for a language without a level. */
export function openPlacement() {
  router.navigate('/placement');
}
