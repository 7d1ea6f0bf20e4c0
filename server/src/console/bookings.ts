import type { QueueQuery } from '@eight-bells/contract/console/input';
import type { BookingDetail, BookingSummary } from '@eight-bells/contract/console/records';
import { consoleRoutes as routes } from '@eight-bells/contract/console/routes';
import { formatDollars } from '@eight-bells/contract/core/money';
import { sql } from 'kysely';
import { selectUserName } from '../accounts/users';
import { type Alert, alertUser } from '../alerts/alertUser';
import { loadBooking } from '../bookings/readBooking';
import { serve } from '../core/area';
import type { Context } from '../core/context';
import { pageByTime } from '../core/paging';
import { readContact } from './contacts';
import { QUEUE_CONDITIONS } from './queues';
import { applyBookingRefund, applyCancellation, describeRefund } from './refunds';
import { getSortDirection, matchUser } from './search';
import { serveAction } from './serveAction';

const risk = sql<BookingSummary['risk']>`(
  select case when suspended_at is not null then 'suspended' when verification <> 'verified' then 'uninsured' end
  from captains where user_id = bookings.captain_id and bookings.status = 'confirmed')`;

const selectBookings = (ctx: Context) =>
  ctx.db
    .selectFrom('bookings')
    .select(['id', 'status', 'date', 'amountCents', 'boatName', risk.as('risk')])
    .select(selectUserName('bookings.familyId').as('familyName'))
    .select(selectUserName('bookings.captainId').as('captainName'));

async function listBookings(ctx: Context, { q, view, ...pageQuery }: QueueQuery) {
  let bookings = selectBookings(ctx);
  if (view === 'waiting') bookings = bookings.where(QUEUE_CONDITIONS.bookings);
  if (q) bookings = bookings.where(await matchUser(ctx, ['bookings.familyId', 'bookings.captainId'], q));
  const time = view === 'waiting' ? 'startTime' : 'createdAt';
  return pageByTime(bookings, { time, id: 'id', direction: getSortDirection(view) }, pageQuery);
}

export async function readBookingDetail(ctx: Context, bookingId: string): Promise<BookingDetail> {
  const booking = await loadBooking(ctx, bookingId);
  const [summary, family, captain, payout] = await Promise.all([
    selectBookings(ctx).where('id', '=', bookingId).executeTakeFirstOrThrow(),
    readContact(ctx, booking.familyId),
    readContact(ctx, booking.captainId),
    ctx.db.selectFrom('payouts').selectAll().where('bookingId', '=', bookingId).executeTakeFirst(),
  ]);
  return {
    ...booking,
    ...summary,
    family,
    captain,
    payout: payout ? { ...payout, isSent: payout.sentAt !== null && payout.status !== 'failed' } : null,
  };
}

function buildRefundAlert(bookingId: string, amountCents: number, note: string): Alert {
  return {
    subject: 'A refund was made on your booking',
    paragraphs: [
      `Eight Bells support has refunded ${formatDollars(amountCents)} to the card that paid.`,
      `Support wrote:\n${note}`,
    ],
    path: `/bookings/${bookingId}`,
    essential: true,
  };
}

export const bookingHandlers = [
  serve(routes.listBookings, (ctx, { query }) => listBookings(ctx, query)),
  serve(routes.readBooking, (ctx, { params }) => readBookingDetail(ctx, params.id)),

  serveAction(routes.refundBooking, async (tx, { params, body }) => {
    const { familyId, captainId } = await applyBookingRefund(tx, params.id, body);
    const alert = buildRefundAlert(params.id, body.amountCents, body.note);
    for (const userId of [familyId, captainId]) await alertUser(tx, userId, alert);
    return { action: 'refundBooking', userId: familyId, detail: describeRefund(body) };
  }),
  serveAction(routes.cancelBooking, async (tx, { params, body }) => {
    const { familyId } = await applyCancellation(tx, params.id, body);
    return { action: 'cancelBooking', userId: familyId, detail: describeRefund(body) };
  }),
];
