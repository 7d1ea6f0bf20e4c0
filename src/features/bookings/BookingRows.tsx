import type { Booking } from '@eight-bells/contract/bookings/booking';
import { canCancel } from '@eight-bells/contract/bookings/cancellation';
import { disclosesDetails, isPostponed } from '@eight-bells/contract/bookings/rules';
import { formatDollars } from '@eight-bells/contract/core/money';
import { stateName } from '@eight-bells/contract/core/states';
import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/t';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';
import { Sheet } from '../../ui/Sheet';
import { SheetRow } from '../../ui/SheetRow';
import { Stack } from '../../ui/Stack';
import { ProblemReports } from '../disputes/ProblemReports';
import { RefundDeadlineList } from '../planning/RefundDeadlineList';
import { useViewerRole } from '../planning/useViewerRole';
import { CancelSheet } from './CancelSheet';
import { ReceiptSheet } from './ReceiptSheet';
import { TermsSheet } from './TermsSheet';

function ReferenceRows({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  const { boat, conversationId, status } = booking;
  return (
    <RowGroup>
      {disclosesDetails(booking) ? (
        <ListRow
          icon="menu-book"
          label={t('bookings.rows.guide', { state: stateName(boat.state) })}
          onPress={() => navigation.navigate('GuideDetail', { stateCode: boat.state })}
        />
      ) : (
        <ListRow
          icon="chat-bubble-outline"
          label={t('bookings.rows.conversation')}
          onPress={() => navigation.navigate('Conversation', { conversationId })}
        />
      )}
      <SheetRow
        icon="sailing"
        label={t('bookings.rows.terms')}
        renderSheet={(closeSheet) => <TermsSheet booking={booking} onClose={closeSheet} />}
      />
      <SheetRow
        icon="receipt-long"
        label={t('bookings.receipt.title')}
        value={formatDollars(booking.amountCents)}
        renderSheet={(closeSheet) => <ReceiptSheet booking={booking} onClose={closeSheet} />}
      />
      {status === 'confirmed' && !isPostponed(booking) && (
        <SheetRow
          icon="history"
          label={t('bookings.rows.refundDeadlines')}
          renderSheet={(closeSheet) => (
            <Sheet title={t('bookings.rows.refundDeadlines')} onClose={closeSheet}>
              <RefundDeadlineList deadlines={booking.refundDeadlines} />
            </Sheet>
          )}
        />
      )}
    </RowGroup>
  );
}

function ChangeOfPlanRows({ booking, nowMs }: { booking: Booking; nowMs: number }) {
  const navigation = useNavigation();
  const role = useViewerRole(booking);
  return (
    <RowGroup>
      <ListRow
        icon="edit-calendar"
        label={t('bookings.rows.changeDate')}
        detail={t('bookings.rows.changeDateDetail')}
        onPress={() => navigation.navigate('ProposeDate', { bookingId: booking.id })}
      />
      {canCancel(booking, role, nowMs) && (
        <SheetRow
          danger
          icon="event-busy"
          label={t('bookings.rows.cancel')}
          renderSheet={(closeSheet) => <CancelSheet booking={booking} onClose={closeSheet} />}
        />
      )}
    </RowGroup>
  );
}

/** The secondary content at the end of Booking Detail, for both roles. */
export function BookingRows({ booking, nowMs }: { booking: Booking; nowMs: number }) {
  return (
    <Stack>
      <SectionTitle title={t('bookings.rows.title')} />
      <ReferenceRows booking={booking} />
      {booking.status === 'confirmed' && <ChangeOfPlanRows booking={booking} nowMs={nowMs} />}
      <ProblemReports subject="booking" subjectId={booking.id} />
    </Stack>
  );
}
