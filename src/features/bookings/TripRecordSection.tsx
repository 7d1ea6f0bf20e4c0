import type { Booking } from '@eight-bells/contract/bookings/booking';
import { formatMoment } from '@eight-bells/contract/core/time';
import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/t';
import { Card } from '../../ui/Card';
import { FactRow } from '../../ui/FactRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { TextLink } from '../../ui/TextLink';
import { Words } from '../../ui/Words';
import { useViewerRole } from '../planning/useViewerRole';
import { formatService } from '../search/formatters';
import { LocationMap } from './LocationMap';

const MAP_MILES_ACROSS = 20;

export function TripRecordSection({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  const role = useViewerRole(booking);
  if (!booking.tripRecord) return null;
  const { position, time, timeZone, epaFiler } = booking.tripRecord;
  const isEditable = role === 'captain' && booking.status === 'completed';
  return (
    <Stack>
      <SectionTitle title={t('bookings.record.title')} />
      <Card>
        {!position && !time && <Words tone="soft">{t('bookings.record.empty')}</Words>}
        {time && (
          <FactRow
            icon="schedule"
            label={formatService(booking.serviceType)}
            value={formatMoment(time, timeZone ?? '', 'long')}
          />
        )}
        {position && (
          <LocationMap
            position={position}
            label={booking.inMemoryOf || formatService(booking.serviceType)}
            milesAcross={MAP_MILES_ACROSS}
          />
        )}
        {epaFiler && (
          <FactRow
            icon="description"
            label={t('bookings.record.epaReport')}
            value={t(`bookings.record.filedBy.${epaFiler === role ? 'viewer' : epaFiler}`)}
          />
        )}
        {isEditable && (
          <TextLink
            label={t('bookings.record.edit')}
            onPress={() => navigation.navigate('CompleteTrip', { bookingId: booking.id })}
          />
        )}
      </Card>
    </Stack>
  );
}
