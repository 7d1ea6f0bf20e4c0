import type { Booking } from '@eight-bells/contract/bookings/booking';
import { type DetailsInput, detailsInput } from '@eight-bells/contract/bookings/input';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { FormProvider } from 'react-hook-form';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t, wordProblem } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { BlankState } from '../../ui/BlankState';
import { FormError } from '../../ui/FormError';
import { showNotice } from '../../ui/notice';
import { Page } from '../../ui/Page';
import { Words } from '../../ui/Words';
import { useLeaveWhenSaved } from '../accounts/useLeaveWhenSaved';
import { MeetingPointFields } from '../boats/MeetingPointFields';
import { useIsUploadingPhoto } from '../boats/usePhotoUpload';
import { WhatToBringFields } from '../boats/WhatToBringFields';
import { BookingLoader } from './BookingLoader';
import { useBookingWrite } from './bookingQueries';

type DetailsField = keyof DetailsInput;

function DetailsForm({ booking, field }: { booking: Booking; field: DetailsField }) {
  const updateDetails = useBookingWrite(bookingRoutes.updateDetails);
  const isUploadingPhoto = useIsUploadingPhoto();
  const form = useSchemaForm(detailsInput, { [field]: booking[field] });
  const { errors, isDirty, isSubmitting } = form.formState;
  const leaveScreen = useLeaveWhenSaved(isDirty);

  const submitForm = form.submit(async (body) => {
    const { revision } = await updateDetails.mutateAsync({ params: { id: booking.id }, body });
    if (revision > booking.revision)
      showNotice({ tone: 'success', text: t('bookings.notified', { name: booking.family.name }) });
    leaveScreen();
  });
  const footer = (
    <>
      <FormError error={errors.root} />
      <ActionButton
        label={t('bookings.edit.save')}
        busy={isSubmitting}
        disabled={isUploadingPhoto}
        onPress={submitForm}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <Page title={t(`bookings.edit.${field}`)} subtitle={booking.family.name} footer={footer}>
        <Words tone="soft">{t('bookings.edit.scope')}</Words>
        {field === 'meeting' ? <MeetingPointFields /> : <WhatToBringFields />}
      </Page>
    </FormProvider>
  );
}

/** Edits one booking's copy of the meeting point or the what-to-bring list. */
export function DetailsEditor({ bookingId, field }: { bookingId: string; field: DetailsField }) {
  const title = t(`bookings.edit.${field}`);
  return (
    <BookingLoader bookingId={bookingId} title={title}>
      {(booking) =>
        booking.status === 'confirmed' ? (
          <DetailsForm booking={booking} field={field} />
        ) : (
          <Page title={title}>
            <BlankState
              icon="event-busy"
              title={t(`bookings.status.${booking.status}`)}
              body={wordProblem('booking_not_confirmed')}
            />
          </Page>
        )
      }
    </BookingLoader>
  );
}
