import { z } from 'zod';
import { bookingEvent } from '../bookings/events';
import { LIMITS } from '../core/limits';
import { problem } from '../core/problem';
import { id, instant, zoneLabel } from '../core/wire';
import { line, paragraph } from '../input/text';
import { photoUrl } from '../photos/photo';
import { planningEvent } from '../planning/events';

const MAX_CLIENT_ID_LENGTH = 100;

const conversationEvent = z.discriminatedUnion('kind', [...planningEvent.options, ...bookingEvent.options]);
export type ConversationEvent = z.infer<typeof conversationEvent>;

/** Has text and/or a photo, an offer, or an event with an optional note. With none, its sender's account was deleted. */
export const message = z.object({
  id: z.string(),
  conversationId: z.string(),
  seq: z.int().describe('Gapless sequence number from 1 within the conversation'),
  senderId: z.string().nullable().describe('Null for an event that no participant caused'),
  clientId: z.string().nullable(),
  text: z.string(),
  photoUrl: z.string().nullable(),
  offerId: z.string().nullable(),
  event: conversationEvent.nullable(),
  contactHidden: z.boolean().describe("The captain's contact details were replaced in `text`"),
  sentAt: instant,
  sentAtZone: zoneLabel,
  status: z.literal('sent').describe("`queued` and `failed` exist only in the sender's outbox"),
});
export type Message = z.infer<typeof message>;

export const messageText = paragraph(LIMITS.messageLength);

export const newMessage = z
  .object({
    conversationId: id,
    clientId: line(MAX_CLIENT_ID_LENGTH).min(1).optional().describe('Idempotency key'),
    text: messageText.default(''),
    photoUrl: photoUrl.nullable().default(null),
  })
  .refine((input) => input.text !== '' || input.photoUrl !== null, {
    path: ['text'],
    error: problem('required'),
  });
export type NewMessage = z.infer<typeof newMessage>;
