import { weatherStatus } from '@eight-bells/contract/bookings/booking';
import { weatherInput } from '@eight-bells/contract/bookings/input';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { LIMITS } from '@eight-bells/contract/core/limits';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n/t';
import { ChoiceField } from '../../ui/ChoiceField';
import { showNotice } from '../../ui/notice';
import { Sheet } from '../../ui/Sheet';
import { StatusPanel } from '../../ui/StatusPanel';
import { TextField } from '../../ui/TextField';
import { SubmitButton } from '../accounts/SubmitButton';
import { useBookingWrite } from './bookingQueries';
import { STATUS_STYLES } from './BookingStatusTag';
import type { BookingSheetProps } from './sheetProps';

export function WeatherSheet({ booking, onClose }: BookingSheetProps) {
  const postWeather = useBookingWrite(bookingRoutes.postWeather);
  const { control, submit, formState } = useSchemaForm(weatherInput, {
    status: booking.weather?.status ?? 'goingAhead',
    note: '',
  });
  const isPostponing = useWatch({ control, name: 'status' }) === 'postponed';
  const options = weatherStatus.options.map((status) => ({
    value: status,
    label: t(`bookings.status.${status}`),
    icon: STATUS_STYLES[status].icon,
  }));

  const submitForm = submit(async (body) => {
    await postWeather.mutateAsync({ params: { id: booking.id }, body });
    onClose();
    showNotice({ tone: 'success', text: t('bookings.notified', { name: booking.family.name }) });
  });
  const submitLabel = t(isPostponing ? 'bookings.weather.postpone' : 'bookings.weather.post');
  return (
    <Sheet
      title={t('bookings.weather.update')}
      dirty={Boolean(formState.dirtyFields.note)}
      onClose={onClose}
      footer={<SubmitButton control={control} label={submitLabel} onPress={submitForm} />}
    >
      <ChoiceField
        control={control}
        name="status"
        label={t('bookings.weather.statusLabel')}
        options={options}
      />
      {isPostponing && <StatusPanel tone="caution" body={t('bookings.weather.postponeWarning')} />}
      <TextField
        control={control}
        name="note"
        label={t('bookings.noteLabel.captain')}
        optional
        preset="multiline"
        limit={LIMITS.noteLength}
      />
    </Sheet>
  );
}
