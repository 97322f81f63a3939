import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorPalette, COLORS_BY_SCHEME } from '@/constants/theme';
import { memoizeByArguments } from '@/utils/memoize';

type ColorScheme = keyof typeof COLORS_BY_SCHEME;

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): ColorPalette {
  return COLORS_BY_SCHEME[use(ColorSchemeContext)];
}

/** Returns a hook that gives the style sheet for the current color scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ColorPalette) => Styles,
): () => Styles {
  const getStyles = memoizeByArguments((scheme: ColorScheme) =>
    StyleSheet.create(defineStyles(COLORS_BY_SCHEME[scheme])),
  );
  return function useStyles() {
    return getStyles(use(ColorSchemeContext));
  };
}
