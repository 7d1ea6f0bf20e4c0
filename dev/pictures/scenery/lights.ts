import type { Light } from '../looks';
import { mix, seeded, type Between } from '../svg';

export const WIDTH = 1200;
export const HEIGHT = 800;

interface Palette {
  sky: [top: string, middle: string, horizon: string];
  sea: [far: string, middle: string, near: string];
  cloud: string;
  glint: string;
  land: string;
  /** The color that this light lends to everything, and how strongly. */
  cast: [color: string, share: number];
  /** `height` is a share of the sky. */
  sun?: { height: number; radius: number };
  glass: string;
}

const PALETTES: Record<Light, Palette> = {
  dawn: {
    sky: ['#8fa9cb', '#e6c6c8', '#fde3c4'],
    sea: ['#cdbfc6', '#7f9bb5', '#3f6485'],
    cloud: '#fdeae0',
    glint: '#fff1dc',
    land: '#4d6283',
    cast: ['#e9b9ab', 0.1],
    sun: { height: 0.1, radius: 40 },
    glass: '#3d5876',
  },
  morning: {
    sky: ['#5fa3cf', '#a5d0e4', '#e9f3ee'],
    sea: ['#79b7c6', '#35899f', '#15586f'],
    cloud: '#ffffff',
    glint: '#f2fbfa',
    land: '#3b6f68',
    cast: ['#ffffff', 0.02],
    glass: '#27506b',
  },
  overcast: {
    sky: ['#8fadb8', '#bfd2d1', '#eeeede'],
    sea: ['#aec6c2', '#6f9c9f', '#39686f'],
    cloud: '#f2f4ec',
    glint: '#f3f5ea',
    land: '#47696b',
    cast: ['#b9cdcb', 0.08],
    sun: { height: 0.5, radius: 36 },
    glass: '#37555f',
  },
  golden: {
    sky: ['#7fa9b3', '#efd3a0', '#f9bf7c'],
    sea: ['#dcb98a', '#5f8f92', '#1f5163'],
    cloud: '#fff0d0',
    glint: '#fff0c4',
    land: '#565c5e',
    cast: ['#f2b866', 0.14],
    sun: { height: 0.24, radius: 54 },
    glass: '#37505c',
  },
  dusk: {
    sky: ['#243b66', '#77749f', '#f0b294'],
    sea: ['#a08ca0', '#465a84', '#182d4d'],
    cloud: '#e3b1ab',
    glint: '#fbd5b5',
    land: '#26304f',
    cast: ['#56578a', 0.2],
    glass: '#f8d489',
  },
};

/** What every part of one picture shares. */
export interface Scene extends Palette {
  light: Light;
  horizon: number;
  sunX: number;
  between: Between;
  lit: (color: string) => string;
}

export function createScene(light: Light, seed: number, horizon: number, sunX: number): Scene {
  const palette = PALETTES[light];
  return {
    ...palette,
    light,
    horizon,
    sunX,
    between: seeded(seed),
    lit: (color) => mix(color, ...palette.cast),
  };
}
