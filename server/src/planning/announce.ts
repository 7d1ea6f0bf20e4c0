import type { PlanningEvent } from '@eight-bells/contract/planning/events';
import { hideContactDetails } from '@eight-bells/contract/planning/hideContactDetails';
import { appendMessage } from '../conversations/appendMessage';
import type { Context } from '../core/context';
import { announceChange } from '../core/live';
import { readCaptainContacts } from './captainContacts';

interface Participants {
  conversationId: string;
  familyId: string;
  captainId: string;
}

/** The user who caused an event and their optional note. Both are undefined for system events. */
export interface EventSource {
  senderId?: string;
  note?: string;
}

export const announcePlanningChange = (tx: Context, { familyId, captainId }: Participants): void =>
  announceChange(tx, [familyId, captainId], ['/requests', '/offers', '/captain/calendar']);

/** Appends `event` to the conversation, followed by `note` as a text message if it is not empty. */
export async function recordEvent(
  tx: Context,
  participants: Participants,
  event: PlanningEvent,
  { senderId, note }: EventSource,
): Promise<void> {
  const envelope = { conversationId: participants.conversationId, senderId: senderId ?? null };
  announcePlanningChange(tx, participants);
  await appendMessage(tx, { ...envelope, event });
  if (!note) return;
  const isFromCaptain = senderId === participants.captainId;
  const text = isFromCaptain ? hideContactDetails(note, await readCaptainContacts(tx, senderId)) : note;
  await appendMessage(tx, { ...envelope, text, contactHidden: text !== note });
}
