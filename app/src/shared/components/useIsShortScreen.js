import { useWindowDimensions } from 'react-native';

import { useHasLargeText } from './useHasLargeText';

const SHORT_SCREEN_HEIGHT = 700;

/** True when illustrations and large controls must shrink to leave room for content. */
export function useIsShortScreen() {
  const hasLargeText = useHasLargeText();
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT || hasLargeText;
}
