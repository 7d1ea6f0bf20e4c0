import type { Booking } from '@eight-bells/contract/bookings/booking';
import type { Role } from '@eight-bells/contract/core/wire';
import { useBookingList } from './bookingQueries';

/** The response that `booking` awaits from `role`, if any. */
export function getPendingAction({ proposal, change }: Booking, role: Role): 'proposal' | 'change' | null {
  if (proposal && proposal.proposedBy !== role) return 'proposal';
  return role === 'family' && change && !change.isAcknowledged ? 'change' : null;
}

/** The Bookings tab's badge. */
export function usePendingBookingCount(): number {
  return useBookingList('family', 'upcoming').items.filter((booking) => getPendingAction(booking, 'family'))
    .length;
}
