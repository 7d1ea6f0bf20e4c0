import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { paymentRoutes } from '@eight-bells/contract/payments/routes';
import { payoutRoutes } from '@eight-bells/contract/payouts/routes';
import { ROUTE_TABLE } from '@eight-bells/contract/routes';
import { describe, expect, test } from 'vitest';
import { givenPerson, unusedEmail } from '../../../dev/given/accounts';
import { buildCard } from '../../../dev/given/payments';
import { buildBankAccount } from '../../../dev/given/payouts';
import { buildErrorResponse } from '../../../dev/standIns/gateway/protocol';
import { TEST_BANK, TEST_CARDS } from '../../../dev/standIns/gateway/testNumbers';
import { connectSocket } from '../conversations/socketClient';
import { worldForFile } from '../worldForFile';
import { seedCase } from './cases';
import { SEARCHER_POSITION } from './cases/catalog';
import { listFields } from './fields';
import { createFixtures } from './fixtures';
import { startLeakScanner } from './leakScanner';

const SECRET_PATHS = ['password', 'currentPassword', 'code', 'card.number', 'accountNumber', 'routingNumber'];

const world = await worldForFile();
const { findLeaks } = await startLeakScanner(world);
const fixtures = await createFixtures(world);

/** Calls `route` successfully and returns the secrets in its request and response. */
async function callAndCollectSecrets(route) {
  const { owner, ...input } = await seedCase(fixtures, route);
  const response = await world.send(owner, route, input);
  expect(response.status, route.path).toBeLessThan(400);
  const issuedToken = /"token":"(.+?)"/.exec(await response.text())?.[1];
  const secretFields = listFields(input.body).filter(({ path }) => SECRET_PATHS.includes(path));
  return [owner?.token, issuedToken, ...secretFields.map(({ value }) => value)].filter(Boolean);
}

describe('the scanner', () => {
  test('finds a value in a row that was erased', async () => {
    const user = await givenPerson(world.ctx, { name: 'Code 731904' });
    await world.call(user, accountRoutes.deleteMe);
    expect(await findLeaks(['731904'])).toEqual(['public.users: 731904']);
  });

  test('finds a value in a completed job', async () => {
    const email = unusedEmail();
    await world.call(null, accountRoutes.requestResetCode, { body: { email } });
    expect(await findLeaks([email])).toEqual([`graphile_worker._private_jobs: ${email}`]);
  });

  test('finds a value in a logged error', async () => {
    world.ctx.log.warn({ err: new Error('planted-secret') });
    expect(await findLeaks(['planted-secret'])).toEqual(['log: planted-secret']);
  });
});

test('a successful call to every route leaves no secret or searcher position in any table, job or log line', async () => {
  const secrets = [];
  for (const route of ROUTE_TABLE) secrets.push(...(await callAndCollectSecrets(route)));
  await world.runSweeps();
  const deliveredCodes = world.mailbox.deliveries.flatMap(({ text }) => /^\d{6}\b/.exec(text) ?? []);
  // Truncated, so that a rounded copy is found too.
  const coordinates = Object.values(SEARCHER_POSITION).map((degrees) => String(degrees).slice(0, -2));

  expect(secrets).toEqual(expect.arrayContaining([TEST_CARDS.approved, TEST_BANK.accountNumber]));
  expect(deliveredCodes).not.toEqual([]);
  expect(await findLeaks([...new Set(secrets), ...deliveredCodes, ...coordinates, '"cvc"'])).toEqual([]);
});

test.each([TEST_CARDS.declined, TEST_CARDS.blocked, TEST_CARDS.challenged, '4242424242424241'])(
  'refused card %s is not stored or logged',
  async (cardNumber) => {
    const { id, family } = await fixtures.seedOffer();
    const input = {
      params: { id },
      body: { card: buildCard(cardNumber) },
      headers: { 'idempotency-key': id },
    };
    expect((await world.send(family, paymentRoutes.acceptOffer, input)).status).toBeOneOf([400, 402]);
    expect(await findLeaks([cardNumber])).toEqual([]);
  },
);

test('a bank number that a gateway error quotes is not stored or logged', async () => {
  const rejectWith = buildErrorResponse(400, 'IR_06', `Invalid account ${TEST_BANK.accountNumber}`);
  world.gateway.injectFault('createAccount', { rejectWith });
  await expect(
    world.call(fixtures.boat.captain, payoutRoutes.saveAccount, { body: buildBankAccount() }),
  ).rejects.toMatchObject({ code: 'bank_account_rejected' });
  expect(await findLeaks([TEST_BANK.accountNumber])).toEqual([]);
});

test("a socket's token is not stored or logged", async () => {
  const { family, conversationId } = await fixtures.seedRequest();
  const { sendMessage } = await connectSocket(world.url, family);
  await sendMessage({ conversationId, text: 'Hello' });
  expect(await findLeaks([family.token])).toEqual([]);
});
