import { formatDuration } from '@eight-bells/contract/core/time';
import { t } from '../../i18n/t';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { formatTrip } from '../planning/formatRequest';
import { IconLine } from '../planning/IconLine';
import { InclusionList } from '../planning/InclusionList';
import { RequestNotes } from './RequestNotes';
import type { BookingSheetProps } from './sheetProps';

/** The accepted offer's terms. It omits the offer's date, which a new date may have replaced. */
export function TermsSheet({ booking, onClose }: BookingSheetProps) {
  const { boat, serviceType, groupSize } = booking;
  return (
    <Sheet title={t('bookings.rows.terms')} onClose={onClose}>
      <Stack gap="xs">
        <IconLine
          icon="sailing"
          text={t('planning.request.boatAt', { boat: boat.name, harbor: boat.departureName })}
        />
        <IconLine icon="people-outline" text={formatTrip({ serviceType, groupSize })} />
        <IconLine icon="schedule" text={formatDuration(booking.durationMin)} />
      </Stack>
      <InclusionList inclusions={booking.inclusions} />
      <RequestNotes booking={booking} />
    </Sheet>
  );
}
