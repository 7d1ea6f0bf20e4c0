import type { Page, PageQuery } from '@eight-bells/contract/core/wire';
import { type Offer, offer, getOfferStatus } from '@eight-bells/contract/planning/offer';
import type { InferResult } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Context } from '../core/context';
import { zoned } from '../core/harborTime';
import { mapPage, pageByTime } from '../core/paging';
import { refuse } from '../core/refusal';
import { getRefundDeadlines } from '../payments/refundDeadlines';
import { hasParticipant, isHeld, selectOffers } from './rows';

const selectOffersWithPrevious = (ctx: Context) =>
  selectOffers(ctx)
    .select('requests.date as requestedDate')
    .select((eb) =>
      eb
        .selectFrom('offers as previous')
        .select((row) =>
          jsonBuildObject({
            amountCents: row.ref('previous.amountCents'),
            startTime: row.ref('previous.startTime'),
            timeZone: row.ref('previous.timeZone'),
            durationMin: row.ref('previous.durationMin'),
            inclusions: row.ref('previous.inclusions'),
          }).as('terms'),
        )
        .whereRef('previous.requestId', '=', 'offers.requestId')
        .where('previous.number', '=', eb('offers.number', '-', 1))
        .as('previous'),
    );

function serializeOffer(
  ctx: Context,
  row: InferResult<ReturnType<typeof selectOffersWithPrevious>>[number],
): Offer {
  const { previous, requestSnapshot, timeZone } = row;
  const status = getOfferStatus(row, ctx.clock.now().getTime());
  // Parsing strips internal columns. Socket events have no response schema that would do it.
  return offer.parse({
    ...row,
    ...(requestSnapshot && { ...requestSnapshot, date: row.date, requestedDate: requestSnapshot.date }),
    ...zoned('startTime', row.startTime, timeZone),
    ...zoned('expiresAt', row.expiresAt, timeZone),
    status,
    reason: status === 'expired' ? 'offerExpired' : row.reason,
    refundDeadlines: getRefundDeadlines(row.amountCents, row.startTime, timeZone),
    previous: previous && {
      ...previous,
      ...zoned('startTime', new Date(previous.startTime), previous.timeZone),
    },
  } satisfies Offer);
}

export async function readOffer(ctx: Context, offerId: string, userId: string): Promise<Offer> {
  const row = await selectOffersWithPrevious(ctx)
    .where('offers.id', '=', offerId)
    .where(hasParticipant(userId))
    .executeTakeFirst();
  return serializeOffer(ctx, row ?? refuse('not_found'));
}

export async function listRequestOffers(ctx: Context, requestId: string): Promise<Offer[]> {
  const rows = await selectOffersWithPrevious(ctx)
    .where('offers.requestId', '=', requestId)
    .orderBy('offers.number', 'desc')
    .execute();
  return rows.map((row) => serializeOffer(ctx, row));
}

export async function listOpenOffers(ctx: Context, familyId: string, query: PageQuery): Promise<Page<Offer>> {
  const openOffers = selectOffersWithPrevious(ctx)
    .where('requests.familyId', '=', familyId)
    .where('offers.status', '=', 'open')
    .where((eb) => eb('offers.expiresAt', '>', ctx.clock.now()).or(isHeld));
  const page = await pageByTime(
    openOffers,
    { time: 'offers.createdAt', id: 'offers.id', direction: 'asc' },
    query,
  );
  return mapPage(page, (row) => serializeOffer(ctx, row));
}
