import { box, clipped, downward, faded, placed, shape, tag, times, type Drawing } from '../svg';
import { HEIGHT, WIDTH, type Scene } from './lights';

/** A sliver of water, pointed at both ends. */
export const ripple = (x: number, y: number, reach: number, depth: number, fill: string, opacity: number) =>
  tag('path', {
    d: `M${x - reach} ${y}q${reach} ${-depth} ${2 * reach} 0q${-reach} ${depth} ${-2 * reach} 0z`,
    fill,
    'fill-opacity': opacity,
  });

export function sea({ horizon, sea: [far, middle, near], glint, sunX, light, between }: Scene): Drawing {
  const depth = HEIGHT - horizon;
  const level = (nearness: number) => horizon + 3 + depth * nearness;
  const swells = times(5, (index) => {
    const nearness = ((index + 1) / 5.6) ** 1.6;
    const span = 200 + 260 * nearness;
    const crest = `M${between(-400, 0)} ${level(nearness)}q${span / 2} ${-26 * nearness} ${span} 0`;
    return shape(`${crest}${`t${span} 0`.repeat(7)}V${HEIGHT}H-400z`, near, 0.11);
  });
  const ripples = times(110, (index) => {
    const nearness = between(0, 1) ** 1.6;
    const reach = between(20, 60) * (0.5 + 1.6 * nearness);
    const color = index % 3 ? far : near;
    return ripple(between(0, WIDTH), level(nearness), reach, 1.5 + 5 * nearness, color, between(0.2, 0.45));
  });
  const glitter = times(light === 'morning' ? 0 : 60, (index) => {
    const nearness = (index / 64) ** 1.8;
    const x = sunX + between(-1, 1) * (26 + 120 * nearness);
    return ripple(
      x,
      level(nearness),
      between(14, 48) * (1 + nearness),
      2 + 5 * nearness,
      glint,
      0.7 - 0.6 * nearness,
    );
  });
  return [
    downward('sea', [0, far], [0.38, middle], [1, near]),
    box(0, horizon, WIDTH, depth, 'url(#sea)'),
    swells,
    ripples,
    glitter,
  ];
}

/** Stands a drawing on the water at y = 0, above its broken reflection. */
export function afloat(id: string, { sea: [, , near], glint, between }: Scene, drawing: Drawing): Drawing {
  const reflection = [-1, 1].map((side) => {
    const bands = times(9, (index) => `M-420 ${index * 20 + 5 + side * 5}h840v${10 - index}h-840z`);
    const mirrored = placed({ x: side * 5, scaleY: -0.62 }, tag('use', { href: `#${id}` }));
    return clipped(`${id}Bands${side}`, bands.join(''), mirrored);
  });
  return [
    ripple(-10, 6, 350, 40, near, 0.45),
    faded(0.24, reflection),
    tag('g', { id }, drawing),
    times(13, (index) =>
      ripple(250 - index * 52, between(-1, 4), between(36, 64), between(3, 6), glint, 0.75),
    ),
    times(6, (index) => ripple(-330 - index * 36, between(-8, 18), between(40, 80), 3, glint, 0.4)),
  ];
}
