import { BLUSH, IVORY, leaf, lei, petal, rose, STEM, wreath } from '../flowers';
import type { BoatLook, BoatView, Hull } from '../looks';
import { coast } from '../scenery/coasts';
import { createScene, WIDTH, type Scene } from '../scenery/lights';
import { afloat, sea } from '../scenery/sea';
import { sky } from '../scenery/sky';
import { line, mix, oval, placed, ring, shape, times, type Drawing } from '../svg';
import { lobsterBoat, motorYacht, passengerVessel, trawler } from './motorboats';
import { mixPaints, type Paints } from './parts';
import { catamaran, schooner, sloop } from './sailboats';

const HULLS: Record<Hull, (paints: Paints) => Drawing> = {
  sloop,
  schooner,
  catamaran,
  trawler,
  motorYacht,
  lobsterBoat,
  passengerVessel,
};

/** The far view is from another hour, so that a boat's gallery has some variety. */
const OTHER_HOUR = {
  dawn: 'morning',
  morning: 'golden',
  overcast: 'dawn',
  golden: 'dusk',
  dusk: 'golden',
} as const;

export const boat = ({ hull, color }: Pick<BoatLook, 'hull' | 'color'>, scene: Scene) =>
  afloat(hull, scene, HULLS[hull](mixPaints(color, scene)));

function profile(look: BoatLook): Drawing {
  const scene = createScene(look.light, look.seed, 470, 950 + (look.seed % 5) * 22);
  return [sky(scene), sea(scene), coast(look.coast, scene, 1), placed({ x: 600, y: 636 }, boat(look, scene))];
}

function atSea(look: BoatLook): Drawing {
  const scene = createScene(OTHER_HOUR[look.light], look.seed + 100, 540, 810);
  return [
    sky(scene),
    sea(scene),
    coast(look.coast, scene, 0.36),
    placed({ x: 540, y: 610, scale: 0.42 }, boat(look, scene)),
  ];
}

function flowersOnWater(look: BoatLook, { between, glint, lit, sea: [, , near] }: Scene): Drawing {
  const petalsOnly = look.seed % 3 === 0;
  const garland = look.coast === 'ridge' ? lei : wreath;
  const adrift = (reach: number, scale: number, angle: number, drawing: Drawing) => {
    const y = Math.sin(angle) * reach * 0.8;
    return placed(
      { x: Math.cos(angle) * reach, y, scale: scale * (1 + y / 800) },
      oval(0, 14, 22, 16, near, 0.3),
      placed({ turn: between(0, 360) }, drawing),
    );
  };
  return placed(
    { x: 600, y: 470, scaleY: 0.48 },
    [250, 305, 380].map((radius, index) =>
      line(ring(0, 10, radius, radius * 0.88), glint, 4, 0.4 - index * 0.12),
    ),
    times(petalsOnly ? 90 : 34, (index) =>
      adrift(
        between(petalsOnly ? 40 : 250, 420),
        between(0.55, 0.9),
        index * 2.4,
        petal(lit(index % 2 ? IVORY : BLUSH)),
      ),
    ),
    petalsOnly
      ? times(6, (index) =>
          adrift(40 + index * 44, 0.95, index * 2.4, [
            placed({ x: 20 }, leaf()),
            rose(index % 3 ? IVORY : BLUSH),
          ]),
        )
      : [line(ring(0, 30, 156), near, 96, 0.35), garland(between)],
  );
}

function cleat({ brass, darkWood }: Paints): Drawing {
  const rope = 'M-24 2L20-26M24 2L-20-26M-24 4h48C60 30 20 90 70 140';
  return [
    oval(0, 6, 44, 7, darkWood, 0.6),
    line('M-14 2v-20M14 2v-20', mix(brass, darkWood, 0.3), 11),
    line('M-54-24Q0-14 54-24', brass, 12),
    line(rope, '#a8926a', 10),
    line(rope, '#eadcbb', 7),
  ];
}

function rail(paints: Paints): Drawing {
  const curve = 'M-20 650Q600 740 1220 640';
  return [
    shape(`${curve}V800H-20z`, paints.cabin),
    line(times(13, (index) => `M${index * 100} 700V800`).join(''), paints.shade, 2),
    placed({ y: 30 }, line(curve, paints.shade, 44)),
    placed({ y: 112 }, line(curve, paints.canvas, 26)),
    placed({ y: 14 }, line(curve, paints.darkWood, 42)),
    line(curve, paints.wood, 42),
    [-15, -3, 9].map((y) =>
      placed({ y }, line(curve, mix(paints.wood, '#ffe9c0', 0.5), y < -9 ? 4 : 1.2, 0.5)),
    ),
    placed({ x: 880, y: 668, turn: -4.5 }, cleat(paints)),
    placed(
      { x: 400, y: 674 },
      line('M0 4Q-80 10-170-2', STEM, 5),
      placed({ x: -70, y: 6, turn: 206, scale: 0.7 }, leaf()),
      placed({ x: -96, y: 5, turn: 160, scale: 0.6 }, leaf()),
      placed({ scale: 0.74, scaleY: 0.62 }, rose(IVORY)),
    ),
  ];
}

function fromDeck(look: BoatLook): Drawing {
  const scene = createScene(look.light, look.seed + 200, 280, 840);
  return [
    sky(scene),
    sea(scene),
    coast(look.coast, scene, 0.46),
    flowersOnWater(look, scene),
    rail(mixPaints(look.color, scene)),
  ];
}

const VIEWS: Record<BoatView, (look: BoatLook) => Drawing> = { profile, atSea, fromDeck };

export function boatView(look: BoatLook, view: BoatView): Drawing {
  const drawing = VIEWS[view](look);
  return look.seed % 2 ? placed({ x: WIDTH, scale: -1, scaleY: 1 }, drawing) : drawing;
}
