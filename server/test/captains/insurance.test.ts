import { checkPolicies } from '@eight-bells/server/captains/checkPolicies';
import { verifyCaptain } from '@eight-bells/server/captains/review';
import { beforeEach, describe, expect, test } from 'vitest';
import { givenBoat, givenCaptain, HARBORS } from '../../../dev/given/captains';
import { payOffer, seedBooking } from '../../../dev/given/payments';
import { seedOffer } from '../../../dev/given/planning';
import { createTestClient } from '../testClient';
import { worldForFile } from '../worldForFile';
import { createCaptainClient } from './captainClient';

const START_TIME = '2031-05-01T18:00:00Z';
const POLICY_EXPIRY = '2031-06-30';
const REMINDER_SUBJECT = 'Your insurance ends on June 30, 2031';
const EXPIRY_SUBJECT = 'Your insurance has expired';

const world = await worldForFile({ now: START_TIME });
const { listMail } = createTestClient(world);
const { ctx, clock } = world;
const { getProfile, submitPapers, isBoatListed } = createCaptainClient(world);

let captain;
let boat;
beforeEach(async () => {
  clock.moveTo(START_TIME);
  captain = await givenCaptain(ctx, { policyExpiry: POLICY_EXPIRY });
  boat = await givenBoat(ctx, { captain });
});

/** Runs two concurrent sweeps, as two servers would, at noon in San Diego on `date`. */
async function runSweepsOn(date) {
  clock.moveTo(`${date}T12:00:00-07:00`);
  await Promise.all([checkPolicies.run(ctx), checkPolicies.run(ctx)]);
}

const countMail = async (expectedSubject) =>
  (await listMail(captain)).filter(({ subject }) => subject === expectedSubject).length;

describe('reminders', () => {
  test('one is sent 30 days before expiry and one 7 days before', async () => {
    const reminderCounts = [];
    for (const date of ['2031-05-30', '2031-05-31', '2031-06-22', '2031-06-23', '2031-06-30']) {
      await runSweepsOn(date);
      reminderCounts.push(await countMail(REMINDER_SUBJECT));
    }
    expect(reminderCounts).toEqual([0, 1, 1, 2, 2]);
  });

  test('downtime across both reminder days results in one reminder', async () => {
    await runSweepsOn('2031-06-26');
    await runSweepsOn('2031-06-27');
    expect(await countMail(REMINDER_SUBJECT)).toBe(1);
  });

  test('downtime past the expiry results in the expiry notice alone', async () => {
    await runSweepsOn('2031-07-20');
    await runSweepsOn('2031-07-21');
    expect([await countMail(REMINDER_SUBJECT), await countMail(EXPIRY_SUBJECT)]).toEqual([0, 1]);
  });

  test('none is sent while a renewal awaits review', async () => {
    await submitPapers(captain);
    await runSweepsOn('2031-05-31');
    expect(await countMail(REMINDER_SUBJECT)).toBe(0);
  });
});

describe('expiry', () => {
  test('each boat is hidden at midnight in its own time zone, with no sweep', async () => {
    const honoluluBoat = await givenBoat(ctx, { captain, ...HARBORS.honolulu });
    const getVisibilityAt = async (instant) => {
      clock.moveTo(instant);
      return [await isBoatListed(boat), await isBoatListed(honoluluBoat)];
    };
    expect(await getVisibilityAt('2031-06-30T23:59:00-07:00')).toEqual([true, true]);
    expect(await getVisibilityAt('2031-07-01T00:00:00-07:00')).toEqual([false, true]);
    expect(await getVisibilityAt('2031-07-01T00:00:00-10:00')).toEqual([false, false]);
  });

  test('the profile reads as expired before any sweep', async () => {
    clock.moveTo('2031-07-01T00:00:00-07:00');
    expect((await getProfile(captain)).verification).toBe('expired');
  });

  test('the sweep stores the expired status', async () => {
    await runSweepsOn('2031-07-01');
    const row = await ctx.db
      .selectFrom('captains')
      .select('verification')
      .where('userId', '=', captain.id)
      .executeTakeFirst();
    expect(row.verification).toBe('expired');
  });

  test('a booking stays confirmed', async () => {
    const booking = await seedBooking(ctx, { boat, date: '2031-07-15' });
    await runSweepsOn('2031-07-01');
    const row = await ctx.db
      .selectFrom('bookings')
      .select('status')
      .where('id', '=', booking.id)
      .executeTakeFirst();
    expect(row.status).toBe('confirmed');
  });

  test('an open offer can no longer be paid', async () => {
    clock.moveTo('2031-06-29T12:00:00-07:00');
    const offer = await seedOffer(ctx, { boat });
    clock.moveTo('2031-07-01T12:00:00-07:00');
    await expect(payOffer(ctx, offer.id, offer.family.id)).rejects.toMatchObject({
      code: 'boat_unavailable',
    });
  });

  test('a renewal verified in time prevents it', async () => {
    const { submissionId } = await submitPapers(captain);
    await verifyCaptain(ctx, { captainId: captain.id, submissionId });
    await runSweepsOn('2031-07-01');
    expect(await isBoatListed(boat)).toBe(true);
  });

  test('a renewal verified after it lists the boat again', async () => {
    const { submissionId } = await submitPapers(captain);
    await runSweepsOn('2031-07-01');
    expect(await isBoatListed(boat)).toBe(false);
    await verifyCaptain(ctx, { captainId: captain.id, submissionId });
    expect(await isBoatListed(boat)).toBe(true);
  });

  test('papers submitted after it leave the boat hidden until reviewed', async () => {
    clock.moveTo('2031-07-02T12:00:00-07:00');
    expect((await submitPapers(captain)).verification).toBe('pending');
    expect(await isBoatListed(boat)).toBe(false);
  });
});
