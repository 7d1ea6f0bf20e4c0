import type { Conversation, InboxGroup } from '@eight-bells/contract/conversations/conversation';
import type { Message, NewMessage } from '@eight-bells/contract/conversations/message';
import { MINUTE_MS } from '@eight-bells/contract/core/time';
import { hideContactDetails } from '@eight-bells/contract/planning/hideContactDetails';
import { sql } from 'kysely';
import type { Context } from '../core/context';
import { violates } from '../core/database';
import { buildPlaceholder, precompileLookup } from '../core/precompileLookup';
import { refuse } from '../core/refusal';
import { requireOwnPhotos } from '../photos/photos';
import { appendMessage } from './appendMessage';
import { hasParticipant, selectRestriction } from './participants';
import { serializeMessage } from './serializeMessage';

export const MAX_MESSAGES_PER_MINUTE = 600;

interface SendState {
  captainId: string;
  timeZone: string;
  inboxGroup: InboxGroup;
  restriction: Conversation['restriction'];
  senderPhone: string | null;
  senderEmail: string | null;
  isDuplicate: boolean;
  recentMessageCount: number;
}

const findSendState = precompileLookup(({ db }) => {
  const senderId = buildPlaceholder(1);
  const conversationId = buildPlaceholder(2);
  const clientId = buildPlaceholder(3);
  const windowStart = buildPlaceholder(4);
  return sql<SendState>`
    select captain_id, time_zone, inbox_group, sender.phone as sender_phone, sender.email as sender_email,
      ${selectRestriction(senderId)} as restriction,
      exists (
        select from messages
        where client_id = ${clientId} and conversation_id = conversations.id and sender_id = sender.id
      ) as is_duplicate,
      (select count(*) from messages where sender_id = sender.id and sent_at > ${windowStart}) as recent_message_count
    from conversations
    join users as sender on sender.id = ${senderId}
    where conversations.id = ${conversationId} and ${hasParticipant(senderId)}
  `.compile(db);
});

/**
 * Reads every precondition in one round trip. The rate limit counts stored messages instead of calling
 * `throttle`, so it holds across servers without a second write per message.
 */
async function readSendState(ctx: Context, senderId: string, input: NewMessage): Promise<SendState> {
  const windowStart = new Date(ctx.clock.now().getTime() - MINUTE_MS);
  const state = await findSendState(ctx, senderId, input.conversationId, input.clientId ?? null, windowStart);
  return state ?? refuse('not_found');
}

async function getStoredMessage(ctx: Context, senderId: string, input: NewMessage, timeZone: string) {
  const row = await ctx.db
    .selectFrom('messages')
    .selectAll()
    .where((eb) => eb.and({ clientId: input.clientId, conversationId: input.conversationId, senderId }))
    .executeTakeFirstOrThrow();
  return serializeMessage(row, timeZone);
}

function redactText(text: string, senderId: string, state: SendState): string {
  const { captainId, inboxGroup, senderPhone, senderEmail } = state;
  if (senderId !== captainId || inboxGroup === 'booked') return text;
  return hideContactDetails(text, {
    phones: senderPhone ? [senderPhone] : [],
    emails: senderEmail ? [senderEmail] : [],
  });
}

/** Idempotent per `input.clientId`: a repeat returns the stored message, even if a new one would be refused. */
export async function sendMessage(ctx: Context, senderId: string, input: NewMessage): Promise<Message> {
  const state = await readSendState(ctx, senderId, input);
  if (state.isDuplicate) return getStoredMessage(ctx, senderId, input, state.timeZone);
  if (state.restriction)
    refuse(state.restriction === 'counterpartDeleted' ? 'recipient_deleted' : 'pair_blocked');
  if (state.recentMessageCount >= MAX_MESSAGES_PER_MINUTE) refuse('rate_limited', { limit: 1 });
  if (input.photoUrl) {
    await requireOwnPhotos(ctx, { ownerId: senderId, purpose: 'message' }, 'photoUrl', [input.photoUrl]);
  }

  const text = redactText(input.text, senderId, state);
  try {
    return await appendMessage(ctx, { ...input, senderId, text, contactHidden: text !== input.text });
  } catch (error) {
    // A retry on another connection committed the same clientId first.
    if (violates(error, 'one_message_per_client_id'))
      return getStoredMessage(ctx, senderId, input, state.timeZone);
    throw error;
  }
}
