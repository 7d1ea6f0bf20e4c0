import { calendarRoutes } from '@eight-bells/contract/calendar/routes';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { transact } from '@eight-bells/server/core/context';
import { openOfferPayment } from '@eight-bells/server/payments/offerPurchase';
import { describe, expect, test } from 'vitest';
import { givenBoat, HARBORS } from '../../../dev/given/captains';
import { payOffer, seedBooking } from '../../../dev/given/payments';
import { seedOffer, seedRequest } from '../../../dev/given/planning';
import { worldForFile } from '../worldForFile';

// October 20 in Honolulu, October 21 in Miami.
const world = await worldForFile({ now: '2031-10-21T06:00:00Z' });
const { ctx } = world;
const DATE = '2031-11-15';

const blockDay = (captain, date = DATE, withdrawOffers = false) =>
  world.call(captain, calendarRoutes.block, { params: { date }, body: { withdrawOffers } });
const unblockDay = (captain) => world.call(captain, calendarRoutes.unblock, { params: { date: DATE } });
const getMonth = (captain, month) => world.call(captain, calendarRoutes.month, { query: { month } });
const getDay = async (captain) => (await getMonth(captain, '2031-11')).days.find(({ date }) => date === DATE);
const getOfferStatus = async ({ id, family }) =>
  (await world.call(family, planningRoutes.readOffer, { params: { id } })).status;

describe('blocked days', () => {
  test('a Honolulu captain blocks the 15th, and only the 15th is refused', async () => {
    const boat = await givenBoat(ctx, HARBORS.honolulu);
    await blockDay(boat.captain);
    const results = await Promise.allSettled(
      ['2031-11-14', DATE, '2031-11-16'].map((date) => seedRequest(ctx, { boat, date })),
    );
    expect(results.map(({ status, reason }) => reason?.code ?? status)).toEqual([
      'fulfilled',
      'day_taken',
      'fulfilled',
    ]);
  });

  test('blocking is idempotent', async () => {
    const { captain } = await givenBoat(ctx);
    await Promise.all([blockDay(captain), blockDay(captain)]);
    expect((await getDay(captain)).status).toBe('blocked');
  });

  test('an unblocked day can be requested again', async () => {
    const boat = await givenBoat(ctx);
    await blockDay(boat.captain);
    await unblockDay(boat.captain);
    expect(await seedRequest(ctx, { boat, date: DATE })).toMatchObject({ date: DATE });
  });

  test('whether a day has passed is decided at the departure point', async () => {
    const honoluluBoat = await givenBoat(ctx, HARBORS.honolulu);
    const miamiBoat = await givenBoat(ctx, HARBORS.miami);
    await expect(blockDay(honoluluBoat.captain, '2031-10-20')).resolves.toBeUndefined();
    await expect(blockDay(miamiBoat.captain, '2031-10-20')).rejects.toMatchObject({
      code: 'calendar_day_passed',
    });
  });

  test('without withdrawOffers, a day with an open offer is refused', async () => {
    const offer = await seedOffer(ctx, { date: DATE });
    await expect(blockDay(offer.captain)).rejects.toMatchObject({
      code: 'calendar_day_has_offers',
      limit: '1',
    });
    expect(await getOfferStatus(offer)).toBe('open');
  });

  test("with withdrawOffers, only that day's offer is withdrawn", async () => {
    const offer = await seedOffer(ctx, { date: DATE });
    const nextDayOffer = await seedOffer(ctx, { boat: offer.boat, date: '2031-11-16' });
    await blockDay(offer.captain, DATE, true);
    expect([await getOfferStatus(offer), await getOfferStatus(nextDayOffer)]).toEqual(['withdrawn', 'open']);
  });

  test('a day held for a payment cannot be blocked', async () => {
    const offer = await seedOffer(ctx, { date: DATE });
    await transact(ctx, (tx) => openOfferPayment(tx, offer.id, offer.family.id));
    await expect(blockDay(offer.captain, DATE, true)).rejects.toMatchObject({ code: 'calendar_day_held' });
  });

  test('of a concurrent block and payment, exactly one succeeds', async () => {
    const offer = await seedOffer(ctx, { date: DATE });
    const results = await Promise.allSettled([
      blockDay(offer.captain, DATE, true),
      payOffer(ctx, offer.id, offer.family.id),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('booked days', () => {
  test('a booked day cannot be blocked', async () => {
    const { captain } = await seedBooking(ctx, { date: DATE });
    await expect(blockDay(captain, DATE, true)).rejects.toMatchObject({ code: 'calendar_day_booked' });
  });

  test('unblocking does not free a booked day', async () => {
    const { captain } = await seedBooking(ctx, { date: DATE });
    await unblockDay(captain);
    expect((await getDay(captain)).status).toBe('booked');
  });

  test("a booked day is refused on the captain's other boat", async () => {
    const { captain } = await seedBooking(ctx, { date: DATE });
    const boat = await givenBoat(ctx, { captain });
    await expect(seedRequest(ctx, { boat, date: DATE })).rejects.toMatchObject({ code: 'day_taken' });
  });

  test.each([
    ['miami', '2031-11-15T09:00:00-05:00', 'EST'],
    ['honolulu', '2031-11-15T09:00:00-10:00', 'HST'],
  ])(
    '9:00 AM in %s, booked in October for November, reads 9:00 AM',
    async (harbor, startTime, startTimeZone) => {
      const { id, captain } = await seedBooking(ctx, {
        boat: await givenBoat(ctx, HARBORS[harbor]),
        date: DATE,
      });
      expect((await getDay(captain)).booking).toMatchObject({ id, startTime, startTimeZone });
    },
  );
});

describe('month', () => {
  test('it defaults to the current month at the departure point', async () => {
    const { captain } = await givenBoat(ctx, HARBORS.honolulu);
    expect(await getMonth(captain)).toMatchObject({ month: '2031-10', today: '2031-10-20' });
  });

  test('a leap February has 29 days', async () => {
    const { captain } = await givenBoat(ctx);
    expect((await getMonth(captain, '2032-02')).days).toHaveLength(29);
  });

  test('open offers are counted and leave the day open', async () => {
    const { boat, captain } = await seedOffer(ctx, { date: DATE });
    await seedOffer(ctx, { boat, date: DATE });
    expect(await getDay(captain)).toMatchObject({ status: 'open', openOffers: 2 });
  });
});
