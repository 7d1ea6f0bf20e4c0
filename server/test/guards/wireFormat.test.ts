// Paths, field names and statuses are literals here, so that a change to `contract/` that breaks clients fails.
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { unusedEmail, unusedPhone } from '../../../dev/given/accounts';
import { readLatestCode } from '../../../dev/standIns/readLatestCode';
import { connectSocket } from '../conversations/socketClient';
import { worldForFile } from '../worldForFile';
import { createFixtures } from './fixtures';

const MODEL_FIELDS = {
  user: 'id name phone email roles activeMode createdAt',
  captainProfile:
    'userId licenceNumber licencePhotoUrl insurer policyNumber policyExpiry certificateUrl verification payoutAccountId',
  city: 'id name state lat lng',
  boat: 'id captainId name photos capacity departureName lat lng city state serviceTypes prices active startingPriceCents',
  priceItem: 'label amountCents unit',
  request: 'id familyId boatId date groupSize serviceType wishes status createdAt conversationId',
  conversation: 'id requestId participantIds lastMessageAt',
  message: 'id conversationId senderId text photoUrl offerId sentAt status',
  offer: 'id requestId amountCents startTime durationMin inclusions expiresAt status',
  booking:
    'id offerId familyId captainId boatId startTime amountCents platformFeeCents meetingPoint lat lng whatToBring status paymentId cancelledAt captain refundCents',
  payout: 'id captainId amountCents bookingIds status paidAt',
  guide: 'stateCode title permitSteps minDistanceNote dayChecklist updatedAt',
  product: 'id category name description priceCents photos inStock',
  order: 'id userId items shippingAddress totalCents status paymentId',
};
const CARD = {
  number: '4242424242424242',
  expMonth: 3,
  expYear: 2044,
  cvc: '123',
  name: 'Ruth',
  zip: '92101',
};

const world = await worldForFile();
const fixtures = await createFixtures(world);
const { boat, product } = fixtures;

/** Like many generic clients, sends Content-Type even with no body. */
async function sendRequest(caller, method, path, body) {
  const response = await fetch(world.url + path, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(caller && { authorization: `Bearer ${caller.token}` }),
    },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: response.status === 204 ? null : await response.json() };
}

function matchModel(modelName, expectedValues = {}) {
  const isDefined = expect.toSatisfy((value) => value !== undefined);
  const fields = MODEL_FIELDS[modelName].split(' ').map((name) => [name, isDefined]);
  return expect.objectContaining({ ...Object.fromEntries(fields), ...expectedValues });
}

const matchSuccess = (body) => ({ status: 200, body });
const matchPage = (item) =>
  matchSuccess(expect.objectContaining({ items: expect.arrayContaining([item]), nextCursor: null }));
const matchError = (status) => ({
  status,
  body: { error: expect.objectContaining({ code: expect.any(String), message: expect.any(String) }) },
});
const acceptOffer = ({ id, family }, card = CARD) =>
  sendRequest(family, 'POST', `/offers/${id}/accept`, { card });

test('GET /health responds 200', async () => {
  expect((await sendRequest(null, 'GET', '/health')).status).toBe(200);
});

test('sign-up and login return a token and the user', async () => {
  const credentials = { email: unusedEmail(), password: 'a test passphrase' };
  const expected = matchSuccess({
    token: expect.any(String),
    user: matchModel('user', { roles: ['family'] }),
  });
  expect(await sendRequest(null, 'POST', '/auth/signup', { name: 'Ruth', ...credentials })).toEqual(expected);
  expect(await sendRequest(null, 'POST', '/auth/login', credentials)).toEqual(expected);
});

test('a one-time code signs in a phone number', async () => {
  const phone = unusedPhone();
  await sendRequest(null, 'POST', '/auth/otp/request', { phone });
  const code = readLatestCode(world.mailbox, phone);
  expect(await sendRequest(null, 'POST', '/auth/otp/verify', { phone, code, name: 'Ruth' })).toEqual(
    matchSuccess({ token: expect.any(String), user: matchModel('user', { phone }) }),
  );
});

test.each([
  ['/cities?q=san+diego', 'city'],
  ['/boats', 'boat'],
  ['/boats?city=san+diego,+ca&lat=&lng=&guests=&type=&maxPrice=', 'boat'],
  ['/boats?city=&lat=32.7&lng=-117.2&guests=6&type=scattering&maxPrice=90000', 'boat'],
  ['/guides', 'guide'],
  ['/products', 'product'],
])('GET %s lists a %s without a token', async (path, modelName) => {
  expect(await sendRequest(null, 'GET', path)).toEqual(matchPage(matchModel(modelName)));
});

test('a search adds distanceMiles', async () => {
  const expectedBoat = matchModel('boat', { startingPriceCents: 90_000, distanceMiles: expect.any(Number) });
  expect(await sendRequest(null, 'GET', '/boats?city=San+Diego')).toEqual(matchPage(expectedBoat));
});

test('GET /boats/:id returns the boat and its prices', async () => {
  const prices = expect.arrayContaining([matchModel('priceItem')]);
  expect(await sendRequest(null, 'GET', `/boats/${boat.id}`)).toEqual(
    matchSuccess(matchModel('boat', { prices })),
  );
});

test('the captain routes return the boat, profile and payout', async () => {
  const { id, captain } = await fixtures.seedBooking();
  const expectedPayout = matchModel('payout', { amountCents: 81_000, bookingIds: [id], status: 'pending' });
  expect(await sendRequest(captain, 'GET', '/captain/boats')).toEqual(matchPage(matchModel('boat')));
  expect(await sendRequest(captain, 'GET', '/captain/profile')).toEqual(
    matchSuccess(matchModel('captainProfile')),
  );
  expect(await sendRequest(captain, 'GET', '/captain/payouts')).toEqual(matchPage(expectedPayout));
});

