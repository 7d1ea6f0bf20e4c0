import { isDeepStrictEqual } from 'node:util';
import type { MeetingPoint } from '@eight-bells/contract/boats/meetingPoint';
import { type ChangedField, changedField } from '@eight-bells/contract/bookings/booking';
import type { DetailsInput } from '@eight-bells/contract/bookings/input';
import { validateMeetingPoint } from '../boats/validateMeetingPoint';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { type BookingRow, lockConfirmedBooking, updateBookingRow } from './bookingRow';
import { publishBookingEvent } from './notifications';

interface Details {
  meeting: MeetingPoint;
  whatToBring: string[];
}

function getFieldValues({ meeting, whatToBring }: Details): Partial<Record<ChangedField, unknown>> {
  const { lat, lng, arriveEarlyMin, photoUrl, ...textFields } = meeting;
  return { ...textFields, pin: [lat, lng], arriveBy: arriveEarlyMin, photo: photoUrl, whatToBring };
}

function listChangedFields(previous: Details, next: Details): ChangedField[] {
  const previousValues = getFieldValues(previous);
  const nextValues = getFieldValues(next);
  return changedField.options.filter((field) => !isDeepStrictEqual(previousValues[field], nextValues[field]));
}

/** Marks `fields` as changed until the family acknowledges them, and alerts the family. */
export async function publishDetailChange(
  tx: Context,
  row: BookingRow,
  fields: ChangedField[],
): Promise<void> {
  const unacknowledged = new Set([...fields, ...(row.changeAcknowledged ? [] : row.changedFields)]);
  await updateBookingRow(tx, row, {
    changedFields: changedField.options.filter((field) => unacknowledged.has(field)),
    changedAt: tx.clock.now(),
    changeAcknowledged: false,
    revision: row.revision + 1,
  });
  await publishBookingEvent(tx, row.id, { actor: 'captain', event: { kind: 'bookingChanged', fields } });
}

/** Changes this booking only. Input equal to the current details does nothing, so a retry sends no second alert. */
export function updateDetails(ctx: Context, bookingId: string, input: DetailsInput): Promise<void> {
  return transact(ctx, async (tx) => {
    const row = await lockConfirmedBooking(tx, bookingId);
    const { meeting = row.meeting, whatToBring = row.whatToBring } = input;
    const fields = listChangedFields(row, { meeting, whatToBring });
    if (fields.length === 0) return;
    await validateMeetingPoint(tx, row.captainId, row.meeting, meeting);

    await updateBookingRow(tx, row, { meeting: JSON.stringify(meeting), whatToBring });
    await publishDetailChange(tx, row, fields);
  });
}

/** `changedAt` identifies the change that the family saw, so that a later one stays unacknowledged. */
export function acknowledgeChange(ctx: Context, bookingId: string, changedAt: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const row = await lockConfirmedBooking(tx, bookingId);
    if (row.changedAt?.getTime() !== Date.parse(changedAt)) refuse('booking_changed_again');
    await updateBookingRow(tx, row, { changeAcknowledged: true });
  });
}
