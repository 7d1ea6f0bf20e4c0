import type { Geometry, Position as Corner } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection } from 'topojson-specification';
import { create } from 'zustand';
import { apiUrl } from '../apiUrl';
import type { Atlas } from './atlases';
import { type Box, type Point, project } from './camera';

export interface Outline {
  box: Box;
  points: Point[];
}

export type Geography = Record<'coast' | 'world' | 'lakes' | 'borders', Outline[]>;

export interface Town extends Point {
  name: string;
  population: number;
}

function toOutline(corners: Corner[]): Outline {
  const points = corners.map(([lng = 0, lat = 0]) => project({ lat, lng }));
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  points.forEach((point, index) => {
    // A shore that crosses the date line carries on past it, and not back across the whole chart.
    point.x += 360 * Math.round(((points[index - 1] ?? point).x - point.x) / 360);
    box.left = Math.min(box.left, point.x);
    box.right = Math.max(box.right, point.x);
    box.top = Math.min(box.top, point.y);
    box.bottom = Math.max(box.bottom, point.y);
  });
  return { box, points };
}

function ringsOf(geometry: Geometry): Corner[][] {
  if (geometry.type === 'Polygon') return geometry.coordinates;
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [];
}

const shapesOf = <Layer extends string>(atlas: Atlas<Layer>, layer: Layer) =>
  feature(atlas, atlas.objects[layer]).features.flatMap(({ geometry }) => ringsOf(geometry).map(toOutline));

async function readGeography(): Promise<Geography> {
  const { coast, world, inland } = await import('./atlases');
  const bordersOf = (layer: GeometryCollection) =>
    mesh(inland, layer, (one, other) => one !== other).coordinates.map(toOutline);
  return {
    coast: shapesOf(coast, 'land'),
    world: shapesOf(world, 'land'),
    lakes: shapesOf(inland, 'lakes'),
    borders: [inland.objects.countries, inland.objects.subunits].flatMap(bordersOf),
  };
}

async function readTowns(): Promise<Town[]> {
  const response = await fetch(`${apiUrl}/dev/towns`);
  const rows = (await response.json()) as [name: string, lat: number, lng: number, population: number][];
  return rows.map(([name, lat, lng, population]) => ({ name, population, ...project({ lat, lng }) }));
}

export const useChartData = create<{ geography?: Geography; towns?: Town[]; isLoading?: boolean }>(
  () => ({}),
);

/** Loads what is still missing. Offline the chart shows what it has, and the next one tries again. */
export async function loadChartData() {
  const { getState, setState } = useChartData;
  if (getState().isLoading) return;
  setState({ isLoading: true });
  await Promise.allSettled([
    getState().geography ?? readGeography().then((geography) => setState({ geography })),
    getState().towns ?? readTowns().then((towns) => setState({ towns })),
  ]);
  setState({ isLoading: false });
}
