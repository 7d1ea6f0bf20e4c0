import type { ChartInks } from '../../../src/theme/chartInks';
import { type Box, overlaps, type Point, toPixel, type Viewport } from './camera';
import type { Town } from './geography';

const TYPEFACE = '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
const CREDIT = '© OpenStreetMap contributors';
const CITY_POPULATION = 200_000;
const LINE_HEIGHT = 16;
const PIXELS_PER_NAME = 16_000;
const CLEARANCE = 12;

const boxAround = ({ x, y }: Point, width: number, height: number): Box => ({
  left: x - width / 2,
  right: x + width / 2,
  top: y - height / 2,
  bottom: y + height / 2,
});

const isWithin = (box: Box, view: Viewport) =>
  box.left > 4 && box.top > 4 && box.right < view.width - 4 && box.bottom < view.height - 4;

/** To the right of a town's dot, to its left, below and above. */
const spotsFor = ({ x, y }: Point, width: number) =>
  [
    { x: x + width / 2 + 7, y },
    { x: x - width / 2 - 7, y },
    { x, y: y + 13 },
    { x, y: y - 13 },
  ].map((center) => boxAround(center, width, LINE_HEIGHT));

function write(pen: CanvasRenderingContext2D, text: string, box: Box, color: string, halo: string) {
  Object.assign(pen, { fillStyle: color, strokeStyle: halo, lineWidth: 3, textBaseline: 'middle' });
  pen.strokeText(text, box.left, box.top + LINE_HEIGHT / 2);
  pen.fillText(text, box.left, box.top + LINE_HEIGHT / 2);
}

function drawCredit(pen: CanvasRenderingContext2D, view: Viewport, inks: ChartInks): Box {
  pen.font = `10px ${TYPEFACE}`;
  const { width } = pen.measureText(CREDIT);
  const box = boxAround({ x: 12 + width / 2, y: view.height - 11 }, width, LINE_HEIGHT);
  write(pen, CREDIT, box, inks.town, 'transparent');
  return box;
}

/** Names the largest towns in view that find room clear of each other and of what `covered` lists. */
export function drawNames(
  pen: CanvasRenderingContext2D,
  view: Viewport,
  towns: Town[],
  covered: Box[],
  inks: ChartInks,
) {
  const taken = [drawCredit(pen, view, inks)];
  const isClear = (box: Box, others: Box[]) =>
    isWithin(box, view) && !others.some((one) => overlaps(box, one));
  let room = Math.ceil((view.width * view.height) / PIXELS_PER_NAME);

  for (const town of towns) {
    // A view that is mostly sea has room to spare, but a wide one should still leave villages out.
    if (room === 0 || town.population * view.scale < 1_000_000) return;
    const dot = toPixel(view, town);
    if (!isClear(boxAround(dot, 6, 6), taken)) continue;

    const isCity = town.population >= CITY_POPULATION;
    pen.font = `${isCity ? 600 : 400} 13px ${TYPEFACE}`;
    const { width } = pen.measureText(town.name);
    const spot = spotsFor(dot, width).find((box) => isClear(box, taken) && isClear(box, covered));
    if (!spot) continue;

    write(pen, town.name, spot, isCity ? inks.city : inks.town, inks.land);
    pen.beginPath();
    pen.arc(dot.x, dot.y, isCity ? 2.5 : 2, 0, 2 * Math.PI);
    pen.fill();
    const center = { x: spot.left + width / 2, y: spot.top + LINE_HEIGHT / 2 };
    taken.push(boxAround(center, width + 3 * CLEARANCE, LINE_HEIGHT + 2 * CLEARANCE));
    room -= 1;
  }
}
