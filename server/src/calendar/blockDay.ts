import { requireLockedCaptain } from '../captains/captainRow';
import { lockCaptain } from '../captains/lockCaptain';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { withdrawOffersForDay } from '../planning/withdrawOffersForDay';
import { claimDay, claimsBetween, freeBlockedDay } from './captainDays';
import { openOffersByDay } from './openOffers';

/** Idempotent. Withdraws the open offers for `date` or, if `withdrawOffers` is false, refuses when there are any. */
export const blockDay = (ctx: Context, captainId: string, date: string, { withdrawOffers = true } = {}) =>
  transact(ctx, async (tx) => {
    const { today } = await requireLockedCaptain(tx, captainId);
    if (date < today) refuse('calendar_day_passed');
    const dateRange = { from: date, to: date };

    const [claim] = await claimsBetween(tx, captainId, dateRange);
    if (claim?.kind === 'blocked') return;
    if (claim) refuse(`calendar_day_${claim.kind}`);

    const [offers] = await openOffersByDay(tx, captainId, dateRange);
    if (offers && !withdrawOffers) refuse('calendar_day_has_offers', { limit: offers.count });
    await claimDay(tx, { captainId, date, kind: 'blocked' });
    if (offers) await withdrawOffersForDay(tx, captainId, date);
  });

export const unblockDay = (ctx: Context, captainId: string, date: string) =>
  transact(ctx, async (tx) => {
    await lockCaptain(tx, captainId);
    await freeBlockedDay(tx, captainId, date);
  });
