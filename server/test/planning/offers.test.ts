import { DAY_MS, shiftDay } from '@eight-bells/contract/core/time';
import { HIDDEN_CONTACT } from '@eight-bells/contract/planning/hideContactDetails';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { beforeEach, describe, expect, test } from 'vitest';
import { givenPerson } from '../../../dev/given/accounts';
import { givenBoat, givenCaptain, HARBORS } from '../../../dev/given/captains';
import { seedBooking } from '../../../dev/given/payments';
import { seedOffer, seedRequest } from '../../../dev/given/planning';
import { saveBoat } from '../../src/boats/saveBoat';
import { blockDay } from '../../src/calendar/blockDay';
import { claimDay } from '../../src/calendar/captainDays';
import { worldForFile } from '../worldForFile';
import { createPlanningClient } from './planningClient';

const NOW = '2027-10-06T18:00:00Z';
const world = await worldForFile({ now: NOW });
const { ctx } = world;
const { readRequest, readOffer, changeRequest, sendOffer, listMessages } = createPlanningClient(world);
const boat = await givenBoat(ctx);

beforeEach(() => world.clock.moveTo(NOW));

const declineOffer = (offer) =>
  world.call(offer.family, planningRoutes.declineOffer, { params: { id: offer.id }, body: {} });
const withdrawOffer = (offer, note = '') =>
  world.call(offer.captain, planningRoutes.withdrawOffer, { params: { id: offer.id }, body: { note } });
const updateBoat = ({ id, captain, ...listing }, changes) =>
  saveBoat(ctx, captain.id, { ...listing, ...changes }, id);

describe('sending an offer', () => {
  test('moves the request to offered', async () => {
    const request = await seedRequest(ctx, { boat });
    const { id } = await sendOffer(request);
    expect(await readRequest(request)).toMatchObject({
      status: 'offered',
      offers: [{ id, status: 'open', date: request.date }],
    });
  });

  test.each([
    ['miami', '2027-11-16T09:00:00-05:00', 'EST'],
    ['honolulu', '2027-11-16T09:00:00-10:00', 'HST'],
  ])(
    'in October for 9:00 in November uses the November offset in %s',
    async (harbor, startTime, startTimeZone) => {
      const request = await seedRequest(ctx, {
        boat: await givenBoat(ctx, HARBORS[harbor]),
        date: '2027-11-16',
      });
      expect(await sendOffer(request)).toMatchObject({ startTime, startTimeZone });
    },
  );

  test('includes the refund deadlines', async () => {
    const offer = await sendOffer(await seedRequest(ctx, { boat, date: '2027-10-30' }));
    expect(offer.refundDeadlines).toMatchObject([
      { until: '2027-10-23T09:00:00-07:00', refundCents: 90_000 },
      { until: '2027-10-28T09:00:00-07:00', refundCents: 45_000 },
    ]);
  });

  test('can use another date than the request', async () => {
    const request = await seedRequest(ctx, { boat });
    const date = shiftDay(request.date, 1);
    expect(await sendOffer(request, { date })).toMatchObject({ date, requestedDate: request.date });
  });

  test('caps the expiry at the start time', async () => {
    const offer = await sendOffer(await seedRequest(ctx, { boat, daysAhead: 2 }), { expiresInDays: 14 });
    expect(offer.expiresAt).toBe(offer.startTime);
  });

  test.each([
    [{ amountCents: 99 }, { amountCents: 'too_low:$1' }],
    [{ amountCents: 10_000_001 }, { amountCents: 'too_high:$100,000' }],
    [{ expiresInDays: 0 }, { expiresInDays: 'too_low:1' }],
    [{ expiresInDays: 15 }, { expiresInDays: 'too_high:14' }],
    [{ date: '2027-10-06' }, { date: 'date_not_future' }],
    [{ date: '2028-03-12', localTime: '02:30' }, { localTime: 'start_time_skipped' }],
  ])('rejects %o', async (terms, fields) => {
    await expect(sendOffer(await seedRequest(ctx, { boat }), terms)).rejects.toMatchObject({ fields });
  });

  test('rejects a start time in the past', async () => {
    const request = await seedRequest(ctx, { boat, daysAhead: 1 });
    world.clock.advance(DAY_MS);
    await expect(sendOffer(request)).rejects.toMatchObject({ code: 'start_time_passed' });
  });

  test('rejects a stale requestRevision', async () => {
    const request = await seedRequest(ctx, { boat });
    await changeRequest(request, { groupSize: 12 });
    await expect(sendOffer(request, { requestRevision: 0 })).rejects.toMatchObject({
      code: 'request_changed',
    });
  });

  test('returns 404 to the family', async () => {
    const request = await seedRequest(ctx, { boat });
    await expect(sendOffer({ ...request, captain: request.family })).rejects.toMatchObject({ status: 404 });
  });

  test('does not replace the offer on a retry with the same idempotency key', async () => {
    const request = await seedRequest(ctx, { boat });
    const headers = { 'idempotency-key': crypto.randomUUID() };
    const { id } = await sendOffer(request, {}, headers);
    expect(await sendOffer(request, {}, headers)).toMatchObject({ id, status: 'open' });
  });
});

