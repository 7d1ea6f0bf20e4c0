export type Tone = 'neutral' | 'info' | 'success' | 'caution' | 'danger';

export interface Palette {
  isDark: boolean;
  page: string;
  card: string;
  /** Outlines cards and divides rows. */
  line: string;
  /** Outlines inputs and controls, at 3:1 or better against card and page. */
  controlLine: string;
  ink: string;
  softInk: string;
  accent: string;
  onAccent: string;
  /** The bell's metal: the mark and section bars, never text. */
  brass: string;
  scrim: string;
  tones: Record<Tone, { fill: string; line: string; ink: string }>;
}

const light: Palette = {
  isDark: false,
  page: '#f5f7fb',
  card: '#ffffff',
  line: '#d9e2ec',
  controlLine: '#70869c',
  ink: '#102a43',
  softInk: '#46617c',
  accent: '#14606e',
  onAccent: '#ffffff',
  brass: '#a97e2f',
  scrim: 'rgba(11, 22, 34, 0.55)',
  tones: {
    neutral: { fill: '#e9eef5', line: '#cbd6e2', ink: '#3b546d' },
    info: { fill: '#e3f1f3', line: '#a9d0d6', ink: '#11535f' },
    success: { fill: '#e6f3ec', line: '#aad3bc', ink: '#17603d' },
    caution: { fill: '#fcf3e2', line: '#e6c98f', ink: '#75490a' },
    danger: { fill: '#fbebea', line: '#ebbab6', ink: '#a12a22' },
  },
};

const dark: Palette = {
  isDark: true,
  page: '#0b1622',
  card: '#152536',
  line: '#2d3f52',
  controlLine: '#7489a0',
  ink: '#f0f4f8',
  softInk: '#bcccdc',
  accent: '#7ccbd6',
  onAccent: '#0b1622',
  brass: '#d9b46a',
  scrim: 'rgba(0, 0, 0, 0.65)',
  tones: {
    neutral: { fill: '#203246', line: '#3a4e64', ink: '#cbd8e5' },
    info: { fill: '#12343f', line: '#27606d', ink: '#a5dee6' },
    success: { fill: '#14342a', line: '#2c634b', ink: '#9bdcb8' },
    caution: { fill: '#372c16', line: '#73592a', ink: '#f1d59c' },
    danger: { fill: '#3b1e20', line: '#7c3b3b', ink: '#f7aca5' },
  },
};

const onBlack = (ink: string) => ({ fill: '#000000', line: ink, ink });

const highContrast: Palette = {
  isDark: true,
  page: '#000000',
  card: '#000000',
  line: '#ffffff',
  controlLine: '#ffffff',
  ink: '#ffffff',
  softInk: '#f0f0f0',
  accent: '#ffe066',
  onAccent: '#000000',
  brass: '#ffe066',
  scrim: 'rgba(0, 0, 0, 0.85)',
  tones: {
    neutral: onBlack('#ffffff'),
    info: onBlack('#8fe9ff'),
    success: onBlack('#8dffb8'),
    caution: onBlack('#ffe066'),
    danger: onBlack('#ffa8a0'),
  },
};

export const PALETTES = { light, dark, highContrast };

export type Appearance = keyof typeof PALETTES | 'system';
