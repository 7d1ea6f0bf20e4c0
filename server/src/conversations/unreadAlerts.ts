import { getOppositeRole } from '@eight-bells/contract/core/roles';
import { MINUTE_MS } from '@eight-bells/contract/core/time';
import { type Role, role as roleSchema } from '@eight-bells/contract/core/wire';
import { type Alert, alertUser } from '../alerts/alertUser';
import type { Context } from '../core/context';
import { eachDue, type Sweep, transactEach } from '../core/jobs';
import { isBlocked } from './isBlocked';

/** Equals the interval in the `advance_conversation` SQL function. */
const ALERT_DELAY_MS = 5 * MINUTE_MS;
const MAX_QUOTED_MESSAGES = 5;

/** The oldest unread text and photo messages from `senderId`. Each row carries the size of the whole batch. */
const listUnreadBatch = (ctx: Context, conversationId: string, senderId: string, readSeq: number) =>
  ctx.db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.senderId')
    .select(['text', 'photoUrl', 'sentAt', 'users.name as senderName'])
    .select((eb) => eb.fn.countAll<number>().over().as('batchSize'))
    .where((eb) => eb.and({ conversationId, senderId }))
    .where('seq', '>', readSeq)
    .where('event', 'is', null)
    .where('offerId', 'is', null)
    .where('users.deletedAt', 'is', null)
    .orderBy('seq')
    .limit(MAX_QUOTED_MESSAGES)
    .execute();

type UnreadMessage = Awaited<ReturnType<typeof listUnreadBatch>>[number];

const formatQuote = ({ text, photoUrl }: UnreadMessage) =>
  [photoUrl && '(A photo)', text && `“${text}”`].filter(Boolean).join('\n');

function buildAlert(
  conversationId: string,
  { senderName, batchSize }: UnreadMessage,
  quotedMessages: UnreadMessage[],
): Alert {
  const summary = batchSize === 1 ? 'a new message' : `${batchSize} new messages`;
  return {
    subject: `${senderName} has sent you ${summary}`,
    paragraphs: [
      `${senderName} wrote:`,
      ...quotedMessages.map(formatQuote),
      batchSize > quotedMessages.length
        ? 'You can read the rest and reply in the app.'
        : 'You can reply in the app.',
    ],
    sms: `You have ${summary}.`,
    path: `/conversations/${conversationId}`,
  };
}

async function sendUnreadAlert(tx: Context, conversationId: string, role: Role): Promise<void> {
  const now = tx.clock.now();
  const update = tx.db.updateTable('conversations').where('id', '=', conversationId);
  // Clearing the due time claims the row, so concurrent sweeps send one alert.
  const conversation = await update
    .set(`${role}AlertDueAt`, null)
    .where(`${role}AlertDueAt`, '<=', now)
    .returningAll()
    .executeTakeFirst();
  if (!conversation) return;

  const recipientId = conversation[`${role}Id`];
  const senderId = conversation[`${getOppositeRole(role)}Id`];
  const batch = await listUnreadBatch(tx, conversationId, senderId, conversation[`${role}ReadSeq`]);
  const [oldestMessage] = batch;
  if (!oldestMessage || (await isBlocked(tx, recipientId, senderId))) return;

  // The message that set the due time may have been read since, leaving only more recent ones.
  const dueAt = new Date(oldestMessage.sentAt.getTime() + ALERT_DELAY_MS);
  if (dueAt > now) {
    await update.set(`${role}AlertDueAt`, dueAt).execute();
    return;
  }
  await update.set(`${role}AlertedAt`, now).execute();
  await alertUser(tx, recipientId, buildAlert(conversationId, oldestMessage, batch));
}

async function sendDueAlerts(ctx: Context, role: Role): Promise<void> {
  const dueConversations = await ctx.db
    .selectFrom('conversations')
    .select('id')
    .where(`${role}AlertDueAt`, '<=', ctx.clock.now())
    .execute();
  await transactEach(ctx, dueConversations, (tx, { id }) => sendUnreadAlert(tx, id, role));
}

export const sendUnreadAlerts: Sweep = {
  name: 'send-unread-alerts',
  run: (ctx) => eachDue(roleSchema.options, (role) => sendDueAlerts(ctx, role)),
};
