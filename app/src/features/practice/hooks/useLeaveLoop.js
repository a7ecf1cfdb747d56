import { useRouter } from 'expo-router';

/** Returns a function that closes the loop, also when a link opened it with nothing behind it. */
export function useLeaveLoop() {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
