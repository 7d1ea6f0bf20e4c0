import type { Booking } from '@eight-bells/contract/bookings/booking';
import { formatDistance } from 'date-fns/formatDistance';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n/t';
import { refreshPaths } from '../../services/reads';
import { ActionButton } from '../../ui/ActionButton';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { useViewerRole } from '../planning/useViewerRole';
import { formatService } from '../search/formatters';
import { BookingLoader, type BookingQuery } from './BookingLoader';
import { CaptainBooking } from './CaptainBooking';
import { useHasTwoColumns } from './DetailColumns';
import { FamilyBooking } from './FamilyBooking';
import { useFooterActions } from './useFooterActions';

/** `savedAtMs` comes from the device's clock, so it is compared with that clock and not the server's. */
function formatSavedAge(savedAtMs: number): string {
  return t('bookings.savedAgo', { duration: formatDistance(savedAtMs, Date.now()) });
}

function BookingPage({ booking, query }: { booking: Booking; query: BookingQuery }) {
  const nowMs = useNow().getTime();
  const role = useViewerRole(booking);
  const actions = useFooterActions(booking, nowMs);
  const hasTwoColumns = useHasTwoColumns();
  const isSavedCopy = !useIsOnline() || query.isError;
  const Content = role === 'captain' ? CaptainBooking : FamilyBooking;

  const footer = actions.length > 0 && (
    <Row wrap>
      {actions.map((action, index) => (
        <ActionButton
          key={action.label}
          {...action}
          kind={index === 0 ? 'primary' : 'secondary'}
          style={styles.action}
        />
      ))}
    </Row>
  );
  return (
    <Page
      title={role === 'captain' ? booking.family.name : t('bookings.detailTitle')}
      subtitle={
        isSavedCopy
          ? formatSavedAge(query.dataUpdatedAt)
          : `${formatService(booking.serviceType)} · ${booking.boat.city}`
      }
      width={hasTwoColumns ? 'wide' : 'column'}
      footer={footer}
      onRefresh={() => refreshPaths(['/bookings'])}
    >
      <Content booking={booking} nowMs={nowMs} />
    </Page>
  );
}

/** Booking Detail for either role, as a screen or as the pane beside a list. */
export function BookingDetail({ bookingId }: { bookingId: string }) {
  return (
    <BookingLoader bookingId={bookingId} title={t('bookings.detailTitle')}>
      {/* The key resets the scroll position when the status changes, which brings the outcome into view. */}
      {(booking, query) => (
        <BookingPage key={`${booking.id} ${booking.status}`} booking={booking} query={query} />
      )}
    </BookingLoader>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
