import { Stack } from 'expo-router';

import { useTheme } from '../shared/theme';

/** A stack whose screens draw their own navigation bars. */
export function StackLayout({ children }) {
  const { colors } = useTheme();
  const screenOptions = {
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
  };
  return <Stack screenOptions={screenOptions}>{children}</Stack>;
}
