import { type CalendarMonth, daysOfMonth, monthOf } from '@eight-bells/contract/calendar/month';
import { sql } from 'kysely';
import { findCaptain } from '../captains/captainRow';
import type { Context } from '../core/context';
import { zoned } from '../core/harborTime';
import { refuse } from '../core/refusal';
import { claimsBetween, type Span } from './captainDays';
import { openOffersByDay } from './openOffers';

/** Excludes postponed bookings, which hold no day. */
async function listCalendarBookings(ctx: Context, captainId: string, { from, to }: Span) {
  const bookings = await ctx.db
    .selectFrom('bookings')
    // LIMIT forces a primary key lookup per booking. A plain join is planned as a scan of every request.
    .crossJoinLateral((builder) =>
      builder
        .selectFrom('requests')
        .select(['serviceType', 'groupSize'])
        .whereRef('requests.id', '=', 'bookings.requestId')
        .limit(1)
        .as('requests'),
    )
    .innerJoin('users', 'users.id', 'bookings.familyId')
    .select(['bookings.id', 'bookings.date', 'bookings.boatName', 'users.name as familyName'])
    .select(['bookings.startTime', 'bookings.timeZone', 'bookings.durationMin'])
    .select(['requests.serviceType', 'requests.groupSize'])
    .where('bookings.captainId', '=', captainId)
    .where((booking) => booking.between('bookings.date', from, to))
    // Literal values let a prepared statement use the partial index one_booking_per_captain_day.
    .where(
      sql<boolean>`bookings.status in ('confirmed', 'completed') and weather is distinct from 'postponed'`,
    )
    .execute();
  return bookings.map((booking) => ({
    ...booking,
    ...zoned('startTime', booking.startTime, booking.timeZone),
  }));
}

export async function readMonth(
  ctx: Context,
  captainId: string,
  requestedMonth?: string,
): Promise<CalendarMonth> {
  const { today } = (await findCaptain(ctx, captainId)) ?? refuse('not_found');
  const month = requestedMonth ?? monthOf(today);
  const dates = daysOfMonth(month);
  const span = { from: `${month}-01`, to: `${month}-${dates.length}` };
  const [claims, bookings, offers] = await Promise.all([
    claimsBetween(ctx, captainId, span),
    listCalendarBookings(ctx, captainId, span),
    openOffersByDay(ctx, captainId, span),
  ]);

  const days = dates.map((date) => {
    const isThisDay = (row: { date: string }) => row.date === date;
    return {
      date,
      status: claims.find(isThisDay)?.kind ?? ('open' as const),
      booking: bookings.find(isThisDay) ?? null,
      openOffers: offers.find(isThisDay)?.count ?? 0,
    };
  });
  return { month, today, days };
}
