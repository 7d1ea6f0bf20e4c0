import type { DisputeDetail } from '@eight-bells/contract/console/records';
import { formatDollars } from '@eight-bells/contract/core/money';
import { Stack, Typography } from '@mui/material';
import { Link } from 'react-admin';
import { BookingSection, ParticipantsSection } from '../bookings/BookingSections';
import { OrderSections } from '../orders/OrderSections';
import { formatTimestamp } from '../ui/format';
import { Columns, Page } from '../ui/Page';
import { RecordLoader } from '../ui/RecordLoader';
import { Details, Section } from '../ui/Section';
import { Conversation } from './Conversation';
import { DisputeStatus } from './DisputeStatus';
import { SettleDialog } from './SettleDialog';

const TITLES = {
  booking: 'A problem with a booking',
  order: 'A problem with an order',
  conversation: 'A reported conversation',
};

function DisputePage({ dispute }: { dispute: DisputeDetail }) {
  const { booking, order, participants, closedAt, refundCents } = dispute;
  return (
    <Page
      title={TITLES[dispute.subject]}
      status={<DisputeStatus dispute={dispute} />}
      actions={!closedAt && <SettleDialog dispute={dispute} />}
    >
      <Columns>
        <Section title="Report">
          <Typography>{dispute.description || 'The report was removed with the account.'}</Typography>
          <Details
            values={{
              'Reported by': `${dispute.reporterName}, ${formatTimestamp(dispute.createdAt)}`,
              Booking: booking && (
                <Link to={`/bookings/${booking.id}/show`}>
                  {booking.familyName} on {booking.boatName}
                </Link>
              ),
              About: order && <Link to={`/orders/${order.id}/show`}>Order {order.number}</Link>,
            }}
          />
        </Section>
        {closedAt && (
          <Section title="Outcome">
            <Typography>{dispute.outcomeNote}</Typography>
            <Details
              values={{
                Refunded: refundCents > 0 && formatDollars(refundCents),
                Closed: formatTimestamp(closedAt),
              }}
            />
          </Section>
        )}
      </Columns>
      {order && <OrderSections order={order} />}
      {participants && (
        <Columns>
          <Stack spacing={2}>
            {booking && <BookingSection booking={booking} />}
            <ParticipantsSection {...participants} />
          </Stack>
          <Conversation disputeId={dispute.id} {...participants} />
        </Columns>
      )}
    </Page>
  );
}

export function DisputeShow() {
  return (
    <RecordLoader<DisputeDetail> listLabel="Disputes">
      {(dispute) => <DisputePage dispute={dispute} />}
    </RecordLoader>
  );
}
