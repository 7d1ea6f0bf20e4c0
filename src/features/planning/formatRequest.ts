import { dayOf, formatDay } from '@eight-bells/contract/core/time';
import type { Role } from '@eight-bells/contract/core/wire';
import type { RequestSummary, TripBasics, TripRequest } from '@eight-bells/contract/planning/request';
import { t } from '../../i18n/t';
import { formatGuests, formatService } from '../search/formatters';

/** Joins the fields that are present, for example "Ash scattering · Sat, Mar 6 · 6 guests". */
export function formatTrip({ serviceType, date, groupSize }: Partial<TripBasics>): string {
  const parts = [
    serviceType && formatService(serviceType),
    date && formatDay(date, 'short'),
    groupSize && formatGuests(groupSize),
  ];
  return parts.filter(Boolean).join(' · ');
}

export const formatServiceForGuests = ({ serviceType, groupSize }: Omit<TripBasics, 'date'>): string =>
  t('planning.offer.serviceForGuests', {
    service: formatService(serviceType),
    guests: formatGuests(groupSize),
  });

/** The booked date once there is a booking, because an offer or a reschedule can change it. */
export const getTripDate = ({ bookingStartTime, date }: TripRequest): string =>
  bookingStartTime ? dayOf(bookingStartTime) : date;

export function formatRequestStatus({ status, reason }: RequestSummary, viewerRole: Role): string {
  if (reason) return t(`planning.request.reason.${reason}`);
  if (status === 'new' && viewerRole === 'family') return t('planning.request.status.waiting');
  return t(`planning.request.status.${status}`);
}
