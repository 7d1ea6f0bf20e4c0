import { familyPhoneInput } from '@eight-bells/contract/bookings/input';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { formatPhone } from '@eight-bells/contract/input/contact';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n/t';
import { useUser } from '../../store/session';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { SubmitButton } from '../accounts/SubmitButton';
import { useBookingWrite } from './bookingQueries';
import type { BookingSheetProps } from './sheetProps';

export function FamilyPhoneSheet({ booking, onClose }: BookingSheetProps) {
  const accountPhone = useUser()?.phone;
  const savePhone = useBookingWrite(bookingRoutes.setFamilyPhone);
  const { control, submit, formState } = useSchemaForm(familyPhoneInput, {
    phone: formatPhone(booking.family.phone ?? accountPhone ?? ''),
  });
  const submitForm = submit(async (body) => {
    await savePhone.mutateAsync({ params: { id: booking.id }, body });
    onClose();
  });
  return (
    <Sheet
      title={t('bookings.contact.familyPhone')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton control={control} label={t('bookings.contact.sharePhone')} onPress={submitForm} />
      }
    >
      <TextField
        control={control}
        name="phone"
        label={t('bookings.contact.phone')}
        hint={t('bookings.contact.familyPhoneHint')}
        preset="phone"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
