import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { disputeRoutes as routes } from '@eight-bells/contract/disputes/routes';
import { describe, expect, test } from 'vitest';
import { givenPerson, unusedEmail } from '../../../dev/given/accounts';
import { seedBooking } from '../../../dev/given/payments';
import { seedRequest } from '../../../dev/given/planning';
import { seedOrder } from '../../../dev/given/store';
import { closeDispute } from '../../src/disputes/closeDispute';
import { createTestClient } from '../testClient';
import { worldForFile } from '../worldForFile';

const world = await worldForFile();
const { listDeliveries } = createTestClient(world);
const DESCRIPTION = 'It was not as agreed.';
const OUTCOME = { resolution: 'refunded', refundCents: 5000, note: 'We are sorry for the delay.' } as const;

async function seedSubject(subject) {
  if (subject === 'order') {
    const { id, buyer } = await seedOrder(world.ctx);
    return { family: buyer, target: { subject, subjectId: id } };
  }
  if (subject === 'booking') {
    const { id, family, captain } = await seedBooking(world.ctx);
    return { family, captain, target: { subject, subjectId: id } };
  }
  const { conversationId, family, captain } = await seedRequest(world.ctx);
  return { family, captain, target: { subject, subjectId: conversationId } };
}

const createDispute = (caller, target, headers = {}) =>
  world.call(caller, routes.create, { headers, body: { ...target, description: DESCRIPTION } });
const listDisputes = async (caller, query) => (await world.call(caller, routes.list, { query })).items;

async function seedDispute(subject) {
  const parties = await seedSubject(subject);
  return { ...parties, id: (await createDispute(parties.family, parties.target)).id };
}

async function hasOutcomeMail({ email }) {
  return (await listDeliveries(email)).some(({ text }) => text.includes(OUTCOME.note));
}

describe.each(['booking', 'order', 'conversation'])('with subject %s', (subject) => {
  test('the reporter reads the outcome', async () => {
    const { id, family, target } = await seedDispute(subject);
    await closeDispute(world.ctx, id, OUTCOME);
    expect(await listDisputes(family, target)).toMatchObject([
      { description: DESCRIPTION, outcome: OUTCOME },
    ]);
  });

  test('a non-party gets a 404', async () => {
    const { target } = await seedDispute(subject);
    const otherUser = await givenPerson(world.ctx);
    await expect(createDispute(otherUser, target)).rejects.toMatchObject({ status: 404 });
    await expect(listDisputes(otherUser, target)).rejects.toMatchObject({ status: 404 });
  });
});

test("a booking's other party sees the dispute without its description", async () => {
  const { captain, target } = await seedDispute('booking');
  expect(await listDisputes(captain, target)).toMatchObject([
    { isOwn: false, description: null, outcome: null },
  ]);
});

test("a booking's outcome is mailed to both parties", async () => {
  const { id, family, captain } = await seedDispute('booking');
  await closeDispute(world.ctx, id, OUTCOME);
  expect([await hasOutcomeMail(family), await hasOutcomeMail(captain)]).toEqual([true, true]);
});

test("a conversation's dispute is hidden from the reported party", async () => {
  const { id, captain, target } = await seedDispute('conversation');
  await closeDispute(world.ctx, id, OUTCOME);
  expect(await listDisputes(captain, target)).toEqual([]);
  expect(await hasOutcomeMail(captain)).toBe(false);
});

test('a new dispute is announced to the operators by mail', async () => {
  const email = unusedEmail();
  await world.ctx.db
    .insertInto('operators')
    .values({ email, passwordHash: '', createdAt: new Date() })
    .execute();
  await seedDispute('order');
  expect(await listDeliveries(email)).toMatchObject([{ subject: 'A problem was reported' }]);
});

test('a second report is refused until the first is closed', async () => {
  const { id, family, target } = await seedDispute('order');
  await expect(createDispute(family, target)).rejects.toMatchObject({ code: 'dispute_already_open' });
  await closeDispute(world.ctx, id, OUTCOME);
  await expect(createDispute(family, target)).resolves.toMatchObject({ outcome: null });
});

test('a retry with the same idempotency key returns the same dispute', async () => {
  const { family, target } = await seedSubject('order');
  const headers = { 'idempotency-key': 'key-1' };
  expect(await createDispute(family, target, headers)).toEqual(await createDispute(family, target, headers));
});

test('a dispute cannot be closed twice', async () => {
  const { id } = await seedDispute('order');
  await closeDispute(world.ctx, id, OUTCOME);
  await expect(closeDispute(world.ctx, id, OUTCOME)).rejects.toMatchObject({ code: 'dispute_closed' });
});

test("a deleted account's description is kept only until the dispute closes", async () => {
  const { id, family } = await seedDispute('order');
  const query = world.ctx.db.selectFrom('disputes').select('description').where('id', '=', id);
  await world.call(family, accountRoutes.deleteMe);
  expect(await query.execute()).toEqual([{ description: DESCRIPTION }]);
  await closeDispute(world.ctx, id, OUTCOME);
  expect(await query.execute()).toEqual([{ description: '' }]);
});
