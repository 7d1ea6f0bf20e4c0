import { HOUR_MS } from '@eight-bells/contract/core/time';
import { expect, test } from 'vitest';
import { givenBoat, givenCaptain, HARBORS } from '../../../dev/given/captains';
import { seedRequest } from '../../../dev/given/planning';
import { getQuietHoursDelayMs } from '../../src/alerts/quietHours';
import { checkPolicies } from '../../src/captains/checkPolicies';
import { worldForFile } from '../worldForFile';
import { listJobs, WAIT_OPTIONS } from './support';

const world = await worldForFile({ now: '2027-06-01T12:00:00-07:00' });

test.each([
  ['captain', 'miami', '2027-06-02T00:00-04:00', '2027-06-02T08:00-04:00'],
  ['captain', 'miami', '2027-06-02T20:59-04:00', '2027-06-02T20:59-04:00'],
  ['captain', 'honolulu', '2027-06-02T21:00-10:00', '2027-06-03T08:00-10:00'],
  ['captain', 'sanDiego', '2027-11-07T00:30-07:00', '2027-11-07T08:00-08:00'],
  ['family', 'miami', '2027-06-02T08:00-04:00', '2027-06-02T08:00-07:00'],
  ['family', 'honolulu', '2027-06-02T21:00-04:00', '2027-06-03T08:00-10:00'],
])(
  'an SMS for a %s with harbor %s that is due at %s is sent at %s',
  async (role, harbor, dueAt, expectedAt) => {
    const request = await seedRequest(world.ctx, { boat: await givenBoat(world.ctx, HARBORS[harbor]) });
    const ctx = { ...world.ctx, clock: { now: () => new Date(dueAt) } };
    expect(await getQuietHoursDelayMs(ctx, request[role].id)).toBe(
      Date.parse(expectedAt) - Date.parse(dueAt),
    );
  },
);

test("an SMS about a person's action is sent at night", async () => {
  const boat = await givenBoat(world.ctx);
  world.clock.moveTo('2027-06-05T02:00-07:00');
  await seedRequest(world.ctx, { boat });
  const listTexts = () => world.mailbox.sentTo(boat.captain.phone).map(({ text }) => text);
  await expect.poll(listTexts, WAIT_OPTIONS).toContainEqual(expect.stringContaining('new request'));
});

test('the SMS for a policy that expires at midnight is scheduled for 8 AM', async () => {
  await givenBoat(world.ctx, { captain: await givenCaptain(world.ctx, { policyExpiry: '2027-08-31' }) });
  await world.finishJobs();
  world.clock.moveTo('2027-09-01T00:00-07:00');

  await checkPolicies.run(world.ctx);

  const [job] = await listJobs(world.ctx, 'text-alert');
  expect((job.run_at - job.created_at) / HOUR_MS).toBeCloseTo(8, 1);
});
