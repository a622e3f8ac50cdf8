import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@/constants/theme';

export function useColors(): ThemeColors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that gives the style sheet for the system's colour scheme. Call it at module level. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
