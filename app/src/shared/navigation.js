import { router, useNavigation } from 'expo-router';

/** Goes back, or to the start screen when a link opened the current one. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/**
 * Returns `navigateBack` for use after a request. It does nothing once the calling screen has lost
 * focus, so a late response cannot close another screen.
 */
export function useNavigateBack() {
  const navigation = useNavigation();
  return function navigateBackIfFocused() {
    if (navigation.isFocused()) navigateBack();
  };
}
