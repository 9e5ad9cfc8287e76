import { colorsByScheme, type Colors, type ColorScheme } from '@dayleaf/tokens';
import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: colorsByScheme.light },
  dark: { scheme: 'dark', colors: colorsByScheme.dark },
};

/** Provided at the root, and again wherever a subtree has a fixed scheme. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  return themes[use(ColorSchemeContext)];
}

/** Builds the styles once per color scheme and returns a hook that selects the current set. */
export function createStyleHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
