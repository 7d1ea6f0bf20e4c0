import type { BoatListing } from '@eight-bells/contract/boats/listing';
import { LIMITS } from '@eight-bells/contract/core/limits';
import { milesBetween } from '@eight-bells/contract/search/distance';
import { lockCaptain } from '../captains/lockCaptain';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { requireOwnPhotos } from '../photos/photos';
import { partyPrices } from '../search/partyPrices';
import { locateDeparture } from './departureZone';
import { announceBoats, changeBoat, requireOwnBoat } from './ownBoats';
import { promisedParties } from './promisedParties';

async function checkedColumns(tx: Context, ownerId: string, listing: BoatListing) {
  const { photos, meeting, prices } = listing;
  const whereabouts = locateDeparture(listing);
  // Catches a boat that has moved harbors and left its meeting point behind.
  if (milesBetween(listing, meeting) > LIMITS.searchRadiusMiles) {
    refuse('meeting_point_too_far', { field: 'meeting.lat', limit: LIMITS.searchRadiusMiles });
  }
  await requireOwnPhotos(tx, { ownerId, purpose: 'boat' }, 'photos', photos);
  if (meeting.photoUrl)
    await requireOwnPhotos(tx, { ownerId, purpose: 'dock' }, 'meeting.photoUrl', [meeting.photoUrl]);
  return {
    ...listing,
    ...whereabouts,
    ...partyPrices(listing),
    prices: JSON.stringify(prices),
    meeting: JSON.stringify(meeting),
  };
}

async function addBoat(tx: Context, captainId: string, listing: BoatListing) {
  const { id } = await tx.db
    .insertInto('boats')
    .values({ ...(await checkedColumns(tx, captainId, listing)), captainId, createdAt: tx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  announceBoats(tx, captainId);
  return id;
}

async function replaceBoat(tx: Context, captainId: string, listing: BoatListing, boatId: string) {
  const boat = await requireOwnBoat(tx, captainId, boatId);
  const largest = Math.max(...(await promisedParties(tx, boat)).map(({ groupSize }) => groupSize));
  if (listing.capacity < largest) refuse('capacity_below_booking', { field: 'capacity', limit: largest });
  await changeBoat(tx, boat, await checkedColumns(tx, captainId, listing));
  return boat.id;
}

/** Adds a boat or, given `boatId`, replaces its listing, and returns its id. Bookings keep the details that they copied. */
export const saveBoat = (ctx: Context, captainId: string, listing: BoatListing, boatId?: string) =>
  transact(ctx, async (tx) => {
    await lockCaptain(tx, captainId);
    return boatId ? replaceBoat(tx, captainId, listing, boatId) : addBoat(tx, captainId, listing);
  });
