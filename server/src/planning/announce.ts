import type { PlanningEvent } from '@eight-bells/contract/planning/events';
import { hideContactDetails } from '@eight-bells/contract/planning/hideContactDetails';
import { alertUser } from '../alerts/alertUser';
import { appendMessage } from '../conversations/appendMessage';
import type { Context } from '../core/context';
import { announceChange } from '../core/live';
import { buildConversationPath } from './alerts';
import { readCaptainContacts } from './captainContacts';
import { findEventAlert } from './eventAlerts';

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

async function sendEventAlert(tx: Context, participants: Participants, event: PlanningEvent): Promise<void> {
  const alert = findEventAlert(event);
  if (!alert) return;
  const sentence = `${alert.subject}.`;
  await alertUser(tx, participants[`${alert.recipient}Id`], {
    subject: alert.subject,
    paragraphs: [sentence, alert.body],
    sms: sentence,
    path: buildConversationPath(participants),
  });
}

/** Appends `event` to the conversation and sends its alert, then appends `note` if it is not empty. */
export async function recordEvent(
  tx: Context,
  participants: Participants,
  event: PlanningEvent,
  { senderId, note }: EventSource,
): Promise<void> {
  const envelope = { conversationId: participants.conversationId, senderId: senderId ?? null };
  announcePlanningChange(tx, participants);
  await appendMessage(tx, { ...envelope, event });
  await sendEventAlert(tx, participants, event);
  if (!note) return;
  const isFromCaptain = senderId === participants.captainId;
  const text = isFromCaptain ? hideContactDetails(note, await readCaptainContacts(tx, senderId)) : note;
  await appendMessage(tx, { ...envelope, text, contactHidden: text !== note });
}
