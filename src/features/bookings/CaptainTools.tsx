import type { Booking } from '@eight-bells/contract/bookings/booking';
import { formatPhone } from '@eight-bells/contract/input/contact';
import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/t';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';
import { SheetRow } from '../../ui/SheetRow';
import { Stack } from '../../ui/Stack';
import { BackupContactSheet } from './BackupContactSheet';
import type { BookingPhase } from './bookingPhase';
import { WeatherSheet } from './WeatherSheet';

/** What the captain can change on a confirmed booking. */
export function CaptainTools({ booking, phase }: { booking: Booking; phase: BookingPhase }) {
  const navigation = useNavigation();
  const { id: bookingId, backupContact, whatToBring } = booking;
  return (
    <Stack>
      <SectionTitle title={t('bookings.captain.toolsTitle')} />
      <RowGroup>
        {phase !== 'postponed' && (
          <SheetRow
            icon="cloud-queue"
            label={t('bookings.weather.update')}
            detail={t('bookings.weather.updateDetail')}
            renderSheet={(closeSheet) => <WeatherSheet booking={booking} onClose={closeSheet} />}
          />
        )}
        <ListRow
          icon="edit-location-alt"
          label={t('bookings.edit.meeting')}
          onPress={() => navigation.navigate('BookingMeetingPoint', { bookingId })}
        />
        <ListRow
          icon="checklist"
          label={t('bookings.edit.whatToBring')}
          detail={t('bookings.captain.itemCount', { count: whatToBring.length })}
          onPress={() => navigation.navigate('BookingWhatToBring', { bookingId })}
        />
        <SheetRow
          icon="contact-phone"
          label={t('bookings.contact.backup')}
          detail={
            backupContact
              ? `${backupContact.name}, ${formatPhone(backupContact.phone)}`
              : t('bookings.contact.backupMissing')
          }
          renderSheet={(closeSheet) => <BackupContactSheet booking={booking} onClose={closeSheet} />}
        />
      </RowGroup>
    </Stack>
  );
}
