import type { ChartInks } from '../../../src/theme/chartInks';
import { type Box, boxInView, project, type Viewport } from './camera';
import type { Geography } from './geography';
import { trace } from './trace';

const SURVEYED_FROM_SCALE = 70;
const SHALLOWS_WIDTHS = [22, 9];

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
