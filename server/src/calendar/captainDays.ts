import type { DayKind } from '@eight-bells/contract/calendar/month';
import type { Context } from '../core/context';
import { announceChange } from '../core/live';

interface Claim {
  captainId: string;
  date: string;
  kind: DayKind;
  /** The offer that holds or books the day. */
  offerId?: string | null;
}

function announce(tx: Context, changed: { captainId: string } | undefined): boolean {
  if (changed) announceChange(tx, [changed.captainId], ['/captain/calendar']);
  return changed !== undefined;
}

/** False where the day is already taken. */
export async function claimDay(tx: Context, { captainId, date, kind, offerId }: Claim): Promise<boolean> {
  const claimed = await tx.db
    .insertInto('captainDays')
    .values({ captainId, date, kind, offerId })
    .onConflict((conflict) => conflict.columns(['captainId', 'date']).doNothing())
    .returning('captainId')
    .executeTakeFirst();
  return announce(tx, claimed);
}

/** False where the offer holds no day. */
export async function bookHeldDay(tx: Context, offerId: string): Promise<boolean> {
  const booked = await tx.db
    .updateTable('captainDays')
    .set({ kind: 'booked' })
    .where('offerId', '=', offerId)
    .returning('captainId')
    .executeTakeFirst();
  return announce(tx, booked);
}

/** Frees the day that an offer holds or has booked, if there is one. */
export async function freeDay(tx: Context, offerId: string): Promise<void> {
  const freed = await tx.db
    .deleteFrom('captainDays')
    .where('offerId', '=', offerId)
    .returning('captainId')
    .executeTakeFirst();
  announce(tx, freed);
}

export async function freeBlockedDay(tx: Context, captainId: string, date: string): Promise<void> {
  const freed = await tx.db
    .deleteFrom('captainDays')
    .where((day) => day.and({ captainId, date, kind: 'blocked' }))
    .returning('captainId')
    .executeTakeFirst();
  announce(tx, freed);
}

export interface Span {
  from: string;
  to: string;
}

/** In order of date. Both ends of the span count. */
export const claimsBetween = (ctx: Context, captainId: string, { from, to }: Span) =>
  ctx.db
    .selectFrom('captainDays')
    .select(['date', 'kind'])
    .where('captainId', '=', captainId)
    .where((day) => day.between('date', from, to))
    .orderBy('date')
    .execute();

export const takenDays = async (ctx: Context, captainId: string, span: Span): Promise<string[]> =>
  (await claimsBetween(ctx, captainId, span)).map(({ date }) => date);

export const isDayTaken = async (ctx: Context, captainId: string, date: string): Promise<boolean> =>
  (await takenDays(ctx, captainId, { from: date, to: date })).length > 0;
