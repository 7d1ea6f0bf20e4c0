import { DAY_MS, dayOf, shiftDay } from '@eight-bells/contract/core/time';
import { expect, test } from 'vitest';
import { givenBoat, givenCaptain, givenPapers } from '../../../dev/given/captains';
import { seedBooking } from '../../../dev/given/payments';
import { givenPhoto } from '../../../dev/given/photos';
import { checkPolicies } from '../../src/captains/checkPolicies';
import { submitCredentials } from '../../src/captains/submitCredentials';
import { worldForFile } from '../worldForFile';
import { createOperatorClient } from './support';

const world = await worldForFile();
const { callRoute, callById, listItems, listActions, fetchPhoto } = await createOperatorClient(world);
const seedPendingCaptain = (options) => givenCaptain(world.ctx, { verification: 'pending', ...options });

test('verifying a captain lists their boat', async () => {
  const captain = await seedPendingCaptain();
  await givenBoat(world.ctx, { captain });
  await callById('verifyCaptain', captain.id, { submissionId: captain.submissionId });
  expect(await callById('readCaptain', captain.id)).toMatchObject({
    awaitsReview: false,
    boats: [{ listed: true }],
  });
  expect(await listActions(captain)).toEqual(['verifyCaptain']);
});

test('a rejection stores its reason', async () => {
  const captain = await seedPendingCaptain();
  await callById('rejectCaptain', captain.id, { submissionId: captain.submissionId, reason: 'Too dark.' });
  expect(await callById('readCaptain', captain.id)).toMatchObject({
    verification: 'rejected',
    rejectionReason: 'Too dark.',
  });
});

test('a refused action writes no audit entry', async () => {
  const captain = await seedPendingCaptain();
  await submitCredentials(world.ctx, captain.id, await givenPapers(world.ctx, captain));
  await expect(
    callById('verifyCaptain', captain.id, { submissionId: captain.submissionId }),
  ).rejects.toMatchObject({ code: 'papers_changed' });
  expect(await listActions(captain)).toEqual([]);
});

test('a renewal joins the queue and its count', async () => {
  const captain = await givenCaptain(world.ctx);
  const { captains: initialCount } = await callRoute('countWaiting');
  await submitCredentials(world.ctx, captain.id, await givenPapers(world.ctx, captain));
  expect(await listItems('listCaptains', { view: 'waiting', q: captain.email })).toMatchObject([
    { isRenewal: true },
  ]);
  expect(await callRoute('countWaiting')).toMatchObject({ captains: initialCount + 1 });
});

test('every read of a document is audited', async () => {
  const captain = await seedPendingCaptain();
  const { licencePhotoUrl } = await callById('readCaptain', captain.id);
  await fetchPhoto('readDocument', captain.id, licencePhotoUrl);
  const response = await fetchPhoto('readDocument', captain.id, licencePhotoUrl);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'no-store',
  });
  expect(await listActions(captain)).toEqual(['viewDocument', 'viewDocument']);
});

test("the document route does not serve a captain's message photo", async () => {
  const captain = await seedPendingCaptain();
  const url = await givenPhoto(world.ctx, { ownerId: captain.id, purpose: 'message' });
  expect((await fetchPhoto('readDocument', captain.id, url)).status).toBe(404);
});

test('search ignores case, diacritics, apostrophe style and extra spaces', async () => {
  const { id } = await seedPendingCaptain({ name: 'Lucía O’Connell' });
  expect(await listItems('listCaptains', { q: " LUCIA  o'con " })).toMatchObject([{ id }]);
});

test.each(['%', '_', '\\'])('search treats %s as a literal character', async (q) => {
  await seedPendingCaptain();
  expect(await listItems('listCaptains', { q })).toEqual([]);
});

test('search finds a captain among 600 users with the same name', async () => {
  await world.ctx.pool.query(
    "insert into users (name, created_at) select 'Sam Lee', now() from generate_series(1, 600)",
  );
  const { id } = await seedPendingCaptain({ name: 'Sam Lee' });
  expect(await listItems('listCaptains', { q: 'sam lee' })).toMatchObject([{ id }]);
});

test('the queue is paged oldest first', async () => {
  const first = await seedPendingCaptain({ name: 'Paged One' });
  const second = await seedPendingCaptain({ name: 'Paged Two' });
  const query = { view: 'waiting', q: 'paged', limit: 1 };
  const { items, nextCursor } = await callRoute('listCaptains', { query });
  expect(items).toMatchObject([{ id: first.id }]);
  expect(await callRoute('listCaptains', { query: { ...query, cursor: nextCursor } })).toMatchObject({
    items: [{ id: second.id }],
    nextCursor: null,
  });
});

test('a booking is at risk only while its captain is suspended', async () => {
  const { id, captain } = await seedBooking(world.ctx);
  const query = { view: 'waiting', q: captain.email };
  await callById('suspendCaptain', captain.id, { reason: 'Under review.' });
  expect(await listItems('listBookings', query)).toMatchObject([{ id, risk: 'suspended' }]);
  await callById('reinstateCaptain', captain.id);
  expect(await listItems('listBookings', query)).toEqual([]);
});

test("a booking is at risk once its captain's insurance lapses", async ({ onTestFinished }) => {
  const captain = await givenCaptain(world.ctx, {
    policyExpiry: shiftDay(dayOf(world.clock.now().toISOString()), 1),
  });
  const { id } = await seedBooking(world.ctx, { boat: await givenBoat(world.ctx, { captain }) });
  world.clock.advance(3 * DAY_MS);
  onTestFinished(() => world.clock.advance(-3 * DAY_MS));
  await checkPolicies.run(world.ctx);
  const client = await createOperatorClient(world);
  expect(await client.listItems('listBookings', { view: 'waiting', q: captain.email })).toMatchObject([
    { id, risk: 'uninsured' },
  ]);
});
