import { HOUR_MS } from '@eight-bells/contract/core/time';
import { markRead } from '@eight-bells/server/conversations/markRead';
import type { Context } from '@eight-bells/server/core/context';
import { savePhoto } from '@eight-bells/server/photos/photos';
import { sql } from 'kysely';
import { seedMessage } from '../given/conversations';
import { drawDock } from '../pictures/pictures';
import { sampleFamily } from './accounts';
import { hoursEarlier } from './earlier';

const UNREAD_WINDOW_MS = 6 * HOUR_MS;

async function loadPhotoExchange(ctx: Context): Promise<void> {
  const family = await sampleFamily(ctx);
  const { conversationId, captainId } = await ctx.db
    .selectFrom('conversations')
    .innerJoin('requests', 'requests.id', 'conversations.requestId')
    .innerJoin('boats', 'boats.id', 'requests.boatId')
    .select(['conversations.id as conversationId', 'conversations.captainId'])
    .where('conversations.familyId', '=', family.id)
    .where('boats.name', '=', 'Saudade')
    .where('requests.status', '=', 'offered')
    .executeTakeFirstOrThrow();
  const photo = await savePhoto(ctx, { ownerId: captainId, purpose: 'message' }, await drawDock(3));

  await seedMessage(hoursEarlier(ctx, 26), {
    conversationId,
    sender: family,
    text: 'Thank you. Is it a long walk from the car to the boat?',
  });
  await seedMessage(hoursEarlier(ctx, 25), {
    conversationId,
    sender: { id: captainId },
    photoUrl: photo.url,
    text: 'About sixty yards, and level all the way. Here is the gate.',
  });
  await seedMessage(hoursEarlier(ctx, 24.5), {
    conversationId,
    sender: family,
    text: 'That looks manageable. Is there a seat out of the wind for her?',
  });
}

/** Each participant has read everything that they replied to or that is older than `UNREAD_WINDOW_MS`. */
async function loadReadPositions(ctx: Context): Promise<void> {
  const cutoff = new Date(ctx.clock.now().getTime() - UNREAD_WINDOW_MS);
  const { rows } = await sql<{ conversationId: string; userId: string; seq: number }>`
    select conversation_id, user_id, max(seq) as seq
    from conversations
    cross join unnest(array[family_id, captain_id]) as user_id
    join messages on conversation_id = conversations.id
    where sender_id = user_id or sent_at < ${cutoff}
    group by conversation_id, user_id
  `.execute(ctx.db);
  for (const { conversationId, userId, seq } of rows) await markRead(ctx, userId, conversationId, seq);
}

export async function loadConversations(ctx: Context): Promise<void> {
  await loadPhotoExchange(ctx);
  await loadReadPositions(ctx);
}
