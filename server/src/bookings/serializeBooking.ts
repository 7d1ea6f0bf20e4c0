import type { Booking } from '@eight-bells/contract/bookings/booking';
import { formatMeetingPoint } from '@eight-bells/contract/bookings/format';
import { disclosesDetails } from '@eight-bells/contract/bookings/rules';
import { splitFare } from '@eight-bells/contract/payments/fee';
import { dateIn, zoned } from '../core/harborTime';
import { getRefundDeadlines } from '../payments/refundDeadlines';
import { coastOf } from '../search/coasts';
import type { BookingRow } from './bookingRow';
import { getArrivalTime, getRebookingDeadline, getReturnTime } from './schedule';

function serializeOptionalInstant<Field extends string>(
  field: Field,
  instant: Date | null,
  timeZone: string,
) {
  const fields = instant ? zoned(field, instant, timeZone) : { [field]: null, [`${field}Zone`]: null };
  return fields as Record<Field | `${Field}Zone`, string | null>;
}

/** The only code that puts a booking's phone numbers and meeting point into a response. */
function serializePrivateDetails(row: BookingRow) {
  const isDisclosed = disclosesDetails(row);
  // Deleting the captain's account leaves `meeting` as an empty object.
  const meeting = isDisclosed && row.meeting.address ? row.meeting : null;
  return {
    captain: { name: row.captainName, phone: isDisclosed ? row.captainPhone : null },
    family: { name: row.familyName, phone: isDisclosed ? row.familyPhone : null },
    backupContact: isDisclosed ? row.backupContact : null,
    whatToBring: isDisclosed ? row.whatToBring : [],
    meeting,
    meetingPoint: meeting && formatMeetingPoint(meeting),
    lat: meeting?.lat ?? null,
    lng: meeting?.lng ?? null,
    ...zoned('arriveBy', getArrivalTime(row.startTime, meeting?.arriveEarlyMin ?? 0), row.timeZone),
  };
}

function serializeChange(row: BookingRow): Booking['change'] {
  if (row.status !== 'confirmed' || !row.changedAt) return null;
  return {
    fields: row.changedFields,
    isAcknowledged: row.changeAcknowledged,
    ...zoned('changedAt', row.changedAt, row.timeZone),
  };
}

function serializeWeather(row: BookingRow): Booking['weather'] {
  if (row.status !== 'confirmed' || !row.weather) return null;
  const postedAt = row.weatherPostedAt ?? row.createdAt;
  return { status: row.weather, note: row.weatherNote, ...zoned('postedAt', postedAt, row.timeZone) };
}

/** A proposal expires at the start time that it proposes. */
function serializeProposal({ proposal, amountCents, timeZone }: BookingRow, now: Date): Booking['proposal'] {
  if (!proposal || proposal.startMs <= now.getTime()) return null;
  const startTime = new Date(proposal.startMs);
  return {
    id: proposal.id,
    proposedBy: proposal.proposedBy,
    note: proposal.note,
    ...zoned('startTime', startTime, timeZone),
    refundDeadlines: getRefundDeadlines(amountCents, startTime, timeZone),
  };
}

function serializeTripRecord(row: BookingRow): Booking['tripRecord'] {
  if (!row.completedAt) return null;
  return {
    position: row.servicePosition,
    epaFiler: row.epaFiler,
    ...serializeOptionalInstant('time', row.serviceTime, row.timeZone),
  };
}

export function serializeBooking(row: BookingRow, now: Date): Booking {
  const { timeZone, startTime, amountCents, refundCents } = row;
  const weather = serializeWeather(row);
  return {
    id: row.id,
    offerId: row.offerId,
    requestId: row.requestId,
    conversationId: row.conversationId,
    paymentId: row.paymentId,
    familyId: row.familyId,
    captainId: row.captainId,
    boatId: row.boatId,
    status: row.status,
    revision: row.revision,

    date: row.date,
    durationMin: row.durationMin,
    ...zoned('startTime', startTime, timeZone),
    ...zoned('returnTime', getReturnTime(row), timeZone),
    timeZone,

    boat: {
      name: row.boatName,
      photo: row.boatPhoto,
      departureName: row.departureName,
      city: row.city,
      state: row.state,
    },
    serviceType: row.serviceType,
    isOceanTrip: coastOf({ state: row.state, lat: row.meeting.lat, lng: row.meeting.lng }) !== 'inland',
    groupSize: row.groupSize,
    inMemoryOf: row.inMemoryOf,
    wishes: row.wishes,
    mobilityNeeds: row.mobilityNeeds,
    inclusions: row.inclusions,

    ...serializePrivateDetails(row),
    change: serializeChange(row),
    weather,
    proposal: serializeProposal(row, now),
    rebookBy: weather?.status === 'postponed' ? dateIn(getRebookingDeadline(startTime), timeZone) : null,

    amountCents,
    refundCents,
    refundOwedCents: row.refundOwedCents,
    platformFeeCents: splitFare(amountCents - refundCents).feeCents,
    refundDeadlines: getRefundDeadlines(amountCents, startTime, timeZone),

    ...zoned('createdAt', row.createdAt, timeZone),
    ...serializeOptionalInstant('cancelledAt', row.cancelledAt, timeZone),
    cancelledBy: row.cancelledBy,
    ...serializeOptionalInstant('completedAt', row.completedAt, timeZone),
    tripRecord: serializeTripRecord(row),
  };
}
