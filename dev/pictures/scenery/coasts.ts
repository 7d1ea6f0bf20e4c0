import type { Coast } from '../looks';
import { box, clipped, dot, faded, line, mix, oval, placed, shape, times, type Drawing } from '../svg';
import type { Scene } from './lights';

// Each coast stands on y = 0 and runs out from the left edge, leaving open sea on the right.

const hazy = ({ land, sky }: Scene, distance: number) => mix(land, mix(sky[1], sky[2], 0.4), distance);
const sand = (scene: Scene) => mix(scene.lit('#ecd9b0'), scene.land, scene.light === 'dusk' ? 0.5 : 0.12);

const spruce = (x: number, y: number, scale: number, color: string) =>
  placed({ x, y, scale }, shape('M0-50l8 18h-4l10 17h-5l9 17h-36l9-17h-5l10-17h-4z', color));

function palm(x: number, height: number, lean: number, color: string): Drawing {
  const frond = shape('M0 0q26-22 54 6-26-13-54-6z', color);
  const half = [-52, -22, 8, 38].map((turn) => placed({ turn }, frond));
  return [
    line(`M${x} -8q${lean * 0.1} ${-height * 0.6} ${lean} ${-height}`, color, 4.5),
    placed(
      { x: x + lean, y: -8 - height, scale: height / 140 },
      half,
      placed({ scale: -1, scaleY: 1 }, half),
    ),
  ];
}

function thicket({ between }: Scene, reach: number, height: number, color: string): Drawing {
  return times(Math.round(reach / 16), (index) => {
    const radius = between(0.6, 1) * height * (1 - (index * 12) / reach);
    return shape(
      `M${index * 16 - radius * 1.3} -4a${radius * 1.3} ${radius} 0 0 1 ${radius * 2.6} 0z`,
      color,
    );
  });
}

const beach = (scene: Scene, reach: number) => shape(`M0-9H${reach - 150}q100 1 150 10L0 5z`, sand(scene));

const headland = (scene: Scene): Drawing => [
  shape('M0-170c90-30 150 10 230 26s130 6 200 46 150 50 290 98H0z', hazy(scene, 0.74)),
  shape('M0-128c80-16 170 14 260 26s130 12 176 34l22 36 44 32H0z', hazy(scene, 0.48)),
  shape('M0-112c70-10 130 8 190 14l64 10 22 30 14 8 14 34 34 20H0z', hazy(scene, 0.16)),
  faded(
    0.5,
    shape(
      'M254-86l22 28 14 8 14 34 30 19h-70l-10-38-14-16zM196-80l22 34 8 49h-44l10-40zM120-70l24 40 4 33h-40z',
      sand(scene),
    ),
  ),
  shape('M352 3l8-32 12-6 10 22 8 16zM404 3l8-16 9 4 7 12z', hazy(scene, 0.2)),
  [36, 78, 132].map((x, index) =>
    placed(
      { x, y: -112 + index * 4, scale: 1 - index * 0.16 },
      line('M0 2q0-16 8-26', hazy(scene, 0.08), 4),
      oval(12, -27, 26, 7, hazy(scene, 0.08)),
      oval(4, -35, 17, 6, hazy(scene, 0.08)),
    ),
  ),
];

function lighthouse(scene: Scene): Drawing {
  const wall = scene.lit('#fbf8f0');
  const dark = hazy(scene, 0.05);
  return [
    shape('M0-62c120-22 240 4 340 20s200 14 330 42H0z', hazy(scene, 0.66)),
    times(9, (index) => spruce(index * 17, -40, scene.between(0.8, 1.3), hazy(scene, 0.14))),
    placed(
      { x: 262, y: -40 },
      box(-92, -28, 62, 32, wall),
      shape('M-98-27l14-20h46l14 20z', scene.lit('#a3503f')),
      [-80, -54].map((x) => box(x, -19, 9, 11, scene.glass)),
      shape('M-19 4l7-108h24l7 108z', wall),
      shape('M4-104h8l7 108h-13z', dark, 0.16),
      dot(0, -117, 26, '#ffe9ae', scene.light === 'dusk' ? 0.35 : 0),
      box(-8, -126, 16, 20, '#fbdd92'),
      shape('M-17-109h34v6h-34zM-12-125l12-13 12 13zM-2-76h5v10h-5zM-2-42h5v10h-5z', dark),
    ),
    shape('M0-46l150 2 60 4h82l22 12 20 4 18 16 40 12H0z', hazy(scene, 0.22)),
    shape(
      'M292-38l20 12 20 4 18 16 28 9h-62l-8-20zM220-28l30 10 10 21h-52zM110-24l40 8 12 19h-64z',
      sand(scene),
      0.35,
    ),
  ];
}

