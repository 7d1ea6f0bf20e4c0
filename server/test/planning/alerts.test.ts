import { HOUR_MS } from '@eight-bells/contract/core/time';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { describe, expect, test } from 'vitest';
import { givenPerson, unusedPhone } from '../../../dev/given/accounts';
import { givenBoat, HARBORS } from '../../../dev/given/captains';
import { seedMessage } from '../../../dev/given/conversations';
import { seedOffer, seedRequest } from '../../../dev/given/planning';
import { blockDay } from '../../src/calendar/blockDay';
import { followUpRequests } from '../../src/planning/followUpRequests';
import { createTestClient } from '../testClient';
import { worldForFile } from '../worldForFile';
import { createPlanningClient } from './planningClient';

const world = await worldForFile({ now: '2027-10-06T18:00:00Z' });
const { listDeliveries } = createTestClient(world);
const { ctx } = world;
const { readRequest, changeRequest, listMessages } = createPlanningClient(world);

const CAPTAIN_REMINDER = 'A family is waiting for your reply';
const OTHER_BOATS = 'You may want to ask another captain';
const EXPIRY_REMINDER = 'Your offer from Elena Marsh is open until';

async function sweepAfter(hours) {
  world.clock.advance(hours * HOUR_MS);
  await followUpRequests.run(ctx);
}

describe('immediate alerts', () => {
  test.each(['email', 'phone'])(
    "a request alerts the captain's %s with a conversation link",
    async (channel) => {
      const { captain, conversationId } = await seedRequest(ctx);
      const deliveries = await listDeliveries(captain[channel]);
      expect(deliveries.filter(({ text }) => text.includes(`/conversations/${conversationId}`))).toHaveLength(
        1,
      );
    },
  );

  test("an offer email has the amount and the departure point's time", async () => {
    const { family } = await seedOffer(ctx, {
      boat: await givenBoat(ctx, HARBORS.miami),
      date: '2027-11-16',
    });
    const [email] = await listDeliveries(family.email);
    expect(email.text).toContain(
      '$900 for a trip aboard Evening Star on Tuesday, November 16, 2027 at 9:00 AM EST',
    );
  });

  test('an offer sends an SMS to a family with no email address', async () => {
    const family = await givenPerson(ctx, { email: null, phone: unusedPhone() });
    await seedOffer(ctx, { family });
    expect(await listDeliveries(family.phone)).toMatchObject([{ text: expect.stringContaining('an offer') }]);
  });

  test('an offer sends no SMS by default to a family with an email address', async () => {
    const family = await givenPerson(ctx, { phone: unusedPhone() });
    await seedOffer(ctx, { family });
    expect(await listDeliveries(family.phone)).toEqual([]);
  });
});

describe('event alerts', () => {
  const callWithoutNote = (caller, route, id) => world.call(caller, route, { params: { id }, body: {} });

  test.each([
    [
      'family',
      'A captain cannot take',
      (offer) => callWithoutNote(offer.captain, planningRoutes.declineRequest, offer.requestId),
    ],
    [
      'family',
      'A captain has withdrawn',
      (offer) => callWithoutNote(offer.captain, planningRoutes.withdrawOffer, offer.id),
    ],
    ['family', 'An offered day', (offer) => blockDay(ctx, offer.captain.id, offer.date)],
    [
      'captain',
      'A family has declined',
      (offer) => callWithoutNote(offer.family, planningRoutes.declineOffer, offer.id),
    ],
    ['captain', 'A family has changed', (offer) => changeRequest(offer, { groupSize: 8 })],
  ])('the %s gets one "%s" email', async (role, subject, action) => {
    const offer = await seedOffer(ctx);
    await action(offer);
    expect(await listDeliveries(offer[role].email, subject)).toHaveLength(1);
  });

  test('a change of wishes sends no alert', async () => {
    const request = await seedRequest(ctx);
    await changeRequest(request, { wishes: 'Music' });
    expect(await listDeliveries(request.captain.email, 'A family has changed')).toEqual([]);
  });
});

