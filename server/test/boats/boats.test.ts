import { randomUUID } from 'node:crypto';
import { boatRoutes } from '@eight-bells/contract/boats/routes';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { conversationRoutes } from '@eight-bells/contract/conversations/routes';
import { DAY_MS } from '@eight-bells/contract/core/time';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { transact } from '@eight-bells/server/core/context';
import { openOfferPayment } from '@eight-bells/server/payments/offerPurchase';
import { describe, expect, test } from 'vitest';
import { givenBoat, givenCaptain, givenListing, HARBORS } from '../../../dev/given/captains';
import { seedBooking } from '../../../dev/given/payments';
import { seedOffer } from '../../../dev/given/planning';
import { createCaptainClient } from '../captains/captainClient';
import { worldForFile } from '../worldForFile';

const world = await worldForFile();
const { ctx } = world;
const { isBoatListed } = createCaptainClient(world);

const owner = await givenCaptain(ctx, { phone: '+16195550177', email: 'elena@example.com' });
const validListing = await givenListing(ctx, owner);

const createBoat = (changes = {}, headers = {}) =>
  world.call(owner, boatRoutes.create, { body: { ...validListing, ...changes }, headers });
const updateBoat = ({ id, captain, ...listing }, changes) =>
  world.call(captain, boatRoutes.update, { params: { id }, body: { ...listing, ...changes } });
const deleteBoat = ({ id, captain }) => world.call(captain, boatRoutes.remove, { params: { id } });
const setActive = ({ id, captain }, active) =>
  world.call(captain, boatRoutes.setActive, { params: { id }, body: { active } });

/** Listing changes that put the departure point and the meeting point at `harbor`. */
const buildHarborChanges = (harbor) => ({
  ...harbor,
  meeting: { ...validListing.meeting, lat: harbor.lat, lng: harbor.lng },
});

async function seedHeldOffer(options = {}) {
  const offer = await seedOffer(ctx, options);
  await transact(ctx, (tx) => openOfferPayment(tx, offer.id, offer.family.id));
  return offer;
}

describe('departure point', () => {
  test.each([
    ['America/Los_Angeles', HARBORS.sanDiego],
    ['Pacific/Honolulu', HARBORS.honolulu],
    ['America/Chicago', { city: 'Pensacola', state: 'FL', lat: 30.4, lng: -87.21 }],
  ])('its time zone is derived from the pin: %s', async (expectedZone, harbor) => {
    expect((await createBoat(buildHarborChanges(harbor))).timeZone).toBe(expectedZone);
  });

  test("a pin on the open sea takes the home city's time zone", async () => {
    const query = { city: 'San Diego', state: 'CA', lat: 32.75, lng: -117.8 };
    expect(await world.call(owner, boatRoutes.departureZone, { query })).toEqual({
      timeZone: 'America/Los_Angeles',
      timeZoneName: 'Pacific Time',
    });
  });

  const getPinNorthOfSanDiego = async (miles) => {
    const { items } = await world.call(null, searchRoutes.cities, { query: { q: 'San Diego, CA' } });
    return { lat: items[0].lat + miles / 69.09, lng: items[0].lng };
  };

  test('a boat 49 miles from its home city is found in that city', async () => {
    const boat = await createBoat(buildHarborChanges(await getPinNorthOfSanDiego(49)));
    expect(await isBoatListed(boat)).toBe(true);
  });

  test('a boat 51 miles from its home city is refused', async () => {
    await expect(createBoat(buildHarborChanges(await getPinNorthOfSanDiego(51)))).rejects.toMatchObject({
      fields: { lat: 'departure_too_far:50' },
    });
  });

  test('the home city is normalized', async () => {
    expect(await createBoat({ city: ' san diego ', state: 'california' })).toMatchObject({
      city: 'San Diego',
      state: 'CA',
    });
  });
});

