import type { Booking } from '@eight-bells/contract/bookings/booking';
import { formatDay, formatMoment } from '@eight-bells/contract/core/time';
import { t } from '../../i18n/t';
import { StatusPanel } from '../../ui/StatusPanel';
import { Words } from '../../ui/Words';
import { useViewerRole } from '../planning/useViewerRole';
import { STATUS_STYLES } from './BookingStatusTag';

export function WeatherPanel({ booking }: { booking: Booking }) {
  const role = useViewerRole(booking);
  const { weather, rebookBy } = booking;
  if (!weather) return null;
  return (
    <StatusPanel
      {...STATUS_STYLES[weather.status]}
      title={t(`bookings.weather.title.${weather.status}`)}
      body={weather.note}
    >
      <Words kind="detail" tone="soft">
        {rebookBy
          ? t(`bookings.weather.rebookingTerms.${role}`, { date: formatDay(rebookBy, 'long') })
          : t('bookings.weather.postedAt', { time: formatMoment(weather.postedAt, weather.postedAtZone) })}
      </Words>
    </StatusPanel>
  );
}
