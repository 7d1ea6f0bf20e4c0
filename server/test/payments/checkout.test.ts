import { paymentRoutes } from '@eight-bells/contract/payments/routes';
import { describe, expect, test } from 'vitest';
import { givenPerson } from '../../../dev/given/accounts';
import { givenBoat } from '../../../dev/given/captains';
import { buildCard } from '../../../dev/given/payments';
import { seedOffer, seedRequest } from '../../../dev/given/planning';
import { TEST_CARDS } from '../../../dev/standIns/gateway/testNumbers';
import { suspendCaptain } from '../../src/captains/suspension';
import { dumpDatabase } from '../dumpDatabase';
import { worldForFile } from '../worldForFile';
import { createPaymentHelpers } from './support';

const world = await worldForFile();
const { acceptOffer, readOffer, readAttempt, listCharges, listBookings } = createPaymentHelpers(world);

describe('a successful payment', () => {
  test('returns the confirmed booking', async () => {
    const offer = await seedOffer(world.ctx);
    expect(await acceptOffer(offer)).toMatchObject({
      offerId: offer.id,
      status: 'confirmed',
      amountCents: 90_000,
      platformFeeCents: 9000,
      captain: { phone: offer.captain.phone },
    });
  });

  test('charges exactly the amount of the offer', async () => {
    const offer = await seedOffer(world.ctx, { amountCents: 123_456 });
    await acceptOffer(offer);
    const { items } = await (await fetch(`${world.url}/dev/charges`)).json();
    expect(items.at(-1)).toEqual({ amountCents: 123_456, refundedCents: 0 });
  });

  test('marks the offer accepted', async () => {
    const offer = await seedOffer(world.ctx);
    await acceptOffer(offer);
    expect(await readOffer(offer)).toMatchObject({ status: 'accepted', held: false });
  });

  test('accepts card fields with separators and a two-digit year', async () => {
    const offer = await seedOffer(world.ctx);
    const card = { ...buildCard(' 4242-4242 4242-4242 '), expMonth: '3', expYear: '44', zip: '92101 1234' };
    const booking = await world.call(offer.family, paymentRoutes.acceptOffer, {
      params: offer,
      body: { card },
    });
    expect(booking.status).toBe('confirmed');
  });

  test('is found by its idempotency key', async () => {
    const offer = await seedOffer(world.ctx);
    const booking = await acceptOffer(offer, { idempotencyKey: 'key-1' });
    const { attempt } = await world.call(offer.family, paymentRoutes.readProgress, {
      query: { idempotencyKey: 'key-1' },
    });
    expect(attempt).toMatchObject({ status: 'paid', purchaseId: booking.id });
  });

  test('is not visible to another user', async () => {
    const offer = await seedOffer(world.ctx);
    await acceptOffer(offer);
    expect(await readAttempt({ ...offer, family: await givenPerson(world.ctx) })).toBeNull();
  });
});

describe('a declined card', () => {
  test.each([
    ['declined', 'card_declined'],
    ['insufficientFunds', 'card_insufficient_funds'],
    ['stolen', 'card_declined'],
    ['blocked', 'card_declined'],
    ['challenged', 'card_needs_challenge'],
  ])('%s responds 402 %s', async (cardName, code) => {
    const offer = await seedOffer(world.ctx);
    await expect(acceptOffer(offer, { cardNumber: TEST_CARDS[cardName] })).rejects.toMatchObject({
      status: 402,
      code,
    });
  });

  test('with a past expiry date responds 402 card_expired', async () => {
    const offer = await seedOffer(world.ctx);
    const body = { card: { ...buildCard(), expYear: 2020 } };
    await expect(
      world.call(offer.family, paymentRoutes.acceptOffer, { params: offer, body }),
    ).rejects.toMatchObject({ status: 402, code: 'card_expired' });
  });

  test('leaves the offer open and releases the hold', async () => {
    const offer = await seedOffer(world.ctx);
    await expect(acceptOffer(offer, { cardNumber: TEST_CARDS.declined })).rejects.toThrow();
    expect(await readOffer(offer)).toMatchObject({ status: 'open', held: false });
  });

  test.each(['key-1', 'key-2'])(
    'sent with key-1 is followed by a booking when a good card is sent with %s',
    async (idempotencyKey) => {
      const offer = await seedOffer(world.ctx);
      await expect(
        acceptOffer(offer, { cardNumber: TEST_CARDS.declined, idempotencyKey: 'key-1' }),
      ).rejects.toThrow();
      expect(await acceptOffer(offer, { idempotencyKey })).toMatchObject({ status: 'confirmed' });
      expect(await listCharges(offer)).toHaveLength(1);
    },
  );
});

