import { type BookingEvent, bookingEvent } from '@eight-bells/contract/bookings/events';
import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import type { ConversationEvent, Message } from '@eight-bells/contract/conversations/message';
import { dayOf, formatDay, formatTime, shiftDay, todayBeside } from '@eight-bells/contract/core/time';
import { t } from '../../i18n/t';
import { formatBookingEvent } from '../bookings/formatBookingEvent';
import { formatPlanningEvent } from '../planning/formatPlanningEvent';

const BOOKING_EVENT_KINDS = new Set<string>(bookingEvent.options.map(({ shape }) => shape.kind.value));

export const isBookingEvent = (event: ConversationEvent): event is BookingEvent =>
  BOOKING_EVENT_KINDS.has(event.kind);

export function formatEvent(event: ConversationEvent, { role, counterpartName }: Conversation): string {
  return isBookingEvent(event)
    ? formatBookingEvent(event)
    : formatPlanningEvent(event, { viewerRole: role, otherName: counterpartName });
}

/** A message of any kind as plain text, for list rows and screen reader announcements. */
export function formatPreview(message: Message, conversation: Conversation): string {
  if (message.event) return formatEvent(message.event, conversation);
  if (message.offerId) return t('conversations.preview.offer');
  if (message.text) return message.text;
  return t(message.photoUrl ? 'conversations.preview.photo' : 'conversations.removed');
}

/** "Today", "Yesterday" or the date, all at the departure point. */
export function formatRelativeDay(instant: string, nowMs: number, style: 'full' | 'short'): string {
  const today = todayBeside(instant, nowMs);
  if (dayOf(instant) >= today) return t('conversations.today');
  return dayOf(instant) === shiftDay(today, -1) ? t('conversations.yesterday') : formatDay(instant, style);
}

export function formatLastActivity(
  { lastMessageAt, lastMessageAtZone }: Conversation,
  nowMs: number,
): string {
  const isToday = dayOf(lastMessageAt) >= todayBeside(lastMessageAt, nowMs);
  return isToday
    ? formatTime(lastMessageAt, lastMessageAtZone)
    : formatRelativeDay(lastMessageAt, nowMs, 'short');
}
