import { sql } from 'kysely';
import type { Context } from '../core/context';
import type { Span } from './captainDays';

/** How many offers a family could still accept, for each day of the span that has any. */
export const openOffersByDay = (ctx: Context, captainId: string, { from, to }: Span) =>
  ctx.db
    .selectFrom('offers')
    .innerJoin('requests', 'requests.id', 'offers.requestId')
    .select(({ fn }) => ['offers.date', fn.countAll<number>().as('count')])
    .where('requests.captainId', '=', captainId)
    .where('requests.status', '=', sql.lit('offered'))
    .where('offers.status', '=', sql.lit('open'))
    .where('offers.expiresAt', '>', ctx.clock.now())
    .where((offer) => offer.between('offers.date', from, to))
    .groupBy('offers.date')
    .execute();
