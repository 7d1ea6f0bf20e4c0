import { randomUUID } from 'node:crypto';
import { disputeRoutes } from '@eight-bells/contract/disputes/routes';
import { expect, test } from 'vitest';
import { seedMessage } from '../../../dev/given/conversations';
import { seedBooking } from '../../../dev/given/payments';
import { givenPhoto } from '../../../dev/given/photos';
import { seedRequest } from '../../../dev/given/planning';
import { seedOrder } from '../../../dev/given/store';
import { cancelBooking } from '../../src/bookings/cancelBooking';
import { openDispute } from '../../src/disputes/openDispute';
import { createTestClient } from '../testClient';
import { worldForFile } from '../worldForFile';
import { createOperatorClient, withFailingAuditLog } from './support';

const world = await worldForFile();
const { getGatewayRefundCents } = createTestClient(world);
const { callById, listActions, fetchPhoto } = await createOperatorClient(world);

const REFUND = { amountCents: 30_000, previousRefundCents: 0, note: 'We are sorry.' };
const REFUND_SETTLEMENT = { ...REFUND, resolution: 'refunded' };

const seedDispute = (reporter, subject, subjectId) =>
  openDispute(world.ctx, reporter.id, { subject, subjectId, description: 'It was late.' });

async function seedDisputedBooking() {
  const booking = await seedBooking(world.ctx);
  return { ...booking, disputeId: await seedDispute(booking.family, 'booking', booking.id) };
}

async function seedPhotoMessage({ conversationId, family }) {
  const photoUrl = await givenPhoto(world.ctx, { ownerId: family.id, purpose: 'message' });
  await seedMessage(world.ctx, { conversationId, sender: family, photoUrl });
  return photoUrl;
}

test('a $300 refund on a $900 booking leaves a $540 payout and a $60 fee', async () => {
  const { disputeId } = await seedDisputedBooking();
  await callById('settleDispute', disputeId, REFUND_SETTLEMENT);
  expect(await callById('readDispute', disputeId)).toMatchObject({
    refundCents: 30_000,
    booking: { status: 'confirmed', payout: { amountCents: 54_000, feeCents: 6000 } },
  });
});

test('the captain sees the outcome of a booking dispute', async () => {
  const { id, disputeId, captain } = await seedDisputedBooking();
  await callById('settleDispute', disputeId, { resolution: 'noted', note: 'No refund is due.' });
  const { items } = await world.call(captain, disputeRoutes.list, {
    query: { subject: 'booking', subjectId: id },
  });
  expect(items).toMatchObject([
    { outcome: { resolution: 'noted', note: 'No refund is due.', refundCents: 0 } },
  ]);
});

test('settling by cancellation ends the booking with the chosen refund', async () => {
  const booking = await seedDisputedBooking();
  await callById('settleDispute', booking.disputeId, { ...REFUND, resolution: 'cancelled' });
  expect(await callById('readBooking', booking.id)).toMatchObject({
    status: 'cancelled',
    refundCents: 30_000,
  });
});

test('settling by cancellation is refused if the booking is already cancelled', async () => {
  const { id, disputeId } = await seedDisputedBooking();
  await cancelBooking(world.ctx, id, { actor: 'captain' });
  await expect(
    callById('settleDispute', disputeId, { ...REFUND, resolution: 'cancelled' }),
  ).rejects.toMatchObject({ code: 'booking_not_confirmed' });
});

test('a refund above the charge leaves the dispute open', async () => {
  const { disputeId } = await seedDisputedBooking();
  await expect(
    callById('settleDispute', disputeId, { ...REFUND_SETTLEMENT, amountCents: 90_001 }),
  ).rejects.toMatchObject({ code: 'refund_exceeds_charge', limit: '$900' });
  expect(await callById('readDispute', disputeId)).toMatchObject({ closedAt: null });
});

