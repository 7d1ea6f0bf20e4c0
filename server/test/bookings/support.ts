import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { conversationRoutes } from '@eight-bells/contract/conversations/routes';
import { HOUR_MS } from '@eight-bells/contract/core/time';
import { payoutRoutes } from '@eight-bells/contract/payouts/routes';
import { beforeEach } from 'vitest';
import { isDayTaken } from '../../src/calendar/captainDays';
import { createTestClient } from '../testClient';
import { worldForFile } from '../worldForFile';

/** 11:00 AM PDT. A default booking starts 20 days later, on October 30 at 9:00 AM PDT. */
const INITIAL_TIME = '2030-10-10T18:00:00Z';

/** Opens the file's world, resets its clock before each test and returns helpers bound to it. */
export async function setUpBookingTests() {
  const world = await worldForFile({ now: INITIAL_TIME });
  beforeEach(() => world.clock.moveTo(INITIAL_TIME));

  const client = createTestClient(world);
  const callAs = (role, booking, routeName, body?) =>
    client.callAs(role, booking, bookingRoutes[routeName], body);

  return {
    ...client,
    world,
    callAs,
    readAs: (role, booking) => callAs(role, booking, 'readBooking'),
    postpone: (booking) => callAs('captain', booking, 'postWeather', { status: 'postponed' }),
    isDayBooked: (booking, date = booking.date) => isDayTaken(world.ctx, booking.captain.id, date),
    setHoursFromStart: (booking, hours) =>
      world.clock.moveTo(new Date(new Date(booking.startTime).getTime() + hours * HOUR_MS)),
    async listEvents(booking, kind) {
      const { items } = await world.call(booking.family, conversationRoutes.listMessages, {
        params: { id: booking.conversationId },
      });
      return items.filter(({ event }) => event?.kind === kind);
    },
    listPayouts: async (booking) =>
      (await world.call(booking.captain, payoutRoutes.listPayouts, { query: {} })).items,
  };
}