const lowShore = (scene: Scene): Drawing => [
  thicket(scene, 620, 24, hazy(scene, 0.66)),
  thicket(scene, 330, 44, hazy(scene, 0.28)),
  beach(scene, 560),
  [96, 190].map((x, index) =>
    placed(
      { x, y: -6, scale: 1 - index * 0.15 },
      line('M-26 0v-24M0 0v-24M26 0v-24', hazy(scene, 0.05), 3),
      box(-32, -52, 64, 30, scene.lit(index ? '#cfe3df' : '#f7efdd')),
      shape('M-40-51l22-20h36l22 20z', hazy(scene, 0.05)),
      [-22, -5, 12].map((left) => box(left, -44, 10, 12, scene.glass)),
    ),
  ),
  line(`M250-14h190${times(9, (index) => `M${262 + index * 22} -14v18`).join('')}`, hazy(scene, 0.2), 2.5),
];

const palms = (scene: Scene): Drawing => [
  thicket(scene, 600, 22, hazy(scene, 0.68)),
  times(4, (index) => palm(70 + index * 84, scene.between(64, 92), scene.between(-12, 18), hazy(scene, 0.5))),
  thicket(scene, 340, 38, hazy(scene, 0.26)),
  beach(scene, 500),
  times(4, (index) =>
    palm(34 + index * 66, scene.between(105, 175), scene.between(-14, 40), hazy(scene, 0.1)),
  ),
];

function peaks(scene: Scene): Drawing {
  const range = 'M0-170l70-66 50 42 100-108 80 96 40-26 80 84 70-44 110 100 60-16L850 0H0z';
  const snow =
    'M0-320h700v190l-170-8-24-14-18 22-26-20-60-4-40-22-24 18-30-22-36 10-24-30-26 44-28-34-40 30-34-8-34-12-24 22-22-20-40 10z';
  return [
    shape(range, hazy(scene, 0.55)),
    clipped(
      'range',
      range,
      shape(snow, scene.lit('#ffffff'), 0.92),
      shape(
        'M220-302l14 90-20 50L290 0h130l-120-206zM70-236l6 90L130 0h50l-60-194zM490-192l8 80L560 0h140l-100-92z',
        scene.land,
        0.17,
      ),
    ),
    shape('M0-96c110-10 190 44 290 58S460-14 540 1H0z', hazy(scene, 0.32)),
    times(22, (index) => spruce(index * 16, 0, scene.between(1, 1.5) * (1 - index / 34), hazy(scene, 0.08))),
  ];
}

function ridge(scene: Scene): Drawing {
  const green = (distance: number) => mix(hazy(scene, distance), scene.lit('#3f8560'), 0.24);
  const crest = 'M0-226l44-26 36 30 44-18 44 52 36-8 48 62 34 2 56 66Q400-14 500 1H0z';
  const gullies = times(8, (index) =>
    shape(`M${index * 42 - 36} -270q14 170 86 270h-30q-56-90-56-270z`, scene.land, 0.3),
  );
  return [
    shape('M180-150l110-30 60 46 50-6 70 58 46 4Q600-20 730 0H180z', green(0.86)),
    shape(crest, green(0.32)),
    clipped('crest', crest, gullies),
    thicket(scene, 330, 26, green(0.05)),
    beach(scene, 520),
    times(3, (index) => palm(40 + index * 52, scene.between(58, 88), scene.between(-8, 20), hazy(scene, 0))),
  ];
}

const COASTS: Record<Coast, (scene: Scene) => Drawing> = {
  headland,
  lighthouse,
  lowShore,
  palms,
  peaks,
  ridge,
};

export const coast = (kind: Coast, scene: Scene, scale: number) =>
  placed({ y: scene.horizon, scale }, COASTS[kind](scene));
