import type { ConversationEvent, Message } from '@eight-bells/contract/conversations/message';
import { CompiledQuery } from 'kysely';
import type { Context } from '../core/context';
import { emitTo } from '../core/live';
import { refuse } from '../core/refusal';
import { type MessageRow, serializeMessage } from './serializeMessage';

export interface MessageInput {
  conversationId: string;
  /** Null for an event that no participant caused. */
  senderId: string | null;
  clientId?: string;
  text?: string;
  photoUrl?: string | null;
  offerId?: string;
  event?: ConversationEvent;
  contactHidden?: boolean;
}

// A constant statement, which keeps the query builder off the send path.
const APPEND_SQL = `
  with conversation as (
    select * from advance_conversation(conversation_id => $1, sender_id => $2, sent_at => $3, schedules_alert => $4)
  ), message as (
    insert into messages
      (conversation_id, seq, sent_at, sender_id, client_id, text, photo_url, offer_id, event, contact_hidden)
    select id, last_seq, last_message_at, $2, $5, $6, $7, $8, $9, $10 from conversation
    returning *
  )
  select message.*, family_id, captain_id, time_zone from message, conversation
`;

/**
 * Stores a message under the next sequence number and emits `message:new` to both participants after commit.
 * Does no authorization. Text and photos schedule the unread alert; callers send their own alerts for
 * offers and events.
 */
export async function appendMessage(ctx: Context, input: MessageInput): Promise<Message> {
  const schedulesAlert = !input.event && !input.offerId;
  const { rows } = await ctx.db.executeQuery<
    MessageRow & { familyId: string; captainId: string; timeZone: string }
  >(
    CompiledQuery.raw(APPEND_SQL, [
      input.conversationId,
      input.senderId,
      ctx.clock.now(),
      schedulesAlert,
      input.clientId ?? null,
      input.text ?? '',
      input.photoUrl ?? null,
      input.offerId ?? null,
      input.event ?? null,
      input.contactHidden ?? false,
    ]),
  );
  const row = rows[0] ?? refuse('not_found');
  const message = serializeMessage(row, row.timeZone);
  emitTo(ctx, [row.familyId, row.captainId], 'message:new', message);
  return message;
}
