import { startingPrice } from '@eight-bells/contract/boats/price';
import type { BoatDetail } from '@eight-bells/contract/search/listing';
import { sql } from 'kysely';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';

const REPLIES_MEASURED = 30;
const FEWEST_REPLIES_SHOWN = 5;

const usualReplyMinutes = sql<number | null>`(
  select ceil(extract(epoch from percentile_cont(0.5) within group (order by wait)) / 60)::integer
  from (
    select first_reply_at - created_at as wait from conversations
    where captain_id = boats.captain_id and first_reply_at is not null
    order by first_reply_at desc limit ${sql.lit(REPLIES_MEASURED)}
  ) latest
  having count(*) >= ${sql.lit(FEWEST_REPLIES_SHOWN)}
)`;

export async function readBoat(ctx: Context, boatId: string): Promise<BoatDetail> {
  const row = await ctx.db
    .selectFrom('boats')
    .innerJoin('users', 'users.id', 'boats.captainId')
    .select(['boats.id', 'captainId', 'boats.name', 'description', 'photos', 'capacity', 'active'])
    .select(['departureName', 'lat', 'lng', 'city', 'state', 'serviceTypes', 'prices'])
    .select(['boarding', 'hasRestroom', 'hasShade', 'seating'])
    .select(['users.name as captainName', usualReplyMinutes.as('replyMinutes')])
    .where('boats.id', '=', boatId)
    .where('listedUntil', '>', ctx.clock.now())
    .executeTakeFirst();
  const { captainName, replyMinutes, ...boat } = row ?? refuse('not_found');
  return {
    ...boat,
    startingPriceCents: startingPrice(boat.prices, boat.serviceTypes),
    // Only a verified captain's boats are listed.
    captain: { name: captainName, verified: true, usualReplyMinutes: replyMinutes },
  };
}
