import type { Context } from '../core/context';
import { readCaptainContacts } from '../planning/captainContacts';
import { boatsOf, changeBoat } from './ownBoats';
import { hasSameText, hideSavedListingContacts } from './publicText';

/** Hides the captain's current contact details in every saved listing. The caller holds the captain's lock. */
export async function redactListings(tx: Context, captainId: string): Promise<void> {
  const contacts = await readCaptainContacts(tx, captainId);
  for (const boat of await boatsOf(tx, captainId).execute()) {
    const publicText = hideSavedListingContacts(boat, contacts);
    if (hasSameText(boat, publicText)) continue;
    await changeBoat(tx, boat, { ...publicText, prices: JSON.stringify(publicText.prices) });
  }
}
