import { dayOf, shiftDay } from '@eight-bells/contract/core/time';
import { checkPolicies } from '@eight-bells/server/captains/checkPolicies';
import { verifyCaptain } from '@eight-bells/server/captains/review';
import { submitCredentials } from '@eight-bells/server/captains/submitCredentials';
import { addOperator } from '@eight-bells/server/console/operators';
import type { Context } from '@eight-bells/server/core/context';
import { openDispute } from '@eight-bells/server/disputes/openDispute';
import { savePhoto } from '@eight-bells/server/photos/photos';
import { givenPerson } from '../given/accounts';
import { givenBoat } from '../given/captains';
import { seedFailedPayout, seedOwedRefund, seedUnknownPayment } from '../given/console';
import { seedMessage } from '../given/conversations';
import { seedRequest } from '../given/planning';
import logins from '../logins.json' with { type: 'json' };
import { drawBoat, drawDocument } from '../pictures/pictures';
import type { StandIns } from '../server/standIns';
import { hoursEarlier } from './earlier';

const RENEWING_CAPTAIN_EMAIL = 'ingrid.halvorsen@example.com';

async function submitPapers(ctx: Context, captainId: string, licenceNumber: string, policyDays: number) {
  const owner = { ownerId: captainId, purpose: 'document' } as const;
  return submitCredentials(ctx, captainId, {
    licenceNumber,
    licencePhotoUrl: (await savePhoto(ctx, owner, await drawDocument('license'))).url,
    insurer: 'Leeward Mutual',
    policyNumber: `MP-${31_000 + policyDays}`,
    policyExpiry: shiftDay(dayOf(ctx.clock.now().toISOString()), policyDays),
    certificateUrl: (await savePhoto(ctx, owner, await drawDocument('certificate'))).url,
  });
}

async function loadRenewal(ctx: Context): Promise<void> {
  const { id, licenceNumber } = await ctx.db
    .selectFrom('captains')
    .innerJoin('users', 'users.id', 'captains.userId')
    .select(['id', 'licenceNumber'])
    .where('email', '=', RENEWING_CAPTAIN_EMAIL)
    .executeTakeFirstOrThrow();
  await submitPapers(hoursEarlier(ctx, 5), id, licenceNumber, 800);
}

/** Its captain's policy ended 2 days ago, so the boat is not in search results. */
async function loadUninsuredBoat(ctx: Context) {
  const pastContext = hoursEarlier(ctx, 60 * 24);
  const captain = await givenPerson(pastContext, {
    name: 'Walter Dunmore',
    email: 'walter.dunmore@example.com',
    phone: '+16195550197',
  });
  const submissionId = await submitPapers(pastContext, captain.id, 'SAMPLE-3902114', 58);
  await verifyCaptain(pastContext, { captainId: captain.id, submissionId });
  const picture = await drawBoat(
    { hull: 'trawler', color: 'green', light: 'overcast', coast: 'peaks', seed: 97 },
    'profile',
  );
  const photo = await savePhoto(ctx, { ownerId: captain.id, purpose: 'boat' }, picture);
  return givenBoat(pastContext, { captain, name: 'Gray Heron', photos: [photo.url] });
}

/** Loads the operator login and a record for each queue. It adds its own users, so the app logins are unaffected. */
export async function loadConsole(ctx: Context, gateway: StandIns['gateway']): Promise<void> {
  await loadRenewal(ctx);
  const boat = await loadUninsuredBoat(ctx);
  const insuredContext = hoursEarlier(ctx, 3 * 24);
  async function buildOptions(name: string) {
    const email = `${name.toLowerCase().replace(' ', '.')}@example.com`;
    return { boat, family: await givenPerson(insuredContext, { name, email }) };
  }

  await seedFailedPayout(ctx, await buildOptions('Harold Lindqvist'));
  await seedUnknownPayment(insuredContext, gateway, {
    ...(await buildOptions('Nadia Farouk')),
    daysAhead: 30,
  });

  const { id, family, conversationId } = await seedOwedRefund(insuredContext, gateway, {
    ...(await buildOptions('Joyce Tanaka')),
    status: 'review',
  });
  await seedMessage(hoursEarlier(ctx, 30), {
    conversationId,
    sender: family,
    text: 'Will the rose petals be aboard, or should we bring our own?',
  });
  await seedMessage(hoursEarlier(ctx, 27), {
    conversationId,
    sender: boat.captain,
    text: 'My florist has closed, so please bring your own.',
  });
  await openDispute(hoursEarlier(ctx, 20), family.id, {
    subject: 'booking',
    subjectId: id,
    description:
      'The offer included rose petals, and now we are told to bring our own. Can that part be refunded?',
  });

  const request = await seedRequest(insuredContext, {
    ...(await buildOptions('Peter Abara')),
    daysAhead: 40,
  });
  await seedMessage(hoursEarlier(ctx, 9), {
    conversationId: request.conversationId,
    sender: boat.captain,
    text: 'It would be cheaper if you paid me in cash at the dock.',
  });
  await openDispute(hoursEarlier(ctx, 7), request.family.id, {
    subject: 'conversation',
    subjectId: request.conversationId,
    description: 'The captain asked us to pay in cash. Is that allowed?',
  });

  await checkPolicies.run(ctx);
  await addOperator(ctx, logins.operator);
}
