import { boatListing } from '@eight-bells/contract/boats/listing';
import { dayOf, shiftDay } from '@eight-bells/contract/core/time';
import type { PhotoPurpose } from '@eight-bells/contract/photos/photo';
import { createUser } from '@eight-bells/server/accounts/users';
import { saveBoat } from '@eight-bells/server/boats/saveBoat';
import { blockDay } from '@eight-bells/server/calendar/blockDay';
import { readCaptain } from '@eight-bells/server/captains/readCaptain';
import { verifyCaptain } from '@eight-bells/server/captains/review';
import { submitCredentials } from '@eight-bells/server/captains/submitCredentials';
import type { Context } from '@eight-bells/server/core/context';
import { savePhoto } from '@eight-bells/server/photos/photos';
import logins from '../logins.json' with { type: 'json' };
import { BOAT_VIEWS, drawBoat, drawDock, drawDocument } from '../pictures/pictures';
import { hoursEarlier } from './earlier';
import { FLEET, PENDING_CAPTAIN } from './fleet/fleet';
import type { SampleCaptain } from './fleet/types';

const INSURERS = ['Leeward Mutual', 'Fairlead Marine Insurance', 'North Channel Underwriters'];
const JOINED_HOURS_AGO = { verified: 80 * 24, pending: 20 };
/** Days from today, for the first captains of the fleet. */
const BLOCKED_DAYS = [[4, 17, 18], [2, 3], [26]];

/** Pictures that every captain can have a copy of, drawn once. */
async function commonPictures() {
  const [license, certificate, dock] = await Promise.all([
    drawDocument('license'),
    drawDocument('certificate'),
    drawDock(2),
  ]);
  return { license, certificate, dock };
}

type Pictures = Awaited<ReturnType<typeof commonPictures>>;

async function loadCaptain(now: Context, captain: SampleCaptain, index: number, common: Pictures) {
  const isPending = captain === PENDING_CAPTAIN;
  const ctx = hoursEarlier(now, JOINED_HOURS_AGO[isPending ? 'pending' : 'verified']);
  const { name, email, phone } = captain;
  const login = isPending ? logins.pendingCaptain : index === 0 ? logins.captain : { email };
  const { id } = await createUser(ctx, { name, phone, ...login, emailProved: true, phoneProved: true });
  const keep = async (purpose: PhotoPurpose, picture: Buffer) =>
    (await savePhoto(ctx, { ownerId: id, purpose }, picture)).url;

  const submissionId = await submitCredentials(ctx, id, {
    licenceNumber: `SAMPLE-${4_410_273 + index * 1_217}`,
    licencePhotoUrl: await keep('document', common.license),
    insurer: INSURERS[index % INSURERS.length] ?? '',
    policyNumber: `MP-${20_417 + index * 311}`,
    policyExpiry: shiftDay(dayOf(now.clock.now().toISOString()), 400 + index * 5),
    certificateUrl: await keep('document', common.certificate),
  });
  if (!isPending) await verifyCaptain(ctx, { captainId: id, submissionId });

  for (const { look, meeting, ...boat } of captain.boats) {
    const photos = await Promise.all(
      BOAT_VIEWS.map(async (view) => keep('boat', await drawBoat(look, view))),
    );
    const photoUrl = await keep('dock', common.dock);
    await saveBoat(ctx, id, boatListing.parse({ ...boat, photos, meeting: { ...meeting, photoUrl } }));
  }

  const { today } = await readCaptain(now, id);
  for (const days of BLOCKED_DAYS[index] ?? []) await blockDay(now, id, shiftDay(today, days));
}

export async function loadCaptains(ctx: Context): Promise<void> {
  const common = await commonPictures();
  await Promise.all(
    [...FLEET, PENDING_CAPTAIN].map((captain, index) => loadCaptain(ctx, captain, index, common)),
  );
}
