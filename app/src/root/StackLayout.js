import { Stack } from 'expo-router';

/** A stack whose screens draw their own navigation bars. */
export function StackLayout({ children }) {
  return <Stack screenOptions={{ headerShown: false }}>{children}</Stack>;
}
