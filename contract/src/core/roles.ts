import type { Role } from './wire';

/** The role of `userId` on a request, offer, conversation or booking. Performs no access check. */
export function getParticipantRole({ captainId }: { captainId: string }, userId: string | undefined): Role {
  return userId === captainId ? 'captain' : 'family';
}

export const getOppositeRole = (role: Role): Role => (role === 'family' ? 'captain' : 'family');
