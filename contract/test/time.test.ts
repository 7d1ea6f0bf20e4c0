import { afterEach, expect, test, vi } from 'vitest';
import { formatDay, formatMoment, todayBeside } from '../src/core/time';

afterEach(() => vi.restoreAllMocks());

test.each([
  ['2030-11-15T09:00:00-10:00', 'Fri, Nov 15 at 9:00 AM'],
  ['2030-11-15T23:30:00-03:30', 'Fri, Nov 15 at 11:30 PM'],
  ['2030-11-15T00:05:00.250+10:00', 'Fri, Nov 15 at 12:05 AM'],
  ['2030-03-10T02:30:00Z', 'Sun, Mar 10 at 2:30 AM'],
])('formatMoment shows %s in its own offset', (instant, expected) => {
  expect(formatMoment(instant, '')).toBe(expected);
});

test('formatDay shows a calendar date unshifted', () => {
  expect(formatDay('2030-01-01', 'long')).toBe('January 1, 2030');
});

test('todayBeside uses the offset of the instant', () => {
  expect(todayBeside('2030-11-15T09:00:00-10:00', Date.parse('2030-11-02T09:59:00Z'))).toBe('2030-11-01');
});

test('formatting does not construct Intl.DateTimeFormat, which rejects offsets on Hermes', () => {
  const constructor = vi.spyOn(Intl, 'DateTimeFormat');
  formatMoment('2030-11-15T09:00:00-09:00', 'AKST');
  expect(constructor).not.toHaveBeenCalled();
});
