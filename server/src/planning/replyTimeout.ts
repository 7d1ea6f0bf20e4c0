import { HOUR_MS } from '@eight-bells/contract/core/time';
import { REPLY_TIMEOUT_HOURS } from '@eight-bells/contract/planning/request';
import { sql } from 'kysely';

export const getReplyDeadline = (since: Date, step: keyof typeof REPLY_TIMEOUT_HOURS): Date =>
  new Date(since.getTime() + REPLY_TIMEOUT_HOURS[step] * HOUR_MS);

const requestedAt = sql`coalesce(requests.revised_at, requests.created_at)`;

const lastCaptainMessageAt = sql`(
  select sent_at from messages
  where conversation_id = conversations.id and sender_id = requests.captain_id
  order by seq desc limit 1
)`;

/** The creation or last revision time of a `new` request with no later captain message, otherwise null. */
export const unansweredSince = sql<Date | null>`case
  when requests.status <> 'new' then null
  when ${lastCaptainMessageAt} >= ${requestedAt} then null
  else ${requestedAt}
end`.as('unansweredSince');
