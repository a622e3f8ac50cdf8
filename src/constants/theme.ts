import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#F5F8FC',
  surface: '#FFFFFF',
  muted: '#F8FAFD',
  border: '#E1E8F2',
  /** The edge of a text field, which needs a contrast of 3 where `border` is decorative. */
  fieldBorder: '#8290A6',
  text: '#14213D',
  textSecondary: '#5B677D',
  primary: '#0E67C7',
  primaryTint: '#EAF4FF',
  onPrimary: '#FFFFFF',
  // Teal, amber and error are fills. Text and icons use the `Text` variants, which have a contrast of 4.5.
  teal: '#21C7B7',
  tealText: '#0A7168',
  tealTint: '#E2F8F5',
  amber: '#D98B0B',
  amberText: '#8A5300',
  amberTint: '#FDF3DF',
  onAmber: '#14213D',
  error: '#E54B4B',
  errorText: '#BF2A2F',
  errorTint: '#FDECEC',
  scrim: 'rgba(11, 18, 32, 0.55)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorToken = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#0B1220',
  surface: '#141E2E',
  muted: '#1B293D',
  border: '#2A384C',
  fieldBorder: '#6B7C94',
  text: '#F2F6FC',
  textSecondary: '#A9B7CA',
  primary: '#5AAEFF',
  primaryTint: '#122D49',
  onPrimary: '#14213D',
  tealText: '#4FDCCD',
  tealTint: '#10332F',
  amberText: '#F2B650',
  amberTint: '#33270F',
  errorText: '#FF8F8F',
  errorTint: '#3A1C22',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** Magenta, indigo and orange, for options A to C. Map tiles are light in both colour schemes. */
export const ROUTE_COLORS = ['#C2187A', '#4338CA', '#C2500A'] as const;
/** The casing of a route line, and text on a route colour. */
export const ON_ROUTE_COLOR = '#FFFFFF';

export const RADII = { tile: 11, control: 14, card: 16, dialog: 22, round: 999 } as const;
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const SIZES = { touchTarget: 44, mapButton: 46, button: 48, header: 56, tabBar: 58, row: 58 } as const;

/** The `boxShadow` of a view that floats over other content. */
export const FLOATING_SHADOW = '0 2px 10px rgba(11, 18, 32, 0.2)';
export const DISABLED_OPACITY = 0.45;
/** Limits system font scaling in bars that do not scroll. */
export const MAX_BAR_FONT_SCALE = 1.4;

export const TYPOGRAPHY = {
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** The foreground and background tokens of each kind of message. */
export const TONES = {
  info: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'tealText', background: 'tealTint' },
  warning: { foreground: 'amberText', background: 'amberTint' },
  error: { foreground: 'errorText', background: 'errorTint' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof TONES;
