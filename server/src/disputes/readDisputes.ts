import type { Page, PageQuery } from '@eight-bells/contract/core/wire';
import type { Dispute, DisputeSubject } from '@eight-bells/contract/disputes/dispute';
import type { Context } from '../core/context';
import { mapPage, pageByTime } from '../core/paging';
import { isSharedSubject, requireParty } from './parties';
import type { DisputeRow } from './tables';

function serializeDispute(row: DisputeRow, viewerId: string): Dispute {
  const isOwn = row.reporterId === viewerId;
  return {
    id: row.id,
    isOwn,
    description: isOwn ? row.description : null,
    createdAt: row.createdAt.toISOString(),
    outcome: row.closedAt && {
      resolution: row.resolution,
      refundCents: row.refundCents,
      note: row.outcomeNote,
      closedAt: row.closedAt.toISOString(),
    },
  };
}

const selectDisputes = (ctx: Context) => ctx.db.selectFrom('disputes').selectAll();

export async function readDispute(ctx: Context, viewerId: string, disputeId: string): Promise<Dispute> {
  const row = await selectDisputes(ctx).where('id', '=', disputeId).executeTakeFirstOrThrow();
  return serializeDispute(row, viewerId);
}

export async function listDisputes(
  ctx: Context,
  viewerId: string,
  query: DisputeSubject & PageQuery,
): Promise<Page<Dispute>> {
  await requireParty(ctx, viewerId, query);
  let disputes = selectDisputes(ctx).where('subjectId', '=', query.subjectId);
  if (!isSharedSubject(query.subject)) disputes = disputes.where('reporterId', '=', viewerId);
  const page = await pageByTime(disputes, { time: 'createdAt', id: 'id', direction: 'desc' }, query);
  return mapPage(page, (row) => serializeDispute(row, viewerId));
}
