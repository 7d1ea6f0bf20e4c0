import type { Booking, WeatherStatus } from '../bookings/booking';
import { disclosesDetails, isPostponed } from '../bookings/rules';
import { DAY_MS, formatDay, formatTime } from '../core/time';
import type { ServiceType } from '../core/wire';
import { formatPhone } from '../input/contact';

const GUEST_ACCESS_MS = 7 * DAY_MS;

export type TripStatus = WeatherStatus | 'confirmed' | 'completed' | 'cancelled' | 'expired';

/** The booking's status as guests see it. A postponed trip has no end time, so it does not expire. */
export function getTripStatus(booking: Booking, now: Date): TripStatus {
  if (!disclosesDetails(booking)) return 'cancelled';
  if (isPostponed(booking)) return 'postponed';
  if (now.getTime() >= Date.parse(booking.returnTime) + GUEST_ACCESS_MS) return 'expired';
  if (booking.completedAt) return 'completed';
  return booking.weather?.status ?? 'confirmed';
}

export function isClosedToGuests(status: TripStatus): status is 'cancelled' | 'expired' {
  return status === 'cancelled' || status === 'expired';
}

export const SERVICE_TITLES: Record<ServiceType, string> = {
  scattering: 'Ash scattering',
  burial: 'Burial at sea',
};

/** "Ash scattering aboard Evening Star" */
export function formatTripTitle({ serviceType, boat }: Booking): string {
  return `${SERVICE_TITLES[serviceType]} aboard ${boat.name}`;
}

/** Omits every field whose value is empty. */
export function formatLabeledLines(fields: [label: string, value: string | null | undefined][]): string {
  return fields
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');
}

/** The schedule, meeting point and contact as plain text, for text messages and calendar events. */
export function formatTripDetails(booking: Booking): string {
  const { captain } = booking;
  return formatLabeledLines([
    ['Date', formatDay(booking.startTime)],
    ['Arrive by', formatTime(booking.arriveBy, booking.arriveByZone)],
    ['The boat leaves', formatTime(booking.startTime, booking.startTimeZone)],
    ['Meet at', booking.meetingPoint],
    ['Harbor', `${booking.boat.departureName}, ${booking.boat.city}, ${booking.boat.state}`],
    ['Gate code', booking.meeting?.gateCode],
    ['Captain', captain.phone && `${captain.name}, ${formatPhone(captain.phone)}`],
  ]);
}
