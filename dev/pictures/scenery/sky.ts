import { box, dot, downward, faded, outward, oval, placed, shape, times, type Drawing } from '../svg';
import { WIDTH, type Scene } from './lights';

const HEAPED_CLOUD =
  'M-190 0c10-20 38-28 60-20 4-32 44-46 70-30 14-50 92-54 112-6 30-14 64 4 66 32 30-8 60 4 72 24z';
const LONG_CLOUD =
  'M-250 0c50-12 90-10 130-16 40-18 110-20 160-8 70-2 130 12 210 24-150 8-350 8-500 0zM-60 26c80-12 220-12 360 0-120 7-240 7-360 0z';
const GULL = 'M-22-5q13-9 22 3 9-12 22-6-13-1-22 11-9-11-22-8z';
const CRESCENT = 'M6-26a27 27 0 1 0 18 42 24 24 0 0 1-18-42z';

function clouds({ light, horizon, cloud, between }: Scene): Drawing {
  const heaped = light === 'morning';
  const count = light === 'overcast' ? 7 : 4;
  return [
    downward('cloud', [0, cloud], [1, cloud, heaped ? 0.35 : 0.7]),
    times(count, (index) => {
      const height = between(light === 'dusk' ? 0.58 : 0.3, 0.8);
      const x = ((index + between(0.1, 0.9)) * WIDTH) / count;
      const size = 1.35 - height;
      return placed(
        { x, y: horizon * height, scale: index % 2 ? size : -size, scaleY: size },
        shape(heaped ? HEAPED_CLOUD : LONG_CLOUD, 'url(#cloud)', between(0.5, 0.8)),
      );
    }),
  ];
}

function moonAndStars({ horizon, sunX, between }: Scene): Drawing {
  return [
    times(34, () =>
      dot(between(0, WIDTH), between(0, horizon * 0.45), between(0.8, 1.8), '#ffffff', between(0.3, 0.8)),
    ),
    placed({ x: sunX, y: 50 + horizon * 0.18 }, shape(CRESCENT, '#fdf0d5')),
  ];
}

function gulls({ land, sunX, between }: Scene): Drawing {
  const flock = times(3, (index) =>
    placed(
      { x: sunX - 190 + index * 52, y: between(96, 160), scale: between(0.5, 0.9), turn: between(-14, 14) },
      shape(GULL, land),
    ),
  );
  return faded(0.65, flock);
}

export function sky(scene: Scene): Drawing {
  const { horizon, sun, sunX, glint } = scene;
  const [top, middle, low] = scene.sky;
  const sunY = horizon * (1 - (sun?.height ?? 0));
  return [
    downward('sky', [0, top], [0.6, middle], [1, low]),
    outward('glow', [0, glint, 0.75], [0.35, glint, 0.25], [1, glint, 0]),
    box(0, 0, WIDTH, horizon + 1, 'url(#sky)'),
    oval(sunX, sunY, 420, sun ? 300 : 150, 'url(#glow)'),
    clouds(scene),
    sun ? [dot(sunX, sunY, sun.radius * 1.5, glint, 0.28), dot(sunX, sunY, sun.radius, '#fffaec')] : [],
    scene.light === 'dusk' ? moonAndStars(scene) : gulls(scene),
  ];
}
