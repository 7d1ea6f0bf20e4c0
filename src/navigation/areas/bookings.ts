import { BookingSync } from '../../features/bookings/BookingSync';
import { usePendingBookingCount } from '../../features/bookings/pendingAction';
import { BookingDetailScreen } from '../../screens/bookings/BookingDetailScreen';
import { BookingMeetingPointScreen } from '../../screens/bookings/BookingMeetingPointScreen';
import { BookingsScreen } from '../../screens/bookings/BookingsScreen';
import { BookingWhatToBringScreen } from '../../screens/bookings/BookingWhatToBringScreen';
import { CaptainBookingsScreen } from '../../screens/bookings/CaptainBookingsScreen';
import { CompleteTripScreen } from '../../screens/bookings/CompleteTripScreen';
import { ProposeDateScreen } from '../../screens/bookings/ProposeDateScreen';
import type { Area } from '../area';

export const bookings: Area = {
  tabs: { Bookings: { component: BookingsScreen, useBadge: usePendingBookingCount } },
  screens: {
    BookingDetail: { component: BookingDetailScreen, access: 'private', path: 'bookings/:bookingId' },
    ProposeDate: { component: ProposeDateScreen, access: 'private', path: 'bookings/:bookingId/new-date' },
    CaptainBookings: {
      component: CaptainBookingsScreen,
      access: 'private',
      mode: 'captain',
      path: 'captain/bookings',
    },
    BookingMeetingPoint: {
      component: BookingMeetingPointScreen,
      access: 'private',
      path: 'bookings/:bookingId/meeting-point',
    },
    BookingWhatToBring: {
      component: BookingWhatToBringScreen,
      access: 'private',
      path: 'bookings/:bookingId/what-to-bring',
    },
    CompleteTrip: { component: CompleteTripScreen, access: 'private', path: 'bookings/:bookingId/record' },
  },
  whileSignedIn: [BookingSync],
};
