import type { Tone } from './palettes';
import { usePalette } from './ThemeProvider';

const ROLES = { plain: 'ink', soft: 'softInk', accent: 'accent', onAccent: 'onAccent' } as const;

/** A color that text and icons may take. */
export type Ink = keyof typeof ROLES | Tone;

const isRole = (ink: Ink): ink is keyof typeof ROLES => ink in ROLES;

export function useInk(ink: Ink): string {
  const palette = usePalette();
  return isRole(ink) ? palette[ROLES[ink]] : palette.tones[ink].ink;
}