describe('revising an offer', () => {
  test('returns the previous terms', async () => {
    const revised = await sendOffer(await seedOffer(ctx, { boat }), { amountCents: 85_000 });
    expect(revised).toMatchObject({ amountCents: 85_000, previous: { amountCents: 90_000 } });
  });

  test('leaves one offer open after concurrent revisions', async () => {
    const request = await seedRequest(ctx, { boat });
    await Promise.all([sendOffer(request), sendOffer(request), sendOffer(request)]);
    const { offers } = await readRequest(request);
    expect(offers.map(({ status }) => status)).toEqual(['open', 'withdrawn', 'withdrawn']);
  });

  test('keeps the open offer if the revision is rejected', async () => {
    const offer = await seedOffer(ctx, { boat });
    await expect(sendOffer(offer, { date: '2027-01-01' })).rejects.toMatchObject({ status: 400 });
    expect(await readOffer(offer)).toMatchObject({ status: 'open' });
  });
});

describe.each([
  { reason: 'offerDeclined', status: 'declined', code: 'offer_declined', endOffer: declineOffer },
  { reason: 'offerWithdrawn', status: 'withdrawn', code: 'offer_withdrawn', endOffer: withdrawOffer },
  {
    reason: 'offerExpired',
    status: 'expired',
    code: 'offer_expired',
    endOffer: () => world.clock.advance(7 * DAY_MS),
  },
])('after $reason', ({ reason, status, code, endOffer }) => {
  test('the request is new again with that reason, without a sweep', async () => {
    const offer = await seedOffer(ctx, { boat });
    await endOffer(offer);
    expect(await readRequest(offer)).toMatchObject({ status: 'new', reason, offers: [{ status }] });
  });

  test('the offer cannot be paid', async () => {
    const offer = await seedOffer(ctx, { boat });
    await endOffer(offer);
    await expect(seedBooking(ctx, { offer })).rejects.toMatchObject({ code });
  });

  test("the offer is absent from the family's open offers", async () => {
    const offer = await seedOffer(ctx, { boat });
    const remaining = await seedOffer(ctx, { boat, family: offer.family, expiresInDays: 14 });
    await endOffer(offer);
    const { items } = await world.call(offer.family, planningRoutes.openOffers, { query: {} });
    expect(items).toMatchObject([{ id: remaining.id }]);
  });
});

test('reading an offer returns 404 to a non-participant', async () => {
  const offer = await seedOffer(ctx, { boat });
  await expect(readOffer({ ...offer, family: await givenPerson(ctx) })).rejects.toMatchObject({
    status: 404,
  });
});

