import type { Booking } from '@eight-bells/contract/bookings/booking';

export interface BookingSheetProps {
  booking: Booking;
  onClose: () => void;
}
