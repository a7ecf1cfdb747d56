import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';

import { hasLearningPlan, isOnboardingComplete } from '../features/onboarding';
import { useReminderSync } from '../features/reminder';
import { ToastProvider } from '../shared/components';
import { i18n } from '../shared/i18n';
import {
  selectIsSessionRestored,
  selectUiLang,
  useCurrentUser,
  useProfileSync,
} from '../shared/session';
import { FONT_ASSETS } from '../shared/theme';
import { NavigationThemeProvider } from './NavigationThemeProvider';
import { StackLayout } from './StackLayout';

function RootNavigator() {
  const user = useCurrentUser();
  const isLearner = user !== null && isOnboardingComplete(user);
  useProfileSync();
  useReminderSync();
  useEffect(() => hideSplashScreen(), []);

  // A route that its guard refuses leads to the first group that is allowed.
  return (
    <StackLayout>
      <Stack.Protected guard={isLearner}>
        <Stack.Screen name="(learner)" />
      </Stack.Protected>
      <Stack.Protected guard={user !== null && hasLearningPlan(user)}>
        <Stack.Screen name="placement" />
      </Stack.Protected>
      <Stack.Protected guard={user !== null && !isLearner}>
        <Stack.Screen name="(onboarding)" />
      </Stack.Protected>
      <Stack.Protected guard={user === null}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </StackLayout>
  );
}

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isSessionRestored = useSelector(selectIsSessionRestored);
  const uiLang = useSelector(selectUiLang);

  useLayoutEffect(() => {
    i18n.changeLanguage(uiLang);
  }, [uiLang]);

  // The splash screen is still visible. After a font error, text uses the system font.
  if (!isSessionRestored || !(areFontsLoaded || fontError)) return null;

  return (
    <ToastProvider>
      <StatusBar style="auto" />
      <NavigationThemeProvider>
        <RootNavigator />
      </NavigationThemeProvider>
    </ToastProvider>
  );
}
