import { isOpenRequest, OPEN_STATUSES, type RequestEnding } from '@eight-bells/contract/planning/request';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { type EventSource, recordEvent } from './announce';
import { setOfferEnded } from './endOffer';
import { type Actor, lockRequest, findOpenOffer, type RequestRow } from './rows';
import { setRequestStatus } from './setRequestStatus';

/** Ends `request` and its open offer. The caller holds the captain's lock. */
export async function endRequest(
  tx: Context,
  request: RequestRow,
  reason: RequestEnding,
  source: EventSource = {},
) {
  const offer = await findOpenOffer(tx, request.id);
  if (offer) await setOfferEnded(tx, offer, 'requestEnded');
  await setRequestStatus(tx, request.id, reason === 'declined' ? 'declined' : 'closed', reason);
  await recordEvent(tx, request, { kind: 'requestEnded', reason }, source);
}

/** Withdraws (family) or declines (captain) a request. Idempotent. */
export const endRequestAsUser = (ctx: Context, requestId: string, actor: Actor, note = '') =>
  transact(ctx, async (tx) => {
    const request = await lockRequest(tx, requestId, actor);
    const reason = actor.role === 'family' ? 'withdrawn' : 'declined';
    if (request.reason === reason) return;
    if (!isOpenRequest(request)) refuse('request_not_open');
    await endRequest(tx, request, reason, { senderId: actor.userId, note });
  });

type RequestFilter = { boatId: string } | { familyId: string; captainId?: string } | { captainId: string };

const listOpenRequestIds = (ctx: Context, filter: RequestFilter) =>
  ctx.db
    .selectFrom('requests')
    .select('id')
    .where((request) => request.and(filter))
    .where('status', 'in', OPEN_STATUSES)
    .orderBy('captainId')
    .execute();

export async function closeOpenRequests(
  tx: Context,
  filter: RequestFilter,
  reason: RequestEnding,
): Promise<void> {
  for (const { id } of await listOpenRequestIds(tx, filter)) {
    const request = await lockRequest(tx, id);
    if (isOpenRequest(request)) await endRequest(tx, request, reason);
  }
}

/** Uses one transaction per request, because each locks a different captain. Returns the number closed. */
export async function closeOtherRequests(ctx: Context, familyId: string, bookedId: string): Promise<number> {
  const bookedRequest = await ctx.db
    .selectFrom('requests')
    .select('status')
    .where((request) => request.and({ id: bookedId, familyId }))
    .executeTakeFirst();
  if (bookedRequest?.status !== 'booked') refuse(bookedRequest ? 'request_not_booked' : 'not_found');

  let closedCount = 0;
  for (const { id } of await listOpenRequestIds(ctx, { familyId })) {
    await transact(ctx, async (tx) => {
      const request = await lockRequest(tx, id);
      if (!isOpenRequest(request) || (await findOpenOffer(tx, id))?.held) return;
      await endRequest(tx, request, 'bookedElsewhere', { senderId: familyId });
      closedCount += 1;
    });
  }
  return closedCount;
}
