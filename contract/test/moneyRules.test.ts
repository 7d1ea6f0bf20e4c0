import { describe, expect, test } from 'vitest';
import { estimatePrice, listExtras, startingPrice } from '../src/boats/price';
import { calculateRefundCents, canCancel } from '../src/bookings/cancellation';
import { HOUR_MS } from '../src/core/time';
import { splitFare } from '../src/payments/fee';
import { calculateFamilyRefund } from '../src/payments/refundRule';

const START_TIME = '2030-06-15T09:00:00-07:00';
const START_MS = Date.parse(START_TIME);

describe('splitFare', () => {
  test.each([
    [90_000, 9000, 81_000],
    [104, 10, 94],
    [105, 11, 94],
    [0, 0, 0],
  ])('splits %i cents into a fee of %i and a net of %i', (keptCents, feeCents, netCents) => {
    expect(splitFare(keptCents)).toEqual({ feeCents, netCents });
  });
});

describe('calculateFamilyRefund', () => {
  test.each([
    ['exactly 168 hours', 168 * HOUR_MS, 90_000],
    ['just under 168 hours', 168 * HOUR_MS - 1, 45_000],
    ['exactly 48 hours', 48 * HOUR_MS, 45_000],
    ['just under 48 hours', 48 * HOUR_MS - 1, 0],
  ])('%s before the start', (_name, noticeMs, expectedCents) => {
    expect(calculateFamilyRefund(90_000, START_MS, START_MS - noticeMs)).toBe(expectedCents);
  });

  test('rounds half a cent up', () => {
    expect(calculateFamilyRefund(101, START_MS, START_MS - 72 * HOUR_MS)).toBe(51);
  });
});

describe('cancellation', () => {
  const terms = { amountCents: 90_000, refundCents: 0, startTime: START_TIME, weather: null };
  const postponed = { weather: { status: 'postponed' } };

  test.each([
    ['family', {}, 45_000],
    ['captain', {}, 90_000],
    ['family', postponed, 90_000],
    ['family', { refundCents: 30_000 }, 15_000],
    ['family', { refundCents: 60_000 }, 0],
  ])('by the %s 72 hours ahead with %j refunds %i cents', (actor, overrides, expectedCents) => {
    expect(calculateRefundCents({ ...terms, ...overrides }, actor, START_MS - 72 * HOUR_MS)).toBe(
      expectedCents,
    );
  });

  test.each([
    ['family', -1, {}, true],
    ['family', 0, {}, false],
    ['family', 0, postponed, true],
    ['captain', 0, {}, true],
  ])('by the %s %i ms after the start with %j is allowed: %s', (actor, offsetMs, overrides, expected) => {
    expect(canCancel({ ...terms, ...overrides }, actor, START_MS + offsetMs)).toBe(expected);
  });
});

describe('prices', () => {
  const buildItem = (label, amountCents, overrides) => ({
    label,
    amountCents,
    unit: 'flat',
    kind: 'package',
    serviceType: null,
    ...overrides,
  });
  const prices = [
    buildItem('Private', 90_000, { serviceType: 'scattering' }),
    buildItem('Shared', 20_000, { serviceType: 'scattering', unit: 'perGuest' }),
    buildItem('Burial', 600_000, { serviceType: 'burial' }),
    buildItem('Fuel', 5000, { kind: 'required' }),
    buildItem('Shroud', 70_000, { kind: 'required', serviceType: 'burial' }),
    buildItem('Lunch', 1500, { kind: 'extra', unit: 'perGuest' }),
  ];

  test.each([
    ['scattering', 2, ['Shared', 'Fuel'], 45_000],
    ['scattering', 6, ['Private', 'Fuel'], 95_000],
    ['burial', 6, ['Burial', 'Fuel', 'Shroud'], 675_000],
  ])('%s for %i guests is estimated from %j', (service, guestCount, labels, totalCents) => {
    const lines = labels.map((label) => ({ item: { label } }));
    expect(estimatePrice(prices, service, guestCount)).toMatchObject({ lines, totalCents });
  });

  test('extras are listed with their cost for the group', () => {
    expect(listExtras(prices, 'scattering', 4)).toMatchObject([
      { item: { label: 'Lunch' }, costCents: 6000 },
    ]);
  });

  test('the starting price is the cheapest service for one guest by default', () => {
    expect(startingPrice(prices, ['burial', 'scattering'])).toBe(25_000);
  });

  test('the starting price is Infinity when no package covers the service', () => {
    expect(startingPrice(prices.slice(2), ['scattering'])).toBe(Infinity);
  });
});