test('a full refund settles an order dispute and ends the order as refunded', async () => {
  const order = await seedOrder(world.ctx);
  const disputeId = await seedDispute(order.buyer, 'order', order.id);
  await callById('settleDispute', disputeId, { ...REFUND_SETTLEMENT, amountCents: order.totalCents });
  expect(await callById('readDispute', disputeId)).toMatchObject({
    resolution: 'refunded',
    order: { status: 'refunded' },
  });
});

test('a reported conversation cannot be refunded', async () => {
  const { family, conversationId } = await seedRequest(world.ctx);
  const disputeId = await seedDispute(family, 'conversation', conversationId);
  await expect(callById('settleDispute', disputeId, REFUND_SETTLEMENT)).rejects.toMatchObject({
    code: 'settlement_not_applicable',
  });
});

test('concurrent settlements refund once', async () => {
  const booking = await seedDisputedBooking();
  await Promise.allSettled(
    [1, 2, 3].map(() => callById('settleDispute', booking.disputeId, REFUND_SETTLEMENT)),
  );
  expect(await getGatewayRefundCents(booking)).toBe(30_000);
});

test('requests that share an Idempotency-Key all succeed, with one refund and one audit entry', async () => {
  const booking = await seedBooking(world.ctx);
  const headers = { 'idempotency-key': randomUUID() };
  await Promise.all([1, 2, 3].map(() => callById('refundBooking', booking.id, REFUND, headers)));
  expect(await getGatewayRefundCents(booking)).toBe(30_000);
  expect(await listActions(booking.family)).toEqual(['refundBooking']);
});

test('a booking refund repeated without an Idempotency-Key is refused', async () => {
  const { id } = await seedBooking(world.ctx);
  await callById('refundBooking', id, REFUND);
  await expect(callById('refundBooking', id, REFUND)).rejects.toMatchObject({
    code: 'refund_total_changed',
    limit: '$300',
  });
});

test('concurrent order refunds without an Idempotency-Key refund once', async () => {
  const order = await seedOrder(world.ctx);
  await Promise.allSettled(
    [1, 2, 3].map(() => callById('refundOrder', order.id, { ...REFUND, amountCents: 1000 })),
  );
  expect(await getGatewayRefundCents(order)).toBe(1000);
});

test('a refund outside a dispute is e-mailed to both parties', async () => {
  const { id, family, captain } = await seedBooking(world.ctx);
  await callById('refundBooking', id, REFUND);
  await world.finishJobs();
  for (const { email } of [family, captain]) {
    expect(world.mailbox.sentTo(email).map(({ text }) => text)).toContainEqual(
      expect.stringContaining('refunded $300'),
    );
  }
});

test('a cancellation rolls back if its audit entry cannot be written', async () => {
  const { id } = await seedBooking(world.ctx);
  await withFailingAuditLog(world, () =>
    expect(callById('cancelBooking', id, REFUND)).rejects.toMatchObject({ status: 500 }),
  );
  expect(await callById('readBooking', id)).toMatchObject({ status: 'confirmed', refundCents: 0 });
});

test("reading a dispute's conversation returns its offers and is audited", async () => {
  const { disputeId, family } = await seedDisputedBooking();
  const { items } = await callById('listMessages', disputeId);
  expect(items.flatMap(({ offer }) => offer ?? [])).toMatchObject([{ amountCents: 90_000 }]);
  expect(await listActions(family)).toEqual(['viewConversation']);
});

test("reading a photo in a dispute's conversation is audited", async () => {
  const booking = await seedDisputedBooking();
  expect(
    (await fetchPhoto('readMessagePhoto', booking.disputeId, await seedPhotoMessage(booking))).status,
  ).toBe(200);
  expect(await listActions(booking.family)).toEqual(['viewConversationPhoto']);
});

test("a dispute gives no access to another conversation's photo", async () => {
  const { disputeId } = await seedDisputedBooking();
  const photoUrl = await seedPhotoMessage(await seedRequest(world.ctx));
  expect((await fetchPhoto('readMessagePhoto', disputeId, photoUrl)).status).toBe(404);
});
