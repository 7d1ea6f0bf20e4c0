import type { Booking, DateProposal } from '@eight-bells/contract/bookings/booking';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { isPostponed } from '@eight-bells/contract/bookings/rules';
import { formatDay, formatMoment, formatTime } from '@eight-bells/contract/core/time';
import { useState } from 'react';
import { t } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { FormError } from '../../ui/FormError';
import { Readout } from '../../ui/Readout';
import { Sheet } from '../../ui/Sheet';
import { StatusPanel } from '../../ui/StatusPanel';
import { Words } from '../../ui/Words';
import { useViewerRole } from '../planning/useViewerRole';
import { useBookingWrite } from './bookingQueries';
import { NewRefundDeadlines } from './NewRefundDeadlines';
import type { BookingSheetProps } from './sheetProps';

/** A successful answer clears `booking.proposal`, which unmounts the sheet. */
function ProposalSheet({ booking, proposal, onClose }: BookingSheetProps & { proposal: DateProposal }) {
  const isOwn = useViewerRole(booking) === proposal.proposedBy;
  const accept = useBookingWrite(bookingRoutes.acceptProposal);
  const decline = useBookingWrite(bookingRoutes.declineProposal);
  const input = { params: { id: booking.id }, body: { proposalId: proposal.id } };
  const footer = (
    <>
      <FormError error={decline.error ?? accept.error} />
      {!isOwn && (
        <ActionButton
          label={t('bookings.proposal.accept')}
          busy={accept.isPending}
          disabled={decline.isPending}
          onPress={() => accept.mutate(input)}
        />
      )}
      <ActionButton
        kind="secondary"
        label={t(isOwn ? 'bookings.proposal.withdraw' : 'bookings.proposal.decline')}
        busy={decline.isPending}
        disabled={accept.isPending}
        onPress={() => decline.mutate(input)}
      />
    </>
  );
  return (
    <Sheet title={t('bookings.proposal.sheetTitle')} onClose={onClose} footer={footer}>
      <Readout
        label={formatDay(proposal.startTime)}
        value={formatTime(proposal.startTime, proposal.startTimeZone)}
        detail={t('bookings.proposal.samePrice')}
      />
      <NewRefundDeadlines deadlines={proposal.refundDeadlines} />
    </Sheet>
  );
}

export function ProposalPanel({ booking }: { booking: Booking }) {
  const role = useViewerRole(booking);
  // Keyed by id, so that a replacement proposal closes the sheet instead of changing under the user's finger.
  const [openProposalId, setOpenProposalId] = useState<string>();
  const { proposal } = booking;
  if (!proposal) return null;

  const isOwn = role === proposal.proposedBy;
  const start = formatMoment(proposal.startTime, proposal.startTimeZone);
  const title = isOwn
    ? t('bookings.proposal.ownTitle', { start })
    : t('bookings.proposal.receivedTitle', { name: booking[proposal.proposedBy].name, start });
  return (
    <StatusPanel
      tone="info"
      icon="edit-calendar"
      title={title}
      body={proposal.note}
      action={{
        label: t(isOwn ? 'bookings.proposal.view' : 'bookings.proposal.review'),
        onPress: () => setOpenProposalId(proposal.id),
      }}
    >
      {!isPostponed(booking) && (
        <Words kind="detail" tone="soft">
          {t('bookings.proposal.currentDateStands')}
        </Words>
      )}
      {openProposalId === proposal.id && (
        <ProposalSheet booking={booking} proposal={proposal} onClose={() => setOpenProposalId(undefined)} />
      )}
    </StatusPanel>
  );
}
