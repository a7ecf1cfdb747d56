export { TONES } from './colors';
export { createStyles, useTheme } from './theme';
export { FONT_ASSETS, MAX_FONT_SCALE, TEXT_VARIANTS, getFontFamily } from './typography';
