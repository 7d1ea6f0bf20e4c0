import type { CaptainsQuery } from '@eight-bells/contract/console/input';
import type { CaptainDetail } from '@eight-bells/contract/console/records';
import { consoleRoutes as routes } from '@eight-bells/contract/console/routes';
import { LIMITS } from '@eight-bells/contract/core/limits';
import { listOwnBoats } from '../boats/ownBoats';
import { readCaptain } from '../captains/readCaptain';
import { rejectCaptain, verifyCaptain } from '../captains/review';
import { reinstateCaptain, suspendCaptain } from '../captains/suspension';
import { serve } from '../core/area';
import type { Context } from '../core/context';
import { mapPage, pageByTime } from '../core/paging';
import { refuse } from '../core/refusal';
import { findPhoto, photoBytes } from '../photos/photos';
import { writeAuditEntry } from './auditLog';
import { readContact } from './contacts';
import { QUEUE_CONDITIONS } from './queues';
import { getSortDirection, matchUser } from './search';
import { serveAction } from './serveAction';

async function listCaptains(ctx: Context, { q, view, ...pageQuery }: CaptainsQuery) {
  let captains = ctx.db
    .selectFrom('captains')
    .innerJoin('users', 'users.id', 'captains.userId')
    .select(['id', 'name', 'email', 'phone'])
    .select(['verification', 'awaitsReview', 'policyExpiry', 'submittedAt', 'suspendedAt', 'renewal'])
    .where('deletedAt', 'is', null);
  if (view === 'waiting') captains = captains.where(QUEUE_CONDITIONS.captains);
  if (view === 'suspended') captains = captains.where('suspendedAt', 'is not', null);
  if (q) captains = captains.where(await matchUser(ctx, ['captains.userId'], q));

  const direction = getSortDirection(view);
  const page = await pageByTime(captains, { time: 'submittedAt', id: 'userId', direction }, pageQuery);
  return mapPage(page, (row) => ({
    ...row,
    submittedAt: row.submittedAt.toISOString(),
    suspended: row.suspendedAt !== null,
    isRenewal: row.renewal !== null,
  }));
}

async function readCaptainDetail(ctx: Context, captainId: string): Promise<CaptainDetail> {
  const profile = await readCaptain(ctx, captainId);
  const boats = await listOwnBoats(ctx, captainId, { limit: LIMITS.pageSize });
  return {
    ...profile,
    ...(await readContact(ctx, captainId)),
    isRenewal: profile.renewal !== null,
    hasPayoutAccount: profile.payoutAccountId !== null,
    boats: boats.items,
  };
}

export const captainHandlers = [
  serve(routes.listCaptains, (ctx, { query }) => listCaptains(ctx, query)),
  serve(routes.readCaptain, (ctx, { params }) => readCaptainDetail(ctx, params.id)),

  serve(routes.readDocument, async (ctx, { operatorId, params: { id, photoId } }) => {
    const photo = await findPhoto(ctx, photoId);
    if (photo?.purpose !== 'document' || photo.ownerId !== id) refuse('not_found');
    await writeAuditEntry(ctx, operatorId, { action: 'viewDocument', recordId: id, userId: id });
    return photoBytes(ctx, photoId, 'full');
  }),

  serveAction(routes.verifyCaptain, async (tx, { params, body }) => {
    await verifyCaptain(tx, { captainId: params.id, ...body });
    return { action: 'verifyCaptain', userId: params.id };
  }),
  serveAction(routes.rejectCaptain, async (tx, { params, body }) => {
    await rejectCaptain(tx, { captainId: params.id, ...body });
    return { action: 'rejectCaptain', userId: params.id, detail: body.reason };
  }),
  serveAction(routes.suspendCaptain, async (tx, { params, body }) => {
    await suspendCaptain(tx, { captainId: params.id, ...body });
    return { action: 'suspendCaptain', userId: params.id, detail: body.reason };
  }),
  serveAction(routes.reinstateCaptain, async (tx, { params }) => {
    await reinstateCaptain(tx, params.id);
    return { action: 'reinstateCaptain', userId: params.id };
  }),
];
