import { getParticipantRole } from '@eight-bells/contract/core/roles';
import type { Role } from '@eight-bells/contract/core/wire';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';

/** Returns the role of `userId` in the booking. Refuses other users, and a role other than `requiredRole`. */
export async function authorizeParticipant(
  ctx: Context,
  userId: string,
  bookingId: string,
  requiredRole: Role | 'any',
): Promise<Role> {
  const booking = await ctx.db
    .selectFrom('bookings')
    .select('captainId')
    .where('id', '=', bookingId)
    .where((eb) => eb.or({ familyId: userId, captainId: userId }))
    .executeTakeFirst();
  const role = getParticipantRole(booking ?? refuse('not_found'), userId);
  if (requiredRole === 'any' || requiredRole === role) return role;
  return refuse(requiredRole === 'captain' ? 'captains_only' : 'booking_family_only');
}
