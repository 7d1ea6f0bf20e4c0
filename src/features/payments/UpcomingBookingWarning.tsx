import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { formatDay } from '@eight-bells/contract/core/time';
import { useNavigation } from '@react-navigation/native';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import { StatusPanel } from '../../ui/StatusPanel';

/** Warns a family that already has a confirmed booking for an offer other than `offerId`. */
export function UpcomingBookingWarning({ offerId }: { offerId: string }) {
  const navigation = useNavigation();
  const { data } = useRead(bookingRoutes.listBookings, {
    query: { role: 'family', period: 'upcoming', limit: 1 },
  });
  const booking = data?.items.find((item) => item.offerId !== offerId);
  if (!booking) return null;
  return (
    <StatusPanel
      tone="caution"
      title={t('payments.checkout.alreadyBooked.title')}
      body={t('payments.checkout.alreadyBooked.body', {
        boat: booking.boat.name,
        date: formatDay(booking.date, 'long'),
      })}
      action={{
        label: t('payments.checkout.alreadyBooked.action'),
        onPress: () => navigation.navigate('BookingDetail', { bookingId: booking.id }),
      }}
    />
  );
}
