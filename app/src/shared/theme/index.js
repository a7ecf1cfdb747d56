export { TONES } from './colors';
export { createStyles, useTheme } from './theme';
export { FONT_ASSETS, TEXT_VARIANTS, getFontFamily } from './typography';
