import { boatFields } from '@eight-bells/contract/boats/boat';
import { estimatePrice } from '@eight-bells/contract/boats/price';
import { expect, test } from 'vitest';
import { FLEET, PENDING_CAPTAIN } from './fleet';

const captains = [...FLEET, PENDING_CAPTAIN];
const boats = captains.flatMap((captain) => captain.boats);

test('every sample boat is a valid listing, with a package for each of its services', () => {
  for (const boat of boats) {
    const { prices, serviceTypes } = boatFields.omit({ photos: true }).parse(boat);
    for (const service of serviceTypes) expect(estimatePrice(prices, service, 1), boat.name).not.toBeNull();
  }
});

test('no two sample captains share a phone or an email', () => {
  expect(new Set(captains.flatMap(({ phone, email }) => [phone, email])).size).toBe(captains.length * 2);
});

test('no two sample boats look alike', () => {
  expect(new Set(boats.map(({ look }) => [look.hull, look.color, look.light].join())).size).toBe(
    boats.length,
  );
});
