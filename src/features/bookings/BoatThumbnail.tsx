import type { Booking } from '@eight-bells/contract/bookings/booking';
import { useLayout } from '../../hooks/useLayout';
import { Thumbnail } from '../photos/Thumbnail';

/** Decorative, so it yields its width to the adjacent text at large font sizes. */
export function BoatThumbnail({ booking }: { booking: Booking }) {
  const { largeText } = useLayout();
  return largeText ? null : <Thumbnail photoUrl={booking.boat.photo} />;
}
