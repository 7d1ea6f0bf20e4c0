import type { Booking } from '@eight-bells/contract/bookings/booking';
import { getTripStatus, isClosedToGuests } from '@eight-bells/contract/guests/tripSummary';
import { t } from '../../i18n/t';
import { RowGroup } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { ProveEmailPrompt } from '../accounts/ProveEmailPrompt';
import { BookingChecklist } from '../checklist/BookingChecklist';
import { AddToCalendar } from '../guests/AddToCalendar';
import { ShareWithFamily } from '../guests/ShareWithFamily';
import { TellGuestsPrompt } from '../guests/TellGuestsPrompt';
import { CloseOtherRequestsPrompt } from '../planning/CloseOtherRequestsPrompt';
import { BookingOverview } from './BookingOverview';
import { getBookingPhase, isScheduled } from './bookingPhase';
import { BookingRows } from './BookingRows';
import { ContactSection } from './ContactSection';
import { DetailColumns } from './DetailColumns';
import { MeetingPointSection } from './MeetingPointSection';
import { ReminderRow } from './ReminderRow';
import { TripRecordSection } from './TripRecordSection';

export function FamilyBooking({ booking, nowMs }: { booking: Booking; nowMs: number }) {
  const phase = getBookingPhase(booking, nowMs);
  const isShareable = !isClosedToGuests(getTripStatus(booking, new Date(nowMs)));

  // The checklist leads except on the day, when reaching the captain and finding the boat matter more.
  const primary = (
    <>
      <BookingOverview booking={booking} nowMs={nowMs}>
        <TellGuestsPrompt booking={booking} />
      </BookingOverview>
      <TripRecordSection booking={booking} />
      {phase !== 'cancelled' && phase !== 'tripDay' && <BookingChecklist booking={booking} />}
      {phase !== 'cancelled' && <ContactSection booking={booking} />}
      {phase === 'preparing' && <ProveEmailPrompt />}
      {phase === 'preparing' && <CloseOtherRequestsPrompt requestId={booking.requestId} />}
    </>
  );
  const secondary = (
    <>
      <MeetingPointSection booking={booking} />
      {phase === 'tripDay' && <BookingChecklist booking={booking} />}
      {isShareable && (
        <Stack>
          <SectionTitle title={t('bookings.rows.sharingTitle')} />
          <RowGroup>
            <ShareWithFamily booking={booking} />
            {isScheduled(phase) && <AddToCalendar booking={booking} />}
            {phase === 'preparing' && <ReminderRow />}
          </RowGroup>
        </Stack>
      )}
      <BookingRows booking={booking} nowMs={nowMs} />
    </>
  );
  return <DetailColumns primary={primary} secondary={secondary} />;
}
