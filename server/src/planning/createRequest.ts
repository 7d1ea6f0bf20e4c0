import { type NewRequest, tripBasics } from '@eight-bells/contract/planning/request';
import { alertUser } from '../alerts/alertUser';
import { lockCaptain } from '../captains/lockCaptain';
import { isBlocked } from '../conversations/isBlocked';
import { openConversation } from '../conversations/openConversation';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { buildNewRequestAlert } from './alerts';
import { recordEvent } from './announce';
import { requireMatchingBoat, requireFreeDay } from './checkTrip';
import { selectRequests } from './rows';
import { getReplyDeadline } from './replyTimeout';
import { requireFutureDay } from './tripDays';

async function lockBoat(tx: Context, boatId: string) {
  const boat = tx.db
    .selectFrom('boats')
    .select(['captainId', 'capacity', 'serviceTypes', 'timeZone', 'listedUntil'])
    .where('id', '=', boatId);
  const { captainId } = (await boat.executeTakeFirst()) ?? refuse('not_found');
  await lockCaptain(tx, captainId);
  const locked = await boat.executeTakeFirstOrThrow();
  return { ...locked, listed: locked.listedUntil > tx.clock.now() };
}

export const createRequest = (ctx: Context, familyId: string, fields: NewRequest) =>
  transact(ctx, async (tx) => {
    const boat = await lockBoat(tx, fields.boatId);
    const { captainId, timeZone } = boat;
    if (captainId === familyId) refuse('own_boat');
    if (await isBlocked(tx, familyId, captainId)) refuse('pair_blocked');
    requireMatchingBoat({ ...fields, boat });
    requireFutureDay(tx, fields.date, timeZone);
    await requireFreeDay(tx, captainId, fields.date);

    const createdAt = tx.clock.now();
    const replyCheckAt = getReplyDeadline(createdAt, 'remindCaptain');
    const { id } = await tx.db
      .insertInto('requests')
      .values({ ...fields, familyId, captainId, createdAt, replyCheckAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    await openConversation(tx, { id, familyId, captainId, timeZone });

    const request = await selectRequests(tx).where('requests.id', '=', id).executeTakeFirstOrThrow();
    await recordEvent(
      tx,
      request,
      { kind: 'requestSent', ...tripBasics.parse(fields) },
      { senderId: familyId },
    );
    await alertUser(tx, captainId, buildNewRequestAlert(request));
    return request;
  });
