import { DAY_MS } from '@eight-bells/contract/core/time';
import { hideContactDetails } from '@eight-bells/contract/planning/hideContactDetails';
import { type NewOffer, type Offer, OFFER_LIMITS } from '@eight-bells/contract/planning/offer';
import { isOpenRequest } from '@eight-bells/contract/planning/request';
import { alertUser } from '../alerts/alertUser';
import { appendMessage } from '../conversations/appendMessage';
import { type Context, transact } from '../core/context';
import { emitTo } from '../core/live';
import { refuse } from '../core/refusal';
import { buildNewOfferAlert } from './alerts';
import { announcePlanningChange } from './announce';
import { readCaptainContacts } from './captainContacts';
import { requireMatchingBoat, requireFreeDay } from './checkTrip';
import { setOfferEnded } from './endOffer';
import { readOffer } from './readOffers';
import { lockRequest, findOpenOffer, type RequestRow } from './rows';
import { setRequestStatus } from './setRequestStatus';
import { requireFutureDay, resolveStartTime } from './tripDays';

function buildSchedule(ctx: Context, request: RequestRow, terms: NewOffer) {
  const { date = request.date, localTime, expiresInDays } = terms;
  const { timeZone } = request.boat;
  const createdAt = ctx.clock.now();
  // `request.date` may be today by now. It remains valid until `localTime` has passed.
  if (date !== request.date) requireFutureDay(ctx, date, timeZone);
  const startTime = resolveStartTime(ctx, date, localTime, timeZone);
  const expiresAt = new Date(Math.min(createdAt.getTime() + expiresInDays * DAY_MS, startTime.getTime()));
  const remindAt = new Date(expiresAt.getTime() - DAY_MS);
  return {
    date,
    startTime,
    timeZone,
    createdAt,
    expiresAt,
    remindAt: remindAt > createdAt ? remindAt : null,
  };
}

async function getNextOfferNumber(tx: Context, requestId: string): Promise<number> {
  const { offerCount } = await tx.db
    .selectFrom('offers')
    .select(({ fn }) => fn.countAll<number>().as('offerCount'))
    .where('requestId', '=', requestId)
    .executeTakeFirstOrThrow();
  if (offerCount >= OFFER_LIMITS.perRequest) refuse('too_many_offers', { limit: OFFER_LIMITS.perRequest });
  return offerCount + 1;
}

export const sendOffer = (ctx: Context, captainId: string, terms: NewOffer): Promise<Offer> =>
  transact(ctx, async (tx) => {
    const { requestId, amountCents, durationMin } = terms;
    const request = await lockRequest(tx, requestId, { userId: captainId, role: 'captain' });
    if (!isOpenRequest(request)) refuse('request_not_open');
    if ((terms.requestRevision ?? request.revision) !== request.revision) refuse('request_changed');
    const previousOffer = await findOpenOffer(tx, requestId);
    if (previousOffer) await setOfferEnded(tx, previousOffer, 'offerReplaced');
    requireMatchingBoat(request);
    const schedule = buildSchedule(tx, request, terms);
    await requireFreeDay(tx, captainId, schedule.date);

    const inclusions = hideContactDetails(terms.inclusions, await readCaptainContacts(tx, captainId));
    const contactHidden = inclusions !== terms.inclusions;
    const number = await getNextOfferNumber(tx, requestId);
    const { id } = await tx.db
      .insertInto('offers')
      .values({ requestId, number, amountCents, durationMin, inclusions, contactHidden, ...schedule })
      .returning('id')
      .executeTakeFirstOrThrow();
    await setRequestStatus(tx, requestId, 'offered');

    const offer = await readOffer(tx, id, captainId);
    announcePlanningChange(tx, request);
    await appendMessage(tx, { conversationId: request.conversationId, senderId: captainId, offerId: id });
    emitTo(tx, [request.familyId, captainId], 'offer:new', offer);
    await alertUser(tx, request.familyId, buildNewOfferAlert(offer));
    return offer;
  });
