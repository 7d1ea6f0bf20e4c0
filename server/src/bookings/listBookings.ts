import type { Booking } from '@eight-bells/contract/bookings/booking';
import type { BookingListQuery } from '@eight-bells/contract/bookings/input';
import { LIMITS } from '@eight-bells/contract/core/limits';
import { type Page, type Role, role } from '@eight-bells/contract/core/wire';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../core/context';
import { mapPage, readCursor, toPage } from '../core/paging';
import { selectBookingRows } from './bookingRow';
import { serializeBooking } from './serializeBooking';

/** The start time in epoch milliseconds and the id of the previous page's last booking. */
const cursorKey = z.tuple([z.string().regex(/^\d{1,13}$/), z.guid()]);

const getSortDirection = ({ period }: BookingListQuery) => (period === 'upcoming' ? 'asc' : 'desc');

/** The sort keys of one page for one role, which is a single index range. */
function selectPageKeys(ctx: Context, userId: string, userRole: Role, query: BookingListQuery) {
  const direction = getSortDirection(query);
  let builder = ctx.db
    .selectFrom('bookings')
    .select(['startTime', 'id'])
    .where(`${userRole}Id`, '=', userId)
    .orderBy('startTime', direction)
    .orderBy('id', direction)
    // A literal bound keeps the generic plan cheap; with only a parameter, PostgreSQL replans each call.
    .limit(sql.lit(LIMITS.pageSize + 1));
  if (query.period)
    builder = builder.where('status', query.period === 'upcoming' ? '=' : '<>', sql.lit('confirmed'));
  if (query.cursor) {
    const [startMs, id] = readCursor(query.cursor, cursorKey);
    const operator = direction === 'asc' ? '>' : '<';
    builder = builder.where((eb) =>
      eb(eb.refTuple('startTime', 'id'), operator, eb.tuple(new Date(Number(startMs)), id)),
    );
  }
  return ctx.db
    .selectFrom(builder.as('indexRange'))
    .selectAll()
    .orderBy('startTime', direction)
    .orderBy('id', direction)
    .limit(query.limit + 1);
}

/** Selects the page's ids before joining, so the cost does not grow with the user's number of bookings. */
export async function listBookings(
  ctx: Context,
  userId: string,
  query: BookingListQuery,
): Promise<Page<Booking>> {
  const roles = query.role ? [query.role] : role.options;
  const ranges = roles.map((userRole) => selectPageKeys(ctx, userId, userRole, query));
  const rows = await selectBookingRows(ctx)
    .where(
      sql<boolean>`bookings.id = any(array(select id from (${sql.join(ranges, sql` union all `)}) as page_keys))`,
    )
    .orderBy('bookings.startTime', getSortDirection(query))
    .orderBy('bookings.id', getSortDirection(query))
    .execute();
  const page = toPage(rows, query.limit, ({ startTime, id }) => [startTime.getTime(), id]);
  const now = ctx.clock.now();
  return mapPage(page, (row) => serializeBooking(row, now));
}
