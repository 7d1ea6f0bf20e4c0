import { expect, test } from 'vitest';
import { formatDollars } from '../src/core/money';
import { stateCode, zipCode } from '../src/input/address';
import { typedCount, typedDollars } from '../src/input/amount';
import { emailAddress, phoneNumber } from '../src/input/contact';
import { paragraph, personName } from '../src/input/text';

test.each([
  [' Name@Example.COM ', 'name@example.com', emailAddress],
  ['name @example. com', 'name@example.com', emailAddress],
  ['(619) 555-0123', '+16195550123', phoneNumber],
  ['+1 619.555.0123', '+16195550123', phoneNumber],
  ['\u202d619\u00a0555\u20110123\u202c', '+16195550123', phoneNumber],
  ['$1,250', 125_000, typedDollars],
  ['1250.00', 125_000, typedDollars],
  ['$ 19.9', 1990, typedDollars],
  ['１２', 12, typedCount],
  ['92101 1234', '92101-1234', zipCode],
  ['n.y.', 'NY', stateCode],
  ['Hawaiʻi', 'HI', stateCode],
  ['  山田 \n 花子 ', '山田 花子', personName],
  ['one\r\ntwo', 'one\ntwo', paragraph(7)],
  ['🌊🌊🌊', '🌊🌊🌊', paragraph(3)],
])('%j is read as %j', (typed, clean, schema) => {
  expect(schema.parse(typed)).toBe(clean);
});

test.each([
  ['1.250,00', 'amount_invalid', typedDollars],
  ['1.250', 'amount_invalid', typedDollars],
  ['12,50', 'amount_invalid', typedDollars],
  ['$', 'amount_invalid', typedDollars],
  ['2.5', 'not_whole_number', typedCount],
  ['name@example', 'email_invalid', emailAddress],
  ['+1 416 555 0123', 'phone_invalid', phoneNumber],
  ['555-0123', 'phone_invalid', phoneNumber],
  ['  ', 'required', personName],
  ['a\0b', 'control_characters', personName],
  ['a\ud83c', 'control_characters', personName],
  ['four', 'too_long:3', paragraph(3)],
])('%j is refused as %s', (typed, problem, schema) => {
  expect(schema.safeParse(typed).error?.issues[0].message).toBe(problem);
});

test('dollars show cents only where there are some', () => {
  expect([90_000, 125_050, 10_000_000, 5, -4500].map(formatDollars)).toEqual([
    '$900',
    '$1,250.50',
    '$100,000',
    '$0.05',
    '−$45',
  ]);
});
