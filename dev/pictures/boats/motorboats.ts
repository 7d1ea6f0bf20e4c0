import { box, dot, line, oval, shape, type Drawing } from '../svg';
import { fenders, hull, lifeRing, pennant, portholes, railing, windows, type Paints } from './parts';

const roof = (paints: Paints, x: number, y: number, width: number, color = paints.cabin): Drawing => [
  box(x + 10, y + 8, width - 24, 7, paints.shade),
  box(x, y, width, 10, color, 5),
];

const mast = (paints: Paints, x: number, y: number, height: number): Drawing => [
  line(`M${x} ${y}v${-height}m-20 ${height * 0.3}h40M${x} ${y - height * 0.3}h26`, paints.cabin, 5),
  oval(x + 22, y - height * 0.3 - 9, 17, 7, paints.cabin),
  dot(x, y - height - 4, 4.5, paints.brass),
  line(`M${x - 36} ${y}l-14 ${-height * 1.15}`, paints.rigging, 1.3, 0.7),
];

function awning(paints: Paints, x: number, y: number, width: number, drop: number): Drawing {
  return [
    line([8, width / 2, width - 8].map((along) => `M${x + along} ${y}v${drop}`).join(''), paints.steel, 3.5),
    shape(`M${x} ${y + 4}q0-14 24-16q${width / 2 - 24} -8 ${width - 48} 0q24 2 24 16z`, paints.canvas),
  ];
}

export const trawler = (paints: Paints): Drawing => [
  line('M-60-366L-236-236M-60-366L150-238M-60-366L-300-72', paints.rigging, 1.3, 0.6),
  line('M-60-160V-372M-84-322h48M-60-186L-238-236', paints.wood, 6),
  shape('M-62-374q-24 0-46 10 24 6 46 4z', paints.canvas),
  shape('M-36-164l4-62h38l6 62z', paints.canvas),
  box(-33, -216, 40, 9, paints.brass),
  railing(paints.steel, [-266, -164, -50, -164]),
  line('M-266-160v96', paints.cabin, 6),
  box(-190, -160, 230, 110, paints.cabin),
  shape('M24-60V-228H166l-10 100 62 8 18 40z', paints.cabin),
  roof(paints, -280, -168, 312),
  roof(paints, 8, -238, 180, paints.wood),
  windows(paints, -170, -138, 3, 44, 36),
  windows(paints, 80, -210, 2, 32, 42),
  box(36, -212, 34, 130, paints.wood, 4),
  windows(paints, 42, -204, 1, 22, 36),
  lifeRing(paints, 6, -118),
  railing(paints.steel, [170, -98, 306, -130]),
  hull(paints, 'M-304-70Q60-50 314-132', 'Q300-50 258 0H-290z'),
  portholes(paints, 130, -56, 3, 7),
  fenders(paints, -66, -200, -90),
  pennant(paints, -300, -70),
];

export const motorYacht = (paints: Paints): Drawing => [
  mast(paints, -80, -272, 52),
  awning(paints, -176, -262, 200, 80),
  shape('M10-200l14-26 44 6 22 24z', paints.glass, 0.6),
  shape('M-170-160l12-42H70l46 42z', paints.cabin),
  line('M-150-182H80', paints.canvas, 4),
  railing(paints.steel, [-262, -164, -168, -164]),
  line('M-254-160l-16 100', paints.cabin, 8),
  shape('M-196-54l10-106H96l70 54q60 0 96 18v30z', paints.cabin),
  shape('M-166-140H88l48 38H-170z', paints.glass),
  line('M-100-142l-3 42M-34-142v42M30-142l6 42M72-142l26 42', paints.cabin, 6),
  roof(paints, -274, -168, 402),
  railing(paints.steel, [70, -78, 330, -108], 28),
  box(-340, -18, 50, 7, paints.wood, 3),
  hull(paints, 'M-298-62Q40-64 338-108', 'Q300-40 244 0H-312z'),
  portholes(paints, 80, -46, 4, 4),
  lifeRing(paints, -222, -92),
  pennant(paints, -294, -62),
];

export const lobsterBoat = (paints: Paints): Drawing => [
  line('M-262-44V-232', paints.wood, 5),
  shape('M-266-224Q-296-160-338-102L-266-96z', paints.canvas),
  mast(paints, 10, -188, 96),
  line('M-136-180v136', paints.cabin, 6),
  shape('M-62-44V-180H84l26 62 92 6q18 6 26 36z', paints.cabin),
  windows(paints, -48, -162, 2, 42, 44),
  shape('M54-162h24l18 44H54z', paints.glass),
  roof(paints, -152, -190, 258),
  line('M110-119l92 6', paints.wood, 4),
  portholes(paints, 134, -94, 2, 1),
  box(-240, -66, 90, 12, paints.canvas, 6),
  line('M-228-54v14M-162-54v14', paints.wood, 5),
  lifeRing(paints, -26, -86),
  hull(paints, 'M-300-46Q40-36 306-104', 'Q296-40 262 0H-292z'),
  line('M272-98v-16m-8 6h16', paints.brass, 5),
  fenders(paints, -48, -110),
];

export const passengerVessel = (paints: Paints): Drawing => [
  line('M-326-122L90-350 326-126', paints.rigging, 1.2, 0.5),
  mast(paints, 90, -244, 106),
  shape('M-34-160l-10-124h54l16 124z', paints.brass),
  shape('M-44-284h54l3 22h-55z', paints.rigging),
  awning(paints, -284, -230, 226, 74),
  shape('M40-156v-82H172l14 82z', paints.cabin),
  windows(paints, 54, -220, 3, 32, 34),
  roof(paints, 28, -246, 166, paints.canvas),
  railing(paints.steel, [-296, -158, 36, -158], 32),
  line('M-296-154v94', paints.cabin, 6),
  shape('M-246-54V-154H214l28 84z', paints.cabin),
  windows(paints, -230, -132, 9, 40, 40),
  roof(paints, -308, -162, 544),
  [-220, -110].map((x) => lifeRing(paints, x, -177)),
  railing(paints.steel, [-326, -62, -250, -60]),
  railing(paints.steel, [240, -82, 326, -94]),
  hull(paints, 'M-330-62Q60-52 336-96', 'Q316-40 284 0H-306q-22-24-24-62z'),
  portholes(paints, -190, -31, 11, 0.9),
  pennant(paints, -298, -160),
];
