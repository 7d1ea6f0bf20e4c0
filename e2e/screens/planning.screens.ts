import { givenBoat } from '../../dev/given/captains';
import { DAY_MS, shiftDay } from '@eight-bells/contract/core/time';
import { seedBooking } from '../../dev/given/payments';
import { seedOffer, seedRequest } from '../../dev/given/planning';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { sampleLogin } from '../support/sampleLogin';
import { capture } from './capture';

test.use({ sample: true });

function findRequest({ ctx }, familyName, boatName) {
  return ctx.db
    .selectFrom('requests')
    .innerJoin('boats', 'boats.id', 'requests.boatId')
    .innerJoin('users', 'users.id', 'requests.familyId')
    .innerJoin('conversations', 'conversations.requestId', 'requests.id')
    .select(['requests.id', 'requests.captainId', 'conversations.id as conversationId'])
    .where('users.name', 'like', `${familyName}%`)
    .where('boats.name', '=', boatName)
    .where('requests.status', 'in', ['new', 'offered'])
    .executeTakeFirstOrThrow();
}

test('asking another captain', async ({ world, openApp }) => {
  // The sample family has already asked every sample captain in San Diego.
  await givenBoat(world.ctx, { name: 'Meridian' });
  const { id } = await findRequest(world, 'Margaret', 'Pacific Grace');
  const page = await openApp({ as: await sampleLogin(world, 'family'), path: `/requests/${id}/other-boats` });
  await expect(page.getByText('Already asked')).toBeVisible();
  await capture(page, 'planning-other-boats');

  await getButton(page, /^Meridian/).click();
  await expect(page.getByText('We filled this in')).toBeVisible();
  await capture(page, 'planning-request-form');

  await getButton(page, /^Date:/).click();
  await capture(page, 'planning-request-calendar');
  await getButton(page, 'Close').click();

  await page.getByLabel('Group size').fill('13');
  await capture(page, 'planning-request-error');
});

test('changing a request', async ({ world, openApp }) => {
  const { id } = await findRequest(world, 'Margaret', 'Evening Star');
  const page = await openApp({ as: await sampleLogin(world, 'family'), path: `/requests/${id}/change` });
  await expect(getButton(page, 'Save changes')).toBeVisible();
  await capture(page, 'planning-change-request');
});

test('comparing offers', async ({ world, openApp }) => {
  const page = await openApp({ as: await sampleLogin(world, 'family'), path: '/offers/compare' });
  await expect(page.getByText('Lowest')).toBeVisible();
  await capture(page, 'planning-compare');

  const { id, captainId } = await findRequest(world, 'Margaret', 'Pacific Grace');
  await seedOffer(world.ctx, {
    request: { id, captain: { id: captainId } },
    amountCents: 167_450,
    durationMin: 150,
  });
  await expect(page.getByLabel('Pacific Grace, Price: $1,674.50')).toBeVisible();
  await page.getByText('Nothing is charged').scrollIntoViewIfNeeded();
  await capture(page, 'planning-compare-three');
});

test('the offer form', async ({ world, openApp }) => {
  const { id } = await findRequest(world, 'Alexandra', 'Evening Star');
  const page = await openApp({ as: await sampleLogin(world, 'captain'), path: `/requests/${id}/offer` });
  await expect(page.getByText('Your payout')).toBeVisible();
  await capture(page, 'planning-offer-form');

  await getButton(page, /^Keep the offer open/).scrollIntoViewIfNeeded();
  await capture(page, 'planning-offer-form-schedule');
});

test("the family's conversation", async ({ world, openApp }) => {
  const { conversationId } = await findRequest(world, 'Margaret', 'Evening Star');
  const page = await openApp({
    as: await sampleLogin(world, 'family'),
    path: `/conversations/${conversationId}`,
  });
  await expect(getButton(page, 'Accept')).toBeVisible();
  await capture(page, 'planning-offer-card');

  await getButton(page, /^Request details/).click();
  await capture(page, 'planning-request-sheet');
  await getButton(page, 'Close').click();

  await getButton(page, 'Suggested questions').click();
  await capture(page, 'planning-questions');
});

test('a conversation with no reply after 48 hours', async ({ world, openApp }) => {
  const { conversationId } = await findRequest(world, 'Margaret', 'Pacific Grace');
  const page = await openApp({
    as: await sampleLogin(world, 'family'),
    path: `/conversations/${conversationId}`,
  });
  await expect(page.getByText('No reply yet')).toBeVisible();
  await capture(page, 'planning-no-reply');
});

test("the captain's conversation", async ({ world, openApp }) => {
  const { conversationId } = await findRequest(world, 'Denise', 'Evening Star');
  const page = await openApp({
    as: await sampleLogin(world, 'captain'),
    path: `/conversations/${conversationId}`,
  });
  await expect(page.getByText('Expired', { exact: true })).toBeVisible();
  await capture(page, 'planning-offer-expired');

  await getButton(page, 'Saved replies').click();
  await capture(page, 'planning-saved-replies');
});

test('an offer for another day, and the same offer after expiry', async ({ world, openApp }) => {
  const request = await seedRequest(world.ctx);
  await seedOffer(world.ctx, { request, date: shiftDay(request.date, 1), expiresInDays: 1 });
  const page = await openApp({ as: request.family, path: `/conversations/${request.conversationId}` });
  await expect(page.getByText('This is a different day')).toBeVisible();
  await capture(page, 'planning-offer-other-day');

  world.clock.advance(DAY_MS);
  await world.runSweeps();
  await expect(getButton(page, 'Accept')).toBeDisabled();
  await capture(page, 'planning-offer-expired-family');
});

test('the prompt to close other requests', async ({ world, openApp }) => {
  const family = await sampleLogin(world, 'family');
  const booking = await seedBooking(world.ctx, { family });
  const page = await openApp({ as: family, path: `/bookings/${booking.id}` });
  await getButton(page, 'Close the other requests').scrollIntoViewIfNeeded();
  await capture(page, 'planning-close-others');
});
