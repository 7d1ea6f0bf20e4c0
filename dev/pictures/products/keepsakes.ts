import { around, BLUSH, IVORY } from '../flowers';
import { box, clipped, dot, line, placed, ring, shape, times, type Between, type Drawing } from '../svg';
import { rounded, shadow, sprig } from './urns';

const BRASS = '#d2a855';
const SEA_GLASS = 'M-22 40H24L70 126Q80 146 70 164L38 224Q26 242 6 232L-62 190Q-80 178-72 156z';
const WALNUT = '#7a5234';

const compassRose = (color: string): Drawing => [
  line(ring(0, 0, 34), color, 2),
  around(8, 0, (point) => shape(`M-7 0L0 ${point % 2 ? -30 : -54} 7 0z`, color)),
];

export const bell = (): Drawing => [
  shadow(290),
  line('M-190-30V-330a190 170 0 0 1 380 0V-30', WALNUT, 26),
  rounded('base', 'M-230-44H230l14 14V4H-244V-30z', WALNUT),
  box(-64, -32, 128, 24, BRASS, 3),
  line(`M0-488v40${ring(0, -428, 20)}`, '#a97e2f', 11),
  line('M0-170v76', '#eadbb8', 11),
  dot(0, -88, 15, '#eadbb8'),
  dot(0, -164, 20, '#a97e2f'),
  rounded(
    'bell',
    'M0-410c-56 0-80 34-84 88-4 60-14 96-46 126v18q130 16 260 0v-18c-32-30-42-66-46-126-4-54-28-88-84-88z',
    BRASS,
    line('M-130-200q130 16 260 0M-110-226q110 14 220 0M-90-340q90 12 180 0', '#8a6420', 3, 0.6),
  ),
];

export const chart = (): Drawing => {
  const shore = 'M20-470c-20 70 50 80 40 140s50 70 44 130 40 80 30 150';
  return [
    shadow(300),
    box(-220, -520, 440, 522, WALNUT, 5),
    box(-200, -500, 400, 482, '#fdfaf2'),
    clipped(
      'chart',
      'M-164-464H164V-90H-164z',
      box(-164, -464, 328, 380, '#dcecee'),
      [190, 110, 46].map((width) => line(shore, '#7db4c0', width, 0.24)),
      shape(`${shore}H200V-470z`, '#ecdcae'),
      line(shore, '#8a7a54', 2),
      line(
        times(4, (index) => `M${-124 + index * 82} -470v390M-170 ${-420 + index * 94}h340`).join(''),
        '#46617c',
        1,
        0.3,
      ),
      times(8, (step) => dot(66 - step * 16, -296 + step * step * 1.2 + step * 3, 2.5, '#102a43')),
      line(ring(-64, -198, 19), '#a97e2f', 3),
      dot(-64, -198, 9, '#a97e2f'),
      placed({ x: -104, y: -398, scale: 0.8 }, compassRose('#27476d')),
    ),
    box(-60, -66, 120, 22, BRASS, 3),
    sprig(230, IVORY),
  ];
};

export const keepsakeBox = (between: Between): Drawing => {
  const grain = times(18, (index) =>
    line(`M-260 ${-340 + index * 20}q130 ${between(-12, 12)} 260 0t260 0`, '#4c2f1b', between(1, 3), 0.22),
  );
  return [
    shadow(340),
    rounded('front', 'M-244-170H244V0H-244z', WALNUT, grain, box(-250, -134, 500, 5, '#3f2716')),
    rounded('lid', 'M-196-280H196L244-170H-244z', '#a0734a', grain),
    placed({ y: -226, scale: 2, scaleY: 0.8 }, compassRose('#f0d89c')),
    box(-22, -150, 44, 50, BRASS, 8),
    dot(0, -120, 6, '#6c4426'),
    sprig(-220, BLUSH),
  ];
};

/** Seen from above and centered on the origin. */
export const pendant = (): Drawing => [
  box(-244, -304, 510, 630, '#10203022', 20),
  box(-255, -315, 510, 630, '#1f3a58', 16),
  [-1, 1].map((side) =>
    times(44, (link) => line(ring(side * 170 * (link / 43) ** 0.68, -10 - link * 6.9, 4), '#dfe5ea', 2)),
  ),
  placed({ x: 9, y: 10 }, shape(SEA_GLASS, '#0b1622', 0.35)),
  rounded('glass', SEA_GLASS, '#9fd8cb', shape('M-14 60L-52 160 10 206 34 120z', '#ffffff', 0.22)),
  box(-28, 24, 58, 26, '#dfe5ea', 7),
  line(ring(0, 8, 11, 18), '#f4f7f9', 6),
];
