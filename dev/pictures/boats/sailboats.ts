import { across, box, clipped, line, placed, shape, times, type Drawing } from '../svg';
import { hull, lifeRing, pennant, portholes, railing, windows, type Paints } from './parts';

// Every boat faces right, floats on y = 0 and stays within 360 of x = 0.

function sails(paints: Paints, ...outlines: string[]): Drawing {
  const seams = times(10, (index) => `M-360 ${-150 - index * 48}q360 10 720 90`).join('');
  return [
    across('cloth', [0, paints.sail], [0.55, paints.sail], [1, paints.sailShade]),
    outlines.map((outline, index) => [
      shape(outline, 'url(#cloth)'),
      clipped(`sail${index}`, outline, line(seams, paints.sailShade, 1.3, 0.7)),
      line(outline, paints.sailShade, 1.2),
    ]),
  ];
}

export const sloop = (paints: Paints): Drawing => [
  line('M-262-48L22-528 276-68M22-528L-6-50', paints.rigging, 1.2, 0.6),
  sails(
    paints,
    'M16-520C-70-420-160-260-204-120L16-112z',
    'M40-490C160-370 246-220 268-84Q150-104 40-86 84-280 40-490z',
  ),
  line('M22-60V-530M22-108L-212-116', paints.wood, 7),
  shape('M-112-42l8-42H70q36 2 66 34z', paints.cabin),
  line('M-106-84H70', paints.wood, 4),
  shape('M-156-44l6-52q34-12 56 12l-6 40z', paints.canvas),
  portholes(paints, -64, -66, 4),
  railing(paints.steel, [-258, -48, -180, -44], 28),
  railing(paints.steel, [200, -60, 274, -68], 26),
  hull(paints, 'M-266-48Q20-32 284-70', 'Q250-24 204 0H-214z'),
  lifeRing(paints, -222, -64),
  pennant(paints, -262, -48),
];

export const schooner = (paints: Paints): Drawing => [
  line(
    'M-296-58L-66-528 110-478 356-96M-66-420l-30 370M-66-420l-14 370M110-390L84-54M110-390L98-54',
    paints.rigging,
    1.2,
    0.6,
  ),
  sails(
    paints,
    'M-72-368L-206-462Q-256-290-310-122L-72-108z',
    'M-72-514L-198-466-72-380z',
    'M104-344L-16-416Q-26-260-52-116L104-108z',
    'M120-376Q210-240 252-98L124-104Q142-240 120-376z',
    'M140-430Q280-270 346-108L256-138Q220-290 140-430z',
  ),
  line('M-66-50V-530M110-54V-482M260-74L358-94', paints.wood, 7),
  line('M-66-104L-318-118M-66-368L-212-466M110-104L-54-112M110-344L-20-420', paints.darkWood, 5),
  shape('M-68-532q-26 0-52 10 28 6 52 4z', paints.canvas),
  [-212, -30].map((x) => [
    box(x, -80, 116, 40, paints.cabin, 4),
    line(`M${x} -80h116`, paints.wood, 5),
    portholes(paints, x + 20, -65, 3),
  ]),
  hull(paints, 'M-298-60Q0-32 282-78', 'Q244-44 226 0H-240q-40-20-58-60z'),
  pennant(paints, -292, -60),
];

export const catamaran = (paints: Paints): Drawing => [
  line('M0-510L286-78M0-510L-120-70', paints.rigging, 1.2, 0.6),
  sails(
    paints,
    'M-6-526h-52C-140-420-190-300-206-184L-6-176z',
    'M16-482C140-370 226-230 254-100Q140-140 26-146 60-310 16-482z',
  ),
  line('M0-130V-532', paints.steel, 7),
  line('M-8-172L-210-178', paints.canvas, 14),
  // The far hull shows ahead of the near one, with the net stretched between them.
  placed({ x: 74, y: -24 }, hull(paints, 'M-100-60Q80-66 254-66', 'L246 0H-100z', paints.cabin)),
  shape('M150-86L322-88 250-64H100z', paints.rigging, 0.55),
  line('M322-90L250-66', paints.steel, 5),
  shape('M-150-56v-76H30q60 8 124 72z', paints.cabin),
  shape('M-128-116H26q36 8 68 34H-128z', paints.glass),
  line('M-70-118v38M-10-118v38M40-116l14 36', paints.cabin, 5),
  line('M-236-58l8-78', paints.steel, 5),
  line('M-240-138H30', paints.cabin, 10),
  railing(paints.steel, [140, -64, 248, -66], 26),
  hull(paints, 'M-250-56Q0-66 254-66', 'L246 0H-300v-18h18v-18h20z', paints.cabin),
  windows(paints, -70, -40, 3, 54, 11),
  lifeRing(paints, -190, -82),
];
