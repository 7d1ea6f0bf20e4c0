import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { boatRoutes } from '@eight-bells/contract/boats/routes';
import { calendarRoutes } from '@eight-bells/contract/calendar/routes';
import { DAY_MS, MINUTE_MS } from '@eight-bells/contract/core/time';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { describe, expect, test } from 'vitest';
import { seedBooking } from '../../../dev/given/payments';
import { DEFAULT_OFFER, seedOffer } from '../../../dev/given/planning';
import { buildErrorResponse } from '../../../dev/standIns/gateway/protocol';
import { resolvePayment } from '../../src/payments/syncPayment';
import { worldForFile } from '../worldForFile';
import { createPaymentHelpers } from './support';

const world = await worldForFile();
const {
  acceptOffer,
  readOffer,
  readAttempt,
  listPayments,
  listCharges,
  listBookings,
  advanceAndSweep,
  seedOperatorInbox,
} = createPaymentHelpers(world);

const CHECKING = { status: 202, code: 'payment_checking' };

async function seedOpenPayment({ fault = { overrides: { status: 'processing' } }, offer } = {}) {
  offer ??= await seedOffer(world.ctx);
  world.gateway.injectFault('createCharge', fault);
  await expect(acceptOffer(offer)).rejects.toMatchObject(CHECKING);
  const [payment] = await listPayments(offer);
  return { ...offer, paymentId: payment.id };
}

const listSubjects = (person) => world.mailbox.sentTo(person.email).map(({ subject }) => subject);

describe('a charge whose response is lost', () => {
  test.each([
    ['a dropped connection', { disconnect: 'after' }],
    ['an HTTP 500', { respondWith: buildErrorResponse(500, 'HE_00', 'Internal error') }],
  ])('to %s is retrieved and booked in the same request', async (_name, fault) => {
    const offer = await seedOffer(world.ctx);
    world.gateway.injectFault('createCharge', fault);
    expect(await acceptOffer(offer)).toMatchObject({ status: 'confirmed' });
  });

  test('to a timeout responds 202 within 10 seconds, and books when the response arrives', async () => {
    const offer = await seedOffer(world.ctx);
    const charge = world.gateway.pauseRequest('createCharge', 'after');
    const startMs = performance.now();
    await expect(acceptOffer(offer)).rejects.toMatchObject(CHECKING);
    expect(performance.now() - startMs).toBeLessThan(10_000);

    charge.resume();
    await expect.poll(() => listBookings(offer), { timeout: 10_000 }).toHaveLength(1);
  });
});

describe('an open payment', () => {
  test('is booked by the sweep once the gateway reports success', async () => {
    const offer = await seedOpenPayment();
    world.gateway.setStatus(offer.paymentId, 'succeeded');
    await Promise.all([world.runSweeps(), world.runSweeps()]);
    expect(await listBookings(offer)).toMatchObject([{ paymentId: offer.paymentId }]);
  });

  test('is settled by a progress request, without a sweep', async () => {
    const offer = await seedOpenPayment();
    world.gateway.setStatus(offer.paymentId, 'succeeded');
    expect(await readAttempt(offer)).toMatchObject({ status: 'paid', purchaseId: expect.any(String) });
  });

  test('that fails later is reported to the family by email', async () => {
    const offer = await seedOpenPayment();
    world.gateway.setStatus(offer.paymentId, 'failed');
    await advanceAndSweep(2 * MINUTE_MS);
    expect(listSubjects(offer.family)).toContain('Your payment did not go through');
  });

  test('is joined by a retry', async () => {
    const offer = await seedOpenPayment();
    await expect(acceptOffer(offer)).rejects.toMatchObject(CHECKING);
    expect(await listPayments(offer)).toHaveLength(1);
  });

  test('stays open when the gateway rejects a retry', async () => {
    const offer = await seedOpenPayment();
    world.gateway.injectFault('createCharge', {
      rejectWith: buildErrorResponse(400, 'IR_16', 'Card Expired'),
    });
    await expect(acceptOffer(offer)).rejects.toMatchObject(CHECKING);
  });

  test.each([{ status: 'requires_capture' }, { status: 'a_future_status' }, { amount: 1 }])(
    'with the unexpected result %o is flagged for the operator',
    async (overrides) => {
      const offer = await seedOpenPayment({ fault: { overrides } });
      expect(await listPayments(offer)).toMatchObject([{ status: 'open', needsOperator: true }]);
    },
  );
});

