import type { HullColor } from '../looks';
import type { Scene } from '../scenery/lights';
import { box, clipped, dot, downward, line, mix, placed, ring, shape, times, type Drawing } from '../svg';

const LIVERIES: Record<HullColor, { hull: string; stripe: string; canvas: string; sail?: string }> = {
  white: { hull: '#f8f7f1', stripe: '#1d3c5e', canvas: '#1d3c5e' },
  cream: { hull: '#f1e4c4', stripe: '#2d5a4b', canvas: '#2d5a4b', sail: '#b5644a' },
  navy: { hull: '#1b3556', stripe: '#d9b46a', canvas: '#27476d' },
  green: { hull: '#235244', stripe: '#ecdcb0', canvas: '#cdb88e', sail: '#f7ecd2' },
  black: { hull: '#20272f', stripe: '#d9b46a', canvas: '#7c3a34', sail: '#f7ecd2' },
  red: { hull: '#8c3a33', stripe: '#f4ead2', canvas: '#cdb88e' },
  teal: { hull: '#1b6f7a', stripe: '#f4f1e6', canvas: '#1b5c68' },
  blue: { hull: '#a3c6d9', stripe: '#fbfaf5', canvas: '#2f5578' },
};

export function mixPaints(color: HullColor, { lit, glass }: Scene) {
  const { hull, stripe, canvas, sail = '#fffdf6' } = LIVERIES[color];
  return {
    hull: lit(hull),
    stripe: lit(stripe),
    canvas: lit(canvas),
    sail: lit(sail),
    sailShade: lit(mix(sail, '#55688a', 0.24)),
    cabin: lit('#fdfbf4'),
    shade: lit('#d3dade'),
    wood: lit('#a06b3c'),
    darkWood: lit('#6c4426'),
    steel: lit('#e8edee'),
    rigging: lit('#3a4756'),
    buoy: lit('#d9683f'),
    brass: lit('#d9b46a'),
    glass,
  };
}

export type Paints = ReturnType<typeof mixPaints>;

/** `sheer` is the deck line from stern to bow, and `below` closes it along the waterline. */
export function hull(paints: Paints, sheer: string, below: string, cap = paints.wood): Drawing {
  const outline = sheer + below;
  return [
    downward('turnOfBilge', [0.3, '#102a43', 0], [1, '#102a43', 0.28]),
    shape(outline, paints.hull),
    clipped(
      `hull${outline.replaceAll(/\W/g, '')}`,
      outline,
      placed({ y: 13 }, line(sheer, paints.stripe, 3)),
      box(-360, -13, 720, 5, paints.stripe),
      box(-360, -8, 720, 8, mix(paints.rigging, '#6d2f2a', 0.6)),
      shape(outline, 'url(#turnOfBilge)'),
    ),
    line(sheer, cap, 5),
  ];
}

export function windows(
  paints: Paints,
  x: number,
  y: number,
  count: number,
  width: number,
  height: number,
): Drawing {
  return times(count, (index) => {
    const left = x + index * (width + 9);
    return [
      box(left, y, width, height, paints.glass, 4),
      shape(
        `M${left + 3} ${y + height}l${width * 0.45} ${-height}h${width * 0.25}l${-width * 0.45} ${height}z`,
        '#ffffff',
        0.14,
      ),
    ];
  });
}

export const portholes = (paints: Paints, x: number, y: number, count: number, rise = 0): Drawing =>
  times(count, (index) =>
    placed(
      { x: x + index * 38, y: y - index * rise },
      dot(0, 0, 7, paints.brass),
      dot(0, 0, 5, paints.glass),
    ),
  );

/** A guardrail whose feet run straight from one point to another. */
export function railing(
  color: string,
  [x1, y1, x2, y2]: [number, number, number, number],
  height = 30,
): Drawing {
  const gaps = Math.round((x2 - x1) / 38);
  const posts = times(
    gaps + 1,
    (post) => `M${x1 + ((x2 - x1) * post) / gaps} ${y1 + ((y2 - y1) * post) / gaps}v${-height}`,
  );
  const bar = (lift: number) => `M${x1} ${y1 - lift}L${x2} ${y2 - lift}`;
  return [line(posts.join('') + bar(height), color, 2.6), line(bar(height / 2), color, 1.3)];
}

export const lifeRing = (paints: Pick<Paints, 'buoy' | 'cabin'>, x: number, y: number, scale = 1) =>
  placed(
    { x, y, scale },
    line(ring(0, 0, 11), paints.buoy, 7),
    shape('M-2.5-14.5h5v7h-5zM-2.5 7.5h5v7h-5zM-14.5-2.5h7v5h-7zM7.5-2.5h7v5h-7z', paints.cabin),
  );

/** A plain pennant on the stern staff. */
export const pennant = (paints: Paints, x: number, y: number) =>
  placed(
    { x, y },
    line('M0 0l-14-62', paints.darkWood, 3),
    shape('M-14-60q-14 16-40 24 24 6 46 2z', paints.canvas),
  );

export const fenders = (paints: Paints, y: number, ...places: number[]): Drawing =>
  places.map((x) => [line(`M${x} ${y}v14`, paints.shade, 1.5), box(x - 6, y + 12, 12, 30, paints.steel, 6)]);
