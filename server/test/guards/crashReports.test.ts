import { expect, test } from 'vitest';
import { TEST_BANK, TEST_CARDS } from '../../../dev/standIns/gateway/testNumbers';
import { scrubError } from '../../../src/device/scrubError';

test.each([
  ['a card number', 'Cannot charge %s', TEST_CARDS.approved],
  ['a spaced card number', 'Cannot charge %s', '4242 4242 4242 4242'],
  ['a bank number', 'Invalid account %s', TEST_BANK.accountNumber],
  ['a one-time code', 'Code %s expired', '731904'],
  ['a token', 'Cannot store %s', 'Mvyi-rpdtgV2ddwITo-lCpWpEDV8garAMH8AsGqxYPU'],
  ['a password in a body', 'Cannot send {"password":"%s"}', 'a test passphrase'],
  ['a position', 'No place near %s', '32.693817'],
  ['a query string', 'GET /boats?%s failed', 'city=Coronado'],
])('a crash report omits %s and keeps the stack frames', (_description, template, secret) => {
  const { message, stack } = scrubError(new Error(template.replace('%s', secret)));
  expect(message + stack).not.toContain(secret);
  expect(stack).toContain('crashReports.test.ts');
});
