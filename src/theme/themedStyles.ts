import { StyleSheet } from 'react-native';
import type { Palette } from './palettes';
import { usePalette } from './ThemeProvider';

/** Makes a hook that gives a style sheet in the current palette. Each palette's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  function sheetFor(palette: Palette) {
    const sheet = sheets.get(palette) ?? StyleSheet.create<Styles>(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
