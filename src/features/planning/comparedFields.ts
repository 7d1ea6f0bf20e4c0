import { formatDay, formatDuration, formatTime } from '@eight-bells/contract/core/time';
import type { Offer } from '@eight-bells/contract/planning/offer';
import { t } from '../../i18n/t';
import { splitInclusions } from './offerChanges';

export interface ComparedField {
  label: string;
  getLines: (offer: Offer) => string[];
}

export function listComparedFields(): ComparedField[] {
  return [
    {
      label: t('planning.compare.when'),
      getLines: ({ date, requestedDate, startTime, startTimeZone }) => [
        `${formatDay(date, 'short')}\n${formatTime(startTime, startTimeZone)}`,
        ...(date === requestedDate ? [] : [t('planning.compare.otherDate')]),
      ],
    },
    { label: t('planning.field.duration'), getLines: ({ durationMin }) => [formatDuration(durationMin)] },
    {
      label: t('planning.compare.boarding'),
      getLines: ({ boat }) => [t(`search.boarding.${boat.boarding}`)],
    },
    {
      label: t('planning.field.boat'),
      getLines: ({ boat }) => [
        t('search.capacity', { count: boat.capacity }),
        t(boat.hasRestroom ? 'planning.compare.restroom' : 'planning.compare.noRestroom'),
        t(boat.hasShade ? 'planning.compare.shade' : 'planning.compare.noShade'),
      ],
    },
    { label: t('planning.compare.departure'), getLines: ({ boat }) => [boat.departureName] },
    {
      label: t('planning.field.inclusions'),
      getLines: ({ inclusions }) =>
        inclusions ? splitInclusions(inclusions) : [t('planning.compare.noInclusions')],
    },
    {
      label: t('planning.field.expiry'),
      getLines: ({ expiresAt, expiresAtZone }) => [
        `${formatDay(expiresAt, 'short')}\n${formatTime(expiresAt, expiresAtZone)}`,
      ],
    },
  ];
}
