import { createContext, type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';
import { type Appearance, type Palette, PALETTES } from './palettes';

const PaletteContext = createContext(PALETTES.light);

export function ThemeProvider({ appearance, children }: { appearance: Appearance; children: ReactNode }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <PaletteContext value={PALETTES[appearance === 'system' ? system : appearance]}>
      {children}
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return use(PaletteContext);
}
