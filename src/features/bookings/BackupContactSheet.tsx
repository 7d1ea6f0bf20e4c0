import { backupContactInput } from '@eight-bells/contract/bookings/input';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { formatPhone } from '@eight-bells/contract/input/contact';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { FormError } from '../../ui/FormError';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { Words } from '../../ui/Words';
import { SubmitButton } from '../accounts/SubmitButton';
import { useBookingWrite } from './bookingQueries';
import type { BookingSheetProps } from './sheetProps';

export function BackupContactSheet({ booking: { id, backupContact }, onClose }: BookingSheetProps) {
  const saveContact = useBookingWrite(bookingRoutes.setBackupContact);
  const removeContact = useBookingWrite(bookingRoutes.removeBackupContact);
  const { control, submit, formState } = useSchemaForm(backupContactInput, {
    name: backupContact?.name ?? '',
    phone: formatPhone(backupContact?.phone ?? ''),
  });
  const submitForm = submit(async (body) => {
    await saveContact.mutateAsync({ params: { id }, body });
    onClose();
  });
  const footer = (
    <>
      <FormError error={removeContact.error} />
      <SubmitButton control={control} label={t('bookings.contact.saveBackup')} onPress={submitForm} />
      {backupContact && (
        <ActionButton
          kind="quiet"
          label={t('bookings.contact.removeBackup')}
          busy={removeContact.isPending}
          onPress={() => removeContact.mutate({ params: { id } }, { onSuccess: onClose })}
        />
      )}
    </>
  );
  return (
    <Sheet title={t('bookings.contact.backup')} dirty={formState.isDirty} onClose={onClose} footer={footer}>
      <Words tone="soft">{t('bookings.contact.backupHint')}</Words>
      <TextField control={control} name="name" label={t('bookings.contact.name')} preset="title" />
      <TextField
        control={control}
        name="phone"
        label={t('bookings.contact.phone')}
        preset="phone"
        autoComplete="off"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
