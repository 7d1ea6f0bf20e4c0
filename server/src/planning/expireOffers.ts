import { sql } from 'kysely';
import type { Context } from '../core/context';
import { transactEach } from '../core/jobs';
import { endOffer } from './endOffer';
import { hasParticipant, isHeld, lockOffer } from './rows';

/** Expires open offers past `expiresAt`: those of `userId` before a read, or all of them in a sweep. */
export async function expireDueOffers(ctx: Context, userId?: string): Promise<void> {
  const dueOffers = ctx.db
    .selectFrom('offers')
    .select('offers.id')
    .where('offers.status', '=', sql.lit('open'))
    .where('expiresAt', '<=', ctx.clock.now())
    .where((eb) => eb.not(isHeld));
  const query = userId
    ? dueOffers.innerJoin('requests', 'requests.id', 'offers.requestId').where(hasParticipant(userId))
    : dueOffers;

  await transactEach(ctx, await query.execute(), async (tx, { id }) => {
    const offer = await lockOffer(tx, id);
    if (offer.status === 'open' && !offer.held) await endOffer(tx, offer, 'offerExpired');
  });
}
