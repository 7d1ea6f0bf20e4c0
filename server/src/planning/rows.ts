import type { Role } from '@eight-bells/contract/core/wire';
import { type InferResult, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { lockCaptain } from '../captains/lockCaptain';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';

/** The joins and columns that request rows and offer rows share. */
const selectRequestJoins = (ctx: Context) =>
  ctx.db
    .selectFrom('requests')
    .innerJoin('conversations', 'conversations.requestId', 'requests.id')
    .innerJoin('boats', 'boats.id', 'requests.boatId')
    .innerJoin('users as captain', 'captain.id', 'requests.captainId')
    .select(['requests.familyId', 'requests.captainId', 'requests.boatId', 'requests.groupSize'])
    .select(['requests.serviceType', 'conversations.id as conversationId'])
    .select((eb) => [
      jsonBuildObject({ name: eb.ref('captain.name') }).as('captain'),
      jsonBuildObject({
        id: eb.ref('boats.id'),
        name: eb.ref('boats.name'),
        photo: sql<string | null>`boats.photos[1]`,
        capacity: eb.ref('boats.capacity'),
        departureName: eb.ref('boats.departureName'),
        city: eb.ref('boats.city'),
        state: eb.ref('boats.state'),
        lat: eb.ref('boats.lat'),
        lng: eb.ref('boats.lng'),
        timeZone: eb.ref('boats.timeZone'),
        boarding: eb.ref('boats.boarding'),
        hasRestroom: eb.ref('boats.hasRestroom'),
        hasShade: eb.ref('boats.hasShade'),
        serviceTypes: eb.ref('boats.serviceTypes'),
        prices: eb.ref('boats.prices'),
        listed: eb('boats.listedUntil', '>', ctx.clock.now()).$castTo<boolean>(),
      }).as('boat'),
    ]);

export const selectRequests = (ctx: Context) =>
  selectRequestJoins(ctx)
    .innerJoin('users as family', 'family.id', 'requests.familyId')
    .selectAll('requests')
    .select((eb) => jsonBuildObject({ name: eb.ref('family.name') }).as('family'));

export const isHeld = sql<boolean>`exists (select from captain_days where offer_id = offers.id and kind = 'held')`;

export const selectOffers = (ctx: Context) =>
  selectRequestJoins(ctx)
    .innerJoin('offers', 'offers.requestId', 'requests.id')
    .selectAll('offers')
    .select(isHeld.as('held'));

export type RequestRow = InferResult<ReturnType<typeof selectRequests>>[number];
export type OfferRow = InferResult<ReturnType<typeof selectOffers>>[number];

/** The calling user and the role that they must have on the request. */
export interface Actor {
  userId: string;
  role: Role;
}

/** Reads the row to find `captainId`, locks that captain, then reads the row again. */
async function readWithCaptainLock<Row extends { familyId: string; captainId: string }>(
  tx: Context,
  query: { executeTakeFirst: () => Promise<Row | undefined> },
  actor?: Actor,
): Promise<Row> {
  const row = await query.executeTakeFirst();
  if (!row || (actor && row[`${actor.role}Id`] !== actor.userId)) refuse('not_found');
  await lockCaptain(tx, row.captainId);
  return (await query.executeTakeFirst()) ?? refuse('not_found');
}

export const lockRequest = (tx: Context, requestId: string, actor?: Actor) =>
  readWithCaptainLock<RequestRow>(tx, selectRequests(tx).where('requests.id', '=', requestId), actor);

export const lockOffer = (tx: Context, offerId: string, actor?: Actor) =>
  readWithCaptainLock<OfferRow>(tx, selectOffers(tx).where('offers.id', '=', offerId), actor);

export const findOpenOffer = (tx: Context, requestId: string) =>
  selectOffers(tx)
    .where('offers.requestId', '=', requestId)
    .where('offers.status', '=', 'open')
    .executeTakeFirst();

export const hasParticipant = (userId: string) =>
  sql<boolean>`${userId} in (requests.family_id, requests.captain_id)`;
