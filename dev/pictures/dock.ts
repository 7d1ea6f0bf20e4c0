import { lifeRing, mixPaints, type Paints } from './boats/parts';
import { boat } from './boats/views';
import { createScene, type Scene } from './scenery/lights';
import { ripple, sea } from './scenery/sea';
import { sky } from './scenery/sky';
import { box, dot, line, mix, placed, shape, times, type Drawing } from './svg';

const HORIZON = 380;

/** Puts a drawing on the dock's center line: 1 is the bottom of the picture and 0 the horizon. */
const along = (nearness: number, ...drawing: Drawing[]) =>
  placed({ x: 600, y: HORIZON + 420 * nearness, scale: nearness }, drawing);

const bothSides = (...drawing: Drawing[]): Drawing => [drawing, placed({ scale: -1, scaleY: 1 }, drawing)];

function breakwater({ land, sky: [, haze], between }: Scene): Drawing {
  const color = mix(land, haze, 0.5);
  const masts = times(14, (index) => `M${index * 30 + between(0, 20)} ${HORIZON}v${-between(40, 96)}`);
  return [
    line(masts.join(''), color, 2),
    shape(`M0 ${HORIZON - 12}h450l30 16H0zM1200 ${HORIZON - 10}H820l-26 14h406z`, color),
  ];
}

function walkway({ lit, sea: [, , near] }: Scene, paints: Paints): Drawing {
  const piling = [
    ripple(330, 30, 70, 22, near, 0.5),
    box(308, -150, 44, 180, paints.darkWood, 4),
    box(308, -150, 14, 180, paints.wood, 4),
    shape('M304-148l26-34 26 34z', paints.cabin),
    line('M308-96h44M308-86h44M308-76h44', lit('#e6d6b2'), 7),
  ];
  return [
    along(0.36, box(-1100, -20, 2200, 34, lit('#c9a97e')), box(-1100, 14, 2200, 20, paints.darkWood)),
    shape('M540 464h120L900 800H300z', lit('#d6b88c')),
    times(30, (index) => along(0.2 * 1.056 ** index, line('M-300 0h600', paints.wood, 3, 0.55))),
    line('M540 464L300 800M660 464L900 800', paints.darkWood, 6),
    [0.21, 0.29, 0.42, 0.96].map((nearness) => along(nearness, bothSides(piling))),
  ];
}

const gate = (paints: Paints): Drawing =>
  along(
    0.68,
    bothSides(
      line(
        `M270-40L170-84V-330L270-350${times(3, (bar) => `M${195 + bar * 25} ${-73 + bar * 11}V${-335 - bar * 5}`).join('')}`,
        paints.canvas,
        7,
      ),
      box(268, -520, 44, 526, paints.cabin, 3),
      box(268, -520, 11, 526, paints.shade),
      line('M272-430L190-514', paints.cabin, 14),
    ),
    box(-336, -540, 672, 30, paints.cabin, 3),
    shape('M-372-538L-270-626H270L372-538z', paints.canvas),
    line('M0-510v26', paints.rigging, 5),
    shape('M-34-426c14-12 6-58 34-58s20 46 34 58z', paints.brass),
    dot(0, -423, 8, paints.brass),
    lifeRing(paints, -292, -270, 3.4),
    box(273, -290, 36, 52, paints.rigging, 5),
    times(9, (key) => dot(281 + (key % 3) * 10, -277 + Math.floor(key / 3) * 13, 3, paints.steel)),
  );

export function dock(seed: number): Drawing {
  const scene = createScene(seed % 2 ? 'morning' : 'dawn', seed, HORIZON, 880);
  const paints = mixPaints(seed % 3 ? 'white' : 'teal', scene);
  return [
    sky(scene),
    sea(scene),
    breakwater(scene),
    placed({ x: 200, y: 496, scale: 0.56 }, boat({ hull: 'motorYacht', color: 'white' }, scene)),
    placed({ x: 1010, y: 498, scale: -0.52, scaleY: 0.52 }, boat({ hull: 'trawler', color: 'navy' }, scene)),
    walkway(scene, paints),
    gate(paints),
  ];
}
