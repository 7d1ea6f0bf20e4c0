import { isOpenRequest, type RequestFields, tripBasics } from '@eight-bells/contract/planning/request';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { recordEvent } from './announce';
import { requireMatchingBoat, requireFreeDay } from './checkTrip';
import { endOffer } from './endOffer';
import { lockRequest, findOpenOffer, type RequestRow } from './rows';
import { getReplyDeadline } from './replyTimeout';
import { requireFutureDay } from './tripDays';

type Changes = Partial<RequestFields>;

const getChangedFields = (request: RequestRow, fields: Changes): Changes =>
  Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== request[name as keyof Changes]),
  );

/** Snapshots the current trip onto existing offers, and returns the request columns for the next revision. */
async function startRevision(tx: Context, request: RequestRow) {
  await tx.db
    .updateTable('offers')
    .set({ requestSnapshot: JSON.stringify(tripBasics.parse(request)) })
    .where('requestId', '=', request.id)
    .where('requestSnapshot', 'is', null)
    .execute();
  const revisedAt = tx.clock.now();
  return {
    revision: request.revision + 1,
    revisedAt,
    replyCheckAt: getReplyDeadline(revisedAt, 'remindCaptain'),
  };
}

export const changeRequest = (ctx: Context, familyId: string, requestId: string, fields: Changes) =>
  transact(ctx, async (tx) => {
    const request = await lockRequest(tx, requestId, { userId: familyId, role: 'family' });
    if (!isOpenRequest(request)) refuse('request_not_open');
    const changes = getChangedFields(request, fields);
    if (Object.keys(changes).length === 0) return;

    const basics = tripBasics.partial().parse(changes);
    const hasTripChanged = Object.keys(basics).length > 0;
    if (hasTripChanged) requireMatchingBoat({ ...request, ...basics });
    if (basics.date) {
      requireFutureDay(tx, basics.date, request.boat.timeZone);
      await requireFreeDay(tx, request.captainId, basics.date);
    }

    await tx.db
      .updateTable('requests')
      .set({ ...changes, ...(hasTripChanged && (await startRevision(tx, request))) })
      .where('id', '=', requestId)
      .execute();
    await recordEvent(tx, request, { kind: 'requestChanged', ...basics }, { senderId: familyId });
    const offer = hasTripChanged && (await findOpenOffer(tx, requestId));
    if (offer) await endOffer(tx, offer, 'requestChanged', { senderId: familyId });
  });