describe('nothing is charged', () => {
  test('for an offer that was replaced while checkout was open', async () => {
    const request = await seedRequest(world.ctx);
    const offer = await seedOffer(world.ctx, { request });
    await seedOffer(world.ctx, { request, amountCents: 95_000 });
    await expect(acceptOffer(offer)).rejects.toMatchObject({ status: 409, code: 'offer_replaced' });
    expect(await listCharges(offer)).toEqual([]);
  });

  test('for a suspended captain', async () => {
    const offer = await seedOffer(world.ctx);
    await suspendCaptain(world.ctx, { captainId: offer.captain.id, reason: 'Under review' });
    await expect(acceptOffer(offer)).rejects.toMatchObject({ status: 409, code: 'boat_unavailable' });
    expect(await listCharges(offer)).toEqual([]);
  });

  test("for another family's offer", async () => {
    const offer = await seedOffer(world.ctx);
    await expect(acceptOffer({ ...offer, family: await givenPerson(world.ctx) })).rejects.toMatchObject({
      status: 404,
    });
    expect(await listCharges(offer)).toEqual([]);
  });

  test('while the gateway refuses connections', async ({ onTestFinished }) => {
    const offer = await seedOffer(world.ctx);
    await world.gateway.stop();
    onTestFinished(world.gateway.restart);
    await expect(acceptOffer(offer)).rejects.toMatchObject({ status: 503, code: 'payments_unavailable' });
    expect(await readOffer(offer)).toMatchObject({ status: 'open', held: false });
  });
});

describe('concurrent payments', () => {
  test('confirming one offer twice at once gives one charge, one booking and no refund', async () => {
    const offer = await seedOffer(world.ctx);
    const firstCharge = world.gateway.pauseRequest('createCharge', 'before');
    const firstResponse = acceptOffer(offer);
    await firstCharge.paused;
    const booking = await acceptOffer(offer);
    firstCharge.resume();

    expect((await firstResponse).id).toBe(booking.id);
    await world.finishJobs();
    expect(await listCharges(offer)).toMatchObject([{ amountCents: 90_000, refundedCents: 0 }]);
  });

  test.each([2, 20])(
    '%i families paying for one day give one booking and one charge',
    async (familyCount) => {
      const boat = await givenBoat(world.ctx);
      const offers = await Promise.all(
        Array.from({ length: familyCount }, () => seedOffer(world.ctx, { boat })),
      );

      const results = await Promise.allSettled(offers.map((offer) => acceptOffer(offer)));

      const errorCodes = results
        .filter(({ status }) => status === 'rejected')
        .map(({ reason }) => reason.code);
      expect(errorCodes).toEqual(Array(familyCount - 1).fill('day_taken'));
      expect((await Promise.all(offers.map(listCharges))).flat()).toHaveLength(1);
      expect((await Promise.all(offers.map(listBookings))).flat()).toHaveLength(1);
    },
  );
});

test('the 31st card attempt in an hour responds 429', async () => {
  const offer = await seedOffer(world.ctx);
  for (let attemptCount = 0; attemptCount < 30; attemptCount++) {
    await expect(acceptOffer(offer, { cardNumber: TEST_CARDS.declined })).rejects.toMatchObject({
      status: 402,
    });
  }
  await expect(acceptOffer(offer)).rejects.toMatchObject({ status: 429 });
});

test('a card number reaches neither the database nor the log, even when the gateway quotes it', async () => {
  const offer = await seedOffer(world.ctx);
  const message = `Invalid value ${TEST_CARDS.approved}`;
  world.gateway.injectFault('createCharge', {
    rejectWith: { httpStatus: 400, body: { error: { code: 'IR_06', message } } },
  });
  world.gateway.injectFault('createCharge', { overrides: { status: 'failed', errorMessage: message } });
  await expect(acceptOffer(offer)).rejects.toThrow();
  await expect(acceptOffer(offer)).rejects.toThrow();
  await acceptOffer(offer, { idempotencyKey: 'key-1' });

  const storedText = (await dumpDatabase(world.ctx)) + world.logLines.join('');
  expect(storedText).toContain('Invalid value #');
  expect(storedText).not.toContain(TEST_CARDS.approved);
});
