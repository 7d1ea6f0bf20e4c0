import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { rejectCaptain, verifyCaptain } from '@eight-bells/server/captains/review';
import { reinstateCaptain, suspendCaptain } from '@eight-bells/server/captains/suspension';
import { describe, expect, test } from 'vitest';
import { givenPerson, unusedPhone } from '../../../dev/given/accounts';
import { givenBoat, givenCaptain } from '../../../dev/given/captains';
import { seedOffer, seedRequest } from '../../../dev/given/planning';
import { createTestClient } from '../testClient';
import { worldForFile } from '../worldForFile';
import { createCaptainClient } from './captainClient';

const world = await worldForFile({ now: '2031-03-10T18:00:00Z' });
const { listMail } = createTestClient(world);
const { ctx } = world;
const { getProfile, submitPapers, isBoatListed } = createCaptainClient(world);

async function seedPendingBoat() {
  const captain = await givenCaptain(ctx, { verification: 'pending' });
  const submission = { captainId: captain.id, submissionId: captain.submissionId };
  return { captain, submission, boat: await givenBoat(ctx, { captain }) };
}

async function seedRenewal() {
  const captain = await givenCaptain(ctx, { policyExpiry: '2031-04-01' });
  const boat = await givenBoat(ctx, { captain });
  const { submissionId } = await submitPapers(captain, { policyExpiry: '2032-04-01' });
  return { captain, boat, submission: { captainId: captain.id, submissionId } };
}

describe('submitting papers', () => {
  test('a first submission is pending', async () => {
    const person = await givenPerson(ctx, { phone: unusedPhone() });
    expect(await submitPapers(person)).toMatchObject({
      verification: 'pending',
      awaitsReview: true,
      payoutAccountId: null,
    });
  });

  test('a first submission grants the captain role', async () => {
    const person = await givenPerson(ctx);
    await submitPapers(person, { phone: unusedPhone() });
    expect(await world.call(person, accountRoutes.me)).toMatchObject({ roles: ['family', 'captain'] });
  });

  test('a first submission stores the normalized phone number', async () => {
    const person = await givenPerson(ctx);
    await submitPapers(person, { phone: '(619) 555-0123' });
    expect(await world.call(person, accountRoutes.me)).toMatchObject({ phone: '+16195550123' });
  });

  test('an account with no phone number is refused and gains no role', async () => {
    const person = await givenPerson(ctx);
    await expect(submitPapers(person)).rejects.toMatchObject({ fields: { phone: 'required' } });
    await expect(getProfile(person)).rejects.toMatchObject({ code: 'captains_only' });
  });

  test('a policy that has ended is refused', async () => {
    const person = await givenPerson(ctx, { phone: unusedPhone() });
    await expect(submitPapers(person, { policyExpiry: '2031-03-09' })).rejects.toMatchObject({
      fields: { policyExpiry: 'policy_date_passed' },
    });
  });

  test("another user's document photo is refused", async () => {
    const { licencePhotoUrl } = await getProfile(await givenCaptain(ctx));
    const person = await givenPerson(ctx, { phone: unusedPhone() });
    await expect(submitPapers(person, { licencePhotoUrl })).rejects.toMatchObject({ code: 'photo_unknown' });
  });
});

describe('review', () => {
  test('a boat is hidden until its captain is verified', async () => {
    const { boat, submission } = await seedPendingBoat();
    expect(await isBoatListed(boat)).toBe(false);
    await verifyCaptain(ctx, submission);
    expect(await isBoatListed(boat)).toBe(true);
  });

  test('a rejection gives its reason in the profile and by mail', async () => {
    const { captain, submission } = await seedPendingBoat();
    await rejectCaptain(ctx, { ...submission, reason: 'The photo is blurred.' });
    expect(await getProfile(captain)).toMatchObject({
      verification: 'rejected',
      rejectionReason: 'The photo is blurred.',
    });
    expect((await listMail(captain)).at(-1).text).toContain('The photo is blurred.');
  });

  test('a resubmission after a rejection is pending again', async () => {
    const captain = await givenCaptain(ctx, { verification: 'rejected' });
    expect(await submitPapers(captain)).toMatchObject({ verification: 'pending', rejectionReason: null });
  });

  test('a verdict on a superseded submission is refused', async () => {
    const { captain, submission } = await seedPendingBoat();
    await submitPapers(captain, { licenceNumber: 'MMC 1' });
    await expect(verifyCaptain(ctx, submission)).rejects.toMatchObject({ code: 'papers_changed' });
  });

  test('of two concurrent verdicts, one is refused', async () => {
    const { submission } = await seedPendingBoat();
    const results = await Promise.allSettled([
      verifyCaptain(ctx, submission),
      rejectCaptain(ctx, { ...submission, reason: 'Blurred.' }),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('renewal', () => {
  test('the current policy keeps the boat listed during review', async () => {
    const { captain, boat } = await seedRenewal();
    expect(await isBoatListed(boat)).toBe(true);
    expect(await getProfile(captain)).toMatchObject({
      verification: 'verified',
      awaitsReview: true,
      policyExpiry: '2031-04-01',
      renewal: { policyExpiry: '2032-04-01' },
    });
  });

  test('a verified renewal replaces the policy', async () => {
    const { captain, submission } = await seedRenewal();
    await verifyCaptain(ctx, submission);
    expect(await getProfile(captain)).toMatchObject({ policyExpiry: '2032-04-01', renewal: null });
  });

  test('a rejected renewal leaves the boat listed', async () => {
    const { captain, boat, submission } = await seedRenewal();
    await rejectCaptain(ctx, { ...submission, reason: 'Wrong page.' });
    expect(await isBoatListed(boat)).toBe(true);
    expect(await getProfile(captain)).toMatchObject({
      verification: 'verified',
      rejectionReason: 'Wrong page.',
    });
  });
});

describe('suspension', () => {
  const suspendWithReason = (captain) =>
    suspendCaptain(ctx, { captainId: captain.id, reason: 'A complaint.' });

  test('the boat is hidden until the captain is reinstated', async () => {
    const boat = await givenBoat(ctx);
    await suspendWithReason(boat.captain);
    expect(await isBoatListed(boat)).toBe(false);
    await reinstateCaptain(ctx, boat.captain.id);
    expect(await isBoatListed(boat)).toBe(true);
  });

  test('verifying new papers does not lift it', async () => {
    const { captain, boat, submission } = await seedRenewal();
    await suspendWithReason(captain);
    await verifyCaptain(ctx, submission);
    expect(await isBoatListed(boat)).toBe(false);
    expect(await getProfile(captain)).toMatchObject({ suspended: true, suspensionReason: 'A complaint.' });
  });

  test('a suspended captain cannot send an offer', async () => {
    const request = await seedRequest(ctx);
    await suspendWithReason(request.captain);
    await expect(seedOffer(ctx, { request })).rejects.toMatchObject({ code: 'boat_unavailable' });
  });
});

describe('account deletion', () => {
  test("hides the captain's boat", async () => {
    const boat = await givenBoat(ctx);
    await world.call(boat.captain, accountRoutes.deleteMe);
    expect(await isBoatListed(boat)).toBe(false);
  });

  test('erases the license and policy numbers', async () => {
    const { captain } = await seedRenewal();
    await world.call(captain, accountRoutes.deleteMe);
    const row = await ctx.db
      .selectFrom('captains')
      .selectAll()
      .where('userId', '=', captain.id)
      .executeTakeFirst();
    expect(row).toMatchObject({ licenceNumber: '', policyNumber: '', renewal: null, awaitsReview: false });
  });
});
