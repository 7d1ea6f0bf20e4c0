import { noteInput } from '@eight-bells/contract/console/input';
import type { BookingDetail } from '@eight-bells/contract/console/records';
import { consoleRoutes } from '@eight-bells/contract/console/routes';
import { formatDollars } from '@eight-bells/contract/core/money';
import { Alert } from '@mui/material';
import { useAction } from '../api/hooks';
import { ActionDialog } from '../ui/ActionDialog';
import { Columns, Page } from '../ui/Page';
import { RecordLoader } from '../ui/RecordLoader';
import { buildAmountSchema, NoteInput, RefundAmountInput } from '../ui/RefundFields';
import { BookingSection, describeRefundEffect, ParticipantsSection } from './BookingSections';

const RISK_ADVICE = {
  uninsured:
    'The captain’s insurance has expired. Ask for a renewal before the trip, or cancel with a full refund.',
  suspended: 'The captain is suspended. Reinstate them before the trip, or cancel with a full refund.',
};

function BookingActions({ booking }: { booking: BookingDetail }) {
  const refundBooking = useAction(consoleRoutes.refundBooking);
  const cancelBooking = useAction(consoleRoutes.cancelBooking);
  const refundableCents = booking.amountCents - booking.refundCents;
  const buildRequest = (values: { amountCents: number; note: string }) => ({
    params: { id: booking.id },
    body: { ...values, previousRefundCents: booking.refundCents },
  });
  const inputs = (
    <>
      <RefundAmountInput refundableCents={refundableCents} />
      <NoteInput helperText="The family and the captain read this." />
    </>
  );
  return (
    <>
      {refundableCents > 0 && (
        <ActionDialog
          label="Refund"
          title="Refund this booking?"
          description={`${describeRefundEffect(booking)} Refunding everything also ends the booking.`}
          successMessage="The refund is on its way."
          schema={noteInput.extend({ amountCents: buildAmountSchema(1, refundableCents) })}
          onSubmit={(values) => refundBooking(buildRequest(values))}
        >
          {inputs}
        </ActionDialog>
      )}
      {booking.status === 'confirmed' && (
        <ActionDialog
          label="Cancel booking"
          title="Cancel this booking?"
          description="The day is freed and both sides are told. What you do not refund goes to the captain, less the fee."
          successMessage="The booking is canceled."
          schema={noteInput.extend({ amountCents: buildAmountSchema(0, refundableCents) })}
          defaultValues={{ amountCents: formatDollars(refundableCents) }}
          onSubmit={(values) => cancelBooking(buildRequest(values))}
        >
          {inputs}
        </ActionDialog>
      )}
    </>
  );
}

export function BookingShow() {
  return (
    <RecordLoader<BookingDetail> listLabel="Bookings">
      {(booking) => (
        <Page
          title={`${booking.familyName} on ${booking.boatName}`}
          actions={<BookingActions booking={booking} />}
        >
          {booking.risk && <Alert severity="warning">{RISK_ADVICE[booking.risk]}</Alert>}
          <Columns>
            <BookingSection booking={booking} />
            <ParticipantsSection family={booking.family} captain={booking.captain} />
          </Columns>
        </Page>
      )}
    </RecordLoader>
  );
}
