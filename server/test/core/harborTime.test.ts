import { formatMoment } from '@eight-bells/contract/core/time';
import { assert, constantFrom, integer, property } from 'fast-check';
import { expect, test } from 'vitest';
import { fromWallClock, instantIn, zoneLabelAt } from '../../src/core/harborTime';

test.each([
  ['America/New_York', '2027-11-15', 'Mon, Nov 15 at 9:00 AM EST'],
  ['America/New_York', '2027-03-14', 'Sun, Mar 14 at 9:00 AM EDT'],
  ['Pacific/Honolulu', '2027-11-15', 'Mon, Nov 15 at 9:00 AM HST'],
  ['America/Anchorage', '2027-07-01', 'Thu, Jul 1 at 9:00 AM AKDT'],
])('9:00 in %s on %s reads as 9:00 there', (zone, date, words) => {
  const at = fromWallClock(date, '09:00', zone);
  expect(formatMoment(instantIn(at, zone), zoneLabelAt(at, zone))).toBe(words);
});

test("an instant keeps its moment and shows the zone's own clock, across a change of clocks", () => {
  const zones = constantFrom('America/Los_Angeles', 'America/Adak', 'Pacific/Guam', 'America/New_York');
  const minutes = integer({ min: 0, max: 4 * 24 * 60 });
  assert(
    property(zones, constantFrom('2027-03-12', '2027-11-05'), minutes, (timeZone, from, minute) => {
      const at = new Date(Date.parse(from) + minute * 60_000);
      const written = instantIn(at, timeZone);
      expect(new Date(written)).toEqual(at);
      expect(written.slice(0, 19).replace('T', ' ')).toBe(at.toLocaleString('sv', { timeZone }));
    }),
    { seed: 8, numRuns: 300 },
  );
});
