import { formatDay } from '@eight-bells/contract/core/time';
import type { TripRequest } from '@eight-bells/contract/planning/request';
import { t } from '../../i18n/t';
import { FactRow } from '../../ui/FactRow';
import { Stack } from '../../ui/Stack';
import { formatServiceForGuests, getTripDate } from './formatRequest';
import { IconLine } from './IconLine';

const NOTE_FIELDS = [
  { name: 'inMemoryOf', icon: 'local-florist' },
  { name: 'mobilityNeeds', icon: 'accessible' },
  { name: 'wishes', icon: 'notes' },
] as const;

export function RequestFacts({ request }: { request: TripRequest }) {
  const date = formatDay(getTripDate(request));
  const boat = t('planning.request.boatAt', { boat: request.boat.name, harbor: request.boat.departureName });
  return (
    <Stack>
      <Stack gap="xs">
        <IconLine
          icon="event"
          text={
            request.flexibleDates && !request.bookingId ? t('planning.request.flexibleDate', { date }) : date
          }
        />
        <IconLine icon="people-outline" text={formatServiceForGuests(request)} />
        <IconLine icon="sailing" text={boat} />
      </Stack>
      {NOTE_FIELDS.filter(({ name }) => request[name]).map(({ name, icon }) => (
        <FactRow key={name} icon={icon} label={t(`planning.field.${name}`)} value={request[name]} />
      ))}
    </Stack>
  );
}
