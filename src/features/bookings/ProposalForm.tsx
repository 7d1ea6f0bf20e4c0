import type { Booking } from '@eight-bells/contract/bookings/booking';
import { proposalInput } from '@eight-bells/contract/bookings/input';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { isPostponed } from '@eight-bells/contract/bookings/rules';
import { LIMITS } from '@eight-bells/contract/core/limits';
import { getOppositeRole } from '@eight-bells/contract/core/roles';
import { formatMoment, getLocalTime } from '@eight-bells/contract/core/time';
import { useWatch } from 'react-hook-form';
import { useRead } from '../../hooks/useRead';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n/t';
import { DayField } from '../../ui/DayField';
import { Loaded } from '../../ui/Loaded';
import { showNotice } from '../../ui/notice';
import { Page } from '../../ui/Page';
import { TextField } from '../../ui/TextField';
import { TimeField } from '../../ui/TimeField';
import { Words } from '../../ui/Words';
import { SubmitButton } from '../accounts/SubmitButton';
import { useLeaveWhenSaved } from '../accounts/useLeaveWhenSaved';
import { useViewerRole } from '../planning/useViewerRole';
import { useBookingWrite } from './bookingQueries';
import { NewRefundDeadlines } from './NewRefundDeadlines';

export function ProposalForm({ booking }: { booking: Booking }) {
  const role = useViewerRole(booking);
  const params = { id: booking.id };
  const proposeDate = useBookingWrite(bookingRoutes.proposeDate);
  const { control, submit, formState } = useSchemaForm(proposalInput, {
    date: '',
    localTime: getLocalTime(booking.startTime),
    note: '',
  });
  const leaveScreen = useLeaveWhenSaved(formState.isDirty);
  const [date, localTime] = useWatch({ control, name: ['date', 'localTime'] });
  const availableDays = useRead(bookingRoutes.readAvailableDays, { params });
  const preview = useRead(
    bookingRoutes.previewRefundDeadlines,
    { params, query: { date, localTime } },
    { enabled: date !== '' },
  );

  const { name } = booking[getOppositeRole(role)];
  const submitForm = submit(async (body) => {
    await proposeDate.mutateAsync({ params, body });
    showNotice({ tone: 'success', text: t('bookings.propose.sent', { name }) });
    leaveScreen();
  });
  const introduction = isPostponed(booking)
    ? t('bookings.propose.postponedIntro', { name })
    : t('bookings.propose.intro', { name, start: formatMoment(booking.startTime, booking.startTimeZone) });

  return (
    <Page
      title={t('bookings.propose.title')}
      footer={
        availableDays.data && (
          <SubmitButton control={control} label={t('bookings.propose.send')} onPress={submitForm} />
        )
      }
    >
      <Loaded query={availableDays}>
        {({ from, to, taken }) => (
          <>
            <Words tone="soft">{introduction}</Words>
            <DayField
              control={control}
              name="date"
              label={t('bookings.propose.date')}
              min={from}
              max={to}
              isDisabled={(day) => taken.includes(day)}
            />
            <TimeField
              control={control}
              name="localTime"
              label={t('bookings.propose.time')}
              hint={t('bookings.localTimeHint', { city: booking.boat.city })}
            />
            {date !== '' && (
              <Loaded query={preview}>
                {({ refundDeadlines }) => <NewRefundDeadlines deadlines={refundDeadlines} />}
              </Loaded>
            )}
            <TextField
              control={control}
              name="note"
              label={t(`bookings.noteLabel.${role}`)}
              optional
              preset="multiline"
              limit={LIMITS.noteLength}
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}
