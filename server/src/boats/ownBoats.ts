import type { OwnBoat } from '@eight-bells/contract/boats/listing';
import { startingPrice } from '@eight-bells/contract/boats/price';
import type { PageQuery } from '@eight-bells/contract/core/wire';
import type { Selectable, Updateable } from 'kysely';
import { lockCaptain } from '../captains/lockCaptain';
import { type Context, transact } from '../core/context';
import { announceChange } from '../core/live';
import { mapPage, pageByTime } from '../core/paging';
import { refuse } from '../core/refusal';
import type { Tables } from '../tables';
import { announceListingChange } from './announceListingChange';
import { namedZone } from './departureZone';

export const boatsOf = (ctx: Context, captainId: string) =>
  ctx.db.selectFrom('boats').selectAll().where('captainId', '=', captainId).where('deletedAt', 'is', null);

const present = (ctx: Context, boat: Selectable<Tables['boats']>): OwnBoat => ({
  ...boat,
  ...namedZone(boat.timeZone),
  startingPriceCents: startingPrice(boat.prices, boat.serviceTypes),
  listed: boat.listedUntil > ctx.clock.now(),
});

export async function listOwnBoats(ctx: Context, captainId: string, query: PageQuery) {
  const page = await pageByTime(
    boatsOf(ctx, captainId),
    { time: 'createdAt', id: 'id', direction: 'asc' },
    query,
  );
  return mapPage(page, (boat) => present(ctx, boat));
}

export async function requireOwnBoat(ctx: Context, captainId: string, boatId: string): Promise<OwnBoat> {
  const boat = await boatsOf(ctx, captainId).where('id', '=', boatId).executeTakeFirst();
  return present(ctx, boat ?? refuse('not_found'));
}

export const announceBoats = (tx: Context, captainId: string): void =>
  announceChange(tx, [captainId], ['/captain/boats', '/boats']);

export async function changeBoat(
  tx: Context,
  { id, captainId }: { id: string; captainId: string },
  change: Updateable<Tables['boats']>,
): Promise<void> {
  await tx.db.updateTable('boats').set(change).where('id', '=', id).execute();
  announceBoats(tx, captainId);
  await announceListingChange(tx, captainId);
}

export const setBoatActive = (ctx: Context, captainId: string, boatId: string, active: boolean) =>
  transact(ctx, async (tx) => {
    await lockCaptain(tx, captainId);
    await changeBoat(tx, await requireOwnBoat(tx, captainId, boatId), { active });
  });
