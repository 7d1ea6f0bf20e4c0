import { describe, expect, test } from 'vitest';
import { cardForm, formatCardNumber, formatExpiry } from '../src/payments/card';
import { payoutAccountForm } from '../src/payouts/account';

const listIssues = (schema, input) =>
  schema.safeParse(input).error?.issues.map(({ message }) => message) ?? [];

describe('cardForm', () => {
  const validCard = {
    number: '4242 4242 4242 4242',
    expiry: '03/29',
    cvc: '123',
    name: '李 安',
    zip: '92101',
  };

  test.each(['3/29', '03/2029', '03 / 29', '03-29', '0329', '329', '032029'])(
    'parses the expiry %j',
    (expiry) => {
      expect(cardForm.parse({ ...validCard, expiry })).toMatchObject({ expMonth: 3, expYear: 2029 });
    },
  );

  test.each(['4242-4242-4242-4242', ' 4242424242424242\n', '４２４２ ４２４２ ４２４２ ４２４２'])(
    'parses the number %j',
    (number) => {
      expect(cardForm.parse({ ...validCard, number }).number).toBe('4242424242424242');
    },
  );

  test.each([
    [{ number: '4242 4242 4242 4241' }, 'card_number_invalid'],
    [{ number: '' }, 'required'],
    [{ expiry: '13/29' }, 'card_expiry_invalid'],
    [{ cvc: '12' }, 'card_code_invalid'],
  ])('rejects %o with %s', (overrides, code) => {
    expect(listIssues(cardForm, { ...validCard, ...overrides })).toEqual([code]);
  });
});

test.each([
  ['42424242424', '4242 4242 424'],
  ['4242 ', '4242'],
  ['378282246310005', '3782 822463 10005'],
  ['42x', '42x'],
])('formatCardNumber(%j) is %j', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

test.each([
  ['03', '03'],
  ['032', '03/2'],
  ['32', '3/2'],
  ['1229', '12/29'],
  ['1/29', '1/29'],
])('formatExpiry(%j) is %j', (text, expected) => {
  expect(formatExpiry(text)).toBe(expected);
});

describe('payoutAccountForm', () => {
  const validAccount = {
    holderName: 'Elena Marsh',
    routingNumber: '1100 0000 0',
    accountNumber: '0001-2345-6789',
    accountNumberConfirmation: '000123456789',
    address: { line1: '1 Harbor Drive', city: 'San Diego', state: 'california', zip: '92101' },
  };

  test('strips separators and keeps leading zeros', () => {
    expect(payoutAccountForm.parse(validAccount)).toMatchObject({
      routingNumber: '110000000',
      accountNumber: '000123456789',
    });
  });

  test.each([
    [{ routingNumber: '110000001' }, 'routing_number_invalid'],
    [{ routingNumber: '1100000000' }, 'routing_number_invalid'],
    [{ routingNumber: '000000000' }, 'routing_number_invalid'],
    [{ accountNumberConfirmation: '000123456798' }, 'account_number_mismatch'],
  ])('rejects %o with %s', (overrides, code) => {
    expect(listIssues(payoutAccountForm, { ...validAccount, ...overrides })).toEqual([code]);
  });
});
