import {
  type Conversation,
  getTurn,
  type InboxGroup,
  MAX_UNREAD_COUNT,
  type UnreadCounts,
} from '@eight-bells/contract/conversations/conversation';
import { getOppositeRole, getParticipantRole } from '@eight-bells/contract/core/roles';
import type { Page, PageQuery, Role } from '@eight-bells/contract/core/wire';
import { type InferResult, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Context } from '../core/context';
import { mapPage, pageByTime } from '../core/paging';
import { refuse } from '../core/refusal';
import { expireDueOffers } from '../planning/expireOffers';
import { hasParticipant, selectRestriction } from './participants';
import { serializeMessage } from './serializeMessage';

/** The unaliased message columns, including `id`, belong to the conversation's last message. */
const selectConversations = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('conversations')
    .innerJoin('messages', (join) =>
      join
        .onRef('messages.conversationId', '=', 'conversations.id')
        .onRef('messages.seq', '=', 'conversations.lastSeq'),
    )
    .innerJoin('requests', 'requests.id', 'conversations.requestId')
    .innerJoin('boats', 'boats.id', 'requests.boatId')
    .innerJoin('users as family', 'family.id', 'conversations.familyId')
    .innerJoin('users as captain', 'captain.id', 'conversations.captainId')
    .leftJoin('bookings', 'bookings.requestId', 'requests.id')
    .selectAll('messages')
    .select([
      'conversations.requestId',
      'conversations.familyId',
      'conversations.captainId',
      'conversations.timeZone',
    ])
    .select(['familyReadSeq', 'familyUnreadCount', 'captainReadSeq', 'captainUnreadCount'])
    .select((eb) => eb.fn.coalesce('bookings.date', 'requests.date').as('date'))
    .select(['requests.groupSize', 'requests.serviceType', 'requests.status'])
    .select(['family.name as familyName', 'captain.name as captainName', 'boats.name as boatName'])
    .select([
      sql<string | null>`boats.photos[1]`.as('boatPhoto'),
      selectRestriction(userId).as('restriction'),
    ]);

type ConversationRow = InferResult<ReturnType<typeof selectConversations>>[number];

function serializeConversation(row: ConversationRow, userId: string): Conversation {
  const role = getParticipantRole(row, userId);
  const counterpartRole = getOppositeRole(role);
  const lastMessage = serializeMessage(row, row.timeZone);
  return {
    id: row.conversationId,
    requestId: row.requestId,
    participantIds: [row.familyId, row.captainId],
    role,
    counterpartName: row[`${counterpartRole}Name`],
    boat: { name: row.boatName, photo: row.boatPhoto },
    request: { date: row.date, groupSize: row.groupSize, serviceType: row.serviceType, status: row.status },
    lastMessage,
    lastMessageAt: lastMessage.sentAt,
    lastMessageAtZone: lastMessage.sentAtZone,
    turn: getTurn(row, lastMessage),
    unreadCount: row[`${role}UnreadCount`],
    readSeq: row[`${role}ReadSeq`],
    counterpartReadSeq: row[`${counterpartRole}ReadSeq`],
    restriction: row.restriction,
  };
}

export async function getConversation(
  ctx: Context,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  const row = await selectConversations(ctx, userId)
    .where('conversations.id', '=', conversationId)
    .where(hasParticipant(userId))
    .executeTakeFirst();
  return serializeConversation(row ?? refuse('not_found'), userId);
}

export async function listConversations(
  ctx: Context,
  userId: string,
  { group, ...pageQuery }: PageQuery & { group?: InboxGroup },
): Promise<Page<Conversation>> {
  await expireDueOffers(ctx, userId);
  const query = selectConversations(ctx, userId).where((eb) =>
    eb.and(
      group ? { 'conversations.captainId': userId, inboxGroup: group } : { 'conversations.familyId': userId },
    ),
  );
  const order = { time: 'conversations.lastMessageAt', id: 'conversations.id', direction: 'desc' } as const;
  return mapPage(await pageByTime(query, order, pageQuery), (row) => serializeConversation(row, userId));
}

export function getUnreadCounts(ctx: Context, userId: string): Promise<UnreadCounts> {
  function countUnread(role: Role, group?: InboxGroup) {
    let query = ctx.db
      .selectFrom('conversations')
      .select(`${role}Id`)
      .where(`${role}Id`, '=', userId)
      // A literal, so that a generic plan can use the partial index.
      .where(`${role}UnreadCount`, '>', sql.lit(0));
    if (group) query = query.where('inboxGroup', '=', group);
    return sql<number>`(select count(*) from ${query.limit(sql.lit(MAX_UNREAD_COUNT))} as unread)`;
  }

  return ctx.db
    .selectNoFrom([
      countUnread('family').as('family'),
      jsonBuildObject({
        new: countUnread('captain', 'new'),
        offered: countUnread('captain', 'offered'),
        booked: countUnread('captain', 'booked'),
        closed: countUnread('captain', 'closed'),
      }).as('captain'),
    ])
    .executeTakeFirstOrThrow();
}
