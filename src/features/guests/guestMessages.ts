import type { Booking } from '@eight-bells/contract/bookings/booking';
import { isPostponed } from '@eight-bells/contract/bookings/rules';
import { formatDay } from '@eight-bells/contract/core/time';
import { formatTripDetails, SERVICE_TITLES, type TripStatus } from '@eight-bells/contract/guests/tripSummary';
import { t } from '../../i18n/t';

export type UpdateStatus = Exclude<TripStatus, 'completed' | 'expired'>;

function formatTripName({ serviceType, inMemoryOf }: Booking): string {
  const service = SERVICE_TITLES[serviceType].toLowerCase();
  return inMemoryOf
    ? t('guests.message.tripFor', { service, name: inMemoryOf })
    : t('guests.message.trip', { service });
}

function joinParagraphs(paragraphs: (string | null)[], url: string | null): string {
  return [...paragraphs, url && t('guests.message.link', { url })].filter(Boolean).join('\n\n');
}

export function formatUpdateMessage(booking: Booking, status: UpdateStatus, url: string | null): string {
  const trip = formatTripName(booking);
  const date = formatDay(booking.startTime);
  if (status === 'cancelled') return t('guests.message.cancelled', { trip, date });
  if (status === 'postponed') return joinParagraphs([t('guests.message.postponed', { trip, date })], url);
  const introduction = `${t(`guests.message.${status}`, { trip })} ${t('guests.message.checkDetails')}`;
  return joinParagraphs([introduction, formatTripDetails(booking)], url);
}

export function formatInvitationMessage(booking: Booking, url: string): string {
  if (isPostponed(booking)) return formatUpdateMessage(booking, 'postponed', url);
  const introduction = t('guests.message.invitation', { trip: formatTripName(booking) });
  return joinParagraphs([introduction, formatTripDetails(booking)], url);
}
