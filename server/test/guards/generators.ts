import { hash } from 'node:crypto';
import fc from 'fast-check';

const SEED = Number(process.env.FUZZ_SEED ?? 8);
const SAMPLES_PER_FIELD = Number(process.env.FUZZ_SAMPLES ?? 2);

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const UNKNOWN_UUID = '6f9619ff-8b86-4011-b42d-00c04fc964ff';

const EDGE_NUMBERS = [
  0,
  -1,
  0.5,
  90,
  -180,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  1e-200,
  5e-324,
];
const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '\uffff',
  '\u202e',
  '%',
  '\\',
  '..',
  '{a,"b"}',
  'NULL',
  'NaN',
  '__proto__',
  'constructor',
];
const EDGE_DATES = [
  '0000-01-01',
  '1900-01-01',
  '1970-01-01',
  '2028-02-29',
  '2031-02-30',
  '2999-12-31',
  '9999-12-31',
];
const EDGE_TIMES = ['00:00', '02:30', '23:59', '24:00'];
const WRONG_TYPES = [undefined, null, true, [], [[]], [null], {}, { length: 1 }, { toString: 1 }];

const numbers = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_NUMBERS), weight: 4 },
  fc.integer(),
  fc.double(),
);
const strings = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_STRINGS), weight: 2 },
  fc.string({ unit: 'binary' }),
  fc
    .tuple(fc.constantFrom('a', '9', 'İ', '😀', 'ﷺ', 'a '), fc.constantFrom(40, 120, 200, 1000))
    .map(([unit, count]) => unit.repeat(count)),
);
const uuids = fc.constantFrom(NIL_UUID, UNKNOWN_UUID);
const dates = fc.constantFrom(...EDGE_DATES);
const times = fc.constantFrom(...EDGE_TIMES);
const instants = fc
  .tuple(
    dates,
    times,
    fc.constantFrom('00.000000', '60', `59.${'9'.repeat(200)}`),
    fc.constantFrom('Z', 'Z', '+23:59'),
  )
  .map(([date, time, seconds, offset]) => `${date}T${time}:${seconds}${offset}`);
const cursors = fc
  .oneof(fc.tuple(instants, uuids), fc.tuple(instants, strings), fc.tuple(numbers, uuids), fc.tuple(numbers))
  .map((parts) => Buffer.from(parts.join(' ')).toString('base64url'));
const invalidValue = fc.oneof(
  fc.constantFrom(...WRONG_TYPES),
  numbers,
  strings,
  fc.jsonValue({ maxDepth: 2 }),
);

/** Values in the format of `value`, which are likely to pass validation and reach the handler. */
function buildSimilarValues({ path, value }) {
  if (path.endsWith('cursor')) return cursors;
  if (typeof value === 'number') return numbers;
  if (Array.isArray(value))
    return fc.constantFrom(0, 2, 12, 50).map((length) => Array(length).fill(value[0]));
  if (typeof value !== 'string') return invalidValue;
  if (/^[\da-f-]{36}$/.test(value)) return uuids;
  if (/^\d{4}-\d\d-\d\dT/.test(value)) return instants;
  if (/^\d{4}-\d\d/.test(value)) return dates.map((date) => date.slice(0, value.length));
  if (/^\d\d:\d\d$/.test(value)) return times;
  return fc.oneof(
    strings,
    strings.map((suffix) => value + suffix),
  );
}

/** Deterministic replacements for `field`. `scope` varies the sequence between routes that share a field. */
export function sampleValues(scope, field) {
  const seed = hash('sha256', `${SEED} ${scope} ${field.path}`, 'buffer').readInt32BE();
  const values = fc.oneof({ arbitrary: buildSimilarValues(field), weight: 2 }, invalidValue);
  return fc.sample(values, { seed, numRuns: SAMPLES_PER_FIELD, unbiased: true });
}