describe('an unanswered request', () => {
  test.each([
    { role: 'captain', hours: 24, subject: CAPTAIN_REMINDER },
    { role: 'family', hours: 48, subject: OTHER_BOATS },
  ])('alerts the $role once, after $hours hours', async ({ role, hours, subject }) => {
    const { email } = (await seedRequest(ctx))[role];
    await sweepAfter(hours - 0.1);
    expect(await listDeliveries(email, subject)).toHaveLength(0);
    await sweepAfter(0.1);
    expect(await listDeliveries(email, subject)).toHaveLength(1);
    await sweepAfter(48);
    expect(await listDeliveries(email, subject)).toHaveLength(1);
  });

  test('sends each alert once if two sweeps run concurrently after downtime', async () => {
    const { captain, family } = await seedRequest(ctx);
    await Promise.all([sweepAfter(60), sweepAfter(0)]);
    expect(await listDeliveries(captain.email, CAPTAIN_REMINDER)).toHaveLength(1);
    expect(await listDeliveries(family.email, OTHER_BOATS)).toHaveLength(1);
  });

  test.each([
    ['captain', 0],
    ['family', 1],
  ])('after a message from the %s sends %i reminders', async (role, expectedCount) => {
    const request = await seedRequest(ctx);
    await seedMessage(ctx, { conversationId: request.conversationId, sender: request[role], text: 'Hello' });
    await sweepAfter(25);
    expect(await listDeliveries(request.captain.email, CAPTAIN_REMINDER)).toHaveLength(expectedCount);
  });

  test('restarts the reply timeout when the trip changes', async () => {
    const offer = await seedOffer(ctx);
    await sweepAfter(30);
    await changeRequest(offer, { groupSize: 8 });
    await sweepAfter(24);
    expect(await listDeliveries(offer.captain.email, CAPTAIN_REMINDER)).toHaveLength(1);
  });
});

describe('the expiry reminder', () => {
  test('is sent once, 24 hours before expiry', async () => {
    const { family } = await seedOffer(ctx, { expiresInDays: 3 });
    await sweepAfter(47.9);
    expect(await listDeliveries(family.email, EXPIRY_REMINDER)).toHaveLength(0);
    await sweepAfter(0.1);
    await sweepAfter(1);
    expect(await listDeliveries(family.email, EXPIRY_REMINDER)).toHaveLength(1);
  });

  test('is not sent for a declined offer', async () => {
    const { id, family } = await seedOffer(ctx, { expiresInDays: 3 });
    await world.call(family, planningRoutes.declineOffer, { params: { id }, body: {} });
    await sweepAfter(49);
    expect(await listDeliveries(family.email, EXPIRY_REMINDER)).toEqual([]);
  });

  test('is not sent for a one-day offer', async () => {
    const { family } = await seedOffer(ctx, { expiresInDays: 1 });
    await sweepAfter(1);
    expect(await listDeliveries(family.email, EXPIRY_REMINDER)).toEqual([]);
  });
});

describe('the sweep', () => {
  test('appends an event for an expired offer', async () => {
    const offer = await seedOffer(ctx, { expiresInDays: 1 });
    await sweepAfter(24);
    expect((await listMessages(offer)).at(-1).event).toEqual({ kind: 'offerEnded', reason: 'offerExpired' });
  });

  test('closes a request after its date ends at the departure point', async () => {
    const request = await seedRequest(ctx, { boat: await givenBoat(ctx, HARBORS.honolulu), daysAhead: 1 });
    world.clock.moveTo(`${request.date}T23:30:00-10:00`);
    await sweepAfter(0);
    expect(await readRequest(request)).toMatchObject({ status: 'new' });
    await sweepAfter(1);
    expect(await readRequest(request)).toMatchObject({ status: 'closed', reason: 'datePassed' });
  });

  test('keeps a past request open while it has an offer for a later date', async () => {
    const request = await seedRequest(ctx, { daysAhead: 1 });
    await seedOffer(ctx, { request, date: '2028-06-01' });
    await sweepAfter(72);
    expect(await readRequest(request)).toMatchObject({ status: 'offered' });
  });
});
