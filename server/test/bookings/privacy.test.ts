import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { ROUTE_TABLE } from '@eight-bells/contract/routes';
import { io } from 'socket.io-client';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { givenPerson } from '../../../dev/given/accounts';
import { givenBoat, givenCaptain } from '../../../dev/given/captains';
import { seedBooking } from '../../../dev/given/payments';
import { seedOffer } from '../../../dev/given/planning';
import { givenPhoto } from '../../../dev/given/photos';
import { setUpBookingTests } from './support';

const { world, callAs, readAs, setHoursFromStart, listMail } = await setUpBookingTests();

async function seedPrivateBoat() {
  const captain = await givenCaptain(world.ctx);
  const photoUrl = await givenPhoto(world.ctx, { ownerId: captain.id, purpose: 'dock' });
  const meeting = {
    address: '77 Hidden Quay',
    gateCode: 'GATE-XYZ',
    lat: 32.71987,
    lng: -117.22123,
    photoUrl,
  };
  return givenBoat(world.ctx, { captain, meeting });
}

/** The names of the boat's private values that occur in `text`. */
function findPrivateValues(text, { captain, meeting }) {
  const phonePattern = captain.phone.replace(/^\+1(...)(...)(....)$/, '$1\\D{0,2}$2\\D?$3');
  const { address, gateCode, lat, photoUrl } = meeting;
  return Object.entries({ phone: phonePattern, address, gateCode, lat, photoUrl })
    .filter(([, pattern]) => new RegExp(pattern).test(text))
    .map(([name]) => name);
}

/** The bodies of every GET route, called by the family with each id that it knows. */
async function crawlAsFamily({ family, id, requestId, conversationId, boat }) {
  const bodies = [];
  for (const route of ROUTE_TABLE.filter(({ method }) => method === 'GET')) {
    for (const recordId of route.path.includes(':id') ? [id, requestId, conversationId, boat.id] : ['']) {
      const response = await world.send(family, route, {
        params: { id: recordId },
        query: { city: 'San Diego' },
      });
      bodies.push(await response.text());
    }
  }
  return bodies.join('\n');
}

async function fetchPhotoStatus({ family, boat }) {
  const headers = { authorization: `Bearer ${family.token}` };
  return (await fetch(world.url + boat.meeting.photoUrl, { headers })).status;
}

describe("the captain's phone and the meeting point", () => {
  test('are in no response until the booking is confirmed', async () => {
    const boat = await seedPrivateBoat();
    const offer = await seedOffer(world.ctx, { boat });
    expect(findPrivateValues(await crawlAsFamily(offer), boat)).toEqual([]);
    const booking = await seedBooking(world.ctx, { offer });
    expect(findPrivateValues(await crawlAsFamily(booking), boat)).toHaveLength(5);
  });

  test('are in no socket event or e-mail before confirmation', async () => {
    const [boat, family] = [await seedPrivateBoat(), await givenPerson(world.ctx)];
    const socket = io(world.url, { auth: { token: family.token }, transports: ['websocket'] });
    onTestFinished(() => void socket.close());
    const events = [];
    socket.onAny((...event) => events.push(event));
    await vi.waitUntil(() => socket.connected, { timeout: 5000 });

    await seedOffer(world.ctx, { boat, family });
    await vi.waitUntil(() => events.some(([name]) => name === 'offer:new'), { timeout: 5000 });
    const mail = await listMail(family, /./);
    expect(mail).not.toEqual([]);
    expect(findPrivateValues(JSON.stringify([events, mail]), boat)).toEqual([]);
  });

  test('are in no response or e-mail after cancellation', async () => {
    const boat = await seedPrivateBoat();
    const booking = await seedBooking(world.ctx, { boat });
    await callAs('family', booking, 'cancelBooking');
    const [mail] = await listMail(booking.family, /canceled/);
    expect(findPrivateValues((await crawlAsFamily(booking)) + mail.text + mail.calendar, boat)).toEqual([]);
  });

  test('stay after completion', async () => {
    const boat = await seedPrivateBoat();
    const booking = await seedBooking(world.ctx, { boat });
    setHoursFromStart(booking, 3);
    await callAs('captain', booking, 'completeBooking');
    expect(findPrivateValues(JSON.stringify(await readAs('family', booking)), boat)).toHaveLength(5);
  });
});

test('the dock photo is served to the family only between confirmation and cancellation', async () => {
  const offer = await seedOffer(world.ctx, { boat: await seedPrivateBoat() });
  expect(await fetchPhotoStatus(offer)).toBe(404);
  const booking = await seedBooking(world.ctx, { offer });
  expect(await fetchPhotoStatus(booking)).toBe(200);
  await callAs('family', booking, 'cancelBooking');
  expect(await fetchPhotoStatus(booking)).toBe(404);
});

describe('access', async () => {
  const booking = await seedBooking(world.ctx);
  const nonParticipant = await givenCaptain(world.ctx);
  const start = { date: '2030-11-08', localTime: '10:00' };
  // Valid for every route, so that validation cannot be the reason for a refusal.
  const body = {
    ...start,
    name: 'Sam',
    phone: '6195550123',
    status: 'watching',
    proposalId: randomUUID(),
    changedAt: '2030-10-10T18:00:00Z',
  };
  const fetchStatus = async (caller, routeName) => {
    const route = bookingRoutes[routeName];
    return (
      await world.send(caller, route, { params: { id: booking.id }, query: start, body: route.body && body })
    ).status;
  };

  test.each(Object.keys(bookingRoutes).filter((name) => name !== 'listBookings'))(
    '%s is a 404 for a non-participant',
    async (routeName) => {
      expect(await fetchStatus(nonParticipant, routeName)).toBe(404);
    },
  );

  test.each([
    ['setBackupContact', 'family'],
    ['removeBackupContact', 'family'],
    ['updateDetails', 'family'],
    ['postWeather', 'family'],
    ['completeBooking', 'family'],
    ['setFamilyPhone', 'captain'],
    ['acknowledgeChange', 'captain'],
  ])('%s is a 403 for the %s', async (routeName, role) => {
    expect(await fetchStatus(booking[role], routeName)).toBe(403);
  });
});

describe('account deletion', () => {
  async function seedCompletedBooking() {
    const booking = await seedBooking(world.ctx);
    await callAs('family', booking, 'setFamilyPhone', { phone: '6195550123' });
    await callAs('captain', booking, 'setBackupContact', { name: 'Sam', phone: '6195550119' });
    setHoursFromStart(booking, 3);
    await callAs('captain', booking, 'completeBooking', { epaFiler: 'captain' });
    return booking;
  }

  test("removes the family's number and keeps the amount", async () => {
    const booking = await seedCompletedBooking();
    await world.call(booking.family, accountRoutes.deleteMe);
    expect(await readAs('captain', booking)).toMatchObject({ family: { phone: null }, amountCents: 90_000 });
  });

  test("removes the captain's contacts and meeting point and keeps the trip record", async () => {
    const booking = await seedCompletedBooking();
    await world.call(booking.captain, accountRoutes.deleteMe);
    expect(await readAs('family', booking)).toMatchObject({
      captain: { phone: null },
      backupContact: null,
      meeting: null,
      boat: { name: 'Evening Star' },
      tripRecord: { epaFiler: 'captain' },
    });
  });
});
