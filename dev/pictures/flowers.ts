import { dot, line, mix, placed, ring, shape, times, type Between, type Drawing } from './svg';

export const IVORY = '#fffaf0';
export const BLUSH = '#f2c1bd';
export const STEM = '#55795c';

export const petal = (color: string): Drawing => [
  shape('M0 18C-24 6-24-18-8-19q6 0 8 3 4-4 10-3C26-14 20 8 0 18z', color),
  shape('M0 18C12 6 17-6 14-17 26-10 18 9 0 18z', mix(color, '#a8605f', 0.22)),
];

export const leaf = (color = STEM): Drawing => [
  shape('M0 0C14-22 46-20 70 0 46 20 14 22 0 0z', color),
  shape('M0 0H70C46 20 14 22 0 0z', mix(color, '#14352c', 0.22)),
];

/** An open rose from above, about 50 in radius. */
export function rose(color: string): Drawing {
  const fold = mix(color, '#a8705f', 0.38);
  const lobe = 'M-27-24C-30-58 30-58 27-24Q0 16-27-24z';
  return [
    [1, 0.74, 0.5, 0.3].map((scale, layer) =>
      times(5, (index) =>
        placed(
          { scale, turn: index * 72 + layer * 40 },
          shape(lobe, mix(color, fold, layer * 0.13)),
          line(lobe, fold, 1.2 / scale, 0.55),
        ),
      ),
    ),
    dot(0, 0, 6, fold),
  ];
}

export const plumeria = (color: string): Drawing =>
  times(5, (index) => {
    const lobe = 'M0 0C-26-16-24-52 2-52 22-48 20-18 0 0z';
    return placed(
      { turn: index * 72 },
      shape(lobe, color),
      line(lobe, mix(color, '#8a5a50', 0.3), 1),
      shape('M0 0C-12-8-12-22-3-28 6-20 8-10 0 0z', '#f3c95c'),
    );
  });

/** Sets things evenly around a circle, each turned to follow it. */
export const around = (count: number, radius: number, draw: (index: number) => Drawing): Drawing =>
  times(count, (index) => placed({ turn: (index * 360) / count }, placed({ y: -radius }, draw(index))));

/** A wreath from above, about 220 in radius. */
export const wreath = (between: Between): Drawing => [
  line(ring(0, 0, 150), '#35584a', 56),
  around(28, 166, (index) => placed({ turn: between(-56, -20) }, leaf(index % 2 ? STEM : '#86a384'))),
  around(20, 138, (index) =>
    placed({ turn: between(30, 62), scale: 0.8 }, leaf(index % 2 ? STEM : '#86a384')),
  ),
  around(12, 150, (index) => [
    times(6, () => dot(between(26, 52), between(-34, 38), between(3, 5), IVORY)),
    placed(
      { y: between(-10, 10), scale: index % 2 ? 0.62 : 0.84, turn: between(0, 72) },
      rose(index % 4 === 1 ? BLUSH : IVORY),
    ),
  ]),
];

export const lei = (between: Between): Drawing => [
  around(14, 166, () => placed({ turn: between(-50, -24), scale: 0.8 }, leaf())),
  around(26, 156, (index) =>
    placed(
      { y: index % 2 ? -13 : 13, scale: 0.72, turn: between(0, 72) },
      plumeria(index % 3 ? IVORY : '#eda7b4'),
    ),
  ),
];
