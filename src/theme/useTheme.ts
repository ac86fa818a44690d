import { StyleSheet, useColorScheme } from 'react-native';

import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from './colors';

export function useScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useScheme()];
}

/** Builds a style sheet for each scheme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(defineStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useScheme()];
  };
}
