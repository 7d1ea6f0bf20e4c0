import type { Booking } from '@eight-bells/contract/bookings/booking';
import type { ReactNode } from 'react';
import { Stack } from '../../ui/Stack';
import { BookingPass } from './BookingPass';
import { CancellationPanel } from './CancellationPanel';
import { ChangePanel } from './ChangePanel';
import { ProposalPanel } from './ProposalPanel';
import { WeatherPanel } from './WeatherPanel';

/** The pass comes before every status panel, so the arrival time never needs scrolling. */
export function BookingOverview({
  booking,
  nowMs,
  children,
}: {
  booking: Booking;
  nowMs: number;
  children?: ReactNode;
}) {
  return (
    <Stack>
      <BookingPass booking={booking} nowMs={nowMs} />
      {(booking.status === 'cancelled' || booking.status === 'refunded') && (
        <CancellationPanel booking={booking} />
      )}
      <ProposalPanel booking={booking} />
      <ChangePanel booking={booking} />
      <WeatherPanel booking={booking} />
      {children}
    </Stack>
  );
}
