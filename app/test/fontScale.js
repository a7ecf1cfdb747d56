import { Dimensions } from 'react-native';

/** Sets the system's font size for components that render afterwards. 1 is the default size. */
export function setFontScale(fontScale) {
  const dimensions = { ...Dimensions.get('window'), fontScale };
  Dimensions.set({ window: dimensions, screen: dimensions });
}