test('POST /requests returns the request and opens its conversation', async () => {
  const { family, date } = await fixtures.seedRequest();
  const fields = { boatId: boat.id, date, groupSize: 6, serviceType: 'scattering', wishes: 'A reading.' };
  const response = await sendRequest(family, 'POST', '/requests', fields);
  expect(response).toEqual(matchSuccess(matchModel('request', { ...fields, status: 'new' })));
  expect(await sendRequest(family, 'GET', `/conversations/${response.body.conversationId}`)).toEqual(
    matchSuccess(matchModel('conversation', { requestId: response.body.id })),
  );
});

test("POST /offers returns the offer in the departure point's offset and broadcasts offer:new", async () => {
  const { id: requestId, family, captain, date } = await fixtures.seedRequest();
  const { getBroadcasts } = await connectSocket(world.url, family);
  const fields = { requestId, amountCents: 90_000, durationMin: 120, inclusions: 'Petals' };
  const response = await sendRequest(captain, 'POST', '/offers', {
    ...fields,
    localTime: '09:00',
    expiresInDays: 3,
  });

  const startTime = expect.stringMatching(`^${date}T09:00:00-0[78]:00$`);
  const startTimeZone = expect.stringMatching(/^P[SD]T$/);
  expect(response).toEqual(
    matchSuccess(matchModel('offer', { ...fields, status: 'open', startTime, startTimeZone })),
  );
  await expect.poll(() => getBroadcasts('offer:new')).toEqual([response.body]);
});

test('message:send is acknowledged, broadcast as message:new and listed', async () => {
  const { family, captain, conversationId } = await fixtures.seedRequest();
  const sender = await connectSocket(world.url, family);
  const recipient = await connectSocket(world.url, captain);
  expect(await recipient.emitEvent('join', conversationId)).not.toHaveProperty('error');

  const expectedMessage = matchModel('message', { text: 'Hello', senderId: family.id, status: 'sent' });
  const payload = { conversationId, text: 'Hello', photoUrl: null, clientId: randomUUID() };
  expect(await sender.emitEvent('message:send', payload)).toEqual(expectedMessage);
  await expect.poll(() => recipient.getBroadcasts('message:new')).toContainEqual(expectedMessage);
  expect(await sendRequest(captain, 'GET', `/conversations/${conversationId}/messages`)).toEqual(
    matchPage(expectedMessage),
  );
});

describe('POST /offers/:id/accept', () => {
  test('returns the booking, which the booking routes and /dev/charges then list', async () => {
    const offer = await fixtures.seedOffer();
    const { name, phone } = offer.captain;
    const expectedBooking = matchModel('booking', {
      status: 'confirmed',
      platformFeeCents: 9000,
      captain: { name, phone },
    });
    const response = await acceptOffer(offer);

    expect(response).toEqual(matchSuccess(expectedBooking));
    expect(await sendRequest(offer.family, 'GET', `/bookings/${response.body.id}`)).toEqual(response);
    expect(await sendRequest(offer.family, 'GET', '/bookings')).toEqual(matchPage(expectedBooking));
    expect(await sendRequest(null, 'GET', '/dev/charges')).toEqual(
      matchPage({ amountCents: 90_000, refundedCents: 0 }),
    );
  });

  test('accepts a card as typed', async () => {
    const card = {
      ...CARD,
      number: ' 4242-4242 4242 4242',
      expMonth: '03',
      expYear: 44,
      name: '山田 花子',
      zip: '92101-1234',
    };
    expect((await acceptOffer(await fixtures.seedOffer(), card)).status).toBe(200);
  });

  test('responds 402 to a declined card', async () => {
    const card = { ...CARD, number: '4000000000000002' };
    expect(await acceptOffer(await fixtures.seedOffer(), card)).toEqual(matchError(402));
  });

  test('responds 409 to a withdrawn offer', async () => {
    const offer = await fixtures.seedOffer();
    await sendRequest(offer.captain, 'POST', `/offers/${offer.id}/withdraw`);
    expect(await acceptOffer(offer)).toEqual(matchError(409));
  });

  test('responds 202 while the outcome is unknown', async () => {
    const offer = await fixtures.seedOffer();
    world.gateway.injectFault('createCharge', { overrides: { status: 'processing' } });
    expect(await acceptOffer(offer)).toEqual(matchError(202));
  });
});

test('POST /bookings/:id/cancel needs no body and returns refundCents', async () => {
  const { id, family } = await fixtures.seedBooking();
  expect(await sendRequest(family, 'POST', `/bookings/${id}/cancel`)).toEqual(
    matchSuccess(matchModel('booking', { status: 'refunded', refundCents: 90_000 })),
  );
});

test('POST /orders returns a paid order', async () => {
  const shippingAddress = {
    name: 'Ruth',
    line1: '418 Alder Street',
    city: 'San Diego',
    state: 'california',
    zip: '92103',
  };
  const body = { items: [{ productId: product.id, qty: 2 }], shippingAddress, card: CARD };
  expect(await sendRequest(boat.captain, 'POST', '/orders', body)).toEqual(
    matchSuccess(
      matchModel('order', {
        status: 'paid',
        totalCents: 2 * product.priceCents,
        items: [expect.objectContaining(body.items[0])],
        shippingAddress: { ...shippingAddress, line2: '', state: 'CA' },
      }),
    ),
  );
});

test('a validation error names each field', async () => {
  const { status, body } = await sendRequest(null, 'POST', '/auth/signup', {
    email: 'ruth@',
    password: 'short',
  });
  expect(status).toBe(400);
  expect(body.error.fields).toEqual({ name: 'required', email: 'email_invalid', password: 'too_short:8' });
});
