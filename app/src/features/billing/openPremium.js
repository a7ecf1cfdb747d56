import { router } from 'expo-router';

export function openPremium() {
  router.navigate('/premium');
}
