import { TONES, darkColors, lightColors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const PAGE_TEXT_TOKENS = [
  'heading',
  'strong',
  'body',
  'caption',
  'primaryText',
  'warning',
  'error',
];
const OPAQUE_TONES = ['primary', 'neutral', 'warning', 'error'].map((name) => TONES[name]);

const TEXT_PAIRS = [
  ...PAGE_TEXT_TOKENS.flatMap((token) => [
    [token, 'background'],
    [token, 'surface'],
  ]),
  ...OPAQUE_TONES.flatMap(({ foreground, background }) => [
    [foreground, background],
    ['body', background],
  ]),
  ...['heading', 'body', 'caption', 'primaryText', 'error'].map((token) => [token, 'pageTint']),
  ['placeholder', 'surface'],
  ['strong', 'highlight'],
  ['onPrimary', 'primary'],
  ['onFeature', 'featureStart'],
  ['onFeature', 'callStart'],
  ['onFeature', 'callDanger'],
  ['callAccent', 'callStart'],
];

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s is readable on %s', (...tokens) => {
    const luminances = tokens.map((token) => getLuminance(colors[token]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
