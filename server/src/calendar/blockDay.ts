import { requireLockedCaptain } from '../captains/captainRow';
import { lockCaptain } from '../captains/lockCaptain';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { claimDay, claimsBetween, freeBlockedDay } from './captainDays';
import { openOffersByDay } from './openOffers';

/** With `withdrawOffers` off, a day that has open offers is refused, so that the captain can be asked first. */
export const blockDay = (ctx: Context, captainId: string, date: string, { withdrawOffers = true } = {}) =>
  transact(ctx, async (tx) => {
    const { today } = await requireLockedCaptain(tx, captainId);
    if (date < today) refuse('calendar_day_passed');
    const span = { from: date, to: date };

    const [claim] = await claimsBetween(tx, captainId, span);
    if (claim?.kind === 'blocked') return;
    if (claim) refuse(`calendar_day_${claim.kind}`);

    const [offers] = await openOffersByDay(tx, captainId, span);
    if (offers && !withdrawOffers) refuse('calendar_day_has_offers', { limit: offers.count });
    await claimDay(tx, { captainId, date, kind: 'blocked' });
  });

export const unblockDay = (ctx: Context, captainId: string, date: string) =>
  transact(ctx, async (tx) => {
    await lockCaptain(tx, captainId);
    await freeBlockedDay(tx, captainId, date);
  });
