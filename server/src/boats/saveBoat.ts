import type { BoatListing } from '@eight-bells/contract/boats/listing';
import { milesBetween } from '@eight-bells/contract/search/distance';
import { lockCaptain } from '../captains/lockCaptain';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { requireOwnPhotos } from '../photos/photos';
import { readCaptainContacts } from '../planning/captainContacts';
import { relocateOpenRequests } from '../planning/relocateOpenRequests';
import { partyPrices } from '../search/partyPrices';
import { locateDeparture } from './departureZone';
import { announceBoats, changeBoat, requireOwnBoat } from './ownBoats';
import { promisedParties } from './promisedParties';
import { hideListingContacts } from './publicText';
import { validateMeetingPoint } from './validateMeetingPoint';

/** A departure point that moves farther than this is in another harbor. */
const HARBOR_RADIUS_MILES = 5;

/** Validates `submittedListing` and converts it to column values. */
async function buildBoatColumns(tx: Context, captainId: string, submittedListing: BoatListing) {
  const listing = hideListingContacts(submittedListing, await readCaptainContacts(tx, captainId));
  const departure = locateDeparture(listing);
  await validateMeetingPoint(tx, captainId, listing, listing.meeting);
  await requireOwnPhotos(tx, { ownerId: captainId, purpose: 'boat' }, 'photos', listing.photos);
  return {
    ...listing,
    ...departure,
    ...partyPrices(listing),
    prices: JSON.stringify(listing.prices),
    meeting: JSON.stringify(listing.meeting),
  };
}

async function addBoat(tx: Context, captainId: string, listing: BoatListing) {
  const { id } = await tx.db
    .insertInto('boats')
    .values({ ...(await buildBoatColumns(tx, captainId, listing)), captainId, createdAt: tx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  announceBoats(tx, captainId);
  return id;
}

async function replaceBoat(tx: Context, captainId: string, listing: BoatListing, boatId: string) {
  const boat = await requireOwnBoat(tx, captainId, boatId);
  const maxGroupSize = Math.max(...(await promisedParties(tx, boat)).map(({ groupSize }) => groupSize));
  if (listing.capacity < maxGroupSize)
    refuse('capacity_below_booking', { field: 'capacity', limit: maxGroupSize });
  const columns = await buildBoatColumns(tx, captainId, listing);
  await changeBoat(tx, boat, columns);

  const hasMoved = columns.timeZone !== boat.timeZone || milesBetween(boat, columns) > HARBOR_RADIUS_MILES;
  if (hasMoved) await relocateOpenRequests(tx, boat.id, columns.timeZone);
  return boat.id;
}

/** Adds a boat or, given `boatId`, replaces its listing, and returns its id. Bookings keep the details that they copied. */
export const saveBoat = (ctx: Context, captainId: string, listing: BoatListing, boatId?: string) =>
  transact(ctx, async (tx) => {
    await lockCaptain(tx, captainId);
    return boatId ? replaceBoat(tx, captainId, listing, boatId) : addBoat(tx, captainId, listing);
  });
