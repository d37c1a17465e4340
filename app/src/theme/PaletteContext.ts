import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DAY_PALETTE, NIGHT_PALETTE, type Palette } from './palette';

export const PaletteContext = createContext(DAY_PALETTE);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Builds a style sheet once per palette and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const dayStyles = StyleSheet.create(buildStyles(DAY_PALETTE));
  const nightStyles = StyleSheet.create(buildStyles(NIGHT_PALETTE));
  return function useStyles() {
    return usePalette().isNight ? nightStyles : dayStyles;
  };
}
