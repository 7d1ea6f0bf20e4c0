import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HIDDEN_CONTACT, hideContactDetails } from '../src/planning/hideContactDetails';

const contacts = { phones: ['+16195550123'], emails: ['elena.marsh@example.com'] };

test.each([
  '(619) 555-0123',
  '+1 619.555.0123',
  '16195550123',
  '555-0123',
  '６１９５５５０１２３',
  'six one nine five five five oh one two three',
  'Elena.Marsh@Example.com',
  'elena dot marsh at example dot com',
])('replaces %s', (contact) => {
  expect(hideContactDetails(`Use ${contact}, thanks`, contacts)).toBe(`Use ${HIDDEN_CONTACT}, thanks`);
});

test.each([
  '(619) 555-0124',
  '858-555-0123',
  '$5,550,123',
  'helena.marsh@example.com',
  'registrar@example.com',
])('leaves %s unchanged', (text) => {
  expect(hideContactDetails(text, contacts)).toBe(text);
});

test('replaces the phone number with any punctuation between its digits', () => {
  const separator = fc.constantFrom('', ' ', '-', '.', ' / ', '\n', '\u200b', '_');
  const property = fc.property(fc.array(separator, { minLength: 9, maxLength: 9 }), (separators) => {
    const text = Array.from('6195550123', (digit, index) => digit + (separators[index] ?? '')).join('');
    expect(hideContactDetails(text, contacts)).toBe(HIDDEN_CONTACT);
  });
  fc.assert(property, { seed: 8 });
});
