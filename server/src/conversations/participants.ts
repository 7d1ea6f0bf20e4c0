import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import { getParticipantRole } from '@eight-bells/contract/core/roles';
import { type Expression, sql } from 'kysely';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';

export const hasParticipant = (userId: string | Expression<string>) =>
  sql<boolean>`${userId} in (conversations.family_id, conversations.captain_id)`;

/** SQL expression for the `restriction` of the current `conversations` row, from the view of `userId`. */
export const selectRestriction = (userId: string | Expression<string>) => sql<
  Conversation['restriction']
>`coalesce(
  (
    select 'counterpartDeleted' from users
    where id in (conversations.family_id, conversations.captain_id) and deleted_at is not null
    limit 1
  ),
  (
    select case bool_or(blocker_id = ${userId}) when true then 'blockedByViewer' when false then 'blockedByCounterpart' end
    from blocks
    where blocker_id in (conversations.family_id, conversations.captain_id)
      and blocked_id in (conversations.family_id, conversations.captain_id)
  )
)`;

/** Returns the conversation with the role of `userId`. Refuses with `not_found` for a non-participant. */
export async function requireParticipant(ctx: Context, userId: string, conversationId: string) {
  const conversation = await ctx.db
    .selectFrom('conversations')
    .select(['id', 'familyId', 'captainId', 'timeZone', 'lastSeq'])
    .where('id', '=', conversationId)
    .where(hasParticipant(userId))
    .executeTakeFirst();
  if (!conversation) refuse('not_found');
  const role = getParticipantRole(conversation, userId);
  const counterpartId = role === 'family' ? conversation.captainId : conversation.familyId;
  return { ...conversation, role, counterpartId };
}
