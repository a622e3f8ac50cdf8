import type { Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@/constants/theme';

/** One object that is both a Paper theme and a React Navigation theme. */
type CombinedTheme = MD3Theme & NavigationTheme;

function combineThemes(baseTheme: MD3Theme, colors: ThemeColors): CombinedTheme {
  const { fontFamily } = baseTheme.fonts.default;
  return {
    ...baseTheme,
    fonts: {
      ...baseTheme.fonts,
      regular: { fontFamily, fontWeight: '400' },
      medium: { fontFamily, fontWeight: '500' },
      bold: { fontFamily, fontWeight: '600' },
      heavy: { fontFamily, fontWeight: '700' },
    },
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.border,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.fieldBorder,
      outlineVariant: colors.border,
      error: colors.errorText,
      backdrop: colors.scrim,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}

export const LIGHT_THEME = combineThemes(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = combineThemes(MD3DarkTheme, DARK_COLORS);