describe("the captain's day", () => {
  test('blocking it withdraws the open offers for that day only', async () => {
    const offer = await seedOffer(ctx);
    const nextDayOffer = await seedOffer(ctx, { boat: offer.boat, date: shiftDay(offer.date, 1) });
    await blockDay(ctx, offer.captain.id, offer.date);
    expect(await readOffer(offer)).toMatchObject({ status: 'withdrawn', reason: 'dayTaken' });
    expect(await readOffer(nextDayOffer)).toMatchObject({ status: 'open' });
  });

  test("booking it withdraws an offer on the captain's other boat", async () => {
    const offer = await seedOffer(ctx);
    await seedBooking(ctx, { boat: await givenBoat(ctx, { captain: offer.captain }), date: offer.date });
    expect(await readRequest(offer)).toMatchObject({ status: 'new', reason: 'dayTaken' });
  });

  test('cannot be offered once it is blocked', async () => {
    const request = await seedRequest(ctx);
    await blockDay(ctx, request.captain.id, request.date);
    await expect(sendOffer(request)).rejects.toMatchObject({ code: 'day_taken' });
  });
});

describe.each([
  { changes: { capacity: 4 }, offerCode: 'group_too_large', paymentCode: 'boat_no_longer_fits' },
  {
    changes: { serviceTypes: ['burial'] },
    offerCode: 'service_not_offered',
    paymentCode: 'boat_no_longer_fits',
  },
  { changes: { active: false }, offerCode: 'boat_unavailable', paymentCode: 'boat_unavailable' },
])('after the boat changes to $changes', ({ changes, offerCode, paymentCode }) => {
  const prices = [{ label: 'Any service', amountCents: 90_000, unit: 'flat' }];

  test('an offer is rejected', async () => {
    const request = await seedRequest(ctx, { boat: await givenBoat(ctx, { prices }) });
    await updateBoat(request.boat, changes);
    await expect(sendOffer(request)).rejects.toMatchObject({ code: offerCode });
  });

  test('a payment is rejected', async () => {
    const offer = await seedOffer(ctx, { boat: await givenBoat(ctx, { prices }) });
    await updateBoat(offer.boat, changes);
    await expect(seedBooking(ctx, { offer })).rejects.toMatchObject({ code: paymentCode });
  });
});

describe('an offer held for a payment', () => {
  async function seedHeldOffer() {
    const offer = await seedOffer(ctx);
    await claimDay(ctx, { captainId: offer.captain.id, date: offer.date, kind: 'held', offerId: offer.id });
    return offer;
  }

  test.each([
    ['withdrawal', withdrawOffer],
    ['declining', declineOffer],
    ['replacement', sendOffer],
    ['a request change', (offer) => changeRequest(offer, { groupSize: 2 })],
  ])('rejects %s', async (_, action) => {
    await expect(action(await seedHeldOffer())).rejects.toMatchObject({ code: 'offer_held' });
  });

  test('does not expire', async () => {
    const offer = await seedHeldOffer();
    world.clock.advance(8 * DAY_MS);
    expect(await readRequest(offer)).toMatchObject({
      status: 'offered',
      offers: [{ status: 'open', held: true }],
    });
  });
});

describe("the captain's contact details", () => {
  const buildText = ({ phone, email }) => `Call ${phone} or write ${email}. County office: 858-555-0100.`;
  const expectedText = buildText({ phone: HIDDEN_CONTACT, email: HIDDEN_CONTACT });

  test('are replaced in inclusions', async () => {
    const offer = await sendOffer(await seedRequest(ctx, { boat }), { inclusions: buildText(boat.captain) });
    expect(offer).toMatchObject({ inclusions: expectedText, contactHidden: true });
  });

  test('are replaced in a note', async () => {
    const offer = await seedOffer(ctx, { boat });
    await withdrawOffer(offer, buildText(boat.captain));
    expect((await listMessages(offer)).at(-1)).toMatchObject({ text: expectedText, contactHidden: true });
  });

  test('are replaced in a boat listing', async () => {
    const captain = await givenCaptain(ctx);
    const { id } = await givenBoat(ctx, { captain, description: buildText(captain) });
    expect(await world.call(null, searchRoutes.boat, { params: { id } })).toMatchObject({
      description: expectedText,
    });
  });
});
