import type { Booking, CancellationActor } from '@eight-bells/contract/bookings/booking';
import type { BookingEvent } from '@eight-bells/contract/bookings/events';
import { getParticipantRole } from '@eight-bells/contract/core/roles';
import { type Role, role } from '@eight-bells/contract/core/wire';
import { alertUser } from '../alerts/alertUser';
import { appendMessage } from '../conversations/appendMessage';
import type { Context } from '../core/context';
import { buildCalendarFile } from '../guests/calendarFile';
import { type AlertText, formatConfirmation, formatEventAlert, formatReminder } from './alertText';
import { loadBooking } from './readBooking';
import { getNextReminderTime } from './schedule';

/** The actor is alerted to these too, as a written record and to update their calendar. */
const RECEIPT_EVENTS: BookingEvent['kind'][] = ['bookingConfirmed', 'dateAccepted', 'bookingCancelled'];
const CALENDAR_EVENTS: BookingEvent['kind'][] = [...RECEIPT_EVENTS, 'bookingChanged', 'weatherPosted'];

interface AlertOptions {
  attachCalendar: boolean;
  essential: boolean;
}

function sendAlert(
  tx: Context,
  booking: Booking,
  recipient: Role,
  text: AlertText,
  { attachCalendar, essential }: AlertOptions,
): Promise<void> {
  const calendar = attachCalendar ? buildCalendarFile(booking, tx.clock.now()) : undefined;
  return alertUser(tx, booking[`${recipient}Id`], {
    ...text,
    path: `/bookings/${booking.id}`,
    calendar,
    essential,
  });
}

interface EventOptions {
  event: BookingEvent;
  actor: CancellationActor;
  note?: string;
}

/** Appends `event` to the conversation and alerts the participants. Call it after updating the booking. */
export async function publishBookingEvent(
  tx: Context,
  bookingId: string,
  { event, actor, note = '' }: EventOptions,
): Promise<void> {
  const booking = await loadBooking(tx, bookingId);
  const senderId = actor === 'family' || actor === 'captain' ? booking[`${actor}Id`] : null;
  await appendMessage(tx, { conversationId: booking.conversationId, senderId, event, text: note });

  const options = { attachCalendar: CALENDAR_EVENTS.includes(event.kind), essential: true };
  for (const recipient of role.options) {
    const isActor = recipient === actor;
    if (isActor && !RECEIPT_EVENTS.includes(event.kind)) continue;
    const text = formatEventAlert(booking, event, recipient);
    if (note && !isActor) text.paragraphs.splice(1, 0, `Their note:\n${note}`);
    await sendAlert(tx, booking, recipient, text, options);
  }
}

/** Mails the confirmation of each upcoming booking, which an unproved address received without its details. */
export async function resendConfirmations(tx: Context, userId: string): Promise<void> {
  const rows = await tx.db
    .selectFrom('bookings')
    .select('id')
    .where((eb) => eb.or({ familyId: userId, captainId: userId }))
    .where('status', '=', 'confirmed')
    .where('weather', 'is distinct from', 'postponed')
    .execute();
  for (const { id } of rows) {
    const booking = await loadBooking(tx, id);
    const recipient = getParticipantRole(booking, userId);
    const mailOnly = { ...formatConfirmation(booking, recipient), sms: undefined };
    await sendAlert(tx, booking, recipient, mailOnly, { attachCalendar: true, essential: true });
  }
}

/** Mails the family a trip record that the captain added or corrected after completion. */
export async function resendTripRecord(tx: Context, bookingId: string): Promise<void> {
  const booking = await loadBooking(tx, bookingId);
  const text = formatEventAlert(booking, { kind: 'bookingCompleted' }, 'family');
  await sendAlert(tx, booking, 'family', text, { attachCalendar: false, essential: true });
}

/** Sends the due reminder and schedules the next. After downtime it sends one, and none once the trip has started. */
export async function sendReminders(tx: Context, bookingId: string): Promise<void> {
  const booking = await loadBooking(tx, bookingId);
  const startTime = new Date(booking.startTime);
  const now = tx.clock.now();
  await tx.db
    .updateTable('bookings')
    .set({ remindAt: getNextReminderTime(startTime, now) })
    .where('id', '=', bookingId)
    .execute();
  if (now >= startTime) return;
  for (const recipient of role.options) {
    const text = formatReminder(booking, recipient);
    await sendAlert(tx, booking, recipient, text, { attachCalendar: false, essential: false });
  }
}