describe('listing', () => {
  test.each([
    [{ city: 'home_city_unknown' }, { city: 'Xqzzyville' }],
    [{ photos: 'photo_required' }, { photos: [] }],
    [{ photos: 'too_many:12' }, { photos: Array(13).fill(validListing.photos[0]) }],
    [{ photos: 'photo_unknown' }, { photos: [`/photos/${randomUUID()}`] }],
    [{ capacity: 'too_high:150' }, { capacity: 151 }],
    [{ prices: 'scattering_package_needed' }, { prices: [] }],
    [{ prices: 'burial_package_needed' }, { prices: [validListing.prices[0]] }],
    [{ prices: 'price_for_other_service' }, { serviceTypes: ['scattering'] }],
    [{ meeting: 'required' }, { meeting: undefined }],
    [{ 'meeting.lat': 'meeting_point_too_far:50' }, HARBORS.miami],
  ])('invalid input is refused with %o', async (expectedFields, changes) => {
    await expect(createBoat(changes)).rejects.toMatchObject({ status: 400, fields: expectedFields });
  });

  test('blank what-to-bring entries are dropped', async () => {
    expect((await createBoat({ whatToBring: [' Hat ', '  ', ''] })).whatToBring).toEqual(['Hat']);
  });

  test("only the captain's own contact details are hidden in public text", async () => {
    const boat = await createBoat({
      description: 'Call 619.555.0177 or ELENA@example.com. Registrar: (619) 692-5733.',
    });
    expect(boat).toMatchObject({
      contactHidden: true,
      description: 'Call [shared after booking] or [shared after booking]. Registrar: (619) 692-5733.',
    });
  });

  test('text that exceeds its limit once contact details are hidden is refused', async () => {
    await expect(createBoat({ name: `${'x'.repeat(65)} 619-555-0177` })).rejects.toMatchObject({
      fields: { name: 'too_long:80' },
    });
  });

  test('a retried creation with the same idempotency key adds one boat', async () => {
    const headers = { 'idempotency-key': randomUUID() };
    const [first, second] = await Promise.all([createBoat({}, headers), createBoat({}, headers)]);
    expect(second.id).toBe(first.id);
  });

  test("another captain's boat is a 404", async () => {
    const foreignBoat = { ...(await givenBoat(ctx)), captain: owner };
    const results = await Promise.allSettled([
      updateBoat(foreignBoat, {}),
      setActive(foreignBoat, false),
      deleteBoat(foreignBoat),
    ]);
    expect(results.map(({ reason }) => reason?.status)).toEqual([404, 404, 404]);
  });

  test('a deactivated boat is hidden until it is activated', async () => {
    const { boat } = await seedBooking(ctx);
    await setActive(boat, false);
    expect(await isBoatListed(boat)).toBe(false);
    await setActive(boat, true);
    expect(await isBoatListed(boat)).toBe(true);
  });
});

describe('capacity', () => {
  test('it can drop to the size of a booked party but not below', async () => {
    const { boat } = await seedBooking(ctx, { groupSize: 8 });
    expect((await updateBoat(boat, { capacity: 8 })).capacity).toBe(8);
    await expect(updateBoat(boat, { capacity: 7 })).rejects.toMatchObject({
      fields: { capacity: 'capacity_below_booking:8' },
    });
  });

  test('it cannot drop below a party whose payment is open', async () => {
    const { boat } = await seedHeldOffer({ groupSize: 8 });
    await expect(updateBoat(boat, { capacity: 7 })).rejects.toMatchObject({ code: 'capacity_below_booking' });
  });
});

describe('deletion', () => {
  test("removes the boat from search and from the captain's list", async () => {
    const boat = await givenBoat(ctx);
    await deleteBoat(boat);
    expect(await isBoatListed(boat)).toBe(false);
    expect((await world.call(boat.captain, boatRoutes.list)).items).toEqual([]);
  });

  test('closes its open requests', async () => {
    const { boat, family, requestId } = await seedOffer(ctx);
    await deleteBoat(boat);
    const request = await world.call(family, planningRoutes.readRequest, { params: { id: requestId } });
    expect(request).toMatchObject({ status: 'closed', reason: 'boatRemoved' });
  });

  test('is refused while a booking is upcoming', async () => {
    const { boat } = await seedBooking(ctx);
    await expect(deleteBoat(boat)).rejects.toMatchObject({ status: 409, code: 'boat_has_bookings' });
  });

  test('is refused while a payment is open', async () => {
    const { boat } = await seedHeldOffer();
    await expect(deleteBoat(boat)).rejects.toMatchObject({ status: 409, code: 'boat_payment_under_way' });
  });

  test('leaves a completed booking readable', async () => {
    const { id, boat, family } = await seedBooking(ctx, { daysAhead: 2 });
    world.clock.advance(5 * DAY_MS);
    await world.runSweeps();
    await deleteBoat(boat);
    const booking = await world.call(family, bookingRoutes.readBooking, { params: { id } });
    expect(booking).toMatchObject({ status: 'completed', boat: { name: boat.name } });
  });
});

describe('moving a boat', () => {
  const readOfferStatus = async ({ id, family }) =>
    (await world.call(family, planningRoutes.readOffer, { params: { id } })).status;

  test('to another harbor withdraws its open offers', async () => {
    const offer = await seedOffer(ctx);
    await updateBoat(offer.boat, buildHarborChanges(HARBORS.miami));
    expect(await readOfferStatus(offer)).toBe('withdrawn');
  });

  test('within its harbor leaves its offers open', async () => {
    const offer = await seedOffer(ctx);
    await updateBoat(offer.boat, { lat: offer.boat.lat + 0.01 });
    expect(await readOfferStatus(offer)).toBe('open');
  });

  test('to another harbor is refused while a payment is open', async () => {
    const offer = await seedHeldOffer();
    await expect(updateBoat(offer.boat, buildHarborChanges(HARBORS.miami))).rejects.toMatchObject({
      code: 'offer_held',
    });
  });

  test("to another time zone changes the zone of an open request's conversation", async () => {
    const { boat, family, conversationId } = await seedOffer(ctx);
    await updateBoat(boat, buildHarborChanges(HARBORS.honolulu));
    const params = { id: conversationId };
    const conversation = await world.call(family, conversationRoutes.getConversation, { params });
    expect(conversation.lastMessageAtZone).toBe('HST');
  });
});
