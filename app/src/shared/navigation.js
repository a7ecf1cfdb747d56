import { router } from 'expo-router';

/** Goes back, or to the start screen when a link opened the current one. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
