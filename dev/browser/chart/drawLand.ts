import { type Box, boxInView, overlaps, project, toPixel, type Viewport } from './camera';
import type { Geography, Outline } from './geography';
import type { ChartInks } from '../../../src/theme/chartInks';

const SURVEYED_FROM_SCALE = 70;
const SHALLOWS_WIDTHS = [22, 9];
const OFFSCREEN_MARGIN = 30;
const SHORTEST_STEP = 1.5;

function boxBetween(west: number, south: number, east: number, north: number): Box {
  const yAt = (lat: number) => project({ lat, lng: 0 }).y;
  return { left: west, right: east, top: yAt(north), bottom: yAt(south) };
}

/** The detailed coastline stops at these edges: the lower 48, Alaska, Hawaii and Puerto Rico. */
const SURVEYED = [
  boxBetween(-140, 22, -64, 50),
  boxBetween(-180, 48, -129, 72),
  boxBetween(-170, 10, -145, 30),
  boxBetween(-68.2, 15, -64, 21),
];

function isSurveyed(view: Viewport) {
  const { left, top, right, bottom } = boxInView(view);
  return (
    view.scale >= SURVEYED_FROM_SCALE &&
    SURVEYED.some((box) => box.left <= left && right <= box.right && box.top <= top && bottom <= box.bottom)
  );
}

const sideOf = (value: number, length: number) =>
  value < -OFFSCREEN_MARGIN ? -1 : value > length + OFFSCREEN_MARGIN ? 1 : 0;

/** The mainland has 55,000 corners. Only those that can be seen, or told apart, go into the path. */
function trace(outlines: Outline[], view: Viewport): Path2D {
  const path = new Path2D();
  const visible = boxInView(view);
  for (const { box, points } of outlines) {
    const extent = (box.right - box.left + box.bottom - box.top) * view.scale;
    if (extent < 4 * SHORTEST_STEP || !overlaps(box, visible)) continue;

    const pixels = points.map((point) => toPixel(view, point));
    // Zone 0 is the view, and eight more surround it. A run inside one of those needs only its ends.
    const zones = pixels.map(({ x, y }) => sideOf(x, view.width) + 3 * sideOf(y, view.height));
    let last = { x: 0, y: 0 };
    pixels.forEach((pixel, index) => {
      const zone = zones[index];
      const isMidRun = zone === zones[index - 1] && zone === zones[index + 1];
      if (isMidRun && (zone !== 0 || Math.hypot(pixel.x - last.x, pixel.y - last.y) < SHORTEST_STEP)) return;
      path[index === 0 ? 'moveTo' : 'lineTo'](pixel.x, pixel.y);
      last = pixel;
    });
  }
  return path;
}

export function drawLand(
  pen: CanvasRenderingContext2D,
  view: Viewport,
  geography: Geography,
  inks: ChartInks,
) {
  const outline = (path: Path2D, color: string, width: number) => {
    pen.strokeStyle = color;
    pen.lineWidth = width;
    pen.stroke(path);
  };
  const fillToShore = (path: Path2D, color: string) => {
    pen.fillStyle = color;
    pen.fill(path, 'evenodd');
    outline(path, inks.shore, 0.8);
  };

  const land = trace(isSurveyed(view) ? geography.coast : geography.world, view);
  for (const width of SHALLOWS_WIDTHS) outline(land, inks.shallows, width);
  fillToShore(land, inks.land);

  // Borders are coarser than the coast, and would otherwise run out to sea.
  pen.save();
  pen.clip(land, 'evenodd');
  outline(trace(geography.borders, view), inks.border, 1);
  fillToShore(trace(geography.lakes, view), inks.sea);
  pen.restore();
}
