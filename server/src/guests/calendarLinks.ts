import { fillPath } from '@eight-bells/contract/core/route';
import { MINUTE_MS } from '@eight-bells/contract/core/time';
import { guestRoutes } from '@eight-bells/contract/guests/routes';
import { readBooking } from '../bookings/readBooking';
import { addToNow } from '../core/clock';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';
import { digest, newToken } from '../core/secrets';
import { buildCalendarFile } from './calendarFile';

const LINK_LIFETIME_MS = 10 * MINUTE_MS;

/** Returns a URL that a browser can open without the bearer token. It replaces the user's previous one. */
export async function createCalendarLink(ctx: Context, userId: string, bookingId: string): Promise<string> {
  await readBooking(ctx, userId, bookingId);
  const token = newToken();
  const link = {
    tokenHash: digest(token),
    expiresAt: addToNow(ctx, LINK_LIFETIME_MS),
  };
  await ctx.db
    .insertInto('calendarLinks')
    .values({ userId, bookingId, ...link })
    .onConflict((conflict) => conflict.columns(['userId', 'bookingId']).doUpdateSet(link))
    .execute();
  return ctx.addresses.server + fillPath(guestRoutes.readCalendarFile, { token });
}

export async function readLinkedCalendarFile(ctx: Context, token: string): Promise<string> {
  const now = ctx.clock.now();
  const link = await ctx.db
    .selectFrom('calendarLinks')
    .select(['userId', 'bookingId'])
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  const { userId, bookingId } = link ?? refuse('not_found');
  return buildCalendarFile(await readBooking(ctx, userId, bookingId), now);
}

export async function deleteCalendarLinks({ db }: Context, userId: string): Promise<void> {
  await db.deleteFrom('calendarLinks').where('userId', '=', userId).execute();
}
