import { shiftDay } from '@eight-bells/contract/core/time';
import { loadBooking } from '@eight-bells/server/bookings/readBooking';
import { markRead } from '@eight-bells/server/conversations/markRead';
import type { Context } from '@eight-bells/server/core/context';
import { dateIn } from '@eight-bells/server/core/harborTime';
import { createRequest } from '@eight-bells/server/planning/createRequest';
import { sendOffer } from '@eight-bells/server/planning/sendOffer';
import { payOffer } from '../given/payments';
import { DEFAULT_OFFER } from '../given/planning';
import { sampleFamily } from './accounts';
import { BOOKING_SCENARIOS, type BookingScenario } from './bookingScenarios';
import { hoursEarlier } from './earlier';

/** Days from the request to the trip, or to today if the trip is still ahead. */
const REQUEST_LEAD_DAYS = 12;

async function loadScenario(ctx: Context, scenario: BookingScenario): Promise<void> {
  const { dayOffset, localTime, amountCents } = scenario;
  const family = await sampleFamily(ctx, scenario.family);
  const boat = await ctx.db
    .selectFrom('boats')
    .select(['id', 'captainId', 'timeZone'])
    .where('name', '=', scenario.boatName)
    .executeTakeFirstOrThrow();
  const requestHoursAgo = (REQUEST_LEAD_DAYS - Math.min(dayOffset, 0)) * 24;

  const request = await createRequest(hoursEarlier(ctx, requestHoursAgo), family.id, {
    boatId: boat.id,
    date: shiftDay(dateIn(ctx.clock.now(), boat.timeZone), dayOffset),
    serviceType: 'scattering',
    ...scenario.request,
  });
  const terms = { ...DEFAULT_OFFER, requestId: request.id, localTime, amountCents };
  const offer = await sendOffer(hoursEarlier(ctx, requestHoursAgo - 1), boat.captainId, terms);
  const { id } = await payOffer(hoursEarlier(ctx, requestHoursAgo - 3), offer.id, family.id);
  await scenario.advance(ctx, await loadBooking(ctx, id));
  for (const userId of [family.id, boat.captainId])
    await markRead(ctx, userId, request.conversationId, Infinity);
}

export async function loadBookings(ctx: Context): Promise<void> {
  for (const scenario of BOOKING_SCENARIOS) await loadScenario(ctx, scenario);
}
