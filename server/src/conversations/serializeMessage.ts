import type { Message } from '@eight-bells/contract/conversations/message';
import type { Selectable } from 'kysely';
import { zoned } from '../core/harborTime';
import type { ConversationsTables } from './tables';

export type MessageRow = Selectable<ConversationsTables['messages']>;

/** Lists each field, because socket broadcasts pass through no response schema that would strip extra columns. */
export const serializeMessage = (row: MessageRow, timeZone: string): Message => ({
  id: row.id,
  conversationId: row.conversationId,
  seq: row.seq,
  senderId: row.senderId,
  clientId: row.clientId,
  text: row.text,
  photoUrl: row.photoUrl,
  offerId: row.offerId,
  event: row.event,
  contactHidden: row.contactHidden,
  ...zoned('sentAt', row.sentAt, timeZone),
  status: 'sent',
});
