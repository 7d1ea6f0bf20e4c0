import { BLUSH, IVORY, leaf, petal, plumeria, rose, STEM } from '../flowers';
import { across, clipped, dot, line, oval, placed, shape, times, type Between, type Drawing } from '../svg';

// Each piece stands on y = 0, centered on x = 0, lit from the left.

export const shadow = (reach: number): Drawing =>
  [1, 0.86, 0.72].map((share) => oval(30 * share, 0, reach * share, 30 * share, '#3d3226', 0.08));

/** Fills an outline so that it looks round, with any markings kept inside it. */
export const rounded = (id: string, outline: string, color: string, ...markings: Drawing[]): Drawing => [
  across(
    `${id}Light`,
    [0, '#ffffff', 0.05],
    [0.26, '#ffffff', 0.32],
    [0.55, '#ffffff', 0],
    [0.56, '#4a2f22', 0],
    [1, '#4a2f22', 0.3],
  ),
  shape(outline, color),
  clipped(id, outline, markings),
  shape(outline, `url(#${id}Light)`),
];

export const sprig = (x: number, color: string): Drawing => [
  placed(
    { x, y: 14, scaleY: 0.8 },
    oval(8, 36, 84, 20, '#3d3226', 0.1),
    [172, 214, -12].map((turn) => placed({ turn, scale: 1.5 }, leaf())),
    placed({ scale: 1.15 }, rose(color)),
  ),
  placed({ x: -x, y: 50, scale: 1.2, scaleY: 0.7, turn: 50 }, petal(color)),
  placed({ x: -x * 1.25, y: 22, scale: 1.1, scaleY: 0.6, turn: -70 }, petal(color)),
];

const grains = (between: Between, count: number, size: number, color: string, opacity: number) =>
  times(count, () => dot(between(-230, 230), between(-480, 0), between(size / 3, size), color, opacity));

export const saltUrn = (between: Between): Drawing => [
  shadow(240),
  rounded(
    'body',
    'M-96-410C-240-370-210-130-104-8Q0 14 104-8C210-130 240-370 96-410z',
    '#f0c6b8',
    grains(between, 70, 60, '#fff4ea', 0.13),
    grains(between, 40, 50, '#d98f7c', 0.1),
    grains(between, 300, 3, '#fff4ea', 0.5),
  ),
  oval(0, -408, 100, 12, '#b56e58'),
  rounded(
    'lid',
    'M-112-418q0-44 112-48 112 4 112 48Q0-396-112-418z',
    '#f3d0c3',
    grains(between, 300, 3, '#fff4ea', 0.5),
  ),
  sprig(-200, IVORY),
];

export const sandUrn = (between: Between): Drawing => [
  shadow(260),
  rounded(
    'body',
    'M-84-6A222 212 0 1 1 84-6Q0 10-84-6z',
    '#d8bd8e',
    grains(between, 1200, 2, '#8a6a3e', 0.35),
    times(3, (index) =>
      line(
        `M-250 ${-210 + index * 30}q42-30 84 0t84 4 84 0 84 0 84-4 84 0`,
        index === 1 ? '#4f8f97' : '#fbf3df',
        8,
        0.9,
      ),
    ),
    line('M-170-350Q0-304 170-350', '#8a6a3e', 4, 0.6),
  ),
  sprig(210, IVORY),
];

export const shellUrn = (): Drawing => [
  shadow(280),
  rounded('hinge', 'M-120-86H120L104-4Q0 8-104-4z', '#e6d8c4'),
  placed(
    { y: -14 },
    [5, -5, 4, -4, 3, -3, 2, -2, 1, -1, 0].map((rib) => {
      const outline = 'M-8 0L-42-400C-40-452 40-452 42-400L8 0z';
      const bands = [-380, -300, -220].map((y) => line(`M-50 ${y}q50-36 100 0`, '#8fc0c2', -y / 14, 0.45));
      return placed(
        { turn: rib * 10.5, scale: 1 - rib * rib * 0.0085 },
        rounded(`rib${rib}`, outline, '#fbf4e6', bands),
      );
    }),
  ),
  sprig(-220, BLUSH),
];

export const pillowUrn = (between: Between): Drawing => [
  shadow(340),
  rounded(
    'paper',
    'M-290-350Q0-410 290-350 250-180 290-10 0 22-290-10-250-180-290-350z',
    '#7fb0bf',
    times(220, () =>
      line(
        `M${between(-290, 290)} ${between(-390, 10)}q8 ${between(-9, 9)} ${between(-22, 22)} ${between(-12, 12)}`,
        '#ffffff',
        1.2,
        0.35,
      ),
    ),
    line('M-290-350Q-190-180-290-10M290-350Q190-180 290-10', '#48798c', 3, 0.5),
    shape('M-62-400q-16 200 0 420H62q16-220 0-420z', '#f6efdd'),
    line('M-290-186Q0-166 290-186M-290-176Q0-160 290-172', '#c9a86e', 4),
  ),
  placed(
    { y: -176 },
    line('M0 0q-10 60-34 100', STEM, 4),
    [-40, 200].map((turn) => placed({ turn, scale: 1.6 }, leaf())),
    placed({ scale: 1.4 }, plumeria(BLUSH)),
  ),
];
