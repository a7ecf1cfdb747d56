import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 700;

/** True on phones where illustrations and large controls must shrink to leave room for content. */
export function useIsShortScreen() {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
