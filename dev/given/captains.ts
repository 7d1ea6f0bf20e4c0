import type { BoatInput } from '@eight-bells/contract/boats/boat';
import { boatListing } from '@eight-bells/contract/boats/listing';
import type { Papers } from '@eight-bells/contract/captains/profile';
import { dayOf, shiftDay } from '@eight-bells/contract/core/time';
import { saveBoat } from '@eight-bells/server/boats/saveBoat';
import { rejectCaptain, verifyCaptain } from '@eight-bells/server/captains/review';
import { submitCredentials } from '@eight-bells/server/captains/submitCredentials';
import type { Context } from '@eight-bells/server/core/context';
import { givenPerson, type Person, unusedPhone } from './accounts';
import { givenPhoto } from './photos';

export const HARBORS = {
  sanDiego: { departureName: 'Shelter Island', city: 'San Diego', state: 'CA', lat: 32.7152, lng: -117.2268 },
  miami: { departureName: 'Dinner Key Marina', city: 'Miami', state: 'FL', lat: 25.7276, lng: -80.2336 },
  honolulu: { departureName: 'Kewalo Basin', city: 'Honolulu', state: 'HI', lat: 21.2929, lng: -157.8573 },
};

/** A license and a three-year policy with their photos uploaded, ready to be sent. */
export async function givenPapers(
  ctx: Context,
  person: Person,
  changes: Partial<Papers> = {},
): Promise<Papers> {
  const owner = { ownerId: person.id, purpose: 'document' } as const;
  const [licencePhotoUrl, certificateUrl] = await Promise.all([
    givenPhoto(ctx, owner),
    givenPhoto(ctx, owner),
  ]);
  return {
    licenceNumber: 'MMC 4410273',
    licencePhotoUrl,
    insurer: 'Leeward Mutual',
    policyNumber: 'LM-20417',
    policyExpiry: shiftDay(dayOf(ctx.clock.now().toISOString()), 3 * 365),
    certificateUrl,
    ...changes,
  };
}

type CaptainOptions = Parameters<typeof givenPerson>[1] & {
  verification?: 'verified' | 'pending' | 'rejected';
  policyExpiry?: string;
};

export async function givenCaptain(
  ctx: Context,
  { verification = 'verified', policyExpiry, ...options }: CaptainOptions = {},
) {
  const person = await givenPerson(ctx, { name: 'Elena Marsh', phone: unusedPhone(), ...options });
  const papers = await givenPapers(ctx, person, policyExpiry ? { policyExpiry } : {});
  const submissionId = await submitCredentials(ctx, person.id, papers);
  const submission = { captainId: person.id, submissionId };
  if (verification === 'verified') await verifyCaptain(ctx, submission);
  if (verification === 'rejected') {
    await rejectCaptain(ctx, { ...submission, reason: 'The photo of the license is too dark to read.' });
  }
  return { ...person, submissionId };
}

/** A whole listing with its photo uploaded, ready to be saved. */
export async function givenListing(ctx: Context, captain: Person, changes: Partial<BoatInput> = {}) {
  const { lat, lng } = { ...HARBORS.sanDiego, ...changes };
  return boatListing.parse({
    name: 'Evening Star',
    description: 'A steady trawler with a warm cabin.',
    photos: changes.photos ?? [await givenPhoto(ctx, { ownerId: captain.id, purpose: 'boat' })],
    capacity: 12,
    ...HARBORS.sanDiego,
    serviceTypes: ['scattering', 'burial'],
    prices: (
      [
        { label: 'Ash scattering, 2 hours', amountCents: 90_000, unit: 'flat', serviceType: 'scattering' },
        { label: 'Full-body burial, 6 hours', amountCents: 600_000, unit: 'flat', serviceType: 'burial' },
      ] as const
    ).filter(({ serviceType }) => changes.serviceTypes?.includes(serviceType) ?? true),
    meeting: { address: '2071 Shelter Island Drive', dock: 'Dock B', slip: '14', gateCode: '2718', lat, lng },
    whatToBring: ['A warm layer', 'Flat shoes'],
    ...changes,
  } satisfies BoatInput);
}

export async function givenBoat(ctx: Context, options: Partial<BoatInput> & { captain?: Person } = {}) {
  const { captain: given, ...changes } = options;
  const captain = given ?? (await givenCaptain(ctx));
  const listing = await givenListing(ctx, captain, changes);
  return { ...listing, id: await saveBoat(ctx, captain.id, listing), captain };
}
