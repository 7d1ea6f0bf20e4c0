import type { BookingDetail, Contact } from '@eight-bells/contract/console/records';
import { formatDollars } from '@eight-bells/contract/core/money';
import { formatMoment } from '@eight-bells/contract/core/time';
import { Link } from 'react-admin';
import { formatContact, SERVICE_LABELS } from '../ui/format';
import { formatRefunded } from '../ui/RefundFields';
import { Details, Section } from '../ui/Section';
import { BookingStatus } from './BookingStatus';

const PAYOUT_LABELS = { pending: 'not paid yet', paid: 'paid', failed: 'did not go through' };

export function describeRefundEffect({ payout }: BookingDetail): string {
  return payout?.isSent
    ? 'The captain’s payout has been sent, so Eight Bells bears the cost of a refund.'
    : 'A refund reduces the captain’s payout and the fee in proportion.';
}

export function BookingSection({ booking }: { booking: BookingDetail }) {
  const { boat, payout } = booking;
  return (
    <Section title="Booking">
      <Details
        values={{
          Status: <BookingStatus booking={booking} />,
          Trip: formatMoment(booking.startTime, booking.startTimeZone, 'long'),
          Weather: booking.weather?.status === 'postponed' && 'Postponed',
          Boat: `${boat.name}\n${boat.departureName}, ${boat.city}, ${boat.state}`,
          Service: SERVICE_LABELS[booking.serviceType],
          Guests: booking.groupSize,
          Paid: formatDollars(booking.amountCents),
          Refunded: formatRefunded(booking),
          Fee: payout && formatDollars(payout.feeCents),
          Payout: payout && `${formatDollars(payout.amountCents)}, ${PAYOUT_LABELS[payout.status]}`,
        }}
      />
    </Section>
  );
}

export function ParticipantsSection({ family, captain }: { family: Contact; captain: Contact }) {
  // A deleted account has neither, and no captain page.
  const hasAccount = Boolean(captain.email ?? captain.phone);
  return (
    <Section title="People">
      <Details values={{ Family: formatContact(family), Captain: formatContact(captain) }} />
      {hasAccount && <Link to={`/captains/${captain.id}/show`}>Review or suspend the captain</Link>}
    </Section>
  );
}
