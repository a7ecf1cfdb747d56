import { Stack } from 'expo-router';

export function PracticeLayout() {
  return <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />;
}
