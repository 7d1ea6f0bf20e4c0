import type { Booking } from '@eight-bells/contract/bookings/booking';
import { formatCoordinates, formatMeetingPoint } from '@eight-bells/contract/bookings/format';
import { getCaptainShareCents } from '@eight-bells/contract/bookings/rules';
import { formatDollars } from '@eight-bells/contract/core/money';
import { formatDay, formatMoment, formatTime } from '@eight-bells/contract/core/time';
import type { Role } from '@eight-bells/contract/core/wire';
import { formatLabeledLines } from '@eight-bells/contract/guests/tripSummary';
import { formatPhone } from '@eight-bells/contract/input/contact';

/** One "label: value" line for each entry that has a value. */
function formatFields(fields: Record<string, string | null | undefined>): string {
  return formatLabeledLines(Object.entries(fields));
}

function formatContact({ name, phone }: Booking['captain']): string {
  return phone ? `${name}, ${formatPhone(phone)}` : name;
}

export function formatSchedule(booking: Booking): string {
  return formatFields({
    Date: formatDay(booking.date),
    'Arrive by': formatTime(booking.arriveBy, booking.arriveByZone),
    Departs: formatTime(booking.startTime, booking.startTimeZone),
    'Expected back': formatTime(booking.returnTime, booking.returnTimeZone),
  });
}

function formatFamilySections({ captain, backupContact, meeting, whatToBring }: Booking): string[] {
  const contacts = formatFields({
    Captain: formatContact(captain),
    'Backup contact': backupContact && formatContact(backupContact),
  });
  const meetingPoint = formatFields({
    'Meeting point': meeting && formatMeetingPoint(meeting),
    Parking: meeting?.parking,
    'Gate code': meeting?.gateCode,
    'Walking directions': meeting?.directions,
    'Step-free route': meeting?.stepFreeRoute,
    Coordinates: meeting && formatCoordinates(meeting),
  });
  const packingList = ['Your full checklist is in the app.'];
  if (whatToBring.length > 0)
    packingList.unshift('The captain asks you to bring:', ...whatToBring.map((item) => `- ${item}`));
  return [contacts, meetingPoint, packingList.join('\n')];
}

function formatCaptainSections(booking: Booking): string[] {
  return [
    formatFields({
      Family: formatContact(booking.family),
      Guests: String(booking.groupSize),
      'In memory of': booking.inMemoryOf,
      'Mobility needs': booking.mobilityNeeds,
      Wishes: booking.wishes,
    }),
    formatFields({ 'Meeting point': booking.meetingPoint }),
  ];
}

export function formatTripDetails(booking: Booking, recipient: Role): string[] {
  const sections = recipient === 'family' ? formatFamilySections(booking) : formatCaptainSections(booking);
  return [formatSchedule(booking), ...sections];
}

/** Omits the deadlines that had already passed at payment. */
export function formatRefundDeadlines({ refundDeadlines, createdAt }: Booking): string {
  const lines = refundDeadlines
    .filter(({ until }) => Date.parse(until) >= Date.parse(createdAt))
    .map(
      ({ until, untilZone, refundCents }) =>
        `- By ${formatMoment(until, untilZone)}: ${formatDollars(refundCents)} refund`,
    );
  if (lines.length === 0) return 'The trip is close, so there is no refund if the family cancels.';
  return ['If the family cancels:', ...lines, '- After that: no refund'].join('\n');
}

export function formatPayment(booking: Booking, recipient: Role): string {
  return formatFields({
    Paid: `${formatDollars(booking.amountCents)} on ${formatDay(booking.createdAt, 'long')}`,
    'Your payout': recipient === 'captain' ? formatDollars(getCaptainShareCents(booking)) : null,
  });
}

export function formatTripRecord({ date, tripRecord }: Booking): string {
  const epaInstructions = {
    family: 'You file it, within 30 days of the trip.',
    captain: 'The captain files it.',
  };
  return formatFields({
    Date: formatDay(tripRecord?.time ?? date),
    Time: tripRecord?.time && formatTime(tripRecord.time, tripRecord.timeZone ?? ''),
    Position: tripRecord?.position && formatCoordinates(tripRecord.position),
    'EPA report': tripRecord?.epaFiler && epaInstructions[tripRecord.epaFiler],
  });
}
