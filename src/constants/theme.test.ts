import { DARK_COLORS, LIGHT_COLORS, ON_ROUTE_COLOR, ROUTE_COLORS, TONES } from './theme';

const WCAG_AA_TEXT_CONTRAST = 4.5;

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS = ['text', 'textSecondary', ...Object.values(TONES).map((tone) => tone.foreground)];
const BACKGROUND_TOKENS = [
  'background',
  'surface',
  'muted',
  ...Object.values(TONES).map((tone) => tone.background),
];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => BACKGROUND_TOKENS.map((background) => [text, background])),
  ['onPrimary', 'primary'],
  ['onPrimary', 'errorText'],
  ['onAmber', 'amber'],
];

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every %s text colour meets WCAG AA on every background', (_scheme, colors) => {
  const failingPairs = TOKEN_PAIRS.filter(
    ([text, background]) => getContrastRatio(colors[text], colors[background]) < WCAG_AA_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});

test.each(ROUTE_COLORS)('a letter on route colour %s meets WCAG AA', (routeColor) => {
  expect(getContrastRatio(ON_ROUTE_COLOR, routeColor)).toBeGreaterThanOrEqual(WCAG_AA_TEXT_CONTRAST);
});