describe('the hold', () => {
  test.each([
    [
      'withdrawing the offer',
      'offer_held',
      ({ captain, id }) => world.call(captain, planningRoutes.withdrawOffer, { params: { id } }),
    ],
    [
      'replacing the offer',
      'offer_held',
      ({ captain, requestId }) =>
        world.call(captain, planningRoutes.sendOffer, { body: { ...DEFAULT_OFFER, requestId } }),
    ],
    [
      'blocking the day',
      'calendar_day_held',
      ({ captain, date }) =>
        world.call(captain, calendarRoutes.block, { params: { date }, body: { withdrawOffers: true } }),
    ],
    [
      'deleting the boat',
      'boat_payment_under_way',
      ({ captain, boat }) => world.call(captain, boatRoutes.remove, { params: boat }),
    ],
    [
      "deleting the family's account",
      'account_has_open_payment',
      ({ family }) => world.call(family, accountRoutes.deleteMe),
    ],
    [
      "deleting the captain's account",
      'account_has_open_payment',
      ({ captain }) => world.call(captain, accountRoutes.deleteMe),
    ],
  ])('prevents %s', async (_name, code, sendRequest) => {
    await expect(sendRequest(await seedOpenPayment())).rejects.toMatchObject({ code });
  });

  test('prevents the offer from expiring', async () => {
    const offer = await seedOffer(world.ctx, { expiresInDays: 1 });
    world.clock.moveTo(new Date(Date.parse(offer.expiresAt) - MINUTE_MS));
    await seedOpenPayment({ offer });
    await advanceAndSweep(10 * MINUTE_MS);
    expect(await readOffer(offer)).toMatchObject({ status: 'open', held: true });
  });

  test('is released after 30 minutes and not before', async () => {
    const offer = await seedOpenPayment();
    await advanceAndSweep(29 * MINUTE_MS);
    expect((await readOffer(offer)).held).toBe(true);
    await advanceAndSweep(MINUTE_MS);
    expect((await readOffer(offer)).held).toBe(false);
  });
});

describe('a payment that is still open after 30 minutes', () => {
  async function seedOverduePayment() {
    const offer = await seedOpenPayment();
    await advanceAndSweep(30 * MINUTE_MS);
    return offer;
  }

  test('is reported once to the family and once to the operator', async () => {
    const listOperatorMail = await seedOperatorInbox();
    const offer = await seedOverduePayment();
    await advanceAndSweep(MINUTE_MS);
    expect(listSubjects(offer.family).filter((subject) => subject.includes('still checking'))).toHaveLength(
      1,
    );
    expect(listOperatorMail().filter(({ text }) => text.includes(offer.paymentId))).toHaveLength(1);
  });

  test('blocks a second charge for the offer', async () => {
    const offer = await seedOverduePayment();
    await expect(acceptOffer(offer)).rejects.toMatchObject(CHECKING);
    expect(await listCharges(offer)).toEqual([]);
  });

  test('books on a late success if the day is still free', async () => {
    const offer = await seedOverduePayment();
    world.gateway.setStatus(offer.paymentId, 'succeeded');
    await world.runSweeps();
    expect(await listBookings(offer)).toMatchObject([{ status: 'confirmed' }]);
  });

  test('is refunded in full on a late success if another family booked the day', async () => {
    const offer = await seedOverduePayment();
    await seedBooking(world.ctx, { boat: offer.boat, date: offer.date });
    world.gateway.setStatus(offer.paymentId, 'succeeded');
    await world.runSweeps();
    expect(await readAttempt(offer)).toMatchObject({ status: 'returned' });
    expect(await listCharges(offer)).toMatchObject([{ amountCents: 90_000, refundedCents: 90_000 }]);
  });

  test.each([
    ['charged', 'paid'],
    ['notCharged', 'failed'],
  ])('resolved by the operator as %s becomes %s', async (outcome, status) => {
    const offer = await seedOverduePayment();
    await resolvePayment(world.ctx, offer.paymentId, outcome);
    expect(await readAttempt(offer)).toMatchObject({ status });
  });

  test("cannot be resolved by the operator against the gateway's final status", async () => {
    const offer = await seedOverduePayment();
    world.gateway.setStatus(offer.paymentId, 'succeeded');
    await expect(resolvePayment(world.ctx, offer.paymentId, 'notCharged')).rejects.toMatchObject({
      code: 'payment_settled',
    });
  });
});

describe('a charge request that never reached the gateway', () => {
  const seedUnreceivedPayment = () => seedOpenPayment({ fault: { disconnect: 'before' } });

  test('is sent again under the same id by a retry', async () => {
    const offer = await seedUnreceivedPayment();
    expect(await acceptOffer(offer)).toMatchObject({ paymentId: offer.paymentId });
  });

  test('fails after 5 minutes of 404 responses and not before', async () => {
    const offer = await seedUnreceivedPayment();
    await advanceAndSweep(4 * MINUTE_MS);
    expect(await readAttempt(offer)).toMatchObject({ status: 'checking' });
    await advanceAndSweep(MINUTE_MS);
    expect(await readAttempt(offer)).toMatchObject({ status: 'failed', failure: 'payment_not_received' });
  });

  test('is refunded if it succeeds after the family has paid again', async () => {
    const offer = await seedUnreceivedPayment();
    await advanceAndSweep(5 * MINUTE_MS);
    await acceptOffer(offer);
    world.gateway.ledger.saveEntry({
      kind: 'payment',
      id: offer.paymentId,
      amount: 90_000,
      status: 'succeeded',
    });
    await world.runSweeps();
    expect(await listCharges(offer)).toMatchObject([
      { refundedCents: 0 },
      { id: offer.paymentId, refundedCents: 90_000 },
    ]);
  });
});

test('a success first seen after the start time is refunded', async () => {
  const offer = await seedOpenPayment({ offer: await seedOffer(world.ctx, { daysAhead: 1 }) });
  world.gateway.setStatus(offer.paymentId, 'succeeded');
  await advanceAndSweep(2 * DAY_MS);
  expect(await listCharges(offer)).toMatchObject([{ refundedCents: 90_000 }]);
});
