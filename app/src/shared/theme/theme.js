import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors } from './colors';

const metrics = {
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48, gutter: 16 },
  radii: { input: 12, card: 16, feature: 20, tabBar: 30, round: 999 },
  sizes: { touchTarget: 44, control: 52, tabBar: 68, maxContentWidth: 560 },
  durations: { fast: 200, normal: 300 },
  shadows: {
    card: '0px 2px 8px rgba(54, 121, 138, 0.05)',
    floating: '0px 6px 20px rgba(15, 30, 33, 0.14)',
  },
};

const lightTheme = { ...metrics, isDark: false, colors: lightColors };
const darkTheme = { ...metrics, isDark: true, colors: darkColors };

/** Returns the theme of the system's colour scheme. */
export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/**
 * Builds one style sheet per theme and returns a hook that selects the current one.
 *
 * @example const useStyles = createStyles(({ colors }) => ({ root: { color: colors.body } }));
 * @param {(theme: typeof lightTheme) => object} buildStyles
 */
export function createStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
