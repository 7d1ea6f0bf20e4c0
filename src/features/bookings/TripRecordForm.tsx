import type { Booking } from '@eight-bells/contract/bookings/booking';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { getLocalTime } from '@eight-bells/contract/core/time';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n/t';
import { ChoiceField } from '../../ui/ChoiceField';
import { Page } from '../../ui/Page';
import { TextField } from '../../ui/TextField';
import { TimeField } from '../../ui/TimeField';
import { Words } from '../../ui/Words';
import { SubmitButton } from '../accounts/SubmitButton';
import { useLeaveWhenSaved } from '../accounts/useLeaveWhenSaved';
import { useBookingWrite } from './bookingQueries';
import { buildTripRecordSchema } from './tripRecordSchema';

export function TripRecordForm({ booking }: { booking: Booking }) {
  const { tripRecord } = booking;
  const completeBooking = useBookingWrite(bookingRoutes.completeBooking);
  const { control, submit, formState } = useSchemaForm(buildTripRecordSchema(booking), {
    lat: String(tripRecord?.position?.lat ?? ''),
    lng: String(tripRecord?.position?.lng ?? ''),
    localTime: tripRecord?.time ? getLocalTime(tripRecord.time) : '',
    epaFiler: tripRecord?.epaFiler ?? null,
  });
  const leaveScreen = useLeaveWhenSaved(formState.isDirty);
  const submitForm = submit(async (body) => {
    await completeBooking.mutateAsync({ params: { id: booking.id }, body });
    leaveScreen();
  });
  const filerOptions = [
    { value: 'captain', label: t('bookings.record.filerOption.captain') },
    { value: 'family', label: t('bookings.record.filerOption.family') },
    { value: null, label: t('bookings.record.filerOption.undecided') },
  ];
  const submitLabel = t(tripRecord ? 'bookings.record.save' : 'bookings.record.complete');

  return (
    <Page
      title={t('bookings.record.title')}
      subtitle={booking.family.name}
      footer={<SubmitButton control={control} label={submitLabel} onPress={submitForm} />}
    >
      <Words tone="soft">{t(tripRecord ? 'bookings.record.editIntro' : 'bookings.record.intro')}</Words>
      <TextField
        control={control}
        name="lat"
        label={t('bookings.record.latitude')}
        hint={t('bookings.record.latitudeHint')}
        preset="reference"
        keyboardType="numbers-and-punctuation"
        optional
      />
      <TextField
        control={control}
        name="lng"
        label={t('bookings.record.longitude')}
        hint={t('bookings.record.longitudeHint')}
        preset="reference"
        keyboardType="numbers-and-punctuation"
        optional
      />
      <TimeField
        control={control}
        name="localTime"
        label={t('bookings.record.time')}
        hint={t('bookings.localTimeHint', { city: booking.boat.city })}
        minuteStep={5}
        optional
      />
      {booking.isOceanTrip && (
        <ChoiceField
          control={control}
          name="epaFiler"
          label={t('bookings.record.filerLabel')}
          hint={t('bookings.record.filerHint')}
          options={filerOptions}
        />
      )}
    </Page>
  );
}
