import type { Page, PageQuery } from '@eight-bells/contract/core/wire';
import { OPEN_STATUSES, type RequestSummary, type TripRequest } from '@eight-bells/contract/planning/request';
import type { Context } from '../core/context';
import { instantIn, zoned } from '../core/harborTime';
import { mapPage, pageByTime } from '../core/paging';
import { refuse } from '../core/refusal';
import { expireDueOffers } from './expireOffers';
import { listRequestOffers } from './readOffers';
import { hasParticipant, type RequestRow, selectRequests } from './rows';
import { unansweredSince } from './replyTimeout';

const serializeSummary = (row: RequestRow) => ({
  ...row,
  ...zoned('createdAt', row.createdAt, row.boat.timeZone),
});

export async function readRequest(ctx: Context, requestId: string, userId: string): Promise<TripRequest> {
  await expireDueOffers(ctx, userId);
  const row = await selectRequests(ctx)
    .leftJoin('bookings', 'bookings.requestId', 'requests.id')
    .select(['bookings.id as bookingId', 'bookings.startTime as bookingStartTime', unansweredSince])
    .where('requests.id', '=', requestId)
    .where(hasParticipant(userId))
    .executeTakeFirst();
  if (!row) refuse('not_found');
  return {
    ...serializeSummary(row),
    bookingId: row.bookingId,
    bookingStartTime: row.bookingStartTime && instantIn(row.bookingStartTime, row.boat.timeZone),
    unansweredSince: row.unansweredSince && instantIn(row.unansweredSince, row.boat.timeZone),
    offers: await listRequestOffers(ctx, requestId),
  };
}

export async function listOpenRequests(
  ctx: Context,
  familyId: string,
  query: PageQuery,
): Promise<Page<RequestSummary>> {
  await expireDueOffers(ctx, familyId);
  const openRequests = selectRequests(ctx)
    .where('requests.familyId', '=', familyId)
    .where('requests.status', 'in', OPEN_STATUSES);
  const order = { time: 'requests.createdAt', id: 'requests.id', direction: 'desc' } as const;
  return mapPage(await pageByTime(openRequests, order, query), serializeSummary);
}
