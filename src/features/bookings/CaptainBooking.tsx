import type { Booking } from '@eight-bells/contract/bookings/booking';
import { t } from '../../i18n/t';
import { Card } from '../../ui/Card';
import { FactRow } from '../../ui/FactRow';
import { RowGroup } from '../../ui/RowGroup';
import { Stack } from '../../ui/Stack';
import { AddToCalendar } from '../guests/AddToCalendar';
import { formatTrip } from '../planning/formatRequest';
import { BookingOverview } from './BookingOverview';
import { getBookingPhase, isScheduled } from './bookingPhase';
import { BookingRows } from './BookingRows';
import { CaptainTools } from './CaptainTools';
import { ContactSection } from './ContactSection';
import { DetailColumns } from './DetailColumns';
import { MeetingPointSection } from './MeetingPointSection';
import { ReminderRow } from './ReminderRow';
import { RequestNotes } from './RequestNotes';
import { TripRecordSection } from './TripRecordSection';

export function CaptainBooking({ booking, nowMs }: { booking: Booking; nowMs: number }) {
  const phase = getBookingPhase(booking, nowMs);
  const { serviceType, groupSize } = booking;
  const primary = (
    <>
      <BookingOverview booking={booking} nowMs={nowMs} />
      <TripRecordSection booking={booking} />
      {phase !== 'cancelled' && (
        <Stack>
          <ContactSection booking={booking} />
          <Card>
            <FactRow
              icon="people-outline"
              label={t('bookings.captain.party')}
              value={formatTrip({ serviceType, groupSize })}
            />
            <RequestNotes booking={booking} />
          </Card>
        </Stack>
      )}
      {booking.status === 'confirmed' && <CaptainTools booking={booking} phase={phase} />}
    </>
  );
  const secondary = (
    <>
      <MeetingPointSection booking={booking} />
      {isScheduled(phase) && (
        <RowGroup>
          <AddToCalendar booking={booking} />
          {phase === 'preparing' && <ReminderRow />}
        </RowGroup>
      )}
      <BookingRows booking={booking} nowMs={nowMs} />
    </>
  );
  return <DetailColumns primary={primary} secondary={secondary} />;
}
