import { formatDay, formatDuration, formatTime } from '@eight-bells/contract/core/time';
import type { Offer } from '@eight-bells/contract/planning/offer';
import { t } from '../../i18n/t';
import { Stack } from '../../ui/Stack';
import { formatServiceForGuests } from './formatRequest';
import { IconLine } from './IconLine';
import { InclusionList } from './InclusionList';

/** An offer's date, time, group and inclusions. The caller renders the price. */
export function OfferTerms({ offer }: { offer: Offer }) {
  const schedule = t('planning.offer.timeAndDuration', {
    time: formatTime(offer.startTime, offer.startTimeZone),
    duration: formatDuration(offer.durationMin),
  });
  return (
    <Stack>
      <Stack gap="xs">
        <IconLine icon="event" text={formatDay(offer.date)} />
        {offer.date !== offer.requestedDate && (
          <IconLine
            icon="warning-amber"
            tone="caution"
            text={t('planning.offer.otherDate', { date: formatDay(offer.requestedDate, 'short') })}
          />
        )}
        <IconLine icon="schedule" text={schedule} />
        <IconLine icon="people-outline" text={formatServiceForGuests(offer)} />
      </Stack>
      <InclusionList inclusions={offer.inclusions} />
    </Stack>
  );
}
