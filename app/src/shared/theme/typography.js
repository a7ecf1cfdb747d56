/** The argument of expo-font's `useFonts`. Each weight is a family of its own, as Android requires. */
export const FONT_ASSETS = {
  'Montserrat-Regular': require('../../assets/fonts/Montserrat_400Regular.ttf'),
  'Montserrat-SemiBold': require('../../assets/fonts/Montserrat_600SemiBold.ttf'),
  'Montserrat-Bold': require('../../assets/fonts/Montserrat_700Bold.ttf'),
  'Pretendard-Regular': require('../../assets/fonts/Pretendard-Regular.otf'),
  'Pretendard-SemiBold': require('../../assets/fonts/Pretendard-SemiBold.otf'),
  'Pretendard-Bold': require('../../assets/fonts/Pretendard-Bold.otf'),
};

const WEIGHT_SUFFIXES = { regular: 'Regular', semibold: 'SemiBold', bold: 'Bold' };

/** Montserrat has no Hangul glyphs, so `isKorean` selects Pretendard. */
export function getFontFamily(weight, isKorean) {
  return `${isKorean ? 'Pretendard' : 'Montserrat'}-${WEIGHT_SUFFIXES[weight]}`;
}

/** Text follows the system's font size up to the 200% that WCAG requires. */
export const MAX_FONT_SCALE = 2;

export const TEXT_VARIANTS = {
  score: { fontSize: 44, lineHeight: 52, weight: 'bold', color: 'heading' },
  display: { fontSize: 30, lineHeight: 38, weight: 'bold', color: 'heading' },
  title: { fontSize: 24, lineHeight: 32, weight: 'bold', color: 'heading' },
  target: { fontSize: 21, lineHeight: 31, weight: 'semibold', color: 'strong' },
  heading: { fontSize: 20, lineHeight: 27, weight: 'bold', color: 'heading' },
  subheading: { fontSize: 18, lineHeight: 26, weight: 'semibold', color: 'strong' },
  label: { fontSize: 16, lineHeight: 23, weight: 'semibold', color: 'strong' },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular', color: 'body' },
  small: { fontSize: 14, lineHeight: 21, weight: 'regular', color: 'body' },
  caption: { fontSize: 12, lineHeight: 17, weight: 'regular', color: 'caption' },
  overline: { fontSize: 12, lineHeight: 17, weight: 'semibold', color: 'caption' },
};
