import type { Booking } from '@eight-bells/contract/bookings/booking';
import { t } from '../../i18n/t';
import { Tag } from '../../ui/Tag';

export const STATUS_STYLES = {
  confirmed: { tone: 'success', icon: 'check' },
  goingAhead: { tone: 'success', icon: 'wb-sunny' },
  watching: { tone: 'caution', icon: 'cloud-queue' },
  postponed: { tone: 'caution', icon: 'event-busy' },
  completed: { tone: 'neutral', icon: 'done-all' },
  cancelled: { tone: 'neutral', icon: 'close' },
  refunded: { tone: 'neutral', icon: 'undo' },
} as const;

export function BookingStatusTag({ booking }: { booking: Booking }) {
  const status = booking.weather?.status ?? booking.status;
  return <Tag label={t(`bookings.status.${status}`)} {...STATUS_STYLES[status]} />;
}
