import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { useMemo } from 'react';

import { useTheme } from '../shared/theme';

/** Navigators draw this background during a transition. Their default is light in dark mode too. */
export function NavigationThemeProvider({ children }) {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
  return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>;
}
