import { TZDate } from '@date-fns/tz';
import type { Booking } from '@eight-bells/contract/bookings/booking';
import { formatTime } from '@eight-bells/contract/core/time';
import {
  formatLabeledLines,
  formatTripDetails,
  formatTripTitle,
  getTripStatus,
  SERVICE_TITLES,
  type TripStatus,
} from '@eight-bells/contract/guests/tripSummary';
import { ICalCalendar, ICalCalendarMethod, type ICalEventData, ICalEventStatus } from 'ical-generator';
import { tzlib_get_ical_block as getTimeZoneBlock } from 'timezones-ical-library';

const REFRESH_INTERVAL_SECONDS = 3600;

type EventContent = Pick<ICalEventData, 'status' | 'summary' | 'description' | 'location'>;

function buildEventContent(booking: Booking, status: TripStatus): EventContent {
  const serviceTitle = SERVICE_TITLES[booking.serviceType];
  const { meeting, meetingPoint } = booking;
  if (status === 'cancelled')
    return { status: ICalEventStatus.CANCELLED, summary: `Canceled: ${serviceTitle}` };
  if (status === 'expired' || !meeting || !meetingPoint)
    return { status: ICalEventStatus.CONFIRMED, summary: serviceTitle };
  if (status === 'postponed') {
    // Calendars hide a CANCELLED event, which would leave guests with no explanation.
    return {
      status: ICalEventStatus.TENTATIVE,
      summary: `Postponed: ${formatTripTitle(booking)}`,
      description: 'The trip will not leave at this time. A new date has not been agreed yet.',
    };
  }

  const directions = formatLabeledLines([
    ['Expected back', formatTime(booking.returnTime, booking.returnTimeZone)],
    ['Walking directions', meeting.directions],
    ['Parking', meeting.parking],
    ['Step-free route', meeting.stepFreeRoute],
  ]);
  const weatherNote =
    status === 'watching' && `The captain is watching the weather. ${booking.weather?.note}`;
  return {
    status: ICalEventStatus.CONFIRMED,
    summary: `${formatTripTitle(booking)} (arrive by ${formatTime(booking.arriveBy, booking.arriveByZone)})`,
    description: [weatherNote, formatTripDetails(booking), directions].filter(Boolean).join('\n\n'),
    location: { title: meetingPoint, geo: { lat: meeting.lat, lon: meeting.lng } },
  };
}

/**
 * The booking as an iCalendar file. Its UID is constant and its SEQUENCE is the booking's revision, so a
 * later file replaces the event of an earlier one. `guestUrl` links the event to the guest page.
 */
export function buildCalendarFile(booking: Booking, now: Date, guestUrl?: string): string {
  // The block's TZID is the canonical name, which differs for an alias such as America/St_Thomas.
  const [timeZoneBlock = '', tzidParameter = ''] = getTimeZoneBlock(booking.timeZone);
  const timeZone = tzidParameter.replace('TZID=', '');

  const calendar = new ICalCalendar({
    name: 'Eight Bells',
    prodId: { company: 'Eight Bells', product: 'Bookings' },
    method: ICalCalendarMethod.PUBLISH,
    ttl: REFRESH_INTERVAL_SECONDS,
    // With a calendar-level name, ical-generator would write DTSTAMP in local time instead of UTC.
    timezone: { name: null, generator: () => timeZoneBlock },
  });
  calendar.createEvent({
    id: booking.id,
    sequence: booking.revision,
    stamp: now,
    timezone: timeZone,
    start: new TZDate(booking.startTime, timeZone),
    end: new TZDate(booking.returnTime, timeZone),
    url: guestUrl,
    ...buildEventContent(booking, getTripStatus(booking, now)),
  });
  // RFC 5545 terminates every line, including the last.
  return `${calendar.toString()}\r\n`;
}
