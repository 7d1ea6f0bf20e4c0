import { boxInView, overlaps, type Point, toPixel, type Viewport } from './camera';
import type { Outline } from './geography';

const OFFSCREEN_MARGIN = 30;
const SHORTEST_STEP = 1.5;
const SMALLEST_SHAPE = 7;
const CORNER_RADIUS = 7;

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

const sideOf = (value: number, length: number) =>
  value < -OFFSCREEN_MARGIN ? -1 : value > length + OFFSCREEN_MARGIN ? 1 : 0;

/** The mainland has 55,000 corners. This keeps those that can be seen and told apart. */
function cornersToDraw(points: Point[], view: Viewport): Point[] {
  const pixels = points.map((point) => toPixel(view, point));
  // Zone 0 is the view, and eight more surround it. A run inside one of those needs only its ends.
  const zones = pixels.map(({ x, y }) => sideOf(x, view.width) + 3 * sideOf(y, view.height));
  let last = { x: 0, y: 0 };
  return pixels.filter((pixel, index) => {
    const zone = zones[index];
    const isMidRun = zone === zones[index - 1] && zone === zones[index + 1];
    if (isMidRun && (zone !== 0 || distance(pixel, last) < SHORTEST_STEP)) return false;
    last = pixel;
    return true;
  });
}

function stepToward(from: Point, to: Point): [number, number] {
  const share = Math.min(0.5, CORNER_RADIUS / distance(from, to));
  return [from.x + (to.x - from.x) * share, from.y + (to.y - from.y) * share];
}

/** The outlines in view, with their corners eased so that a close view still reads as a shore. */
export function trace(outlines: Outline[], view: Viewport): Path2D {
  const path = new Path2D();
  const visible = boxInView(view);
  for (const { box, points } of outlines) {
    const extent = (box.right - box.left + box.bottom - box.top) * view.scale;
    if (extent < SMALLEST_SHAPE || !overlaps(box, visible)) continue;

    cornersToDraw(points, view).forEach((corner, index, corners) => {
      path[index === 0 ? 'moveTo' : 'lineTo'](...stepToward(corner, corners[index - 1] ?? corner));
      path.quadraticCurveTo(corner.x, corner.y, ...stepToward(corner, corners[index + 1] ?? corner));
    });
  }
  return path;
}
