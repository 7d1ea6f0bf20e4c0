import { readFileSync } from 'node:fs';
import type { Position } from '@eight-bells/contract/core/wire';
import { milesBetween } from '@eight-bells/contract/search/distance';
import { type Place, placeLabel } from '@eight-bells/contract/search/place';
import { shippedPath } from '../../paths';
import { EVERYDAY_NAMES } from './everydayNames';
import { indexNames } from './nameIndex';
import { firstPast, latitudeBand } from './sorted';
import { buildIndexKeys } from './spelling';

export interface Town extends Place {
  /** 0 for the largest. */
  sizeRank: number;
}

const rowsOf = (file: string) => readFileSync(shippedPath('data', file), 'utf8').trim().split('\n').slice(1);

function readTown(row: string, sizeRank: number): Town {
  const [name = '', state = '', lat, lng] = row.split('\t');
  return { id: String(sizeRank + 1), name, state, lat: Number(lat), lng: Number(lng), sizeRank };
}

function load() {
  const towns = rowsOf('us-places.tsv').map(readTown);
  const entries: [string, Town][] = [];
  for (const town of towns) {
    for (const name of [town.name, ...(EVERYDAY_NAMES[placeLabel(town)] ?? [])]) {
      for (const key of buildIndexKeys(name)) entries.push([key, town]);
    }
  }
  return {
    /** Largest first. */
    towns,
    names: indexNames(entries),
    southToNorth: towns.toSorted((a, b) => a.lat - b.lat),
    zipRows: rowsOf('us-zips.tsv'),
  };
}

let loaded: ReturnType<typeof load> | undefined;

/** Read once per process, when first needed. */
export const gazetteer = () => (loaded ??= load());

export function nearestTown(position: Position, withinMiles: number): Town | undefined {
  let nearest: Town | undefined;
  for (const town of latitudeBand(gazetteer().southToNorth, position.lat, withinMiles)) {
    const miles = milesBetween(position, town);
    if (miles < withinMiles) [nearest, withinMiles] = [town, miles];
  }
  return nearest;
}

const UNNAMED_ZIP_REACH_MILES = 100;

function readZipArea(row: string): Place {
  const [zip = '', name, state = '', lat, lng] = row.split('\t');
  const position = { lat: Number(lat), lng: Number(lng) };
  const town = name || (nearestTown(position, UNNAMED_ZIP_REACH_MILES)?.name ?? zip);
  return { id: `zip-${zip}`, name: town, state, ...position, zip };
}

export function zipAreasBeginning(digits: string, limit: number): Place[] {
  const { zipRows } = gazetteer();
  const first = firstPast(zipRows, (row) => row >= digits);
  return zipRows
    .slice(first, first + limit)
    .filter((row) => row.startsWith(digits))
    .map(readZipArea);
}
