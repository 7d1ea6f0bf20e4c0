type Attributes = Record<string, string | number>;
export type Drawing = string | Drawing[];

function markup(drawing: Drawing): string {
  return typeof drawing === 'string' ? drawing : drawing.map(markup).join('');
}

export function tag(name: string, attributes: Attributes, ...children: Drawing[]): string {
  const pairs = Object.entries(attributes).map(([key, value]) => ` ${key}="${value}"`);
  return `<${name}${pairs.join('')}>${markup(children)}</${name}>`;
}

export const shape = (d: string, fill: string, opacity = 1) => tag('path', { d, fill, opacity });

export const line = (d: string, stroke: string, width: number, opacity = 1) =>
  tag('path', {
    d,
    stroke,
    fill: 'none',
    'stroke-opacity': opacity,
    'stroke-width': width,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });

export const box = (x: number, y: number, width: number, height: number, fill: string, rx = 0) =>
  tag('rect', { x, y, width, height, fill, rx });

export const oval = (cx: number, cy: number, rx: number, ry: number, fill: string, opacity = 1) =>
  tag('ellipse', { cx, cy, rx, ry, fill, 'fill-opacity': opacity });

export const dot = (x: number, y: number, radius: number, fill: string, opacity = 1) =>
  oval(x, y, radius, radius, fill, opacity);

/** An ellipse's outline as path data, for `line`. */
export const ring = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0`;

export const faded = (opacity: number, ...children: Drawing[]) => tag('g', { opacity }, children);

interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  scaleY?: number;
  turn?: number;
}

export const placed = (
  { x = 0, y = 0, scale = 1, scaleY = scale, turn = 0 }: Placement,
  ...children: Drawing[]
) => tag('g', { transform: `translate(${x} ${y}) scale(${scale} ${scaleY}) rotate(${turn})` }, children);

export const clipped = (id: string, outline: string, ...children: Drawing[]): Drawing => [
  tag('clipPath', { id }, tag('path', { d: outline })),
  tag('g', { 'clip-path': `url(#${id})` }, children),
];

type Stop = [offset: number, color: string, opacity?: number];

const stops = (list: Stop[]) =>
  list.map(([offset, color, opacity = 1]) =>
    tag('stop', { offset, 'stop-color': color, 'stop-opacity': opacity }),
  );

export const downward = (id: string, ...list: Stop[]) =>
  tag('linearGradient', { id, x2: 0, y2: 1 }, stops(list));
export const across = (id: string, ...list: Stop[]) => tag('linearGradient', { id }, stops(list));
export const outward = (id: string, ...list: Stop[]) => tag('radialGradient', { id }, stops(list));

export const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

/** Blends two six-digit hex colors. */
export function mix(from: string, to: string, share: number): string {
  const channel = (color: string, at: number) => parseInt(color.slice(at, at + 2), 16);
  const blended = [1, 3, 5].map((at) =>
    Math.round(channel(from, at) * (1 - share) + channel(to, at) * share),
  );
  return `#${Buffer.from(blended).toString('hex')}`;
}

export type Between = (low: number, high: number) => number;

/** The same seed always draws the same picture. */
export function seeded(seed: number): Between {
  let step = 0;
  return (low, high) => {
    const noise = Math.sin(seed * 78.233 + ++step * 12.9898) * 43758.5453;
    return low + (noise - Math.floor(noise)) * (high - low);
  };
}
