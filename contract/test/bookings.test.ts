import { describe, expect, test } from 'vitest';
import { buildCoordinateSchema } from '../src/bookings/coordinates';
import { formatChangedFields, formatDockAndSlip } from '../src/bookings/format';

describe('a typed longitude near San Diego', () => {
  const schema = buildCoordinateSchema('lng', -117.2);

  test.each([
    '-117.33',
    '−117.33',
    '117.33',
    '117.33 w',
    'W117 19.8',
    '117° 19.8′ W',
    `117°19'48"W`,
    '-117.33 W',
  ])('%s is -117.33', (text) => {
    expect(schema.parse(text)).toBe(-117.33);
  });

  test.each(['117,33', '117 60.0', '181', '117.5 19', '117.33 N', '-117.33 E', 'west'])(
    '%s is refused',
    (text) => {
      expect(schema.safeParse(text).error.issues[0].message).toBe('coordinate_invalid');
    },
  );
});

test('an unsigned longitude near Guam is east', () => {
  expect(buildCoordinateSchema('lng', 144.7).parse('144 36')).toBe(144.6);
});

test.each([
  { dock: 'B', slip: '14', expected: 'Dock B, Slip 14' },
  { dock: 'Dock B', slip: 'Slip 14', expected: 'Dock B, Slip 14' },
  { dock: 'Fuel dock', slip: '', expected: 'Fuel dock' },
  { dock: '', slip: 'C-12', expected: 'Slip C-12' },
])('dock "$dock" and slip "$slip" are formatted as $expected', ({ expected, ...meeting }) => {
  expect(formatDockAndSlip(meeting)).toBe(expected);
});

test('changed fields are joined as an English list', () => {
  expect(formatChangedFields(['dock', 'slip', 'gateCode'])).toBe('the dock, slip and gate code');
});
