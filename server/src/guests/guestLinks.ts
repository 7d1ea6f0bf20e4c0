import { randomBytes } from 'node:crypto';
import type { Booking } from '@eight-bells/contract/bookings/booking';
import { fillPath } from '@eight-bells/contract/core/route';
import { guestRoutes } from '@eight-bells/contract/guests/routes';
import { getTripStatus, isClosedToGuests } from '@eight-bells/contract/guests/tripSummary';
import { loadBooking, requireFamilyBooking } from '../bookings/readBooking';
import type { Context } from '../core/context';
import { announceChange } from '../core/live';
import { refuse } from '../core/refusal';

// Hexadecimal, because messaging apps can drop a trailing "-" or "_" from a link.
const TOKEN_BYTES = 16;
const TOKEN_PATTERN = /^[0-9a-f]{32}\b/;

export interface GuestLink {
  token: string;
  booking: Booking;
}

export function buildGuestUrl(ctx: Context, token: string): string {
  return ctx.addresses.server + fillPath(guestRoutes.readPage, { token });
}

function announceLinkChange(ctx: Context, { id, familyId }: Booking): void {
  announceChange(ctx, [familyId], [fillPath(guestRoutes.readLink, { id })]);
}

export async function readGuestUrl(
  ctx: Context,
  familyId: string,
  bookingId: string,
): Promise<string | null> {
  await requireFamilyBooking(ctx, familyId, bookingId);
  const row = await ctx.db
    .selectFrom('guestLinks')
    .select('token')
    .where('bookingId', '=', bookingId)
    .executeTakeFirst();
  return row ? buildGuestUrl(ctx, row.token) : null;
}

/** Returns the URL of the booking's link, creating the link if there is none. */
export async function createGuestLink(ctx: Context, familyId: string, bookingId: string): Promise<string> {
  const booking = await requireFamilyBooking(ctx, familyId, bookingId);
  if (isClosedToGuests(getTripStatus(booking, ctx.clock.now()))) refuse('guest_link_closed');

  const { token } = await ctx.db
    .insertInto('guestLinks')
    .values({ bookingId, token: randomBytes(TOKEN_BYTES).toString('hex') })
    // A no-op update, so that RETURNING yields the existing token.
    .onConflict((conflict) => conflict.column('bookingId').doUpdateSet({ bookingId }))
    .returning('token')
    .executeTakeFirstOrThrow();
  announceLinkChange(ctx, booking);
  return buildGuestUrl(ctx, token);
}

export async function revokeGuestLink(ctx: Context, familyId: string, bookingId: string): Promise<void> {
  const booking = await requireFamilyBooking(ctx, familyId, bookingId);
  await ctx.db.deleteFrom('guestLinks').where('bookingId', '=', bookingId).execute();
  announceLinkChange(ctx, booking);
}

/** `pathSegment` may differ in letter case, or end in punctuation from the sentence around the link. */
export async function findGuestLink(ctx: Context, pathSegment: string): Promise<GuestLink | undefined> {
  const token = TOKEN_PATTERN.exec(pathSegment.toLowerCase())?.[0];
  if (!token) return undefined;
  const row = await ctx.db
    .selectFrom('guestLinks')
    .select('bookingId')
    .where('token', '=', token)
    .executeTakeFirst();
  return row && { token, booking: await loadBooking(ctx, row.bookingId) };
}

/** Revokes the link of every booking in which `userId` has either role. */
export async function deleteGuestLinks({ db }: Context, userId: string): Promise<void> {
  const bookingIds = db
    .selectFrom('bookings')
    .select('id')
    .where((eb) => eb.or({ familyId: userId, captainId: userId }));
  await db.deleteFrom('guestLinks').where('bookingId', 'in', bookingIds).execute();
}
