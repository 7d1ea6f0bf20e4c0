import { z } from 'zod';
import { instant, type Role, role, zoneLabel } from '../core/wire';
import { isOpenRequest, type RequestStatus, requestStatus, tripBasics } from '../planning/request';
import { type Message, message } from './message';

export const inboxGroup = z.enum(['new', 'offered', 'booked', 'closed']);
export type InboxGroup = z.infer<typeof inboxGroup>;

export const conversation = z.object({
  id: z.string(),
  requestId: z.string(),
  participantIds: z.array(z.string()),
  role: role.describe("The caller's role in this conversation"),
  counterpartName: z.string(),
  boat: z.object({ name: z.string(), photo: z.string().nullable() }),
  request: tripBasics.extend({ status: requestStatus }),
  lastMessage: message,
  lastMessageAt: instant,
  lastMessageAtZone: zoneLabel,
  turn: role.nullable().describe('Who is expected to act next. Null once the request is booked or closed'),
  unreadCount: z.int(),
  readSeq: z.int().describe('The highest `seq` that the caller has read'),
  counterpartReadSeq: z.int(),
  restriction: z
    .enum(['blockedByViewer', 'blockedByCounterpart', 'counterpartDeleted'])
    .nullable()
    .describe('Why the conversation accepts no messages'),
});
export type Conversation = z.infer<typeof conversation>;

export const MAX_UNREAD_COUNT = 100;

/** Counts of conversations with unread messages, each capped at `MAX_UNREAD_COUNT`. */
export const unreadCounts = z.object({ family: z.int(), captain: z.record(inboxGroup, z.int()) });
export type UnreadCounts = z.infer<typeof unreadCounts>;

/** A message or offer passes the turn to its recipient. After an event, the request's status decides. */
export function getTurn(
  request: { status: RequestStatus; familyId: string },
  lastMessage: Pick<Message, 'senderId' | 'event'>,
): Role | null {
  if (!isOpenRequest(request)) return null;
  if (lastMessage.event) return request.status === 'offered' ? 'family' : 'captain';
  return lastMessage.senderId === request.familyId ? 'captain' : 'family';
}
