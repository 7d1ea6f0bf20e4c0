import { isDeepStrictEqual } from 'node:util';
import { type BoatListing, boatListing } from '@eight-bells/contract/boats/listing';
import {
  type Contacts,
  HIDDEN_CONTACT,
  hideContactDetails,
} from '@eight-bells/contract/planning/hideContactDetails';
import { invalidFields } from '../core/refusal';

type PublicText = Pick<BoatListing, 'name' | 'description' | 'departureName' | 'seating' | 'prices'>;

/** The free-text fields that anyone can read before booking, each passed through `transform`. */
const mapPublicText = (boat: PublicText, transform = (text: string) => text): PublicText => ({
  name: transform(boat.name),
  description: transform(boat.description),
  departureName: transform(boat.departureName),
  seating: transform(boat.seating),
  prices: boat.prices.map((item) => ({ ...item, label: transform(item.label) })),
});

export const hasSameText = (a: PublicText, b: PublicText): boolean =>
  isDeepStrictEqual(mapPublicText(a), mapPublicText(b));

/** Validates again, because the placeholder can be longer than the contact detail that it replaces. */
export function hideListingContacts(listing: BoatListing, contacts: Contacts): BoatListing {
  const publicText = mapPublicText(listing, (text) => hideContactDetails(text, contacts));
  const result = boatListing.safeParse({ ...listing, ...publicText });
  if (result.success) return result.data;
  throw invalidFields(
    result.error.issues.map(({ path, message }) => ({ field: path.join('.'), problem: message })),
  );
}

/** For a listing that cannot be refused. If the placeholder would exceed a limit, an ellipsis replaces it. */
export function hideSavedListingContacts(listing: BoatListing, contacts: Contacts): PublicText {
  const publicText = mapPublicText(listing, (text) => hideContactDetails(text, contacts));
  if (boatListing.safeParse({ ...listing, ...publicText }).success) return publicText;
  return mapPublicText(publicText, (text) => text.replaceAll(HIDDEN_CONTACT, '…'));
}
