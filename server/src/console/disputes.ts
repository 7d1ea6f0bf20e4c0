import type { QueueQuery, SettlementInput } from '@eight-bells/contract/console/input';
import type { DisputeDetail } from '@eight-bells/contract/console/records';
import { consoleRoutes as routes } from '@eight-bells/contract/console/routes';
import { selectUserName } from '../accounts/users';
import { listMessages } from '../conversations/listMessages';
import { serve } from '../core/area';
import type { Context } from '../core/context';
import { mapPage, pageByTime } from '../core/paging';
import { refuse } from '../core/refusal';
import { closeDispute } from '../disputes/closeDispute';
import type { DisputeRow } from '../disputes/tables';
import { photoBytes, photoUrlOf } from '../photos/photos';
import { listRequestOffers } from '../planning/readOffers';
import { writeAuditEntry } from './auditLog';
import { readBookingDetail } from './bookings';
import { readContact } from './contacts';
import { readOrderDetail } from './orders';
import { QUEUE_CONDITIONS } from './queues';
import { applyBookingRefund, applyCancellation, applyOrderRefund, describeRefund } from './refunds';
import { getSortDirection, matchUser } from './search';
import { serveAction } from './serveAction';

const selectDisputes = (ctx: Context) =>
  ctx.db.selectFrom('disputes').selectAll().select(selectUserName('disputes.reporterId').as('reporterName'));

async function getDispute(ctx: Context, disputeId: string) {
  return (await selectDisputes(ctx).where('id', '=', disputeId).executeTakeFirst()) ?? refuse('not_found');
}

const serializeDispute = (row: DisputeRow & { reporterName: string }) => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
  closedAt: row.closedAt?.toISOString() ?? null,
});

async function listDisputes(ctx: Context, { q, view, ...pageQuery }: QueueQuery) {
  let disputes = selectDisputes(ctx);
  if (view === 'waiting') disputes = disputes.where(QUEUE_CONDITIONS.disputes);
  if (q) disputes = disputes.where(await matchUser(ctx, ['disputes.reporterId'], q));
  const direction = getSortDirection(view);
  return mapPage(
    await pageByTime(disputes, { time: 'createdAt', id: 'id', direction }, pageQuery),
    serializeDispute,
  );
}

/** A dispute is an operator's only way to a conversation. An order's dispute has none. */
async function findConversation({ db }: Context, { bookingId, conversationId }: DisputeRow) {
  const conversations = db
    .selectFrom('conversations')
    .select(['id', 'requestId', 'familyId', 'captainId', 'timeZone']);
  if (conversationId) return conversations.where('id', '=', conversationId).executeTakeFirst();
  if (!bookingId) return undefined;
  return conversations
    .where('id', '=', db.selectFrom('bookings').select('conversationId').where('id', '=', bookingId))
    .executeTakeFirst();
}

async function readDisputeDetail(ctx: Context, disputeId: string): Promise<DisputeDetail> {
  const dispute = await getDispute(ctx, disputeId);
  const conversation = await findConversation(ctx, dispute);
  return {
    ...serializeDispute(dispute),
    booking: dispute.bookingId ? await readBookingDetail(ctx, dispute.bookingId) : null,
    order: dispute.orderId ? await readOrderDetail(ctx, dispute.orderId) : null,
    participants: conversation
      ? {
          family: await readContact(ctx, conversation.familyId),
          captain: await readContact(ctx, conversation.captainId),
        }
      : null,
  };
}

async function settleDispute(tx: Context, dispute: DisputeRow, input: SettlementInput): Promise<void> {
  const { id, closedAt, bookingId, orderId } = dispute;
  if (closedAt) refuse('dispute_closed');
  if (input.resolution === 'noted') return closeDispute(tx, id, input);

  if (input.resolution === 'cancelled' && bookingId) await applyCancellation(tx, bookingId, input);
  else if (input.resolution === 'refunded' && bookingId) await applyBookingRefund(tx, bookingId, input);
  else if (input.resolution === 'refunded' && orderId) await applyOrderRefund(tx, orderId, input);
  else refuse('settlement_not_applicable');
  await closeDispute(tx, id, { ...input, refundCents: input.amountCents });
}

function describeSettlement(input: SettlementInput): string {
  if (input.resolution === 'noted') return input.note;
  return input.resolution === 'cancelled' ? `Canceled. ${describeRefund(input)}` : describeRefund(input);
}

export const disputeHandlers = [
  serve(routes.listDisputes, (ctx, { query }) => listDisputes(ctx, query)),
  serve(routes.readDispute, (ctx, { params }) => readDisputeDetail(ctx, params.id)),

  serve(routes.listMessages, async (ctx, { operatorId, params: { id }, query }) => {
    const dispute = await getDispute(ctx, id);
    const conversation = (await findConversation(ctx, dispute)) ?? refuse('not_found');
    const page = await listMessages(ctx, conversation, query);
    const offers = await listRequestOffers(ctx, conversation.requestId);
    await writeAuditEntry(ctx, operatorId, {
      action: 'viewConversation',
      recordId: id,
      userId: dispute.reporterId,
    });
    return mapPage(page, (message) => ({
      ...message,
      offer: offers.find((offer) => offer.id === message.offerId) ?? null,
    }));
  }),

  serve(routes.readMessagePhoto, async (ctx, { operatorId, params: { id, photoId } }) => {
    const dispute = await getDispute(ctx, id);
    const conversation = (await findConversation(ctx, dispute)) ?? refuse('not_found');
    const message = await ctx.db
      .selectFrom('messages')
      .select('id')
      .where('conversationId', '=', conversation.id)
      .where('photoUrl', '=', photoUrlOf(photoId))
      .executeTakeFirst();
    if (!message) refuse('not_found');
    await writeAuditEntry(ctx, operatorId, {
      action: 'viewConversationPhoto',
      recordId: id,
      userId: dispute.reporterId,
    });
    return photoBytes(ctx, photoId, 'full');
  }),

  serveAction(routes.settleDispute, async (tx, { params, body }) => {
    const dispute = await getDispute(tx, params.id);
    await settleDispute(tx, dispute, body);
    return { action: 'settleDispute', userId: dispute.reporterId, detail: describeSettlement(body) };
  }),
];
